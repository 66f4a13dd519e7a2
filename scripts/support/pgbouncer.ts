import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installDebianPackage, isRoot, onPath } from './commands';
import { freePort } from './postgres';

const findProgram = () => onPath('pgbouncer') ?? ['/usr/sbin/pgbouncer'].find(existsSync);

/** The path of the program, which is installed first if it is missing and this user may install. */
export function ensurePgBouncer(): string {
  if (!findProgram() && isRoot) installDebianPackage('pgbouncer');
  const program = findProgram();
  if (!program) throw new Error('PgBouncer was not found. Install it, so that pgbouncer is on PATH.');
  return program;
}

/** A throw-away PgBouncer on loopback, in session mode and otherwise as it comes, in front of one database. */
export async function startPgBouncer(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'loadgate-pgbouncer-'));
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'users'), `"${url.username}" "${decodeURIComponent(url.password)}"\n`);
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
* = host=${url.hostname} port=${url.port || 5432}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = trust
auth_file = users
pool_mode = session
`,
  );

  // PgBouncer refuses to run as root.
  const nobody = isRoot ? { uid: 65_534, gid: 65_534 } : undefined;
  const child = spawn(ensurePgBouncer(), ['pgbouncer.ini'], { ...nobody, cwd: folder });
  const remove = () => {
    child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);

  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (text: Buffer) => (log += text.toString()).includes('process up') && resolve());
    once(child, 'exit').then(() => reject(new Error(`PgBouncer did not start:\n${log}`)), reject);
  });
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, remove };
}
