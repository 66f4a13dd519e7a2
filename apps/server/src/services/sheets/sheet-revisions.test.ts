import { expect, test } from 'vitest';
import { errorOf, sharedTestServer } from '../../testing';
import { inspectImage, colouredImage } from '../../testing/sample-files';
import { setUpGate, uploadFiles } from '../../testing/test-gate';

const server = await sharedTestServer();

test('a report opens the revision that the tablet held, for its readers and no one else', async () => {
  const org = await server.createOrg();
  const { sheets, library, templates } = org.manager.api;
  const upload = async (colour: string) =>
    (await library.upload({ files: { file: new Blob([await colouredImage(colour).png().toBuffer()]) } }))
      .path;
  const [red, blue] = [await upload('red'), await upload('blue')];
  const { id: sheetId } = await sheets.create({ body: { title: { en: 'Tyres' }, mediaPaths: [red] } });
  const uncited = await sheets.create({ body: { title: { en: 'Internal' } } });

  const gate = await setUpGate(org);
  const sections = gate.template.sections.map((section) => ({
    ...section,
    points: section.points.map((point) => ({ ...point, sheetId })),
  }));
  await templates.update({ params: { id: gate.template.id }, body: { sections } });
  const { version: templateVersion } = await templates.publish({ params: { id: gate.template.id } });

  // The tablet was offline when the image was replaced.
  await sheets.update({ params: { id: sheetId }, body: { mediaPaths: [blue] } });
  const { id } = await gate.submit({ templateVersion, sheetRevisions: { [sheetId]: 1, [uncited.id]: 1 } });
  const unnamed = await gate.submit({ templateVersion });
  await sheets.update({ params: { id: sheetId }, body: { mediaPaths: [] } });

  const carrier = await org.addUser('carrier', { carrierId: gate.carrier.id, branchIds: [] });
  const params = { id, sheetId };
  expect(await carrier.api.library.reportSheet({ params })).toMatchObject({ revision: 1, mediaPaths: [red] });
  expect(await carrier.api.library.reportSheet({ params: { ...params, id: unnamed.id } })).toMatchObject({
    revision: 2,
  });
  const { bytes } = await carrier.api.library.reportSheetFile({ params: { ...params, '*': red } });
  expect((await inspectImage(bytes)).colourAt(0.5, 0.5)).toBe('red');

  const otherCarrier = await org.addUser('carrier', {
    carrierId: (await org.manager.api.carriers.create({ body: { name: 'Other' } })).id,
    branchIds: [],
  });
  const refused = [
    () => carrier.api.library.reportSheetFile({ params: { ...params, '*': blue } }),
    () => carrier.api.library.reportSheet({ params: { id, sheetId: uncited.id } }),
    () => carrier.api.media.get({ params: { '*': red } }),
    () => otherCarrier.api.library.reportSheet({ params }),
    () => otherCarrier.api.library.reportSheetFile({ params: { ...params, '*': red } }),
  ];
  for (const call of refused) expect((await errorOf(call())).status).toBe(404);
});

test('a copy of an inspection photo is for every branch, and only the branch’s own managers can make one', async () => {
  const org = await server.createOrg();
  const sent = await (await setUpGate(org)).submit({ nok: ['tyres'] });
  await uploadFiles(org.inspector, sent);
  const path = (await org.manager.api.reports.get({ params: { id: sent.id } })).photos[0]!.annotatedPath!;
  const branch = await org.admin.api.branches.create({ body: { name: 'South', timezone: 'UTC' } });
  const elsewhere = await org.addUser('manager', { branchIds: [branch.id] });

  expect((await errorOf(elsewhere.api.library.copyPhoto({ body: { path } }))).status).toBe(404);
  const copy = await org.manager.api.library.copyPhoto({ body: { path } });
  const { bytes } = await elsewhere.api.media.get({ params: { '*': copy.path } });
  expect((await inspectImage(bytes)).colourAt(0.5, 0.5)).toBe('red');
  expect((await errorOf(elsewhere.api.media.get({ params: { '*': path } }))).status).toBe(404);
});
