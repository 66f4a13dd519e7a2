import { sql } from 'drizzle-orm';
import { perServer, type Resources } from '../../context';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { sessionIdOf } from './tokens';
import { createBatcher } from '../support/batcher';
import { RequestError } from '../support/request-error';
import type { Person } from './policy';

type Account = Person & { active: boolean };

const selectAccounts = prepared<Account, { sessionIds: string[] }>(
  'accounts_of_sessions',
  sql`select 'person' as kind, u.id, s.id as "sessionId", u.org_id as "orgId", u.role, u.email, u.display_name as "displayName",
             u.branch_ids as "branchIds", u.carrier_id as "carrierId", u.language, u.active,
             o.default_language as "defaultLanguage"
      from sessions s join users u on u.id = s.user_id join organisations o on o.id = u.org_id
      where s.id = any(${sql.placeholder('sessionIds')}::uuid[]) and s.expires_at > now() and u.deleted_at is null`,
);

/** The account behind each session, in order; none where the session has ended. */
export async function accountsOf(db: Db, sessionIds: string[]): Promise<(Account | undefined)[]> {
  const accounts = new Map(
    (await selectAccounts(db, { sessionIds })).map((account) => [account.sessionId, account]),
  );
  return sessionIds.map((id) => accounts.get(id));
}

// Nothing is cached: requests that arrive together only share the query.
const accountReader = perServer(({ db }: Resources) =>
  createBatcher({ run: (sessionIds: string[]) => accountsOf(db, sessionIds), maxItems: 200, maxRunning: 2 }),
);

export function admit(account: Account | undefined): Person {
  if (!account) throw new RequestError(401, 'notSignedIn');
  if (!account.active) throw new RequestError(403, 'accountDisabled');
  return account;
}

/** The token only names a session. Role and branches are read now, so a change takes effect at once. */
export async function authenticate(ctx: Resources, accessToken: string): Promise<Person> {
  const sessionId = sessionIdOf(ctx, accessToken);
  return admit(sessionId ? await accountReader(ctx)(sessionId) : undefined);
}
