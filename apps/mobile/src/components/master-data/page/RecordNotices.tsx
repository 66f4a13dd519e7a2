import { isArchived, type AnyFields, type RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Row } from '../../common';
import type { RecordActions } from './useRecordActions';

/** What sets a record apart at the gate, each with its way out. */
export function RecordNotices({
  kind,
  record,
  actions,
}: {
  kind: RecordKind;
  record: AnyFields;
  actions: RecordActions;
}) {
  const { t } = useTranslation();
  return (
    <>
      {!!record.blockedReason && (
        <Callout
          tone="nok"
          icon="cancel"
          testID="blocked"
          title={t('records.block.active')}
          message={record.blockedReason}
          action={{ label: t('records.action.unblock'), onPress: actions.unblock, testID: 'unblock' }}
        />
      )}
      {record.provisional && !isArchived(kind, record) && (
        <Callout title={t('records.event.gate')} message={t('records.provisional.message')}>
          <ApprovalButtons actions={actions} />
        </Callout>
      )}
      {isArchived(kind, record) && (
        <Callout
          tone="neutral"
          icon="archive-outline"
          testID="archived"
          title={t('records.state.archived')}
          message={t('records.page.archived')}
          action={{
            label: t('records.action.restore'),
            onPress: () => actions.run('restore'),
            testID: 'restore',
          }}
        />
      )}
    </>
  );
}

export function ApprovalButtons({ actions }: { actions: RecordActions }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Button
        size="min"
        icon="check"
        testID="approve"
        label={t('records.action.approve')}
        onPress={() => actions.run('approve')}
      />
      {actions.merge && (
        <Button
          size="min"
          variant="outline"
          icon="call-merge"
          testID="merge"
          label={t('records.action.merge')}
          onPress={actions.merge}
        />
      )}
      <Button
        size="min"
        variant="text"
        icon="archive-outline"
        testID="turn-down"
        label={t('records.action.archive')}
        onPress={() => actions.run('archive')}
      />
    </Row>
  );
}
