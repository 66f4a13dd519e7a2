import { DUE_STATES, localize, nameFieldOf, type DueDocument } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ChipGroup,
  DataList,
  EmptyState,
  QueryState,
  Screen,
  SearchField,
  Text,
  type Column,
} from '../../components/common';
import { RECORDS, useOverview } from '../../components/master-data/record-queries';
import { useRecordWording } from '../../components/master-data/useRecordWording';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { useReader } from '../../hooks/useReader';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/types';
import { device, useSession } from '../../stores';

export function DueDocumentsScreen({ route, navigation }: ScreenProps<'DueDocuments'>) {
  const { t } = useTranslation();
  const { languages } = useReader();
  const format = useFormat();
  const wording = useRecordWording();
  const counts = useOverview().data?.documents;
  const branchId = useSession((session) => session.activeBranch?.id);
  const state = DUE_STATES.find((known) => known === route.params?.state) ?? 'expired';
  const [text, setText] = useState('');
  const search = useSearchText(text.trim());
  const due = usePagedList([RECORDS, 'due', branchId, state, search], (cursor, signal) =>
    device().api().records.dueDocuments({ query: { branchId, state, search, cursor }, signal }),
  );

  const holder = ({ kind, holderName }: DueDocument) =>
    wording.name(kind, { [nameFieldOf(kind).key]: holderName });
  const title = ({ name }: DueDocument) => localize(name, languages);
  const lastDay = ({ expiresOn }: DueDocument) => (expiresOn ? format.day(expiresOn) : t('finding.missing'));
  const effect = ({ refuses, onlyWhereAsked }: DueDocument) =>
    onlyWhereAsked ? (
      <Text variant="meta" color="muted">
        {t('records.field.onlyWhereAsked')}
      </Text>
    ) : (
      <Badge
        tone={refuses ? 'nok' : 'warning'}
        icon={refuses ? 'cancel' : 'alert-outline'}
        label={t(refuses ? 'records.value.refusal' : 'records.value.remark')}
      />
    );
  const effectTitle = t(state === 'missing' ? 'records.field.whenMissing' : 'records.field.whenExpired');
  const columns: Column<DueDocument>[] = [
    { key: 'holder', title: t('records.document.holder'), render: holder, flex: 1.3 },
    { key: 'document', title: t('records.document.one'), render: title, flex: 1.4 },
    {
      key: 'carrier',
      title: t('records.field.carrierId'),
      render: ({ carrierName }) => carrierName,
      flex: 1.4,
    },
    { key: 'lastDay', title: t('records.document.expiresOn'), render: lastDay },
    { key: 'effect', title: effectTitle, render: effect, flex: 1.2 },
  ];

  return (
    <Screen
      testID="due"
      title={t('records.due.title')}
      scroll={false}
      width="list"
      toolbar={
        <>
          <SearchField
            maxLength={100}
            placeholder={t('records.due.search')}
            value={text}
            onChangeText={setText}
          />
          <ChipGroup
            scroll
            testID="due-state"
            label={t('records.list.status')}
            options={DUE_STATES.map((value) => ({
              value,
              label: [t(`records.document.${value}`), counts && format.number(counts[value])]
                .filter(Boolean)
                .join(' · '),
            }))}
            value={state}
            onChange={(chosen) => navigation.setParams({ state: chosen })}
          />
        </>
      }
    >
      <QueryState query={due.query}>
        {(items) => (
          <DataList
            testID="due"
            items={items}
            keyOf={({ holderId, typeId }) => `${holderId} ${typeId}`}
            columns={columns}
            renderCard={(item) => (
              <>
                <Text variant="cardTitle">{holder(item)}</Text>
                <Text>{wording.line([title(item), lastDay(item)])}</Text>
                <Text variant="meta" color="muted">
                  {item.carrierName}
                </Text>
                {effect(item)}
              </>
            )}
            onPress={({ kind, holderId }) => navigation.navigate('Record', { kind, id: holderId })}
            {...due.paging}
            empty={
              <EmptyState
                icon={search ? 'magnify' : 'calendar-check-outline'}
                title={t(search ? 'ui.noMatch' : `records.due.empty.${state}`)}
                message={t('records.due.explain')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
