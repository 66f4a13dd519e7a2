import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, space, target, useTheme } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';
import { useAboveKeyboard } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { enterSubmits } from '../../device/keyboard';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  icon?: IconName;
  /** A unit, shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** The height of a multiline field. */
  lines?: number;
  /** The direction of the text, where it is not the app's. */
  direction?: 'ltr' | 'rtl';
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hideLabel,
    optional,
    size,
    hint,
    error,
    disabled,
    icon,
    suffix,
    trailing,
    lines = 3,
    direction,
    ...input
  } = props;
  const { t } = useTranslation();
  const { colors, rtl, textScale } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useInputBox({ error, disabled, size }, focused);
  const { boxRef, onLayout, maxHeight } = useAboveKeyboard(focused && !!input.multiline);
  const minHeight = Math.min(lines * 22 * textScale + 2 * space.md, maxHeight ?? Infinity);
  return (
    <Field {...{ label, hideLabel, optional, hint, error }} testID={input.testID}>
      <View ref={boxRef} onLayout={input.multiline ? onLayout : undefined} style={box}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={textScale}
          {...(!input.multiline && !input.onSubmitEditing && enterSubmits)}
          {...input}
          readOnly={disabled}
          secureTextEntry={input.secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            (direction ? direction === 'rtl' : rtl) ? styles.rtl : styles.ltr,
            icon && styles.afterIcon,
            input.multiline && [styles.multiline, { minHeight, maxHeight }],
          ]}
        />
        {!!suffix && (
          <Text color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {input.secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'ui.conceal' : 'ui.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ placeholder, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const label = placeholder ?? t('ui.search');
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!input.value && (
          <IconButton icon="close" label={t('ui.clear')} onPress={() => input.onChangeText('')} />
        )
      }
      {...input}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: target.control - 2,
    paddingVertical: space.md,
    paddingStart: 0,
    paddingEnd: space.md,
    // Below 16, a phone's browser zooms the page on focus.
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: 22, textAlignVertical: 'top' },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  afterIcon: { paddingStart: space.sm },
  suffix: { paddingEnd: space.md },
}));
