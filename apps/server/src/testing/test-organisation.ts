import { randomUUID } from 'node:crypto';
import type { Language, LoadgateApi, Role, Route, Tokens } from '@loadgate/shared';
import type { ServerContext } from '../context';
import { users } from '../models/accounts.table';
import { authenticate } from '../services/access/authenticate';
import type { Person } from '../services/access/policy';
import { createOrganisation } from '../services/accounts/organisations';
import { openSession } from '../services/accounts/sessions';
import { hashPassword } from '../services/accounts/passwords';
import { connect, type RawRequest, send } from './test-client';

export const TEST_PASSWORD = 'a password for tests';
let passwordHash: Promise<string> | undefined;

export interface TestUser extends Tokens {
  id: string;
  email: string;
  password: string;
  api: LoadgateApi;
  send(route: Pick<Route, 'method' | 'path'>, request?: RawRequest): Promise<Response>;
  /** For calling services directly. */
  caller: Person;
}

type UserOptions = Partial<Pick<Person, 'branchIds' | 'carrierId' | 'language' | 'displayName'>>;

export interface TestOrganisation {
  id: string;
  branchId: string;
  admin: TestUser;
  manager: TestUser;
  inspector: TestUser;
  /** A signed-in user, in the first branch unless told otherwise. */
  addUser(role: Role, options?: UserOptions): Promise<TestUser>;
}

export interface OrganisationOptions {
  language?: Language;
  timezone?: string;
}

/** An organisation with one branch, three signed-in users and nothing else. */
export async function createTestOrganisation(
  { ctx, url }: { ctx: ServerContext; url: string },
  { language = 'en', timezone = 'UTC' }: OrganisationOptions = {},
): Promise<TestOrganisation> {
  const hash = await (passwordHash ??= hashPassword(TEST_PASSWORD));
  const newEmail = (role: Role) => `${role}-${randomUUID().slice(0, 13)}@test.example`;
  const { orgId, branchId, adminId } = await createOrganisation(ctx.db, {
    name: 'Test organisation',
    language,
    timezone,
    adminEmail: newEmail('admin'),
    adminPasswordHash: hash,
  });

  async function signedIn(id: string): Promise<TestUser> {
    const tokens = await openSession(ctx, id);
    const caller = await authenticate(ctx, tokens.accessToken);
    return {
      ...tokens,
      id,
      caller,
      email: caller.email,
      password: TEST_PASSWORD,
      api: connect(url, tokens.accessToken),
      send: (route, request) => send(url, tokens.accessToken, route, request),
    };
  }

  async function addUser(role: Role, options: UserOptions = {}) {
    const id = randomUUID();
    await ctx.db.insert(users).values({
      id,
      orgId,
      role,
      language,
      email: newEmail(role),
      passwordHash: hash,
      displayName: `Test ${role}`,
      branchIds: [branchId],
      active: true,
      ...options,
    });
    return signedIn(id);
  }

  return {
    id: orgId,
    branchId,
    addUser,
    admin: await signedIn(adminId),
    manager: await addUser('manager'),
    inspector: await addUser('inspector'),
  };
}
