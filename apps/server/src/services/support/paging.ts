import type { Page } from '@loadgate/shared';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { RequestError } from './request-error';

const KEY_TYPES = {
  text: z.string().regex(/^[^\0]*$/),
  timestamptz: z.iso.datetime(),
  date: z.iso.date(),
  float8: z.number(),
  uuid: z.guid(),
};

interface Ordering {
  /** Expressions that are never null, with their SQL types. The last must be unique. */
  by: [SQLWrapper, keyof typeof KEY_TYPES][];
  descending?: boolean;
}

function readCursor(cursor: string, { by }: Ordering): SQL[] {
  try {
    const values = z
      .array(z.unknown())
      .length(by.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return by.map(([, type], index) => sql`${KEY_TYPES[type].parse(values[index])}::${sql.raw(type)}`);
  } catch {
    throw new RequestError(400, 'invalidRequest', { fields: { cursor: (t) => t('field.invalid') } });
  }
}

/**
 * Keyset paging: a page costs the same however deep it is, and rows added meanwhile shift nothing.
 * Use as `.where(and(…, paging.where)).orderBy(...paging.orderBy).limit(paging.limit)`, then `paging.page(rows, keyOf)`.
 */
export function keyset({ limit, cursor }: { limit: number; cursor?: string }, ordering: Ordering) {
  const keys = ordering.by.map(([key]) => key);
  const beyond = sql.raw(ordering.descending ? '<' : '>');
  return {
    where: cursor
      ? sql`(${sql.join(keys, sql`, `)}) ${beyond} (${sql.join(readCursor(cursor, ordering), sql`, `)})`
      : undefined,
    orderBy: keys.map(ordering.descending ? desc : asc),
    // One row more tells whether another page follows.
    limit: limit + 1,
    page<Row>(rows: Row[], keyOf: (row: Row) => (string | number | Date)[]): Page<Row> {
      const items = rows.slice(0, limit);
      const last = rows.length > limit ? items.at(-1) : undefined;
      return {
        items,
        nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
      };
    },
  };
}
