import http2 from 'node:http2';
import { routes } from '@loadgate/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from '../config';
import { mailSettingsSchema, openMailer } from '../adapters/mailer';
import { pushSettingsSchema } from '../adapters/push/push-settings';
import { devices } from '../models/accounts.table';
import { submitInspection } from '../services/intake/submit-inspection';
import { closeReport } from '../services/reports/close-report';
import { createTestDatabase, setUpGate, startTestServer, uploadFiles } from '../testing';
import { startMailMock, startPushMocks } from '../testing/notice-mocks';
import { startBoss } from './boss';

let database, mail, push, server, trust;
const start = async () =>
  (server = await startTestServer({
    ...database.env,
    ...mail.settings,
    ...push.settings,
    PUBLIC_URL: 'https://gate.example',
  }));
const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 100 });

beforeAll(async () => {
  database = await createTestDatabase();
  mail = await startMailMock();
  push = await startPushMocks(database.env.DATA_DIR);
  const { connect } = http2;
  trust = vi
    .spyOn(http2, 'connect')
    .mockImplementation((url, options) => connect(url, { ...options, ca: push.certificate }));
  await start();
});

afterAll(async () => {
  await server.close();
  trust.mockRestore();
  mail.close();
  push.close();
  await database.drop();
});

test("a refusal is pushed once to the branch's managers and the carrier's users, and dead tokens are dropped", async () => {
  const org = await server.createOrg();
  const [gate, other] = [await setUpGate(org), await setUpGate(org, { plate: 'OTHER' })];
  const register = async (user, platform, token) =>
    (await user).api.devices.register({ body: { platform, token } });
  const signedOut = await org.addUser('manager');
  await register(org.manager, 'ios', 'aa01');
  await register(
    org.addUser('carrier', { carrierId: gate.carrier.id, language: 'fr' }),
    'android',
    'carrier',
  );
  await register(org.addUser('manager'), 'ios', 'dead01');
  await register(org.addUser('manager'), 'ios', 'bad001');
  await register(org.addUser('manager'), 'ios', '5a01');
  await register(org.addUser('manager'), 'android', 'dead02');
  await register(org.addUser('carrier', { carrierId: other.carrier.id }), 'android', 'other-carrier');
  await register(org.addUser('manager', { branchIds: [] }), 'android', 'other-branch');
  await register(org.inspector, 'android', 'inspector');
  await register(signedOut, 'android', 'signed-out');
  await server.api.auth.logout({ body: { refreshToken: signedOut.refreshToken } });
  push.fcmFailures = 1;

  const { id } = await gate.submit({ nok: ['tyres'] });

  await eventually(async () => {
    const tokens = (await server.ctx.db.select().from(devices)).map(({ token }) => token);
    expect(tokens.sort()).toEqual(['5a01', 'aa01', 'carrier', 'inspector', 'other-branch', 'other-carrier']);
    expect(push.google).toMatchObject([
      {
        url: '/v1/projects/gate/messages:send',
        token: 'carrier',
        data: { inspectionId: id },
        notification: { title: 'Véhicule refusé : AB-123-CD', body: expect.stringContaining('Pneus') },
      },
    ]);
  });
  await eventually(() => expect(push.apple).toHaveLength(2));
  expect(push.apple.sort((a, b) => a.token.localeCompare(b.token))).toMatchObject([
    { token: '5a01' },
    {
      token: 'aa01',
      headers: {
        'apns-topic': 'example.gate',
        'apns-push-type': 'alert',
        authorization: expect.stringMatching(/^bearer /i),
      },
      body: { aps: { alert: { title: 'Vehicle refused: AB-123-CD' } }, body: { inspectionId: id } },
    },
  ]);
});

test('mail outlasts a mail server that is down and a restart, and comments stay text', async () => {
  const org = await server.createOrg();
  const gate = await setUpGate(org, { plate: 'M\r\nBcc: x@test.example' });
  mail.down = true;
  const { id } = await gate.submit({ nok: ['lights'], comment: '<script>alert(1)</script>' });
  expect((await org.manager.api.alerts.list()).items).toMatchObject([{ inspectionId: id }]);
  await eventually(() => expect(mail.rejections).toBeGreaterThan(0));

  await server.close();
  mail.down = false;
  await start();

  const ofThisAlert = () => mail.received.filter(({ source }) => source.includes('Faulty lights'));
  await eventually(() => expect(ofThisAlert()).toMatchObject([{ to: ['dispatch@carrier.example'] }]));
  const [headers, ...body] = ofThisAlert()[0].source.replaceAll('=\r\n', '').split('\r\n\r\n');
  expect(headers).toMatch(/^Content-Type: text\/plain/m);
  expect(headers).not.toMatch(/^Bcc/im);
  expect(body).toEqual(
    expect.arrayContaining([
      '<script>alert(1)</script>',
      expect.stringContaining(`https://gate.example/app/reports/${id}`),
    ]),
  );
});

test('voiding a report that raised no alert is still mailed and pushed to its carrier', async () => {
  const org = await server.createOrg();
  const gate = await setUpGate(org, { plate: 'VOID-1' });
  const carrierUser = await org.addUser('carrier', { carrierId: gate.carrier.id, language: 'fr' });
  await carrierUser.api.devices.register({ body: { platform: 'android', token: 'told-of-voiding' } });
  await org.manager.api.reports.void({ params: await gate.submit(), body: { reason: 'Mistaken' } });

  await eventually(() => {
    const mails = mail.received.filter(({ source }) => source.includes('Report voided: VOID-1'));
    expect(mails).toMatchObject([
      { to: ['dispatch@carrier.example'], source: expect.stringContaining('Mistaken') },
    ]);
    expect(push.google.filter(({ token }) => token === 'told-of-voiding')).toMatchObject([
      { notification: { title: 'Rapport annulé : VOID-1' } },
    ]);
  });
});

