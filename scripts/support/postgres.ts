import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { installDebianPackage, isRoot, onPath } from './commands';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb'))
    : [];
  const initdb = debian.find(existsSync) ?? onPath('initdb');
  return initdb && dirname(initdb);
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  // A TCP server's address is never a pipe's name.
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface ScratchPostgres {
  url: string;
  start(): void;
  stop(): void;
  /** Stops it and deletes its data. It also happens when this process ends. */
  remove(): void;
}

/** A throw-away PostgreSQL on loopback, with its default settings, so durable. */
export async function startPostgres(): Promise<ScratchPostgres> {
  if (!findPrograms() && isRoot) installDebianPackage('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, so that initdb is on PATH.');

  const folder = mkdtempSync(join(tmpdir(), 'loadgate-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = isRoot ? { uid: 65_534, gid: 65_534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const call = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...nobody,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  call('initdb', '--username=loadgate', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  const start = () =>
    call('pg_ctl', 'start', '--wait', '--log=server.log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  const stop = () => call('pg_ctl', 'stop', '--wait', '--mode=immediate');
  const remove = () => {
    if (existsSync(join(folder, 'postmaster.pid'))) stop();
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);
  start();
  return { url: `postgres://loadgate@127.0.0.1:${port}/postgres`, start, stop, remove };
}
