import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Language } from '@loadgate/shared';

const apps = join(import.meta.dirname, '../../apps');
// Beside the server's own bundle, whose workers and dependencies it uses.
export const TEST_SERVER_PROGRAM = join(apps, 'server/dist/test-server.js');

export interface OrganisationRequest {
  name: string;
  language: Language;
  timezone: string;
  password: string;
}

export type Server = Awaited<ReturnType<typeof startServerProcess>>;

export async function startServerProcess(settings = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'loadgate-e2e-'));
  // None of the developer's own settings, so that no test reaches a real database or mail server.
  const env = {
    DATA_DIR,
    PORT: '0',
    LOG_LEVEL: 'error',
    WEB_APP_DIR: join(apps, 'mobile/dist/web'),
    ACCESS_TOKEN_SECONDS: '3600',
    ...settings,
  };
  const child = fork(TEST_SERVER_PROGRAM, { env, execArgv: [] });
  const exited = once(child, 'exit');
  async function nextMessage(): Promise<string> {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (typeof message !== 'string') throw new Error('The server stopped');
    return message;
  }

  return {
    url: await nextMessage(),
    pid: child.pid!,
    dataDir: DATA_DIR,
    /** Returns the admin's e-mail address. */
    createOrganisation(request: OrganisationRequest) {
      child.send(request);
      return nextMessage();
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
