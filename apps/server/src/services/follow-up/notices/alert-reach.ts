import type { AlertReach } from '@loadgate/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { users } from '../../../models/accounts.table';
import { alerts } from '../../../models/follow-up.table';
import { alertAudience, type Caller, visibleTo } from '../../access/policy';
import { found } from '../../support/request-error';

export async function readAlertReach(
  { db, sendsMail }: ServerContext,
  caller: Caller,
  inspectionId: string,
): Promise<AlertReach> {
  const [row] = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.inspectionId, inspectionId), visibleTo(caller, alerts)));
  const alert = found(row);
  const audience = await db
    .select({ role: users.role, name: users.displayName })
    .from(users)
    .where(alertAudience(alert))
    .orderBy(users.displayName);
  const managers = audience.filter(({ role }) => role !== 'carrier');
  return {
    managerNames: managers.map(({ name }) => name),
    carrierUsers: audience.length - managers.length,
    mails: alert.recipients.map((address) => ({
      address,
      state: alert.mailOutcomes[address] ?? (sendsMail ? 'unconfirmed' : 'notSetUp'),
    })),
  };
}
