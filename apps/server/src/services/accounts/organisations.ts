import { randomUUID } from 'node:crypto';
import { type Language, translatorFor } from '@loadgate/shared';
import { branches, organisations, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { isDuplicate } from '../../database/database-faults';
import { RequestError } from '../support/request-error';

interface NewOrganisation {
  name: string;
  language: Language;
  timezone: string;
  adminEmail: string;
  adminPasswordHash: string;
}

export function refuseTakenEmail(error: unknown): never {
  throw isDuplicate(error, 'users_email') ? new RequestError(409, 'emailTaken', { field: 'email' }) : error;
}

/** Creates an organisation with its first branch and its admin. */
export async function createOrganisation(
  db: Db,
  { name, language, timezone, adminEmail, adminPasswordHash }: NewOrganisation,
) {
  const [orgId, branchId, adminId] = [randomUUID(), randomUUID(), randomUUID()];
  const t = translatorFor(language);
  await db
    .transaction(async (tx) => {
      await tx.insert(organisations).values({ id: orgId, name, defaultLanguage: language });
      await tx.insert(branches).values({ id: branchId, orgId, name: t('firstRecords.branch'), timezone });
      await tx.insert(users).values({
        id: adminId,
        orgId,
        email: adminEmail,
        passwordHash: adminPasswordHash,
        displayName: t('firstRecords.admin'),
        role: 'admin',
        branchIds: [branchId],
        language,
        active: true,
      });
    })
    .catch(refuseTakenEmail);
  return { orgId, branchId, adminId };
}

export async function hasOrganisation(db: Db): Promise<boolean> {
  return (await db.select({ id: organisations.id }).from(organisations).limit(1)).length > 0;
}
