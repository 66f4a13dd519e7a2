import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { errorOf, setUpGate, sharedTestServer, uploadFiles } from '../../testing';
import { setUpDefectGate } from '../../testing/defect-gate';
import { openLive } from '../../testing/test-socket';

const server = await sharedTestServer();
let org, gate;

beforeEach(async () => {
  org = await server.createOrg();
  gate = await setUpDefectGate(org);
});

const open = async () =>
  (await gate.openDefects()).map(({ holderId, finding }) => `${finding.pointId} ${holderId}`).sort();
const on = (pointId, ...holders) => holders.map(({ id }) => `${pointId} ${id}`).sort();
const actions = async (query = {}, user = org.manager) => (await user.api.actions.list({ query })).items;
const setStatus = ({ id }, status) => org.manager.api.actions.update({ params: { id }, body: { status } });
const report = ({ id }, user = org.manager) => user.api.reports.get({ params: { id } });
const recheck = ({ id }, repaired, more = {}) => ({
  ...gate.hornOnly,
  rechecks: [{ inspectionId: id, pointId: 'tyres', repaired, ...more }],
});
const point = (id, more = {}) => ({ id, label: { en: id }, type: 'okNokNa', ...more });
const nok = (pointId, more = {}) => ({ pointId, value: 'nok', comment: 'Broken', ...more });

describe('who holds a defect', () => {
  it('is what the point says, then the inspector, and otherwise both units but never the driver', async () => {
    const trailer = await gate.addUnit('TR-1');
    const points = [
      point('vest', { about: 'driver' }),
      point('seal', { about: 'load' }),
      point('leak'),
      point('dent'),
    ];
    const checklist = { ...(await gate.checklist(...points)), trailerId: trailer.id };
    const answers = [
      nok('vest', { about: 'trailer' }),
      nok('seal'),
      nok('leak', { about: 'trailer' }),
      nok('dent'),
    ];
    await gate.at(1, { ...checklist, answers });
    expect(await open()).toEqual([
      ...on('dent', gate.vehicle, trailer),
      ...on('leak', trailer),
      ...on('vest', gate.driver),
    ]);
    expect(await actions()).toHaveLength(4);
  });

  it('keeps the action open until both units have been checked', async () => {
    const [trailer, tractor] = [await gate.addUnit('TR-1'), await gate.addUnit('TC-2', 'rigid')];
    await gate.at(1, { nok: ['tyres'], trailerId: trailer.id });
    await gate.at(2);
    expect(await open()).toEqual(on('tyres', trailer));
    expect(await actions()).toMatchObject([{ status: 'open', repair: null }]);
    await gate.at(3, { vehicleId: tractor.id, trailerId: trailer.id });
    expect(await actions()).toMatchObject([{ status: 'done', repair: { at: gate.timeOf(3) } }]);
  });

  it('stays within the branch', async () => {
    const south = await org.admin.api.branches.create({ body: { name: 'South' } });
    const southGate = await setUpGate(org, { branchId: south.id, plate: 'SO-1' });
    await gate.at(1, { nok: ['tyres'] });
    const vehicleId = gate.vehicle.id;
    expect((await southGate.submit({ ...gate.hornOnly, vehicleId }, org.admin)).result).toBe('pass');
    await southGate.submit({ vehicleId }, org.admin);
    expect(await open()).toEqual(on('tyres', gate.vehicle));
  });

  it('follows a merge, after which an OK under the other name closes it', async () => {
    const survivor = await gate.addUnit('AB-999-CD', 'rigid');
    await gate.at(1, { nok: ['tyres', 'horn'] });
    await gate.at(2, { ...gate.hornOnly, vehicleId: survivor.id });
    const query = { branchId: org.branchId };
    const { cursor } = await org.inspector.api.sync.defects({ query });
    await org.manager.api.records.merge({
      params: { kind: 'vehicles', id: gate.vehicle.id },
      body: { intoId: survivor.id },
    });
    expect(await open()).toEqual(on('tyres', survivor));
    const { items } = await org.inspector.api.sync.defects({ query: { ...query, since: cursor } });
    expect(items).toContainEqual({ id: gate.vehicle.id, defects: [] });
    // A tablet that still knows the truck by its old id.
    expect((await gate.at(3, gate.hornOnly)).result).toBe('fail');
  });

  it('follows a truck whose plate is typed in at the gate', async () => {
    const { facts } = await report(await gate.at(1, { nok: ['tyres'] }));
    const typedIn = {
      vehicleId: randomUUID(),
      facts: { ...facts, vehicle: { ...facts.vehicle, provisional: true } },
    };
    expect((await gate.at(2, { ...gate.hornOnly, ...typedIn })).result).toBe('fail');
    await gate.at(3, typedIn);
    expect(await open()).toEqual([]);
  });
});

