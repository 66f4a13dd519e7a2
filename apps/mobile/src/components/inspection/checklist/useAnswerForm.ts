import { answerKey, type Answer } from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DraftAnswer } from './nok-evidence';

type AnswerFields = Record<string, DraftAnswer | undefined>;

/** react-hook-form reads dots and brackets as a path, and a point's id may hold any character. */
const fieldName = (key: string) =>
  `answer_${key.replace(/[^a-z0-9]/gi, (sign) => `_${sign.charCodeAt(0)}_`)}`;
const fieldOf = ({ pointId, instance }: Answer) => fieldName(answerKey(pointId, instance));
const toFields = (answers: readonly Answer[]): AnswerFields =>
  Object.fromEntries(answers.map((answer) => [fieldOf(answer), answer]));

/** The one editable copy of a checklist's answers, as typed, with those of hidden points. Each answer is a field. */
export function useAnswerForm(defaultAnswers: readonly Answer[]) {
  const [defaultValues] = useState(() => toFields(defaultAnswers));
  const { getValues, setValue, reset, subscribe } = useForm<AnswerFields>({ defaultValues });
  return useMemo(
    () => ({
      /** By answer key. Undefined until something is entered for the point. */
      get: (key: string) => getValues(fieldName(key)),
      all: () => Object.values(getValues()).filter((answer) => answer !== undefined),
      set: (answer: DraftAnswer) => setValue(fieldOf(answer), answer),
      replaceAll: (answers: readonly Answer[]) => reset(toFields(answers)),
      /** The listener is called during each change. Returns a function that unsubscribes it. */
      subscribe: (listener: (changed: 'one' | 'all') => void) =>
        subscribe({ formState: { values: true }, callback: ({ name }) => listener(name ? 'one' : 'all') }),
    }),
    [getValues, setValue, reset, subscribe],
  );
}

export type AnswerForm = ReturnType<typeof useAnswerForm>;
