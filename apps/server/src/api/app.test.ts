import { routes } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { refusalOf, sharedTestServer } from '../testing';

test('signs in and describes itself', async () => {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const { user, refreshToken } = await server.api.auth.login({
    body: { email: org.manager.email, password: org.manager.password },
  });
  expect(user.role).toBe('manager');
  await server.api.auth.refresh({ body: { refreshToken } });
  expect((await org.manager.api.users.list()).items).toHaveLength(3);
  expect((await refusalOf(org.inspector.api.users.list())).status).toBe(403);
  expect((await org.admin.send(routes.users.get, { params: { id: 'x' } })).status).toBe(404);
  const openApi = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(openApi.paths['/users/{id}'].patch.summary).toBe('Change a user');
});
