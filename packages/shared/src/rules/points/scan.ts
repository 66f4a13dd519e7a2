import { z } from 'zod';
import { LIMITS } from '../../types/limits';
import { isolateLeftToRight } from '../../wording/bidi';
import { codeInCapitals, exampleCode, fitOf, patternProblem, tidyCode } from '../code-patterns';
import { accept, definePointType, refuse } from './point-rules';
import { flagColumn, yesNoText } from './settings';

const settings = { pattern: z.string().max(100).optional(), codeMayRepeat: z.boolean().optional() };

export const scanPoint = definePointType(settings, {
  needsValue: true,
  judge({ pattern, codeMayRepeat }, { value }, { firstUseOf }) {
    if (typeof value !== 'string' && !Number.isSafeInteger(value)) return refuse('invalidValue');
    const tidy = tidyCode(String(value));
    // With no pattern a code keeps its case, unless it would then read as "not applicable".
    const code = pattern || tidy === 'na' ? codeInCapitals(tidy) : tidy;
    if (code === '') return refuse('unanswered');
    if (code.length > LIMITS.shortText) return refuse('codeTooLong');
    // A script that answers "nok" means a verdict, not a seal of that name.
    const fits = code.toUpperCase() !== 'NOK' && (!pattern || fitOf(code, pattern) === 'fits');
    return accept(code, fits && (codeMayRepeat === true || !firstUseOf?.(code)));
  },
  valueMedia: null,
  // A seal may be changed at any time.
  alwaysAsked: true,
  usuallyAbout: 'load',
  codeOf: (_point, { value }) => String(value),

  valueText: (_point, { value }) => String(value),
  requirementText: ({ pattern }, { t }) =>
    pattern ? t('scan.requirement', { example: isolateLeftToRight(exampleCode(pattern)) }) : '',
  settingTexts: { pattern: (pattern) => pattern ?? '', codeMayRepeat: yesNoText },

  canFail: ({ pattern, codeMayRepeat }) => !!pattern || !codeMayRepeat,
  *publishingProblems({ pattern }) {
    const problem = pattern && patternProblem(pattern);
    if (problem) yield problem;
  },
  readBy: ['verdict'],

  texts: {},
  columns: {
    pattern: { kind: 'text', get: ({ pattern }) => pattern, set: (_point, pattern) => ({ pattern }) },
    codeMayRepeat: flagColumn('codeMayRepeat'),
  },
  columnAtFault: { emptyPattern: 'pattern', patternIsExpression: 'pattern' },
});
