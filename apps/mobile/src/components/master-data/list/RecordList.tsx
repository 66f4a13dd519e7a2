import { RECORD_SORTS, type AnyFields, type MasterKind, type RecordKind } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useBreakpoint } from '../../../theme';
import { Button, Callout, DataList, EmptyState, errorMessage, QueryState, Screen } from '../../common';
import { useTransferActions } from '../../imports/useTransferActions';
import { KINDS } from '../record-kinds';
import { useRecordList } from '../record-queries';
import { useRecordWording } from '../useRecordWording';
import { ListToolbar } from './ListToolbar';
import { RecordCard } from './RecordCard';
import { SelectionBar } from './SelectionBar';
import { useListQuery } from './useListQuery';
import { useRecordColumns } from './useRecordColumns';

/** A list whose records can also come from, and go to, a spreadsheet. */
export function TransferableRecordList({ kind }: { kind: MasterKind }) {
  return <RecordList kind={kind} transfer={useTransferActions(kind)} />;
}

interface RecordListProps {
  kind: RecordKind;
  transfer?: ReturnType<typeof useTransferActions>;
}

export function RecordList({ kind, transfer }: RecordListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const wording = useRecordWording();
  const phone = useBreakpoint() === 'phone';
  const list = useListQuery();
  const records = useRecordList(kind, list.query);
  const total = records.data?.total;
  const columns = useRecordColumns(kind, records.data?.names);

  // A table always has its checkboxes; cards get them on request.
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const chosen = records.data?.items.filter(({ id }) => ticked?.has(id)) ?? [];
  const selection = {
    keys: new Set(chosen.map(({ id }) => id)),
    onChange: setTicked,
    labelOf: (record: AnyFields) => wording.name(kind, record),
  };
  const selecting = phone ? ticked !== undefined : chosen.length > 0;

  const add = { icon: 'plus', onPress: () => navigation.navigate('RecordForm', { kind }) } as const;
  const empty = list.narrowed ? (
    <EmptyState
      icon="magnify"
      title={t('ui.noMatch')}
      message={t('records.list.noMatch')}
      action={{ label: t('records.list.clearFilters'), onPress: list.clear }}
    />
  ) : (
    <EmptyState
      icon={KINDS[kind].icon}
      title={t(`records.kind.${kind}.empty`)}
      message={t(`records.kind.${kind}.about`)}
      action={{ ...add, label: t(`records.kind.${kind}.add`), testID: 'add-first' }}
    >
      {transfer && (
        <Button variant="text" label={t('records.list.import')} onPress={transfer.importAction.onPress} />
      )}
    </EmptyState>
  );

  return (
    <Screen
      testID={`list-${kind}`}
      title={t(`records.kind.${kind}.title`)}
      subtitle={total ? t('records.list.total', { number: format.number(total) }) : undefined}
      scroll={false}
      width="list"
      actions={[transfer?.importAction, { ...add, label: t('ui.add'), testID: 'add-record' }]}
      menu={[
        phone && {
          label: t('records.list.select'),
          icon: 'checkbox-multiple-marked-outline',
          onPress: () => setTicked(new Set()),
          testID: 'select-several',
        },
        ...(transfer?.exportActions ?? []),
      ]}
      toolbar={<ListToolbar kind={kind} list={list} />}
      footer={selecting && <SelectionBar kind={kind} chosen={chosen} onDone={() => setTicked(undefined)} />}
    >
      <QueryState query={records}>
        {({ items, names }) => (
          <DataList
            testID="records"
            items={items}
            keyOf={({ id }) => id}
            columns={columns}
            renderCard={(record) => <RecordCard kind={kind} record={record} names={names} />}
            onPress={({ id }) => navigation.navigate('Record', { kind, id })}
            sort={{ key: list.order.sort, descending: list.order.descending }}
            onSort={({ key, descending }) =>
              list.setOrder({ sort: RECORD_SORTS.find((sort) => sort === key) ?? 'name', descending })
            }
            selection={phone && !selecting ? undefined : selection}
            onEndReached={() => records.hasNextPage && !records.isFetching && records.fetchNextPage()}
            loadingMore={records.isFetchingNextPage}
            onRefresh={records.refetch}
            header={
              records.error && (
                <Callout
                  tone="warning"
                  message={errorMessage(t, records.error)}
                  action={{ label: t('ui.retry'), onPress: records.refetch }}
                />
              )
            }
            empty={empty}
          />
        )}
      </QueryState>
    </Screen>
  );
}
