import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Callout } from './Callout';
import { ChipGroup, type Option } from './Chip';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { LocalizedTextField, type LocalizedTextFieldProps } from './LocalizedTextField';
import { NumberField, type NumberFieldProps } from './NumberField';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> &
  Binding<Values, Output>;

function useBinding<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const testID = `field-${name.replace(/([A-Z])|\./g, '-$1').toLowerCase()}`;
  return { field, shared: { testID, error: firstMessage(fieldState.error) } };
}

/** A list or a map of texts holds its error on one of its entries. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || !error) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField {...shared} ref={ref} {...props} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} />
  );
}

export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return <NumberField {...shared} ref={ref} {...props} value={value} onChange={onChange} onBlur={onBlur} />;
}

/** An `optional` select can be emptied, to null. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<string>, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  const onClear = props.optional ? () => field.onChange(null) : undefined;
  return (
    <SelectField
      {...shared}
      onClear={onClear}
      {...props}
      value={field.value}
      onChange={(value) => field.onChange(value)}
    />
  );
}

export function FormMultiSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiSelectFieldProps<string>, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  return <MultiSelectField {...shared} {...props} value={field.value ?? []} onChange={field.onChange} />;
}

type ChipsProps = FieldProps & { options: readonly Option[]; multiple?: boolean };

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  ...props
}: Bound<ChipsProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  const group = {
    options,
    label: props.label,
    disabled: props.disabled,
    testID: props.testID ?? shared.testID,
    onChange: field.onChange,
  };
  return (
    <Field {...shared} {...props}>
      {multiple ? (
        <ChipGroup {...group} multiple value={field.value ?? []} />
      ) : (
        <ChipGroup {...group} value={field.value} />
      )}
    </Field>
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  return <DateField {...shared} {...props} value={field.value} onChange={field.onChange} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  return <SwitchField {...shared} {...props} value={!!field.value} onChange={field.onChange} />;
}

export function FormLocalizedText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<LocalizedTextFieldProps, Values, Output>) {
  const { field, shared } = useBinding({ control, name });
  return (
    <LocalizedTextField
      {...shared}
      {...props}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

/** Why the last save failed. Put it where the user looks after pressing Save. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Binding<Values, Output>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Callout tone="nok" message={message} testID="form-error" /> : null;
}
