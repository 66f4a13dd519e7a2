import { randomUUID } from 'node:crypto';
import { passNumberOf } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { setUpGate, sharedTestServer } from '../../testing';

const hoursAgo = (hours: number) => {
  const time = new Date(Date.now() - hours * 3_600_000).toISOString();
  return { startedAt: time, submittedAt: time };
};

async function openGate() {
  const org = await (await sharedTestServer()).createOrg();
  const gate = await setUpGate(org);
  const board = () => org.manager.api.gate.board({ query: { branchId: org.branchId } });
  const loadOffline = async (inspectionId: string) => {
    const truck = { branchId: org.branchId, depotId: gate.depot.id, plate: 'AB-123-CD', trailerPlate: null };
    const body = { ...truck, id: randomUUID(), inspectionId, loadedAt: new Date().toISOString() };
    return (await org.inspector.api.passes.noteLoading({ body })).id;
  };
  const voidReport = (id: string) =>
    org.manager.api.reports.void({ params: { id }, body: { reason: 'Wrong truck' } });
  return { org, gate, board, loadOffline, voidReport };
}

const EMPTY = { cleared: [], refused: [], loaded: [], unacknowledged: [] };

test('a truck goes from refused, to cleared and waiting, to loaded', async () => {
  const { org, gate, board } = await openGate();
  await gate.submit({ nok: ['tyres'], ...hoursAgo(2) });
  const refusal = await gate.submit({ nok: ['tyres', 'lights'], ...hoursAgo(1) });
  expect(await board()).toMatchObject({
    ...EMPTY,
    refused: [{ inspectionId: refusal.id, depotId: gate.depot.id, findings: [{ label: { en: 'Tyres' } }] }],
  });

  const { id } = await gate.submit();
  expect(await board()).toMatchObject({
    ...EMPTY,
    cleared: [{ inspectionId: id, passNumber: passNumberOf(id) }],
  });

  await org.inspector.api.passes.markLoaded({ params: { id } });
  expect(await board()).toMatchObject({ ...EMPTY, loaded: [{ inspectionId: id, problem: null }] });
});

test('an old refusal stays only while its defect is open, and an expired pass is not waiting', async () => {
  const { org, gate, board } = await openGate();
  const [left, expired] = [await setUpGate(org, { plate: 'LEFT' }), await setUpGate(org, { plate: 'LATE' })];
  const stopped = { reason: 'driverRefused', note: '' } as const;
  await gate.submit({ nok: ['tyres'], ...hoursAgo(30) });
  await left.submit({ stopped, ...hoursAgo(30) });
  await expired.submit(hoursAgo(5));
  expect(await board()).toMatchObject({ ...EMPTY, refused: [{ plate: 'AB-123-CD' }] });

  await left.submit({ stopped });
  expect((await board()).refused.map(({ plate }) => plate)).toEqual(['LEFT', 'AB-123-CD']);
});

test('a second loading on one pass, and one of a refused truck, stand out until acknowledged', async () => {
  const { org, gate, board, loadOffline } = await openGate();
  const { id } = await gate.submit(hoursAgo(1));
  await loadOffline(id);
  const second = await loadOffline(id);
  const refused = await loadOffline((await gate.submit({ nok: ['tyres'], ...hoursAgo(0.5) })).id);
  const problems = async () =>
    Object.fromEntries((await board()).unacknowledged.map((row) => [row.id, row.problem]));
  expect(await problems()).toMatchObject({ [second]: 'loaded', [refused]: 'refused' });

  await org.manager.api.gate.acknowledgeLoading({ params: { id: second } });
  expect(await problems()).not.toHaveProperty(second);
  expect((await board()).loaded).toContainEqual(expect.objectContaining({ id: second, problem: 'loaded' }));
});

test('voided reports count nowhere', async () => {
  const { org, gate, board, voidReport } = await openGate();
  const [other, third] = [await setUpGate(org, { plate: 'OTHER' }), await setUpGate(org, { plate: 'THIRD' })];
  const loaded = await gate.submit(hoursAgo(1));
  await org.inspector.api.passes.markLoaded({ params: loaded });
  for (const { id } of [await other.submit({ nok: ['tyres'] }), await third.submit(), loaded])
    await voidReport(id);
  expect(await board()).toEqual(EMPTY);
});
