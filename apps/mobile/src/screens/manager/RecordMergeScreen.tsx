import { usesText, type MasterKind } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  confirm,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  toast,
} from '../../components/common';
import { RecordCard } from '../../components/master-data/list/RecordCard';
import { MergePreview } from '../../components/master-data/MergePreview';
import {
  useRecord,
  useRecordLinks,
  useRecordNames,
  type StoredRecord,
} from '../../components/master-data/record-queries';
import { RecordGate } from '../../components/master-data/RecordGate';
import { RecordPicker } from '../../components/master-data/RecordPicker';
import { useRecordChanges } from '../../components/master-data/useRecordChanges';
import { useRecordWording } from '../../components/master-data/useRecordWording';
import type { ScreenProps } from '../../navigation/types';
import { device } from '../../stores';

export function RecordMergeScreen({ route, navigation }: ScreenProps<'RecordMerge'>) {
  const { kind, id, intoId } = route.params;
  return (
    <RecordGate kind={kind} id={id}>
      {(duplicate) => (
        <Merge
          key={`${id} ${intoId}`}
          kind={kind}
          duplicate={duplicate}
          intoId={intoId}
          onChoose={navigation.setParams}
        />
      )}
    </RecordGate>
  );
}

interface MergeProps {
  kind: MasterKind;
  duplicate: StoredRecord;
  intoId: string | undefined;
  onChoose: (ids: { id?: string; intoId: string }) => void;
}

function Merge({ kind, duplicate, intoId, onChoose }: MergeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useRecordWording();
  const { attempt } = useRecordChanges();
  const names = useRecordNames([duplicate]);
  const survivorQuery = useRecord(kind, intoId);
  const survivor = survivorQuery.data;
  const uses = usesText(useRecordLinks(kind, duplicate.id).data?.uses ?? {}, t);
  const [laterDates, setLaterDates] = useState<string[]>([]);
  const [merging, setMerging] = useState(false);

  async function merge(into: StoredRecord) {
    const title = t('records.merge.confirm', {
      duplicate: wording.name(kind, duplicate),
      survivor: wording.name(kind, into),
    });
    const question = { title, message: t('records.remove.message'), confirmLabel: t('records.action.merge') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    setMerging(true);
    await attempt(async () => {
      const body = { intoId: into.id, revision: duplicate.revision, intoRevision: into.revision, laterDates };
      await device()
        .api()
        .records.merge({ params: { kind, id: duplicate.id }, body });
      toast(t('records.done.merged', { what: wording.name(kind, into) }));
      // The duplicate's page, if that is where this began, becomes the survivor's.
      const cameFromPage = navigation.getState()?.routes.at(-2)?.name === 'Record';
      if (cameFromPage) navigation.dispatch(StackActions.popTo('Record', { kind, id: into.id }));
      else navigation.goBack();
    });
    setMerging(false);
  }

  return (
    <Screen
      testID="record-merge"
      title={t('records.merge.title')}
      footer={
        <Button
          grow
          icon="call-merge"
          testID="confirm-merge"
          label={t('records.action.merge')}
          disabled={!survivor}
          loading={merging}
          onPress={() => survivor && merge(survivor)}
        />
      }
    >
      <Section title={t('records.merge.duplicate')}>
        <Card>
          <Stack gap="xs">
            <RecordCard kind={kind} record={duplicate} names={names} />
          </Stack>
        </Card>
      </Section>
      <Section title={t('records.merge.survivor')}>
        <RecordPicker
          hideLabel
          kind={kind}
          testID="survivor"
          label={t('records.merge.survivor')}
          only={{ archived: undefined, branchId: duplicate.branchId }}
          exceptId={duplicate.id}
          value={intoId}
          onChange={(id) => onChoose({ intoId: id })}
        />
        {survivor && (
          <Row>
            <Button
              variant="text"
              size="min"
              icon="swap-vertical"
              testID="swap"
              label={t('records.merge.swap')}
              onPress={() => onChoose({ id: survivor.id, intoId: duplicate.id })}
            />
          </Row>
        )}
      </Section>
      {!!intoId && (
        <QueryState query={survivorQuery}>
          {(into) => (
            <MergePreview
              kind={kind}
              duplicate={duplicate}
              survivor={into}
              laterDates={laterDates}
              onLaterDates={setLaterDates}
            />
          )}
        </QueryState>
      )}
      <Callout message={t('records.merge.explain')}>
        {!!uses && <Text>{t('records.merge.moves', { uses })}</Text>}
        {kind === 'carriers' && <Text bold>{t('records.merge.carrierAccess')}</Text>}
      </Callout>
    </Screen>
  );
}
