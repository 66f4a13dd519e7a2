import { isCalendarDate, UNREADABLE_DATE } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import type { CalendarFieldProps } from './calendar-field';
import { DayField } from './DayField';
import { MonthField } from './MonthField';

export interface DateFieldProps extends CalendarFieldProps {
  precision?: 'day' | 'month';
}

/** The one field for dates. A date that is half typed or does not exist is `UNREADABLE_DATE`, never a blank. */
export function DateField({ precision = 'day', ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { value } = field;
  const Input = precision === 'month' ? MonthField : DayField;
  const readable =
    !value || isCalendarDate(value) || (precision === 'month' && isCalendarDate(`${value}-01`));
  return <Input {...field} {...(!readable && { value: UNREADABLE_DATE, error: t('ui.unreadableDate') })} />;
}
