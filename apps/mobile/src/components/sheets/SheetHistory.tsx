import type { Sheet, SheetRevisionSummary } from '@loadgate/shared';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { device } from '../../stores';
import {
  Badge,
  Button,
  Callout,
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
  const restore = useMutation({
    mutationFn: (revision: number) => device().api().library.restore({ params: { id, revision } }),
    onSuccess: (restored) => onRestored(restored),
  });
  const byline = ({ authorName, savedAt }: SheetRevisionSummary) =>
    `${format.dateTime(savedAt)} · ${authorName}`;

  const footer = viewed && (
    <>
      <Button variant="text" label={t('ui.back')} onPress={() => setViewed(undefined)} />
      {viewed.revision !== current && (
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
                        summary.revision === current ? (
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
