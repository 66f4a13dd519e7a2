import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';

/** Changes to one organisation's users and branches take turns, so that two admins cannot remove each other. */
export function changeAccounts<Result>(
  db: Db,
  orgId: string,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`accounts ${orgId}`}, 0))`);
    return change(tx);
  });
}
