import { hasField, isArchived, type RecordKind } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Screen, Stack } from '../../components/common';
import { DuplicateNotice } from '../../components/master-data/duplicates/DuplicateNotice';
import { BlockSheet } from '../../components/master-data/page/BlockSheet';
import { RecordDocuments } from '../../components/master-data/page/RecordDocuments';
import { RecordFacts } from '../../components/master-data/page/RecordFacts';
import { RecordHistory } from '../../components/master-data/page/RecordHistory';
import { RecordInspections } from '../../components/master-data/page/RecordInspections';
import { RecordNotices } from '../../components/master-data/page/RecordNotices';
import { useRecordActions } from '../../components/master-data/page/useRecordActions';
import type { StoredRecord } from '../../components/master-data/record-queries';
import { RecordGate } from '../../components/master-data/RecordGate';
import { useRecordChanges } from '../../components/master-data/useRecordChanges';
import { useRecordWording } from '../../components/master-data/useRecordWording';
import type { ScreenProps } from '../../navigation/types';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const { kind, id } = route.params;
  return (
    <RecordGate kind={kind} id={id}>
      {(record) => <RecordPage kind={kind} record={record} />}
    </RecordGate>
  );
}

function RecordPage({ kind, record }: { kind: RecordKind; record: StoredRecord }) {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const actions = useRecordActions(kind, record);
  const { refresh } = useRecordChanges();
  const [blocking, setBlocking] = useState(false);
  return (
    <Screen
      testID="record-page"
      title={wording.name(kind, record)}
      subtitle={t(`records.kind.${kind}.one`)}
      width="list"
      onRefresh={refresh}
      actions={[
        record.blockedReason === null && {
          label: t('records.action.block'),
          icon: 'cancel',
          onPress: () => setBlocking(true),
          testID: 'block',
        },
        { label: t('ui.edit'), icon: 'pencil-outline', onPress: actions.edit, testID: 'edit-record' },
      ]}
      menu={[
        actions.merge && {
          label: t('records.action.mergeInto'),
          icon: 'call-merge',
          onPress: actions.merge,
          testID: 'merge-into',
        },
        !isArchived(kind, record) && {
          label: t('records.action.archive'),
          icon: 'archive-outline',
          onPress: () => actions.run('archive'),
          testID: 'archive',
        },
        {
          label: t('ui.delete'),
          icon: 'delete-outline',
          destructive: true,
          onPress: actions.remove,
          testID: 'delete-record',
        },
      ]}
    >
      <RecordNotices kind={kind} record={record} actions={actions} />
      {!!record.plate && <DuplicateNotice id={record.id} plate={record.plate} />}
      <Columns min={400} gap="lg">
        <Stack gap="lg">
          <RecordFacts kind={kind} record={record} />
          {hasField(kind, 'documents') && (
            <RecordDocuments kind={kind} record={record} onEdit={actions.edit} />
          )}
        </Stack>
        <Stack gap="lg">
          {kind !== 'documentTypes' && <RecordInspections kind={kind} id={record.id} />}
          <RecordHistory kind={kind} id={record.id} />
        </Stack>
      </Columns>
      {blocking && <BlockSheet kind={kind} record={record} onClose={() => setBlocking(false)} />}
    </Screen>
  );
}
