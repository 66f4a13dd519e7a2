import type { ImportChange } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../common';
import { ShortList } from './ShortList';

interface ImportChangesProps {
  changes: readonly ImportChange[];
  fieldLabel: (field: string) => string | undefined;
  /** How many there are, when `changes` holds only the first. */
  total: number;
  testID?: string;
}

export function ImportChanges({ changes, fieldLabel, total, testID }: ImportChangesProps) {
  const { t } = useTranslation();
  function describe({ field, from, to }: ImportChange['values'][number]) {
    const value = from ? t('imports.fromTo', { from, to }) : to;
    return t('imports.rejected.reason', { field: fieldLabel(field), reason: value });
  }
  return (
    <ShortList
      testID={testID}
      items={changes}
      cutNote={total > changes.length && t('imports.firstOnly', { shown: changes.length, total })}
      render={({ row, name, outcome, values }) => (
        <ListRow
          key={row}
          title={name}
          subtitle={values.map(describe).join(outcome === 'updated' ? '\n' : ' · ')}
          trailing={
            <Text variant="meta" color="muted">
              {t('imports.row', { rows: row })}
            </Text>
          }
        />
      )}
    />
  );
}
