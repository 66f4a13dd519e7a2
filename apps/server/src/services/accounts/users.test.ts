import { routes } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer } from '../../testing';

const createOrg = async () => (await sharedTestServer()).createOrg({ language: 'en' });

test('an admin creates a user, whose e-mail is unique and whose role gets what it needs', async () => {
  const { admin, manager, branchId } = await createOrg();
  const body = {
    email: `New-${admin.email}`,
    displayName: 'Zoé',
    role: 'inspector',
    password: 'long enough',
    branchIds: [branchId, branchId],
  } as const;
  const user = await admin.api.users.create({ body });
  expect(user).toMatchObject({
    email: body.email.toLowerCase(),
    language: 'en',
    active: true,
    branchIds: [branchId],
    carrierId: null,
  });
  expect((await errorOf(admin.api.users.create({ body }))).fields).toEqual({
    email: 'An account already uses this email address.',
  });
  expect((await errorOf(admin.api.users.update({ params: user, body: { email: manager.email } }))).code).toBe(
    'emailTaken',
  );
  expect((await errorOf(admin.api.users.update({ params: user, body: { role: 'carrier' } }))).code).toBe(
    'carrierRequired',
  );

  expect(
    await admin.api.users.update({ params: user, body: { displayName: 'Zoé B', revision: 1 } }),
  ).toMatchObject({ branchIds: [branchId], revision: 2 });
  expect(
    (await errorOf(admin.api.users.update({ params: user, body: { active: false, revision: 1 } }))).code,
  ).toBe('staleRevision');
  expect((await admin.api.users.list({ query: { search: 'zoé b' } })).items).toMatchObject([{ id: user.id }]);
  const first = await admin.api.users.list({ query: { limit: 3 } });
  expect(await admin.api.users.list({ query: { limit: 3, cursor: first.nextCursor } })).toMatchObject({
    items: [{ id: user.id }],
    nextCursor: null,
  });
});

test('the last admin cannot be demoted, disabled or deleted, even by two admins at once', async () => {
  const org = await createOrg();
  const { admin } = org;
  for (const body of [{ role: 'manager' }, { active: false }] as const) {
    expect((await errorOf(admin.api.users.update({ params: admin, body }))).code).toBe('lastAdmin');
  }
  expect((await errorOf(admin.api.users.remove({ params: admin }))).code).toBe('lastAdmin');

  const second = await org.addUser('admin');
  const replies = await Promise.all(
    [admin, second].map((user) =>
      user.send(routes.users.update, { params: { id: user.id }, body: { active: false } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a user named in a report is disabled rather than deleted; a deleted one is signed out and frees the e-mail', async () => {
  const org = await createOrg();
  const { admin, manager, inspector } = org;
  await (await setUpGate(org)).submit();
  expect(await errorOf(admin.api.users.remove({ params: inspector }))).toMatchObject({
    code: 'userInUse',
    details: { reports: 1 },
  });
  expect((await inspector.api.me.get()).user.active).toBe(true);

  await admin.api.users.remove({ params: manager });
  expect((await errorOf(manager.api.me.get())).status).toBe(401);
  expect(
    (
      await admin.api.users.create({
        body: { email: manager.email, displayName: 'Next', role: 'manager', password: 'long enough' },
      })
    ).id,
  ).not.toBe(manager.id);
});

test('taking a branch or a role away takes effect on the very next request', async () => {
  const org = await createOrg();
  const { admin, manager } = org;
  const sent = await (await setUpGate(org)).submit();
  const south = await admin.api.branches.create({ body: { name: 'South', timezone: 'Africa/Casablanca' } });
  expect((await admin.api.me.get()).branches).toHaveLength(2);
  expect((await manager.api.reports.get({ params: sent })).id).toBe(sent.id);

  await admin.api.users.update({ params: manager, body: { branchIds: [south.id] } });
  expect((await errorOf(manager.api.reports.get({ params: sent }))).status).toBe(404);
  await admin.api.users.update({ params: manager, body: { role: 'inspector' } });
  expect((await errorOf(manager.api.users.list())).status).toBe(403);
});

test('a branch can be deleted only when nothing uses it, and one always stays', async () => {
  const { admin, manager, inspector, branchId } = await createOrg();
  const params = { id: branchId };
  expect((await errorOf(admin.api.branches.remove({ params }))).message).toBe(
    'This branch is in use (depots: 0, users: 2, reports: 0).',
  );
  for (const user of [manager, inspector]) await admin.api.users.remove({ params: user });
  expect((await errorOf(admin.api.branches.remove({ params }))).code).toBe('lastBranch');
  expect(
    (await errorOf(admin.api.branches.create({ body: { name: 'South', timezone: 'Mars/Olympus' } }))).fields,
  ).toHaveProperty('timezone');

  const south = await admin.api.branches.create({ body: { name: 'South' } });
  for (const clash of [admin.api.branches.create, admin.api.branches.update])
    expect((await errorOf(clash({ params, body: { name: 'south' } }))).code).toBe('branchNameTaken');
  await admin.api.branches.remove({ params });
  expect((await admin.api.branches.list()).items).toEqual([south]);
  expect((await admin.api.users.get({ params: admin })).branchIds).toEqual([]);
});

test('an admin disables a user who changed language meanwhile, and both changes stay', async () => {
  const { admin, inspector } = await createOrg();
  const { revision } = await admin.api.users.get({ params: inspector });
  await inspector.api.me.update({ body: { language: 'fr' } });
  expect(
    await admin.api.users.update({ params: inspector, body: { active: false, revision } }),
  ).toMatchObject({
    active: false,
    language: 'fr',
  });
});

test('a refused edit leaves the password alone', async () => {
  const { admin, manager } = await createOrg();
  const body = { displayName: 'Late', password: 'another password', revision: 0 };
  expect((await errorOf(admin.api.users.update({ params: manager, body }))).code).toBe('staleRevision');
  expect((await manager.api.me.get()).user.id).toBe(manager.id);
});

test('editing a deleted user or branch says that it was deleted, but not to another organisation', async () => {
  const [{ admin, manager }, stranger] = [await createOrg(), await createOrg()];
  const south = await admin.api.branches.create({ body: { name: 'South' } });
  for (const [resource, params] of [
    ['users', manager],
    ['branches', south],
  ] as const) {
    await admin.api[resource].remove({ params });
    const edit = ({ api }) => errorOf(api[resource].update({ params, body: {} }));
    expect(await edit(admin)).toMatchObject({ status: 404, details: { deleted: true } });
    expect((await edit(stranger.admin)).details).toEqual({});
  }
});
