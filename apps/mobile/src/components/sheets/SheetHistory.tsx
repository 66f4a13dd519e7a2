import { ApiError, type Sheet, type SheetRevisionSummary } from '@loadgate/shared';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { device } from '../../stores';
import {
  Badge,
  Button,
  Callout,
  confirm,
  confirmDiscard,
  errorMessage,
  ListRow,
  PageSheet,
  QueryState,
  RowGroup,
  Text,
} from '../common';
import { MoreButton } from '../master-data/MoreButton';
import { FOLLOW_CURSOR } from '../master-data/record-queries';
import { SheetView } from './SheetView';

interface SheetHistoryProps {
  sheet: Sheet;
  /** The editor holds changes that restoring would drop. */
  dirty: boolean;
  onRestored: (sheet: Sheet) => unknown;
  onClose: () => void;
}

export function SheetHistory({
  sheet: { id, revision: current },
  dirty,
  onRestored,
  onClose,
}: SheetHistoryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [viewed, setViewed] = useState<SheetRevisionSummary>();
  const revisions = useInfiniteQuery({
    ...FOLLOW_CURSOR,
    queryKey: ['sheets', id, 'revisions', current],
    queryFn: ({ pageParam }) =>
      device()
        .api()
        .library.revisions({ params: { id }, query: { cursor: pageParam } }),
  });
  const newest = revisions.data?.pages[0]?.items[0]?.revision ?? current;

  /** Asks first if a colleague has saved since the editor opened. Undefined if the user declines. */
  async function restoreOver(revision: number, seenRevision: number): Promise<Sheet | undefined> {
    try {
      return await device().api().library.restore({ params: { id, revision }, query: { seenRevision } });
    } catch (error) {
      if (!(error instanceof ApiError && error.is('staleRevision'))) throw error;
    }
    const latest = (await revisions.refetch({ throwOnError: true })).data?.pages[0]?.items[0];
    if (!latest) return undefined;
    const replace = await confirm({
      title: t('sheets.history.newerTitle', { name: latest.authorName, number: latest.revision }),
      message: t('sheets.history.newerMessage'),
      confirmLabel: t('sheets.history.restore'),
      cancelLabel: t('sheets.history.showNewer'),
    });
    if (replace) return restoreOver(revision, latest.revision);
    setViewed(latest);
    return undefined;
  }

  const restore = useMutation({
    mutationFn: (revision: number) => restoreOver(revision, current),
    onSuccess: (restored) => restored && onRestored(restored),
  });
  const byline = ({ authorName, savedAt }: SheetRevisionSummary) =>
    `${format.dateTime(savedAt)} · ${authorName}`;

  const footer = viewed && (
    <>
      <Button variant="text" label={t('ui.back')} onPress={() => setViewed(undefined)} />
      {viewed.revision !== newest && (
        <Button
          icon="restore"
          label={t('sheets.history.restore')}
          loading={restore.isPending}
          testID="sheet-restore"
          onPress={async () => {
            if (!dirty || (await confirmDiscard(t))) restore.mutate(viewed.revision);
          }}
        />
      )}
    </>
  );

  return (
    <PageSheet
      visible
      tall
      title={viewed ? t('sheets.history.revision', { number: viewed.revision }) : t('sheets.history.title')}
      onClose={onClose}
      footer={footer}
    >
      {restore.error && <Callout tone="nok" message={errorMessage(t, restore.error)} />}
      {viewed ? (
        <>
          <Text variant="meta" color="muted">
            {byline(viewed)}
          </Text>
          <Revision id={id} revision={viewed.revision} />
        </>
      ) : (
        <QueryState query={revisions}>
          {({ pages }) => (
            <>
              <RowGroup>
                {pages
                  .flatMap((page) => page.items)
                  .map((summary) => (
                    <ListRow
                      key={summary.revision}
                      title={t('sheets.history.revision', { number: summary.revision })}
                      subtitle={byline(summary)}
                      trailing={
                        summary.revision === newest ? (
                          <Badge tone="ok" label={t('sheets.history.current')} />
                        ) : undefined
                      }
                      onPress={() => setViewed(summary)}
                      testID={`sheet-revision-${summary.revision}`}
                    />
                  ))}
              </RowGroup>
              <MoreButton pages={revisions} />
            </>
          )}
        </QueryState>
      )}
    </PageSheet>
  );
}

function Revision(params: { id: string; revision: number }) {
  const query = useQuery({
    queryKey: ['sheets', 'revision', params],
    queryFn: () => device().api().library.revision({ params }),
  });
  return <QueryState query={query}>{(content) => <SheetView sheet={content} />}</QueryState>;
}
