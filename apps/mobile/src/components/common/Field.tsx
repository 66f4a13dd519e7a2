import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, radius, space, target } from '../../theme';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the context already shows it. */
  hideLabel?: boolean;
  optional?: boolean;
  size?: 'control' | 'glove';
  hint?: string;
  error?: string;
  disabled?: boolean;
  testID?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  testID,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && <Text variant="meta" color="muted">{`  ${t('ui.optional')}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="meta" color="nok" role="alert" testID={testID && `${testID}-error`}>
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** The outlined box that every input shares. */
export function useInputBox(
  { error, disabled, size }: Pick<FieldProps, 'error' | 'disabled' | 'size'>,
  focused = false,
) {
  const styles = useStyles();
  return [
    styles.box,
    size === 'glove' && styles.glove,
    focused && styles.focused,
    !!error && styles.invalid,
    disabled && styles.disabled,
  ];
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.control,
    paddingStart: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  glove: { minHeight: target.glove },
  focused: { borderColor: tones.primary.text, boxShadow: `0 0 0 1px ${tones.primary.text}` },
  invalid: { borderColor: tones.nok.text, boxShadow: `0 0 0 1px ${tones.nok.text}` },
  disabled: { backgroundColor: tones.neutral.tint, borderColor: colors.divider },
}));
