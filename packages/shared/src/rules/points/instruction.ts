import { definePointType } from './point-rules';

/** Only read: its label, its hint and the first picture of its sheet. */
export const instructionPoint = definePointType(
  {},
  {
    needsValue: false,
    judge: () => ({ verdict: null, value: null }),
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
