import { factsFrom, fieldsUsedBy, LIMITS, TABLE_FORMATS } from '@loadgate/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer } from '../../testing';

let server;
beforeAll(async () => void (server = await sharedTestServer()));

async function setUp() {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.manager;
  const add = (body) => api.ownFields.create({ body: { kind: 'vehicles', ...body } });
  const tare = await add({ label: { en: 'Tare', fr: 'Poids à vide' }, type: 'number', unit: 'kg' });
  const approval = await add({ label: 'Approval', type: 'choice', choices: ['FL', 'AT', 'None'] });
  const params = { id: gate.vehicle.id };
  const set = (fields, more = {}) => api.vehicles.update({ params, body: { fields, ...more } });
  const change = (field, body) => api.ownFields.update({ params: field, body });
  return { org, gate, api, add, tare, approval, params, set, change };
}

const IS_AT = {
  kind: 'field',
  subject: 'vehicle',
  key: 'approval',
  test: { type: 'choice', values: ['AT'] },
};

async function publishWith({ api, gate }, rule) {
  const extra = {
    id: 'extra',
    label: { en: 'Extra' },
    type: 'okNokNa',
    critical: true,
    condition: { match: 'all', rules: [rule] },
  };
  const [section] = gate.template.sections;
  await api.templates.update({
    params: gate.template,
    body: { sections: [{ ...section, points: [...section.points, extra] }] },
  });
  return api.templates.publish({ params: gate.template });
}

describe('definitions', () => {
  test('a key is made from the label, never clashes and never changes', async () => {
    const { add, tare, change } = await setUp();
    expect(tare.key).toBe('tareKg');
    expect((await add({ label: { ar: 'اللون' }, type: 'text' })).key).toBe('field');
    expect((await add({ label: 'Constructor', type: 'text' })).key).toBe('constructor2');
    for (const key of ['plate', 'PermittedMassKg', 'id', 'tareKg'])
      expect(await errorOf(add({ key, label: 'Other', type: 'text' }))).toMatchObject({ status: 409 });
    for (const label of ['tare', 'Axles', {}])
      expect((await errorOf(add({ label, type: 'text' }))).fields).toHaveProperty('label');
    expect(await errorOf(change(tare, { key: 'mass' }))).toMatchObject({ code: 'fieldKeyFixed' });
    expect(await change(tare, { label: 'Unladen' })).toMatchObject({
      key: 'tareKg',
      label: { en: 'Unladen', fr: 'Poids à vide' },
    });
  });

  test('they are listed in their order, up to the limit', async () => {
    const { api, add, approval, change } = await setUp();
    await change(approval, { position: 0 });
    expect((await api.ownFields.list()).items.map(({ key }) => key)).toEqual(['approval', 'tareKg']);
    for (let n = 2; n < LIMITS.ownFields; n++) await add({ label: `Note ${n}`, type: 'text' });
    expect(await errorOf(add({ label: 'More', type: 'text' }))).toMatchObject({ code: 'tooManyFields' });
  });

  test('stored values keep their type, unit and choice, also while the field is retired', async () => {
    const { api, tare, approval, params, set, change } = await setUp();
    await set({ tareKg: 7500, approval: 'FL' });
    for (const body of [{ type: 'text' }, { unit: 't' }])
      expect(await errorOf(change(tare, body))).toMatchObject({ code: 'fieldHasValues' });
    expect(await errorOf(api.ownFields.remove({ params: tare }))).toMatchObject({ code: 'fieldHasValues' });
    expect(await errorOf(change(approval, { choices: ['AT'] }))).toMatchObject({ code: 'choiceHasValues' });
    await change(tare, { archived: true });
    expect((await errorOf(set({ tareKg: 1 }))).status).toBe(422);
    await set({ approval: 'AT' });
    expect((await api.vehicles.get({ params })).fields).toEqual({ tareKg: 7500, approval: 'AT' });
  });

  test('a field or choice that a published template reads cannot vanish', async () => {
    const world = await setUp();
    const { api, approval, change } = world;
    await publishWith(world, IS_AT);
    for (const body of [{ archived: true }, { choices: ['FL'] }, { type: 'text' }])
      expect(await errorOf(change(approval, body))).toMatchObject({ status: 409, code: 'fieldInTemplate' });
    expect(await errorOf(api.ownFields.remove({ params: approval }))).toMatchObject({
      code: 'fieldInTemplate',
    });
    expect((await change(approval, { choices: ['AT', 'EX/II'] })).choices).toHaveLength(2);
  });

  test('publishing refuses a condition on a missing field, another type or a missing choice', async () => {
    const world = await setUp();
    for (const fault of [
      { key: 'gone' },
      { subject: 'driver' },
      { key: 'tareKg' },
      { test: { type: 'choice', values: ['OX'] } },
    ])
      expect(await errorOf(publishWith(world, { ...IS_AT, ...fault }))).toMatchObject({
        code: 'templateInvalid',
      });
  });

  test('they reach tablets, and so does a deletion', async () => {
    const { org, api, tare } = await setUp();
    const sync = (since?) => org.inspector.api.sync.master({ query: { branchId: org.branchId, since } });
    const first = await sync();
    expect(first.ownFields).toContainEqual(tare);
    await api.ownFields.remove({ params: tare });
    expect((await sync(first.cursor)).removed).toEqual([{ entity: 'ownFields', id: tare.id }]);
  });
});

