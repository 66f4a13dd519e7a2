import {
  freeKeyFor,
  hasNoText,
  LIMITS,
  OWN_FIELD_TYPES,
  ownFieldName,
  type Clash,
  type OwnField,
  type OwnFieldKind,
  type Side,
} from '@loadgate/shared';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
import { device } from '../../stores';
import {
  Button,
  Field,
  FormChips,
  FormLocalizedText,
  FormSheet,
  FormSwitch,
  FormText,
  IconButton,
  Row,
  Stack,
  toast,
} from '../common';
import { ClashDialog } from '../saving/ClashDialog';
import { GoneNotice } from '../saving/GoneNotice';
import { useOwnFieldForm, type OwnFieldContent } from './useOwnFieldForm';

interface OwnFieldSheetProps {
  kind: OwnFieldKind;
  opened: OwnField | undefined;
  /** The kind's fields, whose names and keys are taken. */
  all: OwnField[];
  onClose: () => void;
}

/** Adds a field, or changes the one given. */
export function OwnFieldSheet({ kind, opened, all, onClose }: OwnFieldSheetProps) {
  const reader = useReader();
  const { t } = reader;
  // As they were on opening: after a lost reply, the list may hold the very field that is being added.
  const [others] = useState(() => all.filter(({ id }) => id !== opened?.id));
  const { form, save, question, gone } = useOwnFieldForm(kind, opened, others, (stored, joined) => {
    void device().master.refresh();
    toast(joined ? t('saving.savedJoined') : t('records.done.saved', { what: ownFieldName(stored, reader) }));
    onClose();
  });
  const { control } = form;
  const [type, label, unit] = useWatch({ control, name: ['type', 'label', 'unit'] });

  function describe({ path }: Clash, ways: Record<Side, OwnFieldContent>) {
    const part = (['type', 'unit', 'choices'] as const).find((name) => name === path[0]) ?? 'label';
    const wordings = (text: OwnField['label']) => Object.values(text).filter(Boolean).join(' / ');
    const word = (content: OwnFieldContent) =>
      ({
        label: wordings(content.label),
        type: t(`ownFields.type.${content.type}`),
        unit: content.unit,
        choices: content.choices.map((choice) => wordings(choice.label)).join(t('answer.separator')),
      })[part];
    return { label: t(`ownFields.form.${part}`), mine: word(ways.mine), theirs: word(ways.theirs) };
  }

  return (
    <FormSheet
      title={opened ? ownFieldName(opened, reader) : t('ownFields.add')}
      control={control}
      onSave={save}
      onClose={onClose}
      saveTestID="save-own-field"
      notice={gone && <GoneNotice {...gone} />}
    >
      {question && <ClashDialog question={question} describe={describe} />}
      <FormLocalizedText
        control={control}
        name="label"
        label={t('ownFields.form.label')}
        maxLength={LIMITS.shortText}
        autoFocus={!opened}
      />
      <FormChips
        control={control}
        name="type"
        label={t('ownFields.form.type')}
        options={OWN_FIELD_TYPES.map((value) => ({ value, label: t(`ownFields.type.${value}`) }))}
      />
      {type === 'number' && (
        <FormText
          control={control}
          name="unit"
          optional
          autoCapitalize="none"
          autoCorrect={false}
          label={t('ownFields.form.unit')}
          hint={t('ownFields.form.unitHint')}
        />
      )}
      {type === 'choice' && <Choices control={control} />}
      <FormSwitch control={control} name="inList" label={t('ownFields.form.inList')} />
      <FormText
        control={control}
        name="key"
        optional={!opened}
        disabled={!!opened}
        direction="ltr"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={
          hasNoText(label)
            ? undefined
            : freeKeyFor({ kind, label, unit: type === 'number' ? unit : '' }, others)
        }
        label={t('ownFields.form.key')}
        hint={t('ownFields.form.keyHint')}
      />
    </FormSheet>
  );
}

function Choices({ control }: { control: Control<OwnFieldContent> }) {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'choices' });
  const error = useFormState({ control, name: 'choices' }).errors.choices;
  return (
    <Field label={t('ownFields.form.choices')} error={error?.message ?? error?.root?.message}>
      <Stack gap="sm">
        {fields.map(({ id }, index) => {
          const name = t('ownFields.form.choice', { number: index + 1 });
          return (
            <Row key={id} gap="xs">
              <Stack grow>
                <FormLocalizedText
                  control={control}
                  name={`choices.${index}.label`}
                  label={name}
                  maxLength={LIMITS.shortText}
                />
              </Stack>
              <Stack gap="none">
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={t('ownFields.moveUp')}
                    onPress={() => move(index, index - 1)}
                  />
                )}
                <IconButton
                  icon="close"
                  label={t('templates.remove', { name })}
                  onPress={() => remove(index)}
                />
              </Stack>
            </Row>
          );
        })}
        <Button
          variant="text"
          icon="plus"
          label={t('ownFields.form.addChoice')}
          disabled={fields.length >= LIMITS.ownFieldChoices}
          onPress={() => append({ value: '', label: {} })}
          testID="add-choice"
        />
      </Stack>
    </Field>
  );
}
