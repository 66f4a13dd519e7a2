import { isCalendarDate, reportChoicesQuerySchema, type ReportFilters } from '@loadgate/shared';

/** The filters whose values the server offers. */
export const CHOICE_FILTERS = reportChoicesQuerySchema.shape.filter.options;
export type ChoiceFilter = (typeof CHOICE_FILTERS)[number];

export interface ReportSearch {
  filters: ReportFilters;
  /** What to call the ids in `filters`. */
  names: Partial<Record<keyof ReportFilters, string>>;
}

export const isBackwards = ({ from, to }: { from?: string | null; to?: string | null }) =>
  !!from && !!to && isCalendarDate(from) && isCalendarDate(to) && from > to;