describe('values', () => {
  test('a PATCH changes only the keys that it names, and the history has it', async () => {
    const { api, params, set } = await setUp();
    await set({ tareKg: 7500 });
    const { revision } = await set({ approval: 'FL' }, { revision: 2 });
    expect((await set({ approval: 'FL' }, { revision: 2 })).revision).toBe(revision);
    const renamed = await api.vehicles.update({ params, body: { fleetNumber: '7' } });
    expect(renamed.fields).toEqual({ tareKg: 7500, approval: 'FL' });
    expect((await set({ tareKg: null })).fields).toEqual({ approval: 'FL' });
    const [last] = (await api.records.changes({ params: { kind: 'vehicles', ...params } })).items;
    expect(last.changes.fields).toEqual({ from: renamed.fields, to: { approval: 'FL' } });
  });

  test('a value that does not suit its field is refused by name', async () => {
    const { api, add, set } = await setUp();
    await add({ label: 'Tested', type: 'date' });
    const { fields } = await errorOf(set({ tareKg: '7500', approval: 'OX', tested: '2027-02-30', other: 1 }));
    expect(Object.keys(fields).sort()).toEqual([
      'fields.approval',
      'fields.other',
      'fields.tareKg',
      'fields.tested',
    ]);
    expect(
      (await errorOf(api.products.create({ body: { name: 'Diesel', fields: { tareKg: 1 } } }))).status,
    ).toBe(422);
  });

  test('a search finds a value, and a choice by its new label', async () => {
    const { api, approval, set, change } = await setUp();
    await set({ tareKg: 7512, approval: 'FL' });
    await change(approval, { choices: [{ value: 'FL', label: { en: 'Flammable' } }] });
    const found = async (search) => (await api.vehicles.list({ query: { search } })).items.length;
    expect([await found('7512'), await found('ab123 flam'), await found('7513')]).toEqual([1, 1, 0]);
  });

  test('a merge fills the blanks of the record that stays', async () => {
    const { api, gate, params, set } = await setUp();
    await set({ tareKg: 7500 });
    const body = {
      carrierId: gate.carrier.id,
      plate: 'TWIN',
      type: 'rigid',
      fields: { tareKg: 1, approval: 'AT' },
    };
    const { id } = await api.vehicles.create({ body });
    await api.records.merge({ params: { kind: 'vehicles', id }, body: { intoId: params.id } });
    expect((await api.vehicles.get({ params })).fields).toEqual({ tareKg: 7500, approval: 'AT' });
  });
});

