import type { RecordChange, RecordKind, Translate } from '@loadgate/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { device } from '../../../stores';
import { ListRow, QueryState, RowGroup, Section, type IconName } from '../../common';
import { ChangeLines } from '../ChangeLines';
import { MoreButton } from '../MoreButton';
import { FOLLOW_CURSOR, RECORDS } from '../record-queries';
import { useRecordWording } from '../useRecordWording';

function headline(
  { event, source, mergedName }: RecordChange,
  t: Translate,
): { icon: IconName; title: string } {
  if (mergedName) return { icon: 'call-merge', title: t('records.event.merged', { name: mergedName }) };
  if (source === 'merge') return { icon: 'call-merge', title: t('records.event.followed') };
  if (source === 'import') return { icon: 'file-table-outline', title: t('records.event.imported') };
  if (source === 'gate') return { icon: 'boom-gate-outline', title: t('records.event.gate') };
  if (event === 'created') return { icon: 'plus', title: t('records.event.created') };
  return { icon: 'pencil-outline', title: t('records.event.changed') };
}

export function RecordHistory({ kind, id }: { kind: RecordKind; id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { changeLines, line } = useRecordWording();
  const history = useInfiniteQuery({
    ...FOLLOW_CURSOR,
    queryKey: [RECORDS, kind, 'changes', id],
    queryFn: ({ pageParam }) =>
      device()
        .api()
        .records.changes({ params: { kind, id }, query: { limit: 10, cursor: pageParam } }),
  });
  return (
    <Section title={t('records.page.history')} testID="record-history">
      <QueryState query={history}>
        {({ pages }) => (
          <RowGroup>
            {pages.flatMap(({ items, names }) =>
              items.map((change) => (
                <ListRow
                  key={change.revision}
                  {...headline(change, t)}
                  tone="neutral"
                  subtitle={line([change.authorName, format.dateTime(change.at)])}
                >
                  <ChangeLines lines={changeLines(kind, change.changes, names)} />
                </ListRow>
              )),
            )}
          </RowGroup>
        )}
      </QueryState>
      <MoreButton pages={history} />
    </Section>
  );
}
