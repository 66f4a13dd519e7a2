import { addDays } from '@loadgate/shared';

export const PERIODS = ['week', 'month', 'quarter', 'year', 'custom'] as const;
export type Period = (typeof PERIODS)[number];

const DAYS = { week: 7, month: 30, quarter: 90, year: 365 };

/** The days of a period that ends today, both ends included. */
export const periodEnding = (today: string, period: keyof typeof DAYS) => ({
  from: addDays(today, 1 - DAYS[period]),
  to: today,
});
