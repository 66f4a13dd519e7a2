import { type AnyPoint, LIMITS, pointSchema, unreadableWith } from '@loadgate/shared';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '../../common';
import { DraftNumber } from './DraftNumber';
import { useItemField } from './ItemForm';

interface InputProps<Field> {
  field: Field;
  hint?: string;
  error?: string;
}

const testIdOf = (field: string) => `point-${field.replace(/[A-Z]/g, '-$&').toLowerCase()}-field`;

type FieldHolding<Value> = {
  [Name in keyof AnyPoint]-?: NonNullable<AnyPoint[Name]> extends Value ? Name : never;
}[keyof AnyPoint];

export function PointSwitch({ field, ...rest }: InputProps<FieldHolding<boolean>>) {
  const { t } = useTranslation();
  const [value = field === 'naAllowed', change] = useItemField(field);
  return (
    <SwitchField
      {...rest}
      label={t(`templates.field.${field}`)}
      value={value}
      onChange={change}
      testID={testIdOf(field)}
    />
  );
}

export function PointText({
  field,
  ...rest
}: InputProps<
  Exclude<FieldHolding<string>, 'id' | 'type' | 'sheetId' | 'about' | 'documentTypeId' | 'documentOf'>
>) {
  const { t } = useTranslation();
  const [value = '', change] = useItemField(field);
  return (
    <TextField
      {...rest}
      label={t(`templates.field.${field}`)}
      autoCapitalize="none"
      maxLength={pointSchema.shape[field].unwrap().maxLength ?? LIMITS.shortText}
      value={value}
      onChangeText={(text) => change(text || undefined)}
      testID={testIdOf(field)}
    />
  );
}

export function PointNumber({
  field,
  ...rest
}: InputProps<'min' | 'max' | 'decimals'> & { hideLabel?: boolean }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [value, change] = useItemField(field);
  const [unreadable, changeUnreadable] = useItemField('unreadable');
  return (
    <DraftNumber
      {...rest}
      label={t(`templates.field.${field}`)}
      placeholder={t(field === 'decimals' ? 'templates.anyDecimals' : 'templates.value.none')}
      keypad={field === 'decimals' ? 'whole' : 'signed'}
      schema={pointSchema.shape[field]}
      value={value}
      unreadable={unreadable?.[field]}
      onChange={(entry) => {
        if (entry.unreadable === unreadable?.[field]) return change(entry.value);
        // `setValue` reaches the draft with the change after it, so that both are one step of undo.
        setValue(field, entry.value ?? null);
        changeUnreadable(unreadableWith({ unreadable }, field, entry.unreadable));
      }}
      testID={testIdOf(field)}
    />
  );
}
