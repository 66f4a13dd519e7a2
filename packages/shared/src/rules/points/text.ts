import { z } from 'zod';
import { accept, definePointType, refuse } from './point-rules';
import { flagColumn, yesNoText } from './settings';

const settings = { multiline: z.boolean().optional() };

export const textPoint = definePointType(settings, {
  needsValue: true,
  judge: (_point, { value }) => (typeof value === 'string' ? accept(value) : refuse('invalidValue')),
  valueMedia: null,
  valueText: (_point, { value }) => String(value),
  requirementText: () => '',
  settingTexts: { multiline: yesNoText },
  canFail: () => false,
  publishingProblems: () => [],
  readBy: ['verdict'],
  texts: {},
  columns: { multiline: flagColumn('multiline') },
});
