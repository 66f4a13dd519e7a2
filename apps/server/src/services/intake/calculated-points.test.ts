import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { setUpGate, sharedTestServer, uploadFiles } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';

let org, gate, product, template;

async function publish(formula) {
  const litres = { id: 'litres', label: { en: 'Litres' }, type: 'number' };
  const gross = {
    id: 'gross',
    label: { en: 'Gross' },
    type: 'calculated',
    critical: true,
    about: 'load',
    unit: 'kg',
  };
  const sections = [
    { id: 'each', repeat: { kind: 'compartment' }, points: [litres] },
    { id: 'all', points: [{ ...gross, formula, maxFormula: '${vehicle.permittedMassKg}' }] },
  ];
  const { id } = await org.admin.api.templates.create({ body: { name: randomUUID(), sections } });
  return org.admin.api.templates.publish({ params: { id } });
}

beforeAll(async () => {
  org = await (await sharedTestServer()).createOrg();
  gate = await setUpGate(org);
  const { api } = org.admin;
  await api.ownFields.create({ body: { kind: 'vehicles', key: 'tareKg', label: 'Tare', type: 'number' } });
  await api.vehicles.update({
    params: { id: gate.vehicle.id },
    body: { compartments: 2, permittedMassKg: 26_000, fields: { tareKg: 7520 } },
  });
  product = await api.products.create({ body: { name: 'Diesel', densityKgPerLitre: 0.84 } });
  template = await publish('sum(${litres}) * ${product.densityKgPerLitre} + ${vehicle.tareKg}');
});

function loading(litres, { withEvidence = false, ...overrides } = {}) {
  const filled = gate.fill({
    nok: withEvidence ? ['tyres'] : [],
    templateId: template.id,
    productId: product.id,
    ...overrides,
  });
  filled.body.answers = [
    { pointId: 'litres', instance: 'vehicle.1', value: 12_000 },
    { pointId: 'litres', instance: 'vehicle.2', value: litres - 12_000 },
    ...(withEvidence ? [{ ...filled.body.answers[0], pointId: 'gross', value: undefined }] : []),
  ];
  return filled;
}
async function reportOf({ body }) {
  await org.inspector.api.inspections.submit({ body });
  return org.manager.api.reports.get({ params: { id: body.id } });
}

test('a load at the limit passes, and one litre more fails with its working in the PDF', async () => {
  expect((await reportOf(loading(22_000))).result).toBe('pass');
  await expect(reportOf(loading(22_001))).rejects.toMatchObject({ status: 422 });

  const over = loading(22_001, { withEvidence: true });
  const report = await reportOf(over);
  expect([report.result, report.answers.at(-1).value]).toEqual(['fail', 26_000.84]);
  await uploadFiles(org.inspector, over);
  const { text } = await pdfContents((await org.manager.api.reports.pdf({ params: report })).bytes);
  const working = '(12,000 + 10,001) × 0.84 + 7,520 = 26,000.84 kg';
  const [findings, answers] = text.split('Control points');
  expect(findings).toContain(`Gross 26,000.84 kg · At most 26,000 kg ${working}`);
  expect(answers).toContain(working);
});

test('the density on record decides where the tablet had a lower one', async () => {
  const { facts } = await reportOf(loading(22_000));
  const stale = { ...facts, product: { ...facts.product, densityKgPerLitre: 0.8 } };
  const report = await reportOf(loading(22_001, { facts: stale }));
  expect(report).toMatchObject({
    result: 'fail',
    findings: [{ pointId: 'gross', foundOnReceipt: true, comment: expect.stringContaining('× 0.84') }],
  });
});

test('publishing refuses a field that the organisation does not have', async () => {
  await expect(publish('${vehicle.tare}')).rejects.toMatchObject({ status: 422 });
});

test('turning a truck away makes no defect of a calculation that lacks a value', async () => {
  const { id } = await publish('${vehicle.capacityLitres} * ${product.densityKgPerLitre}');
  const stopped = { reason: 'driverRefused', note: '' };
  const { findings } = await reportOf(gate.fill({ templateId: id, answers: [], stopped }));
  expect(findings.map(({ pointId }) => pointId)).toEqual(['@turnedAway']);
});

test('publishing refuses a date tied to a type of document that the organisation does not have', async () => {
  const points = [{ id: 'test', label: { en: 'Tank test' }, type: 'date', documentTypeId: randomUUID() }];
  const { api } = org.admin;
  const { id } = await api.templates.create({ body: { name: 'Foreign', sections: [{ id: 's', points }] } });
  await expect(api.templates.publish({ params: { id } })).rejects.toMatchObject({
    code: 'templateLinkMissing',
  });
});
