import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../database/connection';

/** A page of large records ends here, however many were asked for. */
const PAGE_BYTES = 4 * 2 ** 20;

export const jsonBytes = (value: SQLWrapper) => sql`octet_length((${value})::text)`;

/**
 * How many of the first rows fit in a page. The first always fits, so that paging goes on.
 * `ids` is an array of them in order. Rows are measured one by one, and none after the first that does not fit.
 */
export async function rowsThatFit(db: Db, ids: SQL, bytesOf: (id: SQL) => SQL) {
  const { rows } = await db.execute<{ count: number; isCut: boolean }>(sql`
    with recursive listed (ids) as materialized (select ${ids}),
    measured (count, bytes) as (
      select 0, 0
      union all
      select count + 1, bytes + coalesce((${bytesOf(sql`listed.ids[measured.count + 1]`)}), 0)
      from measured, listed where count < cardinality(ids) and bytes <= ${PAGE_BYTES}
    )
    select count, count < cardinality(ids) as "isCut" from measured, listed
    where bytes <= ${PAGE_BYTES} or count <= 1 order by count desc limit 1`);
  return rows[0] ?? { count: 0, isCut: false };
}

/** The same query, with a lower limit if its page would pass `PAGE_BYTES`. `ids` selects that page's ids in order. */
export async function withinPageBytes<Query extends { limit: number }>(
  db: Db,
  query: Query,
  ids: SQLWrapper,
  bytesOf: (id: SQL) => SQL,
): Promise<Query> {
  const { count, isCut } = await rowsThatFit(db, sql`array${ids}`, bytesOf);
  return isCut ? { ...query, limit: count } : query;
}
