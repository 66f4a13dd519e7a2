import type { ImportOutcome } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Columns, RowGroup, Section, SelectField } from '../common';
import { FieldMapping } from './FieldMapping';
import { ImportQuestions } from './ImportQuestions';
import type { ImportChoices } from './useImport';

const HEADER_ROWS_OFFERED = 30;
const IGNORED_NAMED = 20;

interface ColumnsStepProps {
  outcome: ImportOutcome;
  choices: ImportChoices;
  onChoose: (change: ImportChoices) => void;
}

export function ColumnsStep({ outcome, choices, onChoose }: ColumnsStepProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { defaults = {}, answers = {} } = choices;
  const mapping = { ...outcome.mapping, ...choices.mapping };
  const columns = outcome.columns.map((value, index) => ({
    value,
    label: value,
    detail: outcome.samples[index]?.join(' · '),
  }));
  const fields = outcome.fields.filter(
    ({ id, required }) => showsAll || required || id in mapping || defaults[id],
  );
  const ignored = outcome.columns.filter(
    (column, index) => !Object.values(mapping).includes(column) && outcome.samples[index]?.length,
  );
  const headerRows = Array.from({ length: Math.max(HEADER_ROWS_OFFERED, outcome.headerRow) }, (_, index) => ({
    value: String(index + 1),
    label: t('imports.row', { rows: index + 1 }),
  }));

  const questions = (
    <ImportQuestions
      questions={outcome.questions}
      answers={answers}
      onAnswer={(id, value) => onChoose({ answers: { ...answers, [id]: value } })}
    />
  );
  // The file has not been read yet: its encoding must be chosen first.
  if (columns.length === 0) return questions;

  return (
    <>
      {questions}
      <Section title={t('imports.columns.title')}>
        <RowGroup>
          {fields.map((field) => (
            <FieldMapping
              key={field.id}
              field={field}
              columns={columns}
              column={mapping[field.id]}
              fallback={defaults[field.id]?.toString()}
              onColumn={(column) => onChoose({ mapping: { ...choices.mapping, [field.id]: column } })}
              onFallback={(value) => onChoose({ defaults: { ...defaults, [field.id]: value } })}
            />
          ))}
        </RowGroup>
        {fields.length < outcome.fields.length && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('imports.columns.showAll')}
            onPress={() => setShowsAll(true)}
            testID="import-all-fields"
          />
        )}
        {ignored.length > 0 && (
          <Callout
            tone="neutral"
            testID="import-ignored"
            title={t('imports.columns.ignored')}
            message={[
              ...ignored.slice(0, IGNORED_NAMED),
              ...(ignored.length > IGNORED_NAMED ? ['…'] : []),
            ].join(' · ')}
          />
        )}
      </Section>
      <Columns>
        {outcome.sheets.length > 1 && (
          <SelectField
            testID="import-sheet"
            label={t('imports.columns.sheet')}
            options={outcome.sheets.map((value) => ({ value, label: value }))}
            value={choices.sheet ?? outcome.sheet}
            onChange={(sheet) => onChoose({ sheet, headerRow: undefined, mapping: {}, answers: {} })}
          />
        )}
        <SelectField
          testID="import-header-row"
          label={t('imports.columns.headerRow')}
          options={headerRows}
          value={String(choices.headerRow ?? outcome.headerRow)}
          onChange={(row) => onChoose({ headerRow: Number(row), mapping: {}, answers: {} })}
        />
      </Columns>
    </>
  );
}
