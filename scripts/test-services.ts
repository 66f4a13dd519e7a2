import { buildServer } from './support/builds';
import { announce, run } from './support/commands';
import { ensurePgBouncer } from './support/pgbouncer';
import { startPostgres } from './support/postgres';
import { startSeaweed } from './support/seaweed';

export async function main(args: string[]): Promise<void> {
  await buildServer();
  process.env.TEST_DATABASE_URL ||= (await startPostgres()).url;
  ensurePgBouncer();
  const store = await startSeaweed();
  Object.assign(process.env, { TEST_S3_URL: store.url, TEST_S3_KEY: store.key });
  announce('The server on PostgreSQL and SeaweedFS');
  run('vitest', ['run', '--project', '@loadgate/server', ...args]);
}
