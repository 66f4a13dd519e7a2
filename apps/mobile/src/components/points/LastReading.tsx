import { quantityText, recordText, runsBackwards, type AnswerValue } from '@loadgate/shared';
import { Button, Text } from '../common';
import { useChecklistTools, useTyped } from '../inspection/checklist/checklist-context';
import type { CheckOfType } from './point-view';

/** Under an odometer: the truck's last reading, and the inspector's word for a lower one. */
export function LastReading({ check, value }: { check: CheckOfType<'number'>; value: AnswerValue }) {
  const { reader, change, leave } = useChecklistTools();
  const { t, language } = reader;
  const confirmed = useTyped(check.key, (typed) => typed?.confirmedReading);
  const isLower =
    typeof value === 'number' && runsBackwards({ ...check, answer: { ...check.answer, value } });
  const confirm = (confirmedReading: number) => {
    change(check, { confirmedReading });
    leave(check);
  };
  return (
    <>
      <Text variant="meta" color="muted" testID="last-reading">
        {[recordText(check, reader), isLower && confirmed === value && t('known.readingConfirmed')]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {isLower && confirmed !== value && (
        <Button
          variant="outline"
          size="glove"
          label={t('known.confirmReading', { reading: quantityText(value, check.point, language) })}
          onPress={() => confirm(value)}
          testID="confirm-reading"
        />
      )}
    </>
  );
}
