import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { organisations } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { found } from '../support/request-error';

export const writeCursor = (position: object) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** A cursor that cannot be read is no error: the tablet is told to start over, which it could not work out itself. */
export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor ?? '', 'base64url').toString()));
  } catch {
    return undefined;
  }
}

export async function readSyncState(db: Db, orgId: string) {
  const [state] = await db
    .select({ epoch: organisations.syncEpoch, changeNumber: organisations.changeNumber })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  return found(state);
}
