import type { FieldProps } from './Field';

export interface CalendarFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or `YYYY-MM` for a month. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}
