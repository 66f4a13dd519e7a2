import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { withResources } from '../resources';
import { createTestDatabase, startTestServer } from '../testing';
import { rootCause } from './database-faults';

async function newDatabase() {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  return env;
}

test('a database that a later release has upgraded is refused before any write', async () => {
  const env = await newDatabase();
  await withResources(env, async ({ db }) => {
    await db.execute(sql`
      insert into drizzle.__drizzle_migrations (hash, created_at)
      select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`);
    // The first write of a start goes to this table, and would now fail with other words.
    await db.execute(sql`alter table installation rename to renamed_by_a_later_release`);
  });
  await expect(startTestServer(env)).rejects.toThrow(/^This database needs a newer Loadgate than \d/);
});

test('the first write of 0.1.0 and 0.2.0, which make no such check, fails and says why', async () => {
  await withResources(await newDatabase(), async ({ db }) => {
    const error = await db
      .execute(sql`insert into installation (signing_secret) values ('unused') on conflict do nothing`)
      .catch(rootCause);
    expect(error.message).toContain('This database needs a newer Loadgate than 0.2.0');
  });
});
