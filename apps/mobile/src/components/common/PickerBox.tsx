import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, target } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerBoxProps extends FieldProps {
  shown: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
}

/** An input that shows a chosen value and opens a picker. */
export function PickerBox({ shown, placeholder, icon, onOpen, onClear, ...field }: PickerBoxProps) {
  const { t } = useTranslation();
  const box = useInputBox(field);
  const text = shown || (placeholder ?? t('ui.choose'));
  const clearable = shown && onClear && !field.disabled;
  return (
    <Field {...field}>
      <View style={[box, styles.box]}>
        <Touchable
          testID={field.testID}
          aria-label={`${field.label}: ${text}`}
          disabled={field.disabled}
          onPress={() => onOpen()}
          style={styles.opener}
        >
          <Text color={shown ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
            {text}
          </Text>
          {!clearable && <Icon name={icon} color="muted" />}
        </Touchable>
        {clearable && (
          <IconButton
            icon="close"
            label={t('ui.clearField', { field: field.label })}
            onPress={onClear}
            testID={field.testID && `${field.testID}-clear`}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: 0 },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.control - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  value: { flex: 1, fontSize: 16 },
});
