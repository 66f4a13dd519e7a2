import { type ImportFieldSummary, searchKey } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { makeStyles, space } from '../../theme';
import { Columns, type Option, SelectField, Stack } from '../common';

interface FieldMappingProps {
  field: ImportFieldSummary;
  columns: Option[];
  column: string | undefined;
  fallback: string | undefined;
  onColumn: (column: string) => void;
  onFallback: (value: string | null) => void;
}

/** Where one field comes from: a column, a default, or both. */
export function FieldMapping({ field, columns, column, fallback, onColumn, onFallback }: FieldMappingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, label, required, choices } = field;
  const lacking = required && !column && !fallback;
  return (
    <Stack style={styles.field}>
      <Columns>
        <SelectField
          testID={`import-column-${id}`}
          label={label}
          placeholder={t('imports.columns.none')}
          options={columns}
          value={column || null}
          onChange={onColumn}
          onClear={() => onColumn('')}
          hint={columns.find(({ value }) => value === column)?.detail}
          error={
            lacking ? t(choices ? 'imports.columns.needsDefault' : 'imports.columns.needsColumn') : undefined
          }
        />
        {choices && (
          <SelectField
            testID={`import-default-${id}`}
            label={t(column ? 'imports.columns.whereBlank' : 'imports.columns.forAll', { field: label })}
            options={choices}
            value={fallback}
            // A carrier that is still to be created goes by its name.
            valueLabel={fallback && (choices.find(({ value }) => value === fallback)?.label ?? fallback)}
            onChange={onFallback}
            onClear={() => onFallback(null)}
            {...(id === 'carrierId' && {
              // The search box is also where a new name is typed, so it shows however few carriers there are.
              search: (query: string) =>
                choices.filter((choice) => searchKey(choice.label).includes(searchKey(query))),
              searchPlaceholder: t('imports.columns.carrierSearch'),
              create: {
                label: t('imports.columns.newCarrier'),
                onPress: (name: string) => onFallback(name.trim() || null),
              },
            })}
          />
        )}
      </Columns>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  field: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
