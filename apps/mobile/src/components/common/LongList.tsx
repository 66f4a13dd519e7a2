import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Stack } from './';

const PAGE = 40;

/** A list inside a dialog that scrolls as a whole. It grows on request, so that 2,000 entries open at once. */
export function LongList<Item>({
  items,
  render,
  testID,
}: {
  items: readonly Item[];
  render: (item: Item) => ReactNode;
  testID?: string;
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  return (
    <Stack gap="sm" testID={testID}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {render(item)}
        </Fragment>
      ))}
      {items.length > shown && (
        <Button
          variant="tint"
          size="min"
          label={t('templates.showMore', { total: items.length - shown })}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </Stack>
  );
}
