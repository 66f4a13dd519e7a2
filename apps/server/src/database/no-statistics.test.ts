import { submissionSchema } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { citationOf, readCited } from '../services/intake/citations';
import { syncHistory } from '../services/sync/sync-history';
import { setUpGate, startTestServer } from '../testing';

// Until its first ANALYZE, a database takes every organisation to have about one row.
const [VISITS, TRUCKS] = [400, 60];

let server, org, gate;
beforeAll(async () => {
  server = await startTestServer();
  // Or a slow machine would gather statistics meanwhile, and with them rightly read so small a fleet whole.
  const tables = await server.ctx.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables.rows)
    await server.ctx.db.execute(
      sql`alter table ${sql.identifier(tablename)} set (autovacuum_enabled = false)`,
    );
  org = await server.createOrg();
  gate = await setUpGate(org);
  for (let n = 1; n < TRUCKS; n++)
    await org.admin.api.vehicles.create({
      body: { carrierId: gate.carrier.id, plate: `T-${n}`, type: 'rigid' },
    });
  for (let sent = 0; sent < VISITS; sent += 100)
    await Promise.all(Array.from({ length: 100 }, () => gate.submit({ nok: ['horn', 'lights'] })));
});
afterAll(() => server.close());

/** How many table rows and index entries the work reads. */
const rowsReadBy = (work) =>
  server.ctx.db.transaction(async (tx) => {
    expect((await tx.execute(sql`select tablename from pg_stats where schemaname = 'public'`)).rows).toEqual(
      [],
    );
    const soFar = sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as count from pg_class
      where relnamespace = 'public'::regnamespace`;
    const before = (await tx.execute(soFar)).rows[0].count;
    await work(tx);
    return (await tx.execute(soFar)).rows[0].count - before;
  });

test.each(['inspector', 'admin'])(
  "a new database reads a few rows a visit for an %s's history",
  async (role) => {
    const read = await rowsReadBy(async (tx) => {
      const { items } = await syncHistory(tx, org[role].caller, {});
      expect(items.map(({ openDefects }) => openDefects.length)).toEqual([2]);
    });
    expect(read).toBeGreaterThan(0);
    expect(read).toBeLessThan(20 * VISITS);
  },
);

test('a new database does not read the fleet to take in an inspection', async () => {
  const citation = citationOf(submissionSchema.parse(gate.fill().body), org.id, org.inspector.id);
  const read = await rowsReadBy(async (tx) => {
    const [{ lookalikes }] = await readCited(tx, [citation]);
    expect(lookalikes.vehicles).toMatchObject([{ plate: gate.vehicle.plate }]);
  });
  expect(read).toBeLessThan(TRUCKS);
});
