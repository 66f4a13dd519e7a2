import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Stack, Text } from '../common';

const MORE_ROWS = 50;

interface ShortListProps<Item> {
  items: readonly Item[];
  firstRows?: number;
  /** Gives each row its key. */
  render: (item: Item, index: number) => ReactNode;
  /** Shown at the end, when the server sent only some. */
  cutNote?: string | false;
  testID?: string;
}

/** The first few rows of a list that may be very long, and more on request. */
export function ShortList<Item>({ items, firstRows = 5, render, cutNote, testID }: ShortListProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(firstRows);
  return (
    <Stack gap="xs" testID={testID}>
      <RowGroup>{items.slice(0, shown).map(render)}</RowGroup>
      {shown < items.length ? (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('imports.showMore')}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      ) : (
        !!cutNote && (
          <Text variant="meta" color="muted" align="center">
            {cutNote}
          </Text>
        )
      )}
    </Stack>
  );
}
