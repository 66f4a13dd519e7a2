import { randomUUID } from 'node:crypto';
import { STARTER_TEMPLATES } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer, type TestOrganisation } from '../../testing';

let org: TestOrganisation;
beforeAll(async () => {
  org = await (await sharedTestServer()).createOrg();
});

test('a truck checked on a template for other products is refused on receipt', async () => {
  const { api } = org.admin;
  const gate = await setUpGate(org);
  const product = (name, hazardClass) => api.products.create({ body: { name, hazardClass } });
  const [petrol, acid, sand] = [
    await product('Petrol', '3'),
    await product('Acid', '8'),
    await product('Sand', 'none'),
  ];
  const params = gate.template;
  const foreign = await errorOf(api.templates.update({ params, body: { productIds: [randomUUID()] } }));
  expect([foreign.status, Object.keys(foreign.fields)]).toEqual([422, ['productIds']]);
  await api.templates.update({
    params,
    body: { hazardClasses: ['3'], productIds: [sand.id], validMinutes: 90 },
  });
  await api.templates.publish({ params });

  const inspect = async ({ id }) =>
    api.reports.get({ params: await gate.submit({ templateVersion: 2, productId: id }) });
  for (const fitting of [petrol, sand])
    expect(await inspect(fitting)).toMatchObject({ result: 'pass', template: { validMinutes: 90 } });
  expect(await inspect(acid)).toMatchObject({
    result: 'fail',
    findings: [{ pointId: '@template', explanation: { en: expect.stringContaining('Acid') } }],
  });
});

test('a spreadsheet says what a NOK is about and how long a pass is good, and names what it cannot read', async () => {
  const { templates, templateLibrary } = org.admin.api;
  const params = await templates.create({ body: { name: 'Imported' } });
  const preview = (content) =>
    templateLibrary.previewTable({ params, query: {}, files: { file: new Blob([content]) } });
  const headings = 'Label,NOK is about,Minutes a pass is good for';

  const { sections, validMinutes } = await preview(
    `${headings}\nHelmet,driver,90\nPapers,This load only,\nTyres,,90`,
  );
  expect([validMinutes, ...sections[0].points.map(({ about }) => about)]).toEqual([
    90,
    'driver',
    'load',
    undefined,
  ]);
  await templates.update({ params, body: { sections, validMinutes } });
  const { bytes } = await templateLibrary.exportTable({ params, query: { format: 'xlsx' } });
  expect(await preview(bytes)).toMatchObject({ sections, validMinutes });

  const { problems } = await preview(`${headings}\nA,weather,90\nB,,60\nC,,1.5`);
  expect(problems.map(({ row, field }) => `${row} ${field}`)).toEqual([
    '2 NOK is about',
    '3 Minutes a pass is good for',
    '4 Minutes a pass is good for',
  ]);
});

test('"Tyres" is one check on all the starters', async () => {
  const { templates, templateLibrary } = org.admin.api;
  const checkIds = {};
  for (const starter of STARTER_TEMPLATES) {
    const params = await templateLibrary.installStarter({ params: { starter }, query: {} });
    expect((await templateLibrary.checkLinks({ params })).items).toEqual([]);
    Object.assign(checkIds, (await templates.publish({ params })).checkIds);
  }
  expect(checkIds).toMatchObject({ 'tanker-tyres': checkIds.tyres, 'site-tyres': checkIds.tyres });
  expect(checkIds.tyres).toMatch(/^check-/);
});
