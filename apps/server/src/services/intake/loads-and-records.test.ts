import { parsePassCode, productTag } from '@loadgate/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer, uploadFiles } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';

let org, api, gate;
beforeEach(async () => {
  org = await (await sharedTestServer()).createOrg();
  api = org.admin.api;
  gate = await setUpGate(org);
});

/** Publishes one section, and returns what a submission names it by. */
async function publish(points, section = {}, limits = {}) {
  const labelled = points.map((point) => ({ label: { en: point.id }, ...point }));
  const sections = [{ id: 'only', title: { en: 'Only' }, points: labelled, ...section }];
  const { id } = await api.templates.create({ body: { name: 'Made to measure', sections, ...limits } });
  const { version } = await api.templates.publish({ params: { id } });
  return { templateId: id, templateVersion: version };
}
const changeVehicle = (body) => api.vehicles.update({ params: { id: gate.vehicle.id }, body });
async function pdfText(sent) {
  await uploadFiles(org.inspector, sent);
  return (await pdfContents((await api.reports.pdf({ params: sent })).bytes)).text;
}

describe('a load of several products', () => {
  let water, petrol, load;
  beforeEach(async () => {
    water = await api.products.create({ body: { name: 'Water', hazardClass: 'none' } });
    petrol = await api.products.create({ body: { name: 'Petrol', hazardClass: '3' } });
    await changeVehicle({ compartmentLitres: [5000, 7000, 9000] });
    load = { productId: water.id, compartmentProductIds: { 'vehicle.2': petrol.id, 'vehicle.3': null } };
  });
  const listed = async ({ id: productId }) => (await api.reports.list({ query: { productId } })).items;

  test('is on the report and the pass, and is found and cleared by each product', async () => {
    const sent = await gate.submit(load);
    expect(await pdfText(sent)).toMatch(
      /Compartment 1 Water.*Compartment 2 Petrol.*Compartment 3 Stays empty/,
    );
    const { pass } = await api.reports.get({ params: sent });
    expect(pass.productName).toBe('Water + Petrol');
    expect(parsePassCode(pass.code)?.claims.productTags).toEqual([productTag(petrol.id)]);

    const diesel = await api.products.create({ body: { name: 'Diesel' } });
    for (const product of [water, petrol, diesel]) {
      const query = { plate: gate.vehicle.plate, productId: product.id };
      expect((await api.passes.clearance({ query })).cleared).toBe(product !== diesel);
      expect(await listed(product)).toHaveLength(product === diesel ? 0 : 1);
    }
  });

  test('holds each product, and follows it into a merge', async () => {
    await gate.submit(load);
    expect(await errorOf(api.products.remove({ params: petrol }))).toMatchObject({ status: 409 });
    const kept = await api.products.create({ body: { name: 'Gasoline', hazardClass: '3' } });
    await api.records.merge({ params: { kind: 'products', id: petrol.id }, body: { intoId: kept.id } });
    expect(await listed(kept)).toHaveLength(1);
  });

  test('is refused on receipt where the records make one product dangerous and its point was not asked', async () => {
    const condition = { match: 'all', rules: [{ kind: 'hazardClass', classes: ['3'] }] };
    const points = [
      { id: 'lid', type: 'okNokNa' },
      { id: 'earth', type: 'okNokNa', critical: true, condition },
    ];
    const template = await publish(points);
    const answers = [{ pointId: 'lid', value: 'ok' }];
    expect(await errorOf(gate.submit({ ...load, ...template, answers }))).toMatchObject({
      fields: { earth: expect.any(String) },
    });

    const { facts } = await api.reports.get({ params: await gate.submit(load) });
    facts.compartmentProducts['vehicle.2'].hazardClass = 'none';
    const sent = await gate.submit({ ...load, ...template, answers, facts });
    expect((await api.reports.get({ params: sent })).findings).toMatchObject([
      { pointId: 'earth', notAsked: true },
    ]);
  });

  test('does not pass on a template that is limited to one of its products', async () => {
    const template = await publish([{ id: 'lid', type: 'okNokNa' }], {}, { productIds: [water.id] });
    const sent = await gate.submit({ ...load, ...template, answers: [{ pointId: 'lid', value: 'ok' }] });
    expect(sent.result).toBe('fail');
  });

  test('names no compartment that the truck lacks, and no unknown product', async () => {
    for (const wrong of [
      { compartmentProductIds: { 'vehicle.4': petrol.id } },
      { compartmentProductIds: { 'trailer.1': petrol.id } },
      { compartmentProductIds: { 'vehicle.1': gate.driver.id } },
      { productId: null },
    ])
      expect(await errorOf(gate.submit({ ...load, ...wrong }))).toMatchObject({ status: 422 });
  });
});

test.for([
  ['counts everywhere', false],
  ['counts only where asked', true],
])(
  'a date that passed at the gate fails once, with both dates, where the record has expired: a type that %s',
  async ([, onlyWhereAsked]) => {
    const type = await api.documentTypes.create({
      body: { name: { en: 'Tank test' }, appliesTo: ['rigid'], onlyWhereAsked },
    });
    await changeVehicle({ documents: [{ typeId: type.id, expiresOn: '2098-03-15' }] });
    const template = await publish([{ id: 'tank', type: 'date', documentTypeId: type.id }]);
    const filled = { ...template, answers: [{ pointId: 'tank', value: '2099-01-31' }] };
    const first = await gate.submit(filled);
    expect(first.result).toBe('pass');
    expect(await pdfText(first)).toMatch(/On the paper: .*2099.*on record: .*2098/);

    const { facts } = await api.reports.get({ params: first });
    await changeVehicle({ documents: [{ typeId: type.id, expiresOn: '2020-03-15' }] });
    const { findings } = await api.reports.get({ params: await gate.submit({ ...filled, facts }) });
    expect(findings).toMatchObject([
      { pointId: 'tank', critical: true, comment: expect.stringMatching(/2099.*2020/) },
    ]);
  },
);

test('an odometer that runs backwards leaves one remark, and a voided report counts for nothing', async () => {
  const template = await publish([{ id: 'km', type: 'number', unit: 'km', odometer: true }]);
  const read = (value: number, minutesAgo: number) => {
    const submittedAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
    return gate.submit({
      ...template,
      startedAt: submittedAt,
      submittedAt,
      answers: [{ pointId: 'km', value }],
    });
  };
  const lastReadings = async () => (await org.inspector.api.sync.history({ query: {} })).items[0].readings;

  expect((await read(1_200_000, 50)).result).toBe('pass');
  const lower = await read(120_500, 40);
  expect(lower.result).toBe('passWithRemarks');
  expect(await pdfText(lower)).toMatch(/Odometer lower than last time.*120,500 km.*1,200,000 km/);
  expect((await read(120_900, 30)).result).toBe('pass');
  // Sent late, it is held against what came before it.
  expect((await read(120_700, 35)).result).toBe('pass');

  const mistaken = await read(999_999, 20);
  expect(await lastReadings()).toMatchObject([{ measure: 'km', value: 999_999 }]);
  await api.reports.void({ params: mistaken, body: { reason: 'Another truck' } });
  expect(await lastReadings()).toMatchObject([{ value: 120_900 }]);
  expect((await read(121_000, 10)).result).toBe('pass');
});
