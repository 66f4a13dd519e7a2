import { changedFields, type AnyFields, type RecordKind } from '@loadgate/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, Row, Stack, Text } from '../../common';
import { ChangeLines } from '../ChangeLines';
import { useRecordNames } from '../record-queries';
import { useRecordWording, type ChangeLine } from '../useRecordWording';
import type { Conflict, RecordFormState } from './useRecordForm';

interface ConflictNoticeProps {
  kind: RecordKind;
  conflict: Conflict;
  form: RecordFormState;
}

export function ConflictNotice({ kind, conflict, form }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const { changeLines } = useRecordWording();
  const { changedBy, before, current, myWay, theirWay } = conflict;
  useWatch({ control: form.control });
  const names = useRecordNames([before, current, myWay]);
  const between = (from: AnyFields, to: AnyFields) => changeLines(kind, changedFields(kind, from, to), names);

  const disputed = new Set(between(myWay, theirWay).map(({ key }) => key));
  const takenIn = between(before, current).filter(({ key }) => !disputed.has(key));
  const unsettled = between(form.getValues(), theirWay).filter(({ key }) => disputed.has(key));

  function takeTheirs({ field, key }: ChangeLine) {
    if (field !== 'documents') return form.setValue(field, theirWay[field]);
    const others = form.getValues('documents')?.filter(({ typeId }) => typeId !== key) ?? [];
    form.setValue('documents', [
      ...others,
      ...(theirWay.documents?.filter(({ typeId }) => typeId === key) ?? []),
    ]);
  }

  return (
    <Callout
      tone="warning"
      testID="conflict"
      title={t('records.conflict.title', {
        name: changedBy.join(t('answer.separator')) || t('records.conflict.someone'),
      })}
      message={t('records.conflict.message')}
    >
      <ChangeLines lines={takenIn} />
      {unsettled.map((line) => (
        <Card key={line.key} testID="clash">
          <Stack gap="xs">
            <Text variant="cardTitle">{line.label}</Text>
            <Text variant="meta" color="muted">
              {t('records.conflict.both')}
            </Text>
            <Text>{t('records.conflict.theirs', { value: line.to })}</Text>
            <Text>{t('records.conflict.mine', { value: line.from })}</Text>
          </Stack>
          <Row>
            <Button
              variant="outline"
              size="min"
              testID="take-theirs"
              label={t('records.conflict.takeTheirs')}
              onPress={() => takeTheirs(line)}
            />
          </Row>
        </Card>
      ))}
    </Callout>
  );
}
