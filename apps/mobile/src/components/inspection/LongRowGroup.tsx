import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../common';

interface LongRowGroupProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  /** Must give its row a key. */
  renderRow: (item: Item) => ReactNode;
  testID?: string;
}

const STEP = 100;

/** Rows that may number in the hundreds, shown a part at a time. */
export function LongRowGroup<Item>({ items, first, renderRow, testID }: LongRowGroupProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  return (
    <RowGroup testID={testID}>
      {items.slice(0, shown).map((item) => renderRow(item))}
      {items.length > shown && (
        <Button
          variant="text"
          label={t('inspection.showMore', { total: items.length - shown })}
          onPress={() => setShown(shown + STEP)}
          testID="show-more"
        />
      )}
    </RowGroup>
  );
}
