import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';

/** Read from the database itself, so that no new table can be left out of a backup. Those that cite another come last. */
export async function storedTables(db: Db) {
  const { rows } = await db.execute<{ name: string; columns: string[] }>(sql`
    with recursive levels (relation, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union all
      select conrelid, depth + 1 from pg_constraint join levels on confrelid = relation where conrelid <> confrelid
    )
    select relname::text as name, array(
      -- Transaction ids mean nothing in another database, so those columns take their default again.
      select column_name::text from information_schema.columns
      where table_schema = 'public' and table_name = relname and coalesce(column_default, '') not like '%xact_id%'
    ) as columns
    from levels join pg_class on oid = relation group by relname order by max(depth), relname`);
  return rows;
}

export const inSnapshot = <Result>(db: Db, read: (tx: Db) => Promise<Result>) =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

/** Each row as JSON, a few at a time. It needs a transaction, and must be read to its end before the next. */
export async function* jsonLines(tx: Db, query: SQL): AsyncGenerator<string> {
  await tx.execute(
    sql`declare lines cursor for select row_to_json(copied.*)::text as line from (${query}) copied`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql`fetch 200 from lines`);
    if (rows.length === 0) break;
    yield* rows.map(({ line }) => line);
  }
  await tx.execute(sql`close lines`);
}

export const tableLines = (tx: Db, table: string) =>
  jsonLines(tx, sql`select * from ${sql.identifier(table)}`);
