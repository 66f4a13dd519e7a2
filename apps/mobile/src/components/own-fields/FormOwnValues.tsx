import { ownValueOf, type OwnFieldFact, type OwnValue, type OwnValues } from '@loadgate/shared';
import { useController, type Control, type FieldError, type FieldValues, type Path } from 'react-hook-form';
import { Columns } from '../common';
import { OwnValueInput } from './OwnValueInput';

interface FormOwnValuesProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  fields: readonly OwnFieldFact[];
  labelOf: (field: OwnFieldFact) => string;
}

/** The inputs for one record's own values. An emptied one leaves no key, as in a stored record. */
export function FormOwnValues<Values extends FieldValues, Output>({
  control,
  name,
  fields,
  labelOf,
}: FormOwnValuesProps<Values, Output>) {
  const { field: bound, fieldState } = useController({ control, name });
  const values: OwnValues = bound.value ?? {};
  // The schema's complaints are about single keys, so the error is a map of them.
  const errors = (fieldState.error ?? {}) as Record<string, FieldError | undefined>;
  const change = (key: string, value: OwnValue | null) =>
    bound.onChange(
      Object.fromEntries(Object.entries({ ...values, [key]: value }).filter(([, held]) => held !== null)),
    );
  return (
    <Columns min={220}>
      {fields.map((field) => (
        <OwnValueInput
          key={field.key}
          field={field}
          label={labelOf(field)}
          value={ownValueOf({ fields: values }, field.key)}
          error={errors[field.key]?.message}
          onChange={(value) => change(field.key, value)}
          testID={`field-${name}.${field.key}`}
        />
      ))}
    </Columns>
  );
}
