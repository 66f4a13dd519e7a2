import { vehicleFieldsSchema, type RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Callout, FormError, FormText, PageSheet, Text, useZodForm } from '../../common';
import { recordApi, type StoredRecord } from '../record-queries';
import { useRecordChanges } from '../useRecordChanges';
import { useRecordWording } from '../useRecordWording';

const schema = z.object({ blockedReason: vehicleFieldsSchema.shape.blockedReason.unwrap().unwrap() });

interface BlockSheetProps {
  kind: RecordKind;
  record: StoredRecord;
  onClose: () => void;
}

export function BlockSheet({ kind, record, onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const name = useRecordWording().name(kind, record);
  const { refresh } = useRecordChanges();
  const form = useZodForm(schema, { defaultValues: { blockedReason: '' } });
  const block = form.submit(async (values) => {
    // Refreshed after an error too, so that a second try is made on the newest revision.
    await recordApi(kind)
      .update({ params: { id: record.id }, body: { ...values, revision: record.revision } })
      .finally(refresh);
    onClose();
  });
  return (
    <PageSheet
      visible
      title={t('records.block.title', { name })}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          grow
          tone="nok"
          icon="cancel"
          testID="confirm-block"
          label={t('records.action.block')}
          loading={form.formState.isSubmitting}
          onPress={block}
        />
      }
    >
      <Text>{t('records.block.message')}</Text>
      {!!record.blockedReason && (
        <Callout tone="nok" title={t('records.block.active')} message={record.blockedReason} />
      )}
      <FormText
        multiline
        autoFocus
        control={form.control}
        name="blockedReason"
        label={t('records.field.blockedReason')}
        hint={t('records.block.hint')}
      />
      <FormError control={form.control} />
    </PageSheet>
  );
}
