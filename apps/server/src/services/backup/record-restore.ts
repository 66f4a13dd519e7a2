import { sql } from 'drizzle-orm';
import { organisations } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { restores } from '../../models/restores.table';

/** From now on, work that was begun earlier may cite what the database has forgotten. */
export async function recordRestore(tx: Db) {
  await tx.insert(restores).values({ restoredAt: new Date() });
  // Tablets may hold changes made after the backup, so their cursors must lapse.
  await tx.update(organisations).set({ syncEpoch: sql`gen_random_uuid()` });
}
