import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

// Stand-ins on loopback. Those for APNs and FCM follow the vendors' documented replies; they cannot prove the real ones.

const pem = { type: 'pkcs8', format: 'pem' } as const;

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

/** Undefined where the sender died before the end of its message, which a real service drops too. */
const wholeText = (stream) => text(stream).catch(() => undefined);

/** It has no mailbox for `nobody@`, does not relay to `relayed@`, and keeps `hanging…@` waiting until `release`. */
export async function startMailMock() {
  const mock = {
    down: false,
    rejections: 0,
    hanging: [],
    received: [] as { to: string[]; source: string }[],
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (mock.down) mock.rejections++;
      done(mock.down ? Object.assign(new Error('Down'), { responseCode: 421 }) : undefined);
    },
    onRcptTo({ address }, _session, done) {
      if (address.startsWith('hanging')) return void mock.hanging.push(done);
      const rejection = { nobody: '5.1.1 User unknown', relayed: '5.7.1 Relaying denied' }[
        address.split('@')[0]
      ];
      done(rejection && Object.assign(new Error(rejection), { responseCode: 550 }));
    },
    async onData(stream, { envelope }, done) {
      const source = await wholeText(stream);
      if (source === undefined) return;
      mock.received.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done();
    },
  }).on('error', () => undefined);
  const settings = { SMTP_URL: `smtp://${await listening(server.server)}`, MAIL_FROM: 'gate@test.example' };
  return Object.assign(mock, {
    settings,
    release: () => mock.hanging.splice(0).forEach((answer) => answer()),
    close: () => server.close(),
  });
}

/** A token that starts with `dead` is refused as unregistered. One of Apple's that starts with `5a` is the sandbox's. */
export async function startPushMocks(folder: string) {
  const tls = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const mock = { certificate: tls.cert, fcmFailures: 0, apple: [], google: [] };

  const [apns, sandbox] = [false, true].map((isSandbox) =>
    createSecureServer({ key: tls.private, cert: tls.cert }, async (request, reply) => {
      const token = request.url.replace('/3/device/', '');
      const body = await wholeText(request);
      if (body === undefined) return;
      if (token.startsWith('dead'))
        return reply.writeHead(410).end('{"reason":"Unregistered","timestamp":1}');
      if (token.startsWith('bad') || token.startsWith('5a') !== isSandbox)
        return reply.writeHead(400).end('{"reason":"BadDeviceToken"}');
      mock.apple.push({ token, headers: request.headers, body: JSON.parse(body) });
      reply.end();
    }),
  );

  const fcm = createServer(async (request, reply) => {
    const body = await wholeText(request);
    if (body === undefined) return;
    const answer = (status, content) =>
      reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(content));
    const refuse = (code, errorCode) =>
      answer(code, {
        error: {
          code,
          details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
        },
      });
    if (request.url === '/token')
      return answer(body.includes('jwt-bearer') ? 200 : 400, { access_token: 'granted', expires_in: 3600 });
    if (request.headers.authorization !== 'Bearer granted') return refuse(401, 'THIRD_PARTY_AUTH_ERROR');
    const { message } = JSON.parse(body);
    if (message.token.startsWith('dead')) return refuse(404, 'UNREGISTERED');
    if (mock.fcmFailures-- > 0) return refuse(503, 'UNAVAILABLE');
    mock.google.push({ url: request.url, ...message });
    answer(200, { name: 'projects/gate/messages/1' });
  });

  const settings = {
    APNS_URL: `https://${await listening(apns)},https://${await listening(sandbox)}`,
    APNS_KEY_FILE: join(folder, 'apns.p8'),
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    APNS_BUNDLE_ID: 'example.gate',
    FCM_URL: `http://${await listening(fcm)}`,
    FCM_SERVICE_ACCOUNT_FILE: join(folder, 'fcm.json'),
  };
  await writeFile(
    settings.APNS_KEY_FILE,
    generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export(pem),
  );
  await writeFile(
    settings.FCM_SERVICE_ACCOUNT_FILE,
    JSON.stringify({
      project_id: 'gate',
      client_email: 'gate@test.example',
      private_key: tls.private,
      token_uri: `${settings.FCM_URL}/token`,
    }),
  );
  return Object.assign(mock, {
    settings,
    close: () => [apns, sandbox, fcm].forEach((server) => server.close()),
  });
}
