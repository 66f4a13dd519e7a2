import { useState } from 'react';
import { toggled, type Option } from './Chip';
import type { FieldProps } from './Field';
import { OptionSheet, type OptionSheetExtras } from './OptionSheet';
import { PickerBox } from './PickerBox';

interface SelectProps<Value extends string> extends FieldProps, OptionSheetExtras<Value> {
  placeholder?: string;
  /** What to show for the value, when `options` does not hold it. */
  valueLabel?: string;
}

export interface SelectFieldProps<Value extends string> extends SelectProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value, option: Option<Value>) => void;
  /** Shows a button that empties the field. */
  onClear?: () => void;
}

export function SelectField<Value extends string>({
  value,
  onChange,
  valueLabel,
  ...props
}: SelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option<Value>>();
  const isChosen = (option?: Option<Value>) => option?.value === value;
  const shown = valueLabel ?? (props.options?.find(isChosen) ?? [picked].find(isChosen))?.label;
  return (
    <>
      <PickerBox {...props} shown={shown} icon="chevron-down" onOpen={() => setOpen(true)} />
      {open && (
        <OptionSheet
          {...props}
          title={props.label}
          selected={value === null || value === undefined ? [] : [value]}
          onClose={() => setOpen(false)}
          onPick={(option) => {
            setOpen(false);
            setPicked(option);
            onChange(option.value, option);
          }}
        />
      )}
    </>
  );
}

export interface MultiSelectFieldProps<Value extends string> extends SelectProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  value,
  onChange,
  valueLabel,
  ...props
}: MultiSelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = props.options?.filter((option) => value.includes(option.value));
  const shown = valueLabel ?? chosen?.map((option) => option.label).join(', ');
  return (
    <>
      <PickerBox {...props} shown={shown} icon="chevron-down" onOpen={() => setOpen(true)} />
      {open && (
        <OptionSheet
          {...props}
          multiple
          title={props.label}
          selected={value}
          onClose={() => setOpen(false)}
          onPick={(option) => onChange(toggled(value, option.value))}
        />
      )}
    </>
  );
}
