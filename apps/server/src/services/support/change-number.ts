import { eq, sql } from 'drizzle-orm';
import { organisations } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { notifying } from './live-notices';

/**
 * Numbers a transaction that writes what tablets cache. It holds the organisation's row until it commits, so the
 * numbers follow commit order, and what it reads afterwards cannot change under it. Tablets hear of it at the commit.
 */
export async function takeChangeNumber(tx: Db, orgId: string): Promise<number> {
  const [organisation] = await tx
    .update(organisations)
    .set({ changeNumber: sql`${organisations.changeNumber} + 1` })
    .where(eq(organisations.id, orgId))
    .returning({
      changeNumber: organisations.changeNumber,
      announced: notifying({ changed: 'masterData', orgId }),
    });
  if (!organisation) throw new Error('The organisation does not exist');
  return organisation.changeNumber;
}

/** Holds the same row without taking a number, for a transaction that may write nothing that tablets cache. */
export async function holdChanges(tx: Db, orgId: string) {
  await tx
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
}

export function withChange<Result>(
  db: Db,
  orgId: string,
  write: (tx: Db, changeNumber: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => write(tx, await takeChangeNumber(tx, orgId)));
}
