import { randomUUID } from 'node:crypto';
import {
  createHttpApi,
  memoryTokenStore,
  type LoadgateApi,
  type RequestOf,
  type Role,
  type Routes,
} from '@loadgate/shared';
import type { OrganisationRequest, Server } from './server';

const PASSWORD = 'a password for tests';
const NAMES: Record<Role, string> = {
  inspector: 'Ines Spector',
  manager: 'Max Nager',
  carrier: 'Carrie Err',
  admin: 'Ada Min',
};

export type Account = Awaited<ReturnType<typeof accountOf>>;
export type Org = Awaited<ReturnType<typeof createOrg>>;

async function accountOf({ url }: Server, email: string) {
  const credentials = { email, password: PASSWORD };
  const anonymous = createHttpApi({ baseUrl: url, tokens: memoryTokenStore() });
  const reply = await anonymous.auth.login({ body: credentials });
  const api: LoadgateApi = createHttpApi({ baseUrl: url, tokens: memoryTokenStore(reply) });
  return { ...credentials, id: reply.user.id, accessToken: reply.accessToken, branches: reply.branches, api };
}

/** An organisation with one branch, an admin, a manager and an inspector, and nothing else. */
export async function createOrg(server: Server, options: Partial<OrganisationRequest> = {}) {
  const request = {
    name: 'Test Fuels',
    language: 'en',
    timezone: 'UTC',
    ...options,
    password: PASSWORD,
  } as const;
  const admin = await accountOf(server, await server.createOrganisation(request));
  const branchId = admin.branches[0]!.id;

  async function addUser(role: Role, fields: Partial<RequestOf<Routes['users']['create']>['body']> = {}) {
    const email = `${role}-${randomUUID().slice(0, 8)}@test.example`;
    const branchIds = role === 'carrier' ? [] : [branchId];
    await admin.api.users.create({
      body: { email, password: PASSWORD, displayName: NAMES[role], role, branchIds, ...fields },
    });
    return accountOf(server, fields.email ?? email);
  }

  const [manager, inspector] = await Promise.all([addUser('manager'), addUser('inspector')]);
  return { branchId, admin, manager, inspector, addUser };
}
