import { definePointType, refuse } from './point-rules';

/** Only read: its label, its hint and the first picture of its sheet. */
export const instructionPoint = definePointType(
  {},
  {
    needsValue: false,
    // A value is ignored, but a NOK must never vanish without a word.
    judge: (_point, { value }) => (value === 'nok' ? refuse('invalidValue') : { verdict: null, value: null }),
    takesNotApplicable: () => false,
    valueMedia: null,
    takes: 'nothing',
    alwaysAsked: true,
    valueText: () => '',
    requirementText: () => '',
    settingTexts: {},
    canFail: () => false,
    publishingProblems: () => [],
    readBy: [],
    texts: {},
    columns: {},
  },
);
