import type { LoadgateApi } from '@loadgate/shared';
import type { Environment } from '../config';
import { type RunningServer, startServer } from '../server';
import { connect } from './test-client';
import { createTestDatabase } from './test-database';
import { createTestOrganisation, type OrganisationOptions, type TestOrganisation } from './test-organisation';

export interface TestServer extends RunningServer {
  /** Not signed in. */
  api: LoadgateApi;
  /** Each line that the server has logged. */
  logs: string[];
  createOrg(options?: OrganisationOptions): Promise<TestOrganisation>;
}

/**
 * The real server on a free port, with a database of its own that `close` removes. Settings that name a
 * DATA_DIR, such as the `env` of `createTestDatabase`, start it on that one instead, and leave it in place.
 */
export async function startTestServer(settings: Environment = {}): Promise<TestServer> {
  const database = settings.DATA_DIR ? undefined : await createTestDatabase();
  const logs: string[] = [];
  function write(line: string) {
    logs.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  }
  const env = { PORT: '0', LOG_LEVEL: 'warn', ACCESS_TOKEN_SECONDS: '86400', ...database?.env, ...settings };
  const server = await startServer(env, { logDestination: { write } });
  return {
    ...server,
    logs,
    api: connect(server.url),
    createOrg: (options) => createTestOrganisation(server, options),
    close: () => server.close().then(() => database?.drop()),
  };
}

let shared: Promise<TestServer> | undefined;

/** One server for all of a worker's test files, kept apart by their organisations. Never close it. */
export const sharedTestServer = () => (shared ??= startTestServer());
