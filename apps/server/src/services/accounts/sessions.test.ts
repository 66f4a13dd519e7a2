import { routes } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import { createSigner } from 'fast-jwt';
import { beforeAll, expect, test } from 'vitest';
import { devices, sessions } from '../../models/accounts.table';
import { signInFailures } from '../../models/sign-in.table';
import { connect, errorOf, send, sharedTestServer, type TestServer } from '../../testing';
import { limitAttempts, SIGN_IN_LIMITS } from './sign-in-limits';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

const login = (email: string, password: string) => server.api.auth.login({ body: { email, password } });
const refresh = (refreshToken: string) => server.api.auth.refresh({ body: { refreshToken } });
const profile = (accessToken: string) => connect(server.url, accessToken).me.get();

test('sign-in gives tokens and the profile, whatever the case of the e-mail', async () => {
  const { manager, branchId } = await server.createOrg({ language: 'fr' });
  const reply = await login(` ${manager.email.toUpperCase()}`, manager.password);
  expect(reply).toMatchObject({
    user: { id: manager.id, role: 'manager', branchIds: [branchId] },
    branches: [{ name: 'Agence principale' }],
  });
  expect(JSON.stringify(reply)).not.toMatch(/argon2|passwordHash|syncEpoch/);
  expect((await profile(reply.accessToken)).user.id).toBe(manager.id);
});

test('a wrong password tells nothing about the account; the right one says that it is disabled', async () => {
  const { admin, manager, inspector } = await server.createOrg();
  await admin.api.users.update({ params: inspector, body: { active: false } });
  for (const email of [manager.email, inspector.email, 'nobody@test.example']) {
    expect(await errorOf(login(email, 'wrong'))).toMatchObject({
      status: 401,
      code: 'invalidCredentials',
      message: 'Wrong email or password.',
    });
  }
  for (const call of [
    () => login(inspector.email, inspector.password),
    () => refresh(inspector.refreshToken),
    () => inspector.api.me.get(),
  ]) {
    expect(await errorOf(call())).toMatchObject({ status: 403, code: 'accountDisabled' });
  }
});

test('a refresh can be repeated until its successor is used, and only hashes are stored', async () => {
  const { inspector } = await server.createOrg();
  const [lost, again] = await Promise.all([refresh(inspector.refreshToken), refresh(inspector.refreshToken)]);
  expect(again.refreshToken).toBe(lost.refreshToken);
  expect((await profile(again.accessToken)).user.id).toBe(inspector.id);
  const next = await refresh(again.refreshToken);
  expect((await errorOf(refresh(inspector.refreshToken))).status).toBe(401);
  const stored = JSON.stringify(await server.ctx.db.select().from(sessions));
  for (const { refreshToken } of [inspector, again, next]) expect(stored).not.toContain(refreshToken);
});

test('a token that was renewed since a restored backup holds, but no replaced, altered or signed-out one', async () => {
  const { inspector } = await server.createOrg();
  const { db } = server.ctx;
  const ofSession = eq(sessions.id, inspector.caller.sessionId);
  const [backedUp] = await db.select().from(sessions).where(ofSession);
  const restore = () => db.update(sessions).set(backedUp).where(ofSession);
  const statusOf = async (token) => (await errorOf(refresh(token))).status;
  const tokens = [inspector.refreshToken];
  for (let count = 0; count < 4; count++) tokens.push((await refresh(tokens.at(-1))).refreshToken);
  expect(await statusOf(tokens[2])).toBe(401);
  expect(await statusOf(tokens[2].replace('.2.', '.9.'))).toBe(401);

  await restore();
  const renewed = await refresh(tokens[4]);
  expect((await profile(renewed.accessToken)).user.id).toBe(inspector.id);
  expect((await refresh(tokens[4])).refreshToken).toBe(renewed.refreshToken);
  for (const replaced of tokens.slice(0, 4)) expect(await statusOf(replaced)).toBe(401);

  await restore();
  await connect(server.url).auth.logout({ body: { refreshToken: renewed.refreshToken } });
  expect(await statusOf(renewed.refreshToken)).toBe(401);
});