describe('on receipt', () => {
  it('refuses a truck whose critical defect was not rechecked, and leaves a lesser one open', async () => {
    const first = await gate.at(10, { nok: ['tyres', 'lights'] });
    const second = await gate.at(20, gate.hornOnly);
    expect(await report(second)).toMatchObject({
      result: 'fail',
      findings: [
        { kind: 'answer', pointId: 'tyres', notRechecked: true, earlierDefect: { inspectionId: first.id } },
      ],
    });
    expect(await actions({ inspectionId: second.id })).toMatchObject([
      { inspectionId: first.id, pointId: 'tyres' },
    ]);
    expect((await gate.at(5, gate.hornOnly)).result).toBe('pass');

    expect((await gate.at(30, recheck(first, true))).result).toBe('pass');
    expect(await open()).toEqual(on('lights', gate.vehicle));
  });

  it('takes NA for no recheck', async () => {
    await gate.at(1, { nok: ['tyres'] });
    const checklist = await gate.checklist(point('Tyres', { naAllowed: true }));
    expect((await gate.at(2, { ...checklist, answers: [{ pointId: 'Tyres', value: 'na' }] })).result).toBe(
      'fail',
    );
  });

  it('keeps a critical defect critical, and one action, wherever it is found again', async () => {
    const first = await gate.at(1, { nok: ['tyres'] });
    const lenient = await gate.at(2, { ...(await gate.checklist(point('Tyres'))), answers: [nok('Tyres')] });
    const stillThere = await gate.at(3, recheck(first, false));
    expect([lenient.result, stillThere.result]).toEqual(['fail', 'fail']);
    const all = await actions();
    expect(all).toHaveLength(1);
    for (const { id } of [first, lenient, stillThere])
      expect(await actions({ inspectionId: id })).toEqual(all);
    expect((await org.manager.api.kpis.get({ query: {} })).openActions).toBe(1);
    expect(await gate.openDefects()).toMatchObject([
      {
        foundAt: gate.timeOf(1),
        inspectionId: stillThere.id,
        finding: { comment: 'Broken' },
        photoIds: [expect.any(String)],
      },
    ]);
  });

  it("refuses a recheck of another truck's defect", async () => {
    const first = await gate.at(1, { nok: ['tyres'], vehicleId: (await gate.addUnit('TC-2', 'rigid')).id });
    expect((await errorOf(gate.at(2, recheck(first, true)))).status).toBe(422);
  });

  it('closes only what was found before the OK, however late either arrives', async () => {
    await gate.at(20);
    await gate.at(10, { nok: ['tyres'] });
    expect(await actions()).toMatchObject([{ status: 'done' }]);
    await gate.at(40, { nok: ['tyres'] });
    await gate.at(30);
    expect(await open()).toEqual(on('tyres', gate.vehicle));
  });

  it('makes two actions of one when a late OK shows that the fault came twice', async () => {
    const [first, second] = [await gate.at(1, { nok: ['horn'] }), await gate.at(3, { nok: ['horn'] })];
    await gate.at(2);
    expect(await actions({ inspectionId: first.id })).toMatchObject([{ status: 'done' }]);
    expect(await actions({ inspectionId: second.id })).toMatchObject([{ status: 'open' }]);
  });

  it('finds a repair behind many visits that left the defect out', async () => {
    await Promise.all(Array.from({ length: 40 }, () => gate.at(2, gate.hornOnly)));
    await gate.at(3);
    await gate.at(1, { nok: ['lights'] });
    expect(await open()).toEqual([]);
  });
});

