import type { ImportQuestion } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Section, SelectField, Text } from '../common';

const MOST_CHIPS = 6;

interface ImportQuestionsProps {
  questions: ImportQuestion[];
  answers: Record<string, string>;
  onAnswer: (id: string, value: string) => void;
}

export function ImportQuestions({ questions, answers, onAnswer }: ImportQuestionsProps) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <Section title={t('imports.questions.title')} testID="import-questions">
      <Text color="muted">{t('imports.questions.about')}</Text>
      {questions.map(({ id, text, choices }) => {
        // No row can be read without the encoding, so that question cannot be skipped.
        const options =
          id === 'encoding' ? choices : [...choices, { value: 'skip', label: t('imports.questions.skip') }];
        const input = {
          label: id === 'encoding' ? t('imports.questions.encoding') : text,
          options,
          value: answers[id],
          onChange: (value: string) => onAnswer(id, value),
          testID: `import-answer-${id}`,
        };
        return (
          <Card key={id} tone={answers[id] ? 'ok' : 'warning'}>
            <Text variant="cardTitle">{input.label}</Text>
            {id === 'encoding' && <Text color="muted">{text}</Text>}
            {options.length > MOST_CHIPS ? <SelectField {...input} hideLabel /> : <ChipGroup {...input} />}
          </Card>
        );
      })}
    </Section>
  );
}
