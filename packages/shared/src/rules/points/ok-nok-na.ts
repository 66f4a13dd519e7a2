import { accept, definePointType, refuse } from './point-rules';

export const okNokNaPoint = definePointType(
  {},
  {
    needsValue: true,
    judge: (_point, { value }) =>
      value === 'ok' || value === 'nok' ? accept(value, value === 'ok') : refuse('invalidValue'),
    valueMedia: null,
    valueText: () => '',
    requirementText: () => '',
    settingTexts: {},
    canFail: () => true,
    publishingProblems: () => [],
    readBy: ['verdict'],
    texts: {},
    columns: {},
  },
);
