import { LIMITS, pointSchema } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '../../common';
import { usePointField } from '../editor/editor-context';
import { NumberInput } from './NumberInput';

interface InputProps<Field> {
  pointId: string;
  field: Field;
  hint?: string;
  error?: string;
}

const testIdOf = (field: string) => `point-${field.replace(/[A-Z]/g, '-$&').toLowerCase()}-field`;

type Flag =
  'critical' | 'naAllowed' | 'outsideLimits' | 'multiple' | 'monthOnly' | 'multiline' | 'signerNameRequired';

export function PointSwitch({ pointId, field, ...rest }: InputProps<Flag>) {
  const { t } = useTranslation();
  const [value = field === 'naAllowed', change] = usePointField(pointId, field);
  return (
    <SwitchField
      {...rest}
      label={t(`templates.field.${field}`)}
      value={value}
      onChange={(on) => change(on)}
      testID={testIdOf(field)}
    />
  );
}

export function PointText({ pointId, field, ...rest }: InputProps<'unit' | 'legalReference'>) {
  const { t } = useTranslation();
  const [value = '', change] = usePointField(pointId, field);
  return (
    <TextField
      {...rest}
      label={t(`templates.field.${field}`)}
      autoCapitalize="none"
      maxLength={pointSchema.shape[field].unwrap().maxLength ?? LIMITS.shortText}
      value={value}
      onChangeText={(text) => change(text || undefined, '')}
      testID={testIdOf(field)}
    />
  );
}

export function PointNumber({ pointId, field, ...rest }: InputProps<'min' | 'max' | 'decimals'>) {
  const { t } = useTranslation();
  const [value, change] = usePointField(pointId, field);
  return (
    <NumberInput
      {...rest}
      label={t(`templates.field.${field}`)}
      placeholder={t(field === 'decimals' ? 'templates.anyDecimals' : 'templates.value.none')}
      schema={pointSchema.shape[field]}
      value={value}
      onChange={(number) => change(number, '')}
      testID={testIdOf(field)}
    />
  );
}