test('an expired or foreign access token is refused', async () => {
  const { inspector } = await server.createOrg();
  const sign = (key: string, seconds: number) =>
    createSigner({ key })({
      sub: inspector.id,
      sid: inspector.caller.sessionId,
      exp: Math.floor(Date.now() / 1000) + seconds,
    });
  expect((await profile(sign(server.ctx.signingSecret, 600))).user.id).toBe(inspector.id);
  for (const token of [
    sign(server.ctx.signingSecret, -1),
    sign('another installation', 600),
    inspector.refreshToken,
  ]) {
    expect((await errorOf(profile(token))).code).toBe('notSignedIn');
  }
});

test('signing out ends that device’s tokens and push registration, and no other’s', async () => {
  const { manager } = await server.createOrg();
  const phone = await login(manager.email, manager.password);
  const tokens = async () =>
    (await server.ctx.db.select().from(devices))
      .map(({ token }) => token)
      .filter((token) => token.startsWith(manager.id));
  await manager.api.devices.register({ body: { token: `${manager.id} old`, platform: 'ios' } });
  await manager.api.devices.register({ body: { token: `${manager.id} tablet`, platform: 'ios' } });
  await connect(server.url, phone.accessToken).devices.register({
    body: { token: `${manager.id} phone`, platform: 'android' },
  });

  await server.api.auth.logout({ body: { refreshToken: phone.refreshToken } });
  expect((await errorOf(profile(phone.accessToken))).status).toBe(401);
  expect((await errorOf(refresh(phone.refreshToken))).status).toBe(401);
  expect(await tokens()).toEqual([`${manager.id} tablet`]);
  expect((await manager.api.me.get()).user.id).toBe(manager.id);
});

test('changing a password needs the current one, and signs the other devices out', async () => {
  const { manager } = await server.createOrg();
  const phone = await login(manager.email, manager.password);
  const change = (currentPassword: string) =>
    manager.api.me.changePassword({ body: { currentPassword, newPassword: 'crème brûlée' } });
  expect(await errorOf(change('wrong'))).toMatchObject({
    status: 422,
    fields: { currentPassword: 'That is not your current password.' },
  });
  await change(manager.password);
  expect((await errorOf(profile(phone.accessToken))).status).toBe(401);
  expect((await manager.api.me.get()).user.id).toBe(manager.id);
  expect((await login(manager.email, 'crème brûlée'.normalize('NFD'))).user.id).toBe(manager.id);
});

test('guesses at one account are limited, known or not, while colleagues at the same address sign in', async () => {
  const { admin, manager, inspector } = await server.createOrg();
  for (const email of [inspector.email, `unknown-${inspector.email}`]) {
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () =>
        send(server.url, undefined, routes.auth.login, { body: { email, password: 'guess' } }),
      ),
    );
    expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect(Number(guesses.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(
      0,
    );
  }
  expect((await errorOf(login(inspector.email, inspector.password))).code).toBe('tooManyAttempts');
  expect((await login(manager.email, manager.password)).user.id).toBe(manager.id);

  await admin.api.users.update({ params: inspector, body: { password: 'a new password' } });
  expect((await login(inspector.email, 'a new password')).user.id).toBe(inspector.id);
  expect((await errorOf(inspector.api.me.get())).status).toBe(401);
});

test('a busy address is slowed but never shut out, an account is limited across addresses, and limits lapse', async () => {
  const attempt = (email: string, address: string, proof?: true) =>
    limitAttempts(server.ctx, { email, address }, async () => proof).catch((error) => error.code);
  for (let n = 0; n < SIGN_IN_LIMITS.address; n++) await attempt(`sprayed${n}`, 'depot');
  expect(await attempt('colleague', 'depot', true)).toBe(true);
  expect([
    await attempt('next', 'depot'),
    await attempt('next', 'depot'),
    await attempt('next', 'depot'),
  ]).toEqual([undefined, undefined, 'tooManyAttempts']);

  for (let n = 0; n < SIGN_IN_LIMITS.account; n++) await attempt('target', `address${n}`);
  expect(await attempt('target', 'elsewhere', true)).toBe('tooManyAttempts');
  await server.ctx.db.update(signInFailures).set({ resetsAt: new Date(0) });
  expect(await attempt('target', 'elsewhere', true)).toBe(true);
});