test('a mail counts as sent only once the mail server has taken it', async () => {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const alertEmails = ['known', 'nobody', 'relayed'].map((name) => `${name}@reach.example`);
  await org.manager.api.carriers.update({ params: gate.carrier, body: { ...gate.carrier, alertEmails } });
  const { id } = await gate.submit({ nok: ['tyres'] });
  await eventually(async () =>
    expect((await org.inspector.api.alerts.reach({ params: { id } })).mails).toEqual([
      { address: 'known@reach.example', state: 'sent' },
      { address: 'nobody@reach.example', state: 'noSuchAddress' },
      { address: 'relayed@reach.example', state: 'unconfirmed' },
    ]),
  );
});

test('the jobs that 0.2.0 left waiting, which name no event, still run', async () => {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  await org.manager.api.devices.register({ body: { platform: 'android', token: 'upgraded' } });
  // Stored without its events, so that only the old jobs can send anything.
  const unpublished = { ...server.ctx, db: Object.create(server.ctx.db), publish: async () => {} };
  const body = routes.inspections.submit.body.parse(gate.fill({ nok: ['horn'] }).body);
  await submitInspection(unpublished, org.inspector.caller, body);
  await closeReport(unpublished, org.manager.caller, body.id);
  const [{ id: alertId }] = (await org.manager.api.alerts.list()).items;

  const boss = await startBoss(server.ctx);
  await boss.send('notify', { alertId });
  await boss.send('mail', { alertId, to: 'waiting@carrier.example' });
  await boss.send('push', { alertId, token: 'upgraded' });
  await boss.send('pdf', { inspectionId: body.id });
  await boss.stop();

  await eventually(async () => {
    expect(mail.received.flatMap(({ to }) => to)).toContain('waiting@carrier.example');
    expect(push.google.filter(({ token }) => token === 'upgraded')).toHaveLength(2);
    expect((await org.manager.api.reports.get({ params: body })).pdfPath).not.toBeNull();
  });
});

test('mails that hang hold up no other mail, push or PDF, and each is sent once when the mail server answers', async () => {
  const org = await server.createOrg();
  const [slow, gate] = [await setUpGate(org, { plate: 'SLOW' }), await setUpGate(org, { plate: 'QUICK' })];
  const alertEmails = Array.from({ length: 7 }, (_, n) => `hanging${n}@carrier.example`);
  await org.manager.api.carriers.update({ params: slow.carrier, body: { ...slow.carrier, alertEmails } });
  await org.manager.api.devices.register({ body: { platform: 'android', token: 'beside-mail' } });
  const mailStates = async ({ id }) =>
    (await org.manager.api.alerts.reach({ params: { id } })).mails.map(({ state }) => state);
  const held = await slow.submit({ nok: ['tyres'] });
  await eventually(() => expect(mail.hanging).toHaveLength(7));

  const sent = await gate.submit({ nok: ['tyres'] });
  await uploadFiles(org.inspector, sent);
  await eventually(async () => {
    expect(await mailStates(sent)).toEqual(['sent']);
    expect(push.google.map(({ data }) => data.inspectionId)).toContain(sent.id);
    expect((await org.manager.api.reports.get({ params: sent })).pdfPath).not.toBeNull();
  });
  expect(await mailStates(held)).toEqual(Array(7).fill('unconfirmed'));

  mail.release();
  await eventually(async () => expect(await mailStates(held)).toEqual(Array(7).fill('sent')));
  const recipients = mail.received.flatMap(({ to }) => to);
  expect(recipients.filter((to) => to.startsWith('hanging')).sort()).toEqual(alertEmails);
});

test('a mailbox that does not exist ends the retries, a rejected relay does not, and a resent mail keeps its id', async () => {
  const mailer = await openMailer({ ...mail.settings, MAIL_FROM: 'The gate <gate@test.example>' });
  const sendTo = (name) => mailer.send({ id: 'one', to: `${name}@carrier.example`, subject: 'A', text: 'B' });
  expect(await sendTo('nobody')).toBe('noSuchAddress');
  await expect(sendTo('relayed')).rejects.toThrow('Relaying denied');
  expect(await sendTo('known')).toBe('sent');
  const { source } = mail.received.find(({ to }) => to[0] === 'known@carrier.example');
  expect(source).toMatch(/^Message-ID: <one@test\.example>/m);
  expect(source).toMatch(/^Auto-Submitted: auto-generated/m);
});

test('a password is never sent to a mail server that offers no TLS', async () => {
  const SMTP_URL = mail.settings.SMTP_URL.replace('//', '//gate:secret@');
  const mailer = await openMailer({ ...mail.settings, SMTP_URL });
  await expect(
    mailer.send({ id: 'two', to: 'a@carrier.example', subject: 'A', text: 'B' }),
  ).rejects.toMatchObject({ code: 'ETLS' });
});

test('half-made settings are refused by name', () => {
  expect(() => readSettings(mailSettingsSchema, { SMTP_URL: 'smtp://127.0.0.1' })).toThrow('MAIL_FROM');
  expect(() => readSettings(pushSettingsSchema, { ...push.settings, APNS_TEAM_ID: '' })).toThrow(
    'APNS_TEAM_ID',
  );
  expect(() =>
    readSettings(pushSettingsSchema, { FCM_SERVICE_ACCOUNT_FILE: push.settings.APNS_KEY_FILE }),
  ).toThrow('FCM_SERVICE_ACCOUNT_FILE');
});
