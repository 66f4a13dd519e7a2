import { isCalendarDate } from '@loadgate/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Button } from './Button';
import type { CalendarFieldProps } from './calendar-field';
import { PageSheet } from './PageSheet';
import { PickerBox } from './PickerBox';

// The picker thinks in local instants. Noon exists on every day, whatever daylight saving does.
const toInstant = (day: string | null | undefined) =>
  day && isCalendarDate(day) ? dayjs(`${day}T12:00`).toDate() : new Date();
const toDay = (instant: Date) => dayjs(instant).format('YYYY-MM-DD');

export function DayField({ value, onChange, ...field }: CalendarFieldProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [pending, setPending] = useState<Date>();

  const open = () => {
    if (Platform.OS !== 'android') return setPending(toInstant(value));
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(value),
      onValueChange: (_, picked) => onChange(toDay(picked)),
    });
  };
  const accept = (picked: Date) => {
    setPending(undefined);
    onChange(toDay(picked));
  };

  return (
    <>
      <PickerBox
        {...field}
        shown={value ? format.day(value) : undefined}
        icon="calendar-blank-outline"
        onOpen={open}
        onClear={() => onChange(null)}
      />
      {pending && (
        <PageSheet
          visible
          title={field.label}
          onClose={() => setPending(undefined)}
          footer={<Button grow label={t('ui.done')} onPress={() => accept(pending)} testID="date-done" />}
        >
          <DateTimePicker
            testID="date-picker"
            mode="date"
            display="inline"
            locale={i18n.language}
            value={pending}
            onValueChange={(_, picked) => setPending(picked)}
            style={{ alignSelf: 'center' }}
          />
        </PageSheet>
      )}
    </>
  );
}
