import type { FieldProps } from './Field';

export interface CalendarFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, `YYYY-MM` for a month, or `UNREADABLE_DATE`. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}
