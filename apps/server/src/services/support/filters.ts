import { and, eq, gte, lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { RequestError } from './request-error';

interface Period {
  from?: string;
  to?: string;
}

/** Both ends are included. */
export function within(day: PgColumn, { from, to }: Period) {
  if (from && to && to < from) throw new RequestError(400, 'periodReversed', { field: 'to' });
  return and(from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);
}

/** Equality with a filter's value, or no condition where the filter is not set. */
export const matching = (column: PgColumn, value: string | undefined) =>
  value === undefined ? undefined : eq(column, value);

/** Days are the branch's own. These wider bounds on the instant let the index that gives the order skip to the period. */
export const nearPeriod = (effectiveAt: PgColumn, { from, to }: Period) =>
  and(
    from ? sql`${effectiveAt} >= ${`${from} 00:00+14`}::timestamptz` : undefined,
    to ? sql`${effectiveAt} <= ${`${to} 24:00-12`}::timestamptz` : undefined,
  );
