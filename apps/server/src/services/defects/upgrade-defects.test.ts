import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../testing';
import { setUpDefectGate } from '../../testing/defect-gate';
import { upgradeDefects } from './upgrade-defects';

it('builds defects from earlier reports, closing those that a later OK or a manager has answered', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.ctx;
  const org = await server.createOrg();
  const gate = await setUpDefectGate(org);
  await gate.at(1, { nok: ['tyres', 'lights', 'horn'] });
  const repair = await gate.at(2, { nok: ['lights', 'horn'] });
  await gate.at(3, { nok: ['lights', 'horn'] });
  // As release 0.2.0 stored them: an action for every NOK. A manager has closed those of the horn.
  await db.execute(sql`delete from actions`);
  await db.execute(sql`
    insert into actions (org_id, branch_id, carrier_id, inspection_id, point_id, finding, automatic, kind, status, note, created_at)
    select org_id, branch_id, carrier_id, inspection_id, point_id, finding, true, 'corrective',
      case when point_id = 'horn' then 'verified' else 'open' end, '', seen_at from defect_sightings`);
  await db.execute(sql`delete from defect_sightings`);
  await db.execute(sql`update installation set defects_built = false`);

  for (let start = 0; start < 2; start++) await db.transaction((tx) => upgradeDefects(tx, () => undefined));

  const list = async (query) => (await org.manager.api.actions.list({ query })).items;
  expect(await gate.openDefects()).toMatchObject([
    { foundAt: gate.timeOf(1), finding: { pointId: 'lights' } },
  ]);
  expect(await list({})).toHaveLength(7);
  expect(await list({ status: 'done' })).toMatchObject([
    { pointId: 'tyres', repair: { inspectionId: repair.id } },
  ]);

  // The three actions that one defect had are closed together.
  const [{ id }] = await list({ unfinished: true });
  await org.manager.api.actions.update({ params: { id }, body: { status: 'done' } });
  expect(await list({ unfinished: true })).toEqual([]);
  expect(await gate.openDefects()).toEqual([]);
});
