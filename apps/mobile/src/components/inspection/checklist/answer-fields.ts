import { answerKey, type Answer } from '@loadgate/shared';
import type { DraftAnswer } from './nok-evidence';

/** The form's values: one field an answer, as typed. */
export type AnswerFields = Record<string, DraftAnswer | undefined>;

/** react-hook-form reads dots and brackets as a path, and a point's id may hold any character. */
export const fieldName = (key: string) =>
  `answer_${key.replace(/[^a-z0-9]/gi, (sign) => `_${sign.charCodeAt(0)}_`)}`;

export const toFields = (answers: readonly Answer[]): AnswerFields =>
  Object.fromEntries(
    answers.map((answer) => [fieldName(answerKey(answer.pointId, answer.instance)), answer]),
  );

export const toAnswers = (fields: AnswerFields) =>
  Object.values(fields).filter((answer) => answer !== undefined);
