import type { CalendarFieldProps } from './calendar-field';
import { DayField } from './DayField';
import { MonthField } from './MonthField';

export interface DateFieldProps extends CalendarFieldProps {
  precision?: 'day' | 'month';
}

export function DateField({ precision = 'day', ...field }: DateFieldProps) {
  return precision === 'month' ? <MonthField {...field} /> : <DayField {...field} />;
}
