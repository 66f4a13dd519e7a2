import { hasField, type RecordKind, ownFieldName } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { device } from '../../../stores';
import {
  Button,
  Callout,
  Card,
  Columns,
  FormError,
  Screen,
  Section,
  Stack,
  Text,
  toast,
  useUnsavedGuard,
} from '../../common';
import { GoneNotice } from '../../saving/GoneNotice';
import { KINDS } from '../record-kinds';
import { recordOptions } from '../record-queries';
import { useRecordChanges } from '../useRecordChanges';
import { useRecordWording } from '../useRecordWording';
import { DepotPosition } from './DepotPosition';
import { DocumentInputs } from './DocumentInputs';
import { RecordClashDialog } from './RecordClashDialog';
import { RecordInput } from './RecordInput';
import { useRecordForm, type PlateHolder, type RecordFormStart } from './useRecordForm';
import { useFieldsInUse } from '../../own-fields/useOwnFields';
import { FormOwnValues } from '../../own-fields/FormOwnValues';
import { useReader } from '../../../hooks/useReader';

/** Adds a record, or changes the one given. */
export function RecordForm({ kind, record, awaited }: RecordFormStart & { kind: RecordKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const wording = useRecordWording();
  const reader = useReader();
  const own = useFieldsInUse(kind);
  const [uploads, setUploads] = useState(0);
  const scroll = useRef<ScrollView>(null);

  const editor = useRecordForm(kind, { record, awaited }, (stored, joined) => {
    queries.setQueryData(recordOptions(kind, stored.id).queryKey, stored);
    void device().master.refresh();
    toast(joined ? t('saving.savedJoined') : t('records.done.saved', { what: wording.name(kind, stored) }));
    allowLeave();
    navigation.goBack();
  });
  const { form, save, dirty, question, gone, plateHolder } = editor;
  const allowLeave = useUnsavedGuard(dirty);

  useEffect(() => {
    if (plateHolder?.id) scroll.current?.scrollTo({ y: 0 });
  }, [plateHolder?.id]);

  // Documents are what changes most, so they come straight after the details.
  const [details, ...otherGroups] = KINDS[kind].groups.map(({ title, rows }) => (
    <Section key={title} title={t(`records.form.${title}`)}>
      <Card>
        {(title === 'usual' || title === 'position') && (
          <Text variant="meta" color="muted">
            {t(`records.hint.${title}`)}
          </Text>
        )}
        {rows.map((row) => (
          <Columns key={row[0]?.key} min={220}>
            {row.map((field) => (
              <RecordInput
                key={field.key}
                kind={kind}
                recordId={record?.id}
                control={form.control}
                descriptor={field}
              />
            ))}
          </Columns>
        ))}
        {title === 'position' && <DepotPosition form={form} />}
      </Card>
    </Section>
  ));

  return (
    <Screen
      testID="record-form"
      title={record ? wording.name(kind, record) : t(`records.kind.${kind}.add`)}
      subtitle={record && t(`records.kind.${kind}.one`)}
      scrollRef={scroll}
      footer={
        <Stack grow gap="sm">
          {gone && <GoneNotice {...gone} />}
          {!plateHolder && <FormError control={form.control} />}
          <Button
            submits
            testID="save-record"
            label={t('ui.save')}
            disabled={uploads > 0}
            loading={form.formState.isSubmitting}
            onPress={save}
          />
        </Stack>
      }
    >
      {question && <RecordClashDialog kind={kind} question={question} />}
      {plateHolder && <PlateHolderNotice holder={plateHolder} />}
      {details}
      {hasField(kind, 'documents') && (
        <DocumentInputs
          kind={kind}
          form={form}
          onBusy={(busy) => setUploads((count) => count + (busy ? 1 : -1))}
        />
      )}
      {otherGroups}
      {own.length > 0 && (
        <Section title={t('records.field.fields')}>
          <Card>
            <FormOwnValues
              control={form.control}
              name="fields"
              fields={own}
              labelOf={(field) => ownFieldName(field, reader)}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

/** The other vehicle opens above the form, which keeps what was typed. */
function PlateHolderNotice({ holder: { id, plate, archived } }: { holder: PlateHolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apply } = useRecordChanges();
  const name = useRecordWording().name('vehicles', { plate });
  async function open() {
    if (archived && !(await apply('vehicles', { action: 'restore', ids: [id] }, name))) return;
    navigation.dispatch(StackActions.push('Record', { kind: 'vehicles', id }));
  }
  return (
    <Callout
      tone="warning"
      message={t(archived ? 'records.form.plateArchived' : 'records.form.plateHeld', { plate: name })}
      action={{
        label: t(archived ? 'records.form.restoreHolder' : 'records.form.openHolder'),
        onPress: open,
        testID: 'plate-holder',
      }}
    />
  );
}
