import { parsePassCode, passOf, signatureProblem, signPass, type Pass } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { passes } from '../../models/passes.table';
import { serverKeyOf, tabletKeys } from './pass-keys';
import { newestVisit } from './pass-visits';

/**
 * The pass with the code that its tablet signed, or else one that the server signs. Both checking and signing are
 * left until a report is read, so that intake pays for neither.
 */
export async function reportPass(
  db: Db,
  { id, orgId }: { id: string; orgId: string },
): Promise<Pass | undefined> {
  const visit = await newestVisit(db, eq(inspections.id, id));
  if (!visit?.pass) return undefined;
  const [stored] = await db.select({ code: passes.code }).from(passes).where(eq(passes.inspectionId, id));
  const sentCode = stored?.code ?? null;
  const sent = parsePassCode(sentCode ?? '');
  const isSigned =
    sent?.claims.inspectionId === id && !signatureProblem(sent, await tabletKeys(db, orgId, sent.keyId));
  const code = isSigned
    ? sentCode
    : signPass({ ...visit, ...visit.pass, repairs: [] }, await serverKeyOf(db, orgId));
  return passOf(visit, code) ?? undefined;
}
