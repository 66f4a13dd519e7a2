import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpGate, sharedTestServer } from '../../testing';
import { changePassword } from '../accounts/password-changes';
import { readReport } from '../reports/read-report';
import type { Caller } from './policy';

test('a program is held to its role and branches like a person, and has no password to change', async () => {
  const server = await sharedTestServer();
  const { ctx } = server;
  const org = await server.createOrg();
  const { id } = await (await setUpGate(org)).submit();
  const program: Caller = {
    kind: 'program',
    id: randomUUID(),
    displayName: 'Loading bay',
    orgId: org.id,
    role: 'manager',
    branchIds: [org.branchId],
    carrierId: null,
    language: 'en',
    defaultLanguage: 'en',
  };

  expect(await readReport(ctx.db, program, id)).toMatchObject({ id });
  await expect(readReport(ctx.db, { ...program, branchIds: [] }, id)).rejects.toThrow('notFound');
  const change = { currentPassword: 'old', newPassword: 'new', address: '127.0.0.1' };
  await expect(changePassword(ctx, program, change)).rejects.toThrow('forbidden');
});
