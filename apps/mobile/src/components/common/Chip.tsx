import { ScrollView, StyleSheet } from 'react-native';
import { inkOn, radius, space, target, useTheme, type Tone } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Leave out for a chip that acts as a button. */
  selected?: boolean;
  tone?: Tone;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  selected,
  tone = 'primary',
  role = 'checkbox',
  onPress,
  ...rest
}: ChipProps) {
  const { colors, tones } = useTheme();
  const ink = selected ? inkOn(tone) : 'text';
  const look = selected
    ? { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid }
    : { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <Touchable
      {...rest}
      onPress={() => onPress()}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      feedback="fade"
      style={[styles.chip, look, rest.disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which search reads too. */
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

type ChipGroupProps<Value extends string> = {
  options: readonly Option<Value>[];
  /** Names the group for screen readers. */
  label?: string;
  /** One line that scrolls sideways, rather than several. */
  scroll?: boolean;
  disabled?: boolean;
  testID?: string;
} & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (value: Value[]) => void }
);

export const toggled = <Value,>(values: readonly Value[], value: Value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { options, label, scroll, disabled, testID } = props;
  const chips = (
    <Row wrap={!scroll} role={props.multiple ? 'group' : 'radiogroup'} aria-label={label} testID={testID}>
      {options.map(({ value, label: name, icon, tone }) => (
        <Chip
          key={value}
          label={name}
          icon={icon}
          tone={tone}
          disabled={disabled}
          testID={testID && `${testID}-${value}`}
          role={props.multiple ? 'checkbox' : 'radio'}
          selected={props.multiple ? props.value.includes(value) : props.value === value}
          onPress={() =>
            props.multiple ? props.onChange(toggled(props.value, value)) : props.onChange(value)
          }
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: target.min,
    minWidth: target.min,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
