import { buildServer } from './support/builds';
import { announce, run } from './support/commands';
import { startPostgres } from './support/postgres';

export async function main(args: string[]): Promise<void> {
  await buildServer();
  process.env.TEST_DATABASE_URL ||= (await startPostgres()).url;
  announce('The server on PostgreSQL');
  run('vitest', ['run', '--project', '@loadgate/server', ...args]);
}
