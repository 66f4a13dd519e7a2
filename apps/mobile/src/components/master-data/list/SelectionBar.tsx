import { isArchived, type BulkAction, type RecordKind } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '../../common';
import type { StoredRecord } from '../record-queries';
import { useRecordChanges } from '../useRecordChanges';

interface SelectionBarProps {
  kind: RecordKind;
  chosen: StoredRecord[];
  onDone: () => void;
}

export function SelectionBar({ kind, chosen, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apply } = useRecordChanges();
  const [running, setRunning] = useState<BulkAction['action']>();

  async function run(action: BulkAction['action']) {
    setRunning(action);
    const done = await apply(
      kind,
      { action, ids: chosen.map(({ id }) => id) },
      t('records.count', { count: chosen.length }),
    );
    setRunning(undefined);
    if (done) onDone();
  }
  const button = (action: BulkAction['action']) => (
    <Button
      size="min"
      testID={`bulk-${action}`}
      label={t(`records.action.${action}`)}
      loading={running === action}
      disabled={chosen.length === 0}
      onPress={() => run(action)}
    />
  );

  // Of two, the one that was never approved is the likelier duplicate.
  const [survivor, duplicate, third] = chosen[0]?.provisional ? [...chosen].reverse() : chosen;
  return (
    <Row grow wrap justify="space-between">
      <Row gap="xs">
        <IconButton icon="close" label={t('ui.cancel')} onPress={onDone} />
        <Text variant="label">{t('records.list.selected', { number: chosen.length })}</Text>
      </Row>
      <Row wrap>
        {survivor && duplicate && !third && kind !== 'documentTypes' && (
          <Button
            size="min"
            variant="outline"
            testID="bulk-merge"
            label={t('records.action.merge')}
            onPress={() => {
              onDone();
              navigation.navigate('RecordMerge', { kind, id: duplicate.id, intoId: survivor.id });
            }}
          />
        )}
        {chosen.some(({ provisional }) => provisional) && button('approve')}
        {button(chosen.some((record) => isArchived(kind, record)) ? 'restore' : 'archive')}
      </Row>
    </Row>
  );
}
