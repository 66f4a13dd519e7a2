import { eq, sql } from 'drizzle-orm';
import { organisations } from '../models/accounts.table';
import type { Db } from '../models/connection';

/**
 * Numbers a transaction that writes what tablets cache. It holds the organisation's row until it commits, so the
 * numbers follow commit order, and what it reads afterwards cannot change under it.
 */
export async function takeChangeNumber(tx: Db, orgId: string): Promise<number> {
  const [organisation] = await tx
    .update(organisations)
    .set({ changeNumber: sql`${organisations.changeNumber} + 1` })
    .where(eq(organisations.id, orgId))
    .returning({ changeNumber: organisations.changeNumber });
  if (!organisation) throw new Error('The organisation does not exist');
  return organisation.changeNumber;
}

export function withChange<Result>(
  db: Db,
  orgId: string,
  write: (tx: Db, changeNumber: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => write(tx, await takeChangeNumber(tx, orgId)));
}
