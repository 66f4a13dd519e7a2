import { accept, definePointType, refuse } from './point-rules';

/** Its photos are its answer. */
export const photoPoint = definePointType(
  {},
  {
    needsValue: false,
    judge: (_point, { photoIds }) => (photoIds.length > 0 ? accept(null) : refuse('unanswered')),
    valueMedia: null,
    takes: 'photos',
    alwaysAsked: true,
    valueText: () => '',
    requirementText: () => '',
    problemText: (_point, problem, { t }) =>
      problem === 'unanswered' ? t('blocker.photoNeeded') : undefined,
    settingTexts: {},
    canFail: () => false,
    publishingProblems: () => [],
    readBy: ['verdict'],
    texts: {},
    columns: {},
  },
);
