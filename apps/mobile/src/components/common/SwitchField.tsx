import { View } from 'react-native';
import { makeStyles, space, target } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that a glove finds it. */
export function SwitchField({ label, hint, error, value, onChange, disabled, testID }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Field hideLabel label={label} error={error} testID={testID}>
      <Touchable
        role="switch"
        aria-checked={value}
        feedback="fade"
        disabled={disabled}
        onPress={() => onChange(!value)}
        testID={testID}
        style={styles.row}
      >
        <Stack grow gap="none">
          <Text variant="label">{label}</Text>
          {!!hint && (
            <Text variant="meta" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
  testID?: string;
}

const checkboxIcons = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
} as const;

export function Checkbox({ label, checked, onPress, testID }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      testID={testID}
      style={styles.checkbox}
    >
      <Icon name={checkboxIcons[`${checked}`]} color={checked ? 'primary' : 'muted'} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: target.control },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: tones.primary.solid, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onSolid },
  disabled: { opacity: 0.4 },
  checkbox: {
    width: target.min,
    height: target.min,
    borderRadius: target.min / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
