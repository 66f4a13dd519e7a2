import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button } from './Button';
import type { CalendarFieldProps } from './calendar-field';
import { Columns } from './Columns';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { PageSheet } from './PageSheet';
import { PickerBox } from './PickerBox';
import { Text } from './Text';

const monthsOf = (year: number) =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);

/** No platform has a month picker everywhere, so this one is ours. */
export function MonthField({ value, onChange, ...field }: CalendarFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState<number>();
  const open = () => setYear(Number(value?.slice(0, 4)) || new Date().getFullYear());
  const pick = (month: string) => {
    setYear(undefined);
    onChange(month);
  };
  return (
    <>
      <PickerBox
        {...field}
        shown={value ? format.day(value) : undefined}
        icon="calendar-month-outline"
        onOpen={open}
        onClear={() => onChange(null)}
      />
      {year !== undefined && (
        <PageSheet visible title={field.label} onClose={() => setYear(undefined)}>
          <Row justify="space-between">
            <IconButton
              size="glove"
              repeatable
              icon="chevron-left"
              label={t('ui.previousYear')}
              onPress={() => setYear(year - 1)}
              testID="year-previous"
            />
            <Text variant="title" aria-live="polite">
              {year}
            </Text>
            <IconButton
              size="glove"
              repeatable
              icon="chevron-right"
              label={t('ui.nextYear')}
              onPress={() => setYear(year + 1)}
              testID="year-next"
            />
          </Row>
          <Columns min={150} gap="sm">
            {monthsOf(year).map((month) => (
              <Button
                key={month}
                size="glove"
                variant={month === value ? 'solid' : 'tint'}
                label={format.day(month)}
                onPress={() => pick(month)}
                testID={`month-${month}`}
              />
            ))}
          </Columns>
        </PageSheet>
      )}
    </>
  );
}
