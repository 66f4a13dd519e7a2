import type { Answer, Check } from '@loadgate/shared';

export interface AnswerInputProps {
  check: Check;
  /** As typed, where the check holds the judged value. */
  given: Answer;
  /** The point's label, with its instance. */
  title: string;
}