describe('files', () => {
  const importer =
    ({ api, gate }) =>
    (content) =>
      api.imports.run({
        params: { kind: 'vehicles' },
        fields: {
          options: JSON.stringify({ commit: true, defaults: { carrierId: gate.carrier.id, type: 'rigid' } }),
        },
        files: { file: new Blob([content]) },
      });

  test('an import matches a label or key, converts units, and rejects the row of a bad cell', async () => {
    const world = await setUp();
    const run = importer(world);
    const stored = async () => (await world.api.vehicles.get({ params: world.params })).fields;
    const { counts, problems } = await run(
      'Plate,Poids à vide (t),approval\nAB-123-CD,7.5,fl\nX-1,heavy,AT\nX-2,8,OX\n',
    );
    expect(counts).toMatchObject({ updated: 1, created: 0, rejected: 2 });
    expect(problems).toMatchObject([
      { row: 3, field: 'fields.tareKg', message: expect.stringContaining('heavy') },
      { row: 4, field: 'fields.approval', message: expect.stringContaining('OX') },
    ]);
    expect(await stored()).toEqual({ tareKg: 7500, approval: 'FL' });
    await run('Plate,tareKg,Approval\nAB-123-CD,7600,\n');
    expect(await stored()).toEqual({ tareKg: 7600, approval: 'FL' });
  });

  test('a unit that cannot be converted is refused', async () => {
    const world = await setUp();
    await world.add({ label: 'Pressure', type: 'number', unit: 'bar' });
    const run = importer(world);
    expect((await run('Plate,Pressure\nX-1,4 bar\nX-2,60 psi\n')).counts).toMatchObject({
      created: 1,
      rejected: 1,
    });
    expect((await run('Plate,Pressure (psi)\nX-3,60\n')).counts).toMatchObject({ rejected: 1 });
  });

  test.each(TABLE_FORMATS)(
    'an export as %s comes back unchanged, and restores cleared values',
    async (format) => {
      const world = await setUp();
      const { api, add, set, params } = world;
      await add({ label: 'Height', type: 'number', unit: 'm' });
      await add({ label: 'Tag', type: 'text' });
      await add({ label: 'Heated', type: 'yesNo' });
      await add({ label: 'Tested', type: 'date' });
      const fields = {
        tareKg: 75,
        approval: 'None',
        heightM: 3.95,
        tag: '=007',
        heated: false,
        tested: '2027-03-04',
      };
      await set(fields);
      const { bytes } = await api.imports.export({ params: { kind: 'vehicles' }, query: { format } });
      expect((await importer(world)(bytes)).counts).toMatchObject({ unchanged: 1, rejected: 0 });
      await set(Object.fromEntries(Object.keys(fields).map((key) => [key, null])));
      await importer(world)(bytes);
      expect((await api.vehicles.get({ params })).fields).toEqual(fields);
    },
  );
});

describe('inspections', () => {
  test('facts hold only what the template reads, worded as it was', async () => {
    const world = await setUp();
    await publishWith(world, IS_AT);
    await world.set({ tareKg: 7500, approval: 'FL' });
    const sent = await world.gate.submit({ templateVersion: 2 });
    await world.change(world.approval, { label: 'Reworded' });
    const { facts, result } = await world.api.reports.get({ params: sent });
    expect(result).toBe('pass');
    expect(facts.vehicle.fields).toEqual({ approval: 'FL' });
    expect(facts.ownFields).toMatchObject([{ key: 'approval', label: { en: 'Approval' } }]);
  });

  test('an unknown value leaves the point to be answered', async () => {
    const world = await setUp();
    await publishWith(world, IS_AT);
    expect((await errorOf(world.gate.submit({ templateVersion: 2 }))).fields).toHaveProperty('extra');
  });

  test('what the inspector said stands until the record says otherwise', async () => {
    const world = await setUp();
    const { gate, api, set, approval } = world;
    const { sections } = await publishWith(world, IS_AT);
    const vehicle = { ...gate.vehicle, fields: { approval: 'FL' } };
    const facts = factsFrom({
      ...gate,
      vehicle,
      trailer: null,
      product: null,
      documentTypes: [],
      ownFields: fieldsUsedBy(sections, [approval]),
    });
    expect((await gate.submit({ templateVersion: 2, facts })).result).toBe('pass');
    await set({ approval: 'AT' });
    const report = await api.reports.get({ params: await gate.submit({ templateVersion: 2, facts }) });
    expect(report.result).toBe('fail');
    expect(report.findings[0].explanation.en).toMatch(/Approval · Vehicle.*AT.*FL/);
  });
});
