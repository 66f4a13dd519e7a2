import { z } from 'zod';
import { isBlank } from '../text';
import { accept, definePointType, refuse } from './point-rules';
import { flagColumn, yesNoText } from './settings';

const settings = { signerNameRequired: z.boolean().optional() };

export const signaturePoint = definePointType(settings, {
  needsValue: true,
  judge: (_point, { value }) =>
    typeof value === 'string' ? accept(value.toLowerCase()) : refuse('invalidValue'),
  missingParts: ({ signerNameRequired }, { signerName }) =>
    signerNameRequired && isBlank(signerName) ? ['signerNameRequired'] : [],
  valueMedia: 'signature',
  valueText: (_point, { signerName }) => signerName ?? '',
  requirementText: () => '',
  settingTexts: { signerNameRequired: yesNoText },
  canFail: () => false,
  publishingProblems: () => [],
  readBy: ['verdict'],
  texts: {},
  columns: { signerNameRequired: flagColumn('signerNameRequired') },
});
