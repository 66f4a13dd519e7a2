import { SHEET_LIMITS, type LocalizedText } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, LocalizedTextField, Row, Stack, Text, toast } from '../../common';

interface CriteriaFieldProps {
  value: readonly LocalizedText[];
  onChange: (value: LocalizedText[]) => void;
  /** The list as it is now, for an undo that comes after further edits. */
  current: () => LocalizedText[];
  languages: readonly string[];
}

export function CriteriaField({ value, onChange, current, languages }: CriteriaFieldProps) {
  const { t } = useTranslation();
  const remove = (criterion: LocalizedText, index: number) => {
    onChange(value.filter((_, other) => other !== index));
    const putBack = () => onChange([...current().slice(0, index), criterion, ...current().slice(index)]);
    toast(t('sheets.editor.criterionRemoved'), { label: t('sheets.editor.undo'), onPress: putBack });
  };
  return (
    <>
      {value.length === 0 && <Text color="muted">{t('sheets.editor.criteriaHint')}</Text>}
      {value.map((criterion, index) => {
        const label = t('sheets.editor.criterion', { number: index + 1 });
        return (
          <Row key={index} align="flex-end" gap="xs">
            <Stack grow>
              <LocalizedTextField
                multiline
                lines={2}
                label={label}
                languages={languages}
                maxLength={SHEET_LIMITS.lineLength}
                value={criterion}
                onChange={(changed) =>
                  onChange(value.map((other, position) => (position === index ? changed : other)))
                }
                testID={`field-criterion-${index}`}
              />
            </Stack>
            <IconButton
              icon="trash-can-outline"
              size="control"
              label={t('media.remove', { label })}
              onPress={() => remove(criterion, index)}
            />
          </Row>
        );
      })}
      <Button
        variant="tint"
        icon="plus"
        label={t('sheets.editor.addCriterion')}
        disabled={value.length >= SHEET_LIMITS.criteria}
        onPress={() => onChange([...value, {}])}
        testID="sheet-add-criterion"
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
});
