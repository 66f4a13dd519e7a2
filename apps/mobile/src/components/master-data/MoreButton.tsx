import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

type Pages = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage'> & {
  fetchNextPage(): unknown;
};

/** Fetches the next page of a list that does not scroll by itself. */
export function MoreButton({ pages }: { pages: Pages }) {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('records.action.more')}
      loading={pages.isFetchingNextPage}
      onPress={() => void pages.fetchNextPage()}
    />
  );
}
