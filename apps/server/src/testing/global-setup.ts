import { randomUUID } from 'node:crypto';
import { dropTestDatabases, migratedFolder } from './test-database';

/** Prepares the embedded database once for all workers, and afterwards removes what their shared servers left. */
export default async function setUp() {
  const run = (process.env.TEST_RUN = randomUUID().slice(0, 8));
  if (!process.env.TEST_DATABASE_URL) await migratedFolder();
  return () => dropTestDatabases(run);
}