describe('its action', () => {
  it('is done by a repair, with who, when and the evidence', async () => {
    const first = await gate.at(1, { nok: ['tyres'] });
    const withPhoto = gate.fill({ nok: ['tyres'] });
    const { photoIds } = withPhoto.body.answers[0];
    const body = { ...withPhoto.body, ...recheck(first, true, { comment: 'New tyre', photoIds }) };
    await org.inspector.api.inspections.submit({ body });
    await uploadFiles(org.inspector, withPhoto);
    const photos = [{ id: photoIds[0], originalPath: expect.any(String) }];
    const repair = {
      inspectionId: body.id,
      at: body.submittedAt,
      byName: 'Test inspector',
      comment: 'New tyre',
      photos,
    };
    const [action] = await actions();
    expect(action).toMatchObject({ status: 'done', repair });
    expect(await setStatus(action, 'verified')).toMatchObject({ repair });
  });

  it('closes the defect when a manager closes it, and reopens it when reopened', async () => {
    await gate.at(1, { nok: ['tyres'] });
    const [action] = await actions();
    await setStatus(action, 'done');
    expect((await gate.at(2, gate.hornOnly)).result).toBe('pass');
    await setStatus(action, 'inProgress');
    await gate.at(3);
    expect(await open()).toEqual(on('tyres', gate.vehicle));
    await gate.submit({ submittedAt: new Date(Date.now() + 1000).toISOString() });
    expect(await actions()).toMatchObject([{ status: 'done' }]);
    expect(await setStatus(action, 'open')).toMatchObject({ repair: null });
    expect(await open()).toEqual(on('tyres', gate.vehicle));
  });
});

describe('voiding', () => {
  it('reopens what the report closed, and withdraws what it raised', async () => {
    await gate.at(1, { nok: ['tyres'] });
    await gate.voidReport((await gate.at(2, { nok: ['horn'] })).id);
    expect(await open()).toEqual(on('tyres', gate.vehicle));
    expect(await actions()).toMatchObject([{ pointId: 'tyres', status: 'open', repair: null }]);
    expect((await org.manager.api.kpis.get({ query: {} })).openActions).toBe(1);
  });

  it('hands the action to another report that saw the defect', async () => {
    const [first, second] = [await gate.at(1, { nok: ['horn'] }), await gate.at(2, { nok: ['horn'] })];
    const [{ id }] = await actions();
    await gate.voidReport(first.id);
    expect(await actions()).toMatchObject([{ id, inspectionId: second.id, status: 'open' }]);
  });
});

it("shows a trailer's new carrier nothing of the old one's, nor the other way round", async () => {
  const trailerId = (await gate.addUnit('TR-1')).id;
  const other = await setUpGate(org, { plate: 'OT-1' });
  const [oldUser, newUser] = await Promise.all(
    [gate, other].map(({ carrier }) => org.addUser('carrier', { carrierId: carrier.id, branchIds: [] })),
  );
  const first = await gate.at(1, { nok: ['tyres'], trailerId });
  await gate.at(2);
  const moved = {
    trailerId,
    carrierId: other.carrier.id,
    vehicleId: other.vehicle.id,
    driverId: other.driver.id,
  };
  const refusals = [
    await gate.at(3, { ...moved, ...gate.hornOnly }),
    await gate.at(4, { ...moved, ...recheck(first, false, { comment: 'Still worn' }) }),
  ];
  const repaired = await gate.at(5, { ...moved, ...recheck(first, true, { comment: 'Our own workshop' }) });

  const shown = JSON.stringify([
    await Promise.all([...refusals, repaired].map((sent) => report(sent, newUser))),
    await actions({}, newUser),
    await actions({ inspectionId: refusals[0].id }, newUser),
    await newUser.api.alerts.list(),
  ]);
  for (const secret of ['Faulty tyres', first.body.answers[0].photoIds[0], first.id])
    expect(shown).not.toContain(secret);
  expect(await actions({}, newUser)).toMatchObject([
    { status: 'done', repair: { comment: 'Our own workshop' } },
  ]);
  expect(await actions({}, oldUser)).toMatchObject([
    { status: 'done', repair: { inspectionId: null, comment: '' } },
  ]);
});

it('tells tablets of a defect, of its photo once that arrives, and of its repair', async () => {
  let since;
  async function pull() {
    const page = await org.inspector.api.sync.defects({ query: { branchId: org.branchId, since } });
    since = page.cursor;
    return page.items;
  }
  await pull();
  const live = await openLive(server.url, org.inspector.accessToken, { changes: true });
  const sent = await gate.at(1, { nok: ['tyres'] });
  while ((await live.next()).what !== 'defects');
  live.close();
  expect(await pull()).toMatchObject([{ id: gate.vehicle.id, defects: [{ photoPaths: [] }] }]);

  await uploadFiles(org.inspector, sent);
  const [path] = (await pull())[0].defects[0].photoPaths;
  expect((await org.inspector.api.media.get({ params: { '*': path } })).mimeType).toBe('image/jpeg');
  await gate.at(2);
  expect(await pull()).toEqual([{ id: gate.vehicle.id, defects: [] }]);
});
