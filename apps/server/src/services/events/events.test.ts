import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { sharedTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

async function refileJobsOf(orgId: string) {
  const { rows } = await server.ctx.db.execute(sql`
    select round(extract(epoch from start_after - created_on))::int as delay from pgboss.job
    where name = 'refile' and data ->> 'orgId' = ${orgId}`);
  return rows;
}

test('an event is queued each time that it is committed, and not when its transaction fails', async () => {
  const { db, publish } = server.ctx;
  const event = { type: 'recordsMerged', orgId: (await server.createOrg()).id } as const;
  const undone = db.transaction(async (tx) => {
    await publish(tx, [event]);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await refileJobsOf(event.orgId)).toEqual([]);

  await db.transaction((tx) => publish(tx, [event, event]));
  expect(await refileJobsOf(event.orgId)).toEqual([{ delay: 60 }, { delay: 60 }]);
});
