import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { announce, fromRoot, onPath, run } from './commands';
import { freePort } from './postgres';

const KEY = 'a-key-for-tests';
const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);
const START_TIMEOUT_MS = 120_000;

function findOrInstall(): string {
  const prefix = fromRoot('node_modules/.cache/seaweedfs');
  const program = onPath('weed') ?? join(prefix, 'bin/weed');
  if (existsSync(program)) return program;
  if (!onPath('micromamba'))
    throw new Error('SeaweedFS was not found. Put weed on PATH, or micromamba, which installs it.');
  announce('Installing SeaweedFS');
  run('micromamba', [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    prefix,
    '--channel',
    'conda-forge',
    'seaweedfs',
  ]);
  return program;
}

/** A throw-away S3-compatible store on loopback, which ends with this process. `key` is both its id and its secret. */
export async function startSeaweed(): Promise<{ url: string; key: string }> {
  const folder = mkdtempSync(join(tmpdir(), 'loadgate-seaweed-'));
  const identities = [
    {
      name: 'tests',
      credentials: [{ accessKey: KEY, secretKey: KEY }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await Promise.all(PORT_OPTIONS.map(freePort));
  const store = spawn(
    findOrInstall(),
    [
      ...'server -dir=. -ip=127.0.0.1 -s3 -s3.config=s3.json -s3.port.iceberg=0 -volume.max=100 -master.volumeSizeLimitMB=64 -master.telemetry=false'.split(
        ' ',
      ),
      ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  store.unref();
  process.once('exit', () => {
    store.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });

  const url = `http://127.0.0.1:${ports[PORT_OPTIONS.indexOf('s3.port')]}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => undefined))) {
    if (store.exitCode !== null || Date.now() > deadline) throw new Error('SeaweedFS did not start');
    await sleep(200);
  }
  return { url, key: KEY };
}
