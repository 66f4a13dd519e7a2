import { randomUUID } from 'node:crypto';
import { localize, sheetContentSchema, untranslatedParts } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { errorOf, sharedTestServer, type TestOrganisation } from '../../testing';
import { colouredImage } from '../../testing/sample-files';
import { installStarterSheets } from './starters/install-starter-sheets';
import { STARTER_SHEETS, type StarterSheetKey } from './starters/starter-sheets';

const server = await sharedTestServer();

async function uploadImage({ manager }: TestOrganisation, colour: string) {
  const file = new File([new Uint8Array(await colouredImage(colour).png().toBuffer())], 'tyre.png');
  return (await manager.api.library.upload({ files: { file } })).path;
}

const sectionsWith = (...points: { id: string; critical?: boolean; sheetId?: string }[]) => [
  {
    id: 'all',
    title: { en: 'All' },
    points: points.map((point) => ({ ...point, label: { en: point.id }, type: 'okNokNa' as const })),
  },
];

test('each change is a revision with its author, and restoring one makes another', async () => {
  const { manager, admin } = await server.createOrg();
  const { id } = await manager.api.sheets.create({
    body: { title: { en: 'Tyres' }, body: { en: 'First' }, tags: ['Wheels', 'wheels'] },
  });
  const params = { id };
  await admin.api.sheets.update({ params, body: { body: { en: 'Second' }, revision: 1 } });

  const stale = await errorOf(
    manager.api.sheets.update({ params, body: { body: { en: 'Third' }, revision: 1 } }),
  );
  expect(stale.code).toBe('staleRevision');
  // The same save again, as after a lost reply, and archiving: neither changes what inspectors read.
  await admin.api.sheets.update({ params, body: { body: { en: 'Second' }, revision: 1 } });
  expect(await manager.api.sheets.update({ params, body: { archived: true } })).toMatchObject({
    revision: 2,
    archived: true,
    title: { en: 'Tyres' },
  });

  const restored = await manager.api.library.restore({ params: { id, revision: 1 } });
  expect(restored).toMatchObject({ revision: 3, body: { en: 'First' }, tags: ['Wheels'], archived: true });
  expect((await manager.api.library.revision({ params: { id, revision: 2 } })).body).toEqual({
    en: 'Second',
  });

  const first = await manager.api.library.revisions({ params, query: { limit: 2 } });
  const rest = await manager.api.library.revisions({ params, query: { cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items].map(({ revision, authorName }) => [revision, authorName])).toEqual([
    [3, manager.caller.displayName],
    [2, admin.caller.displayName],
    [1, manager.caller.displayName],
  ]);
});

test('a French text that is empty or only spaces counts as missing', async () => {
  const { manager } = await server.createOrg();
  const sheet = await manager.api.sheets.create({
    body: {
      title: { en: 'Tyres', fr: '  ' },
      body: { en: 'Look', fr: 'Regardez' },
      refuseWhen: [{ en: 'Cords show', fr: '' }, { fr: ' ' }],
    },
  });
  expect(localize(sheet.title, ['fr', 'en'])).toBe('Tyres');
  expect(sheet.refuseWhen).toEqual([{ en: 'Cords show' }]);
  expect(untranslatedParts(sheet, 'fr')).toEqual(['title', 'refuseWhen']);

  const untitled = await errorOf(manager.api.sheets.create({ body: { title: { en: ' ' } } }));
  expect(untitled.fields).toEqual({ title: 'Give the sheet a title in at least one language.' });
});

test('an image replaced under the same name reaches tablets by a new path, with no new template', async () => {
  const org = await server.createOrg();
  const [before, after] = [await uploadImage(org, 'red'), await uploadImage(org, 'green')];
  const sync = (since?: string) =>
    org.inspector.api.sync.master({ query: { branchId: org.branchId, since } });
  const { id } = await org.manager.api.sheets.create({
    body: {
      title: { en: 'Tyres' },
      mediaPaths: [before],
      mediaNotes: { [before]: { example: 'acceptable' } },
    },
  });
  const { cursor } = await sync();

  await org.manager.api.sheets.update({ params: { id }, body: { mediaPaths: [after] } });
  const { sheets } = await sync(cursor);
  expect(after).not.toBe(before);
  expect(sheets.map(({ revision, mediaNotes }) => [revision, Object.keys(mediaNotes)])).toEqual([
    [2, [after]],
  ]);
});

test('a sheet holds only files of its own organisation, and no other organisation finds it', async () => {
  const [org, other] = [await server.createOrg(), await server.createOrg()];
  const own = await uploadImage(org, 'red');
  for (const path of [await uploadImage(other, 'red'), own.replace(/\w+\.jpg$/, 'absent.jpg')]) {
    const rejection = await errorOf(
      org.manager.api.sheets.create({ body: { title: { en: 'Tyres' }, mediaPaths: [own, path] } }),
    );
    expect([rejection.status, Object.keys(rejection.fields)]).toEqual([422, ['mediaPaths.1']]);
  }
  expect((await org.manager.api.sheets.list()).items).toEqual([]);

  const { id } = await org.manager.api.sheets.create({ body: { id: randomUUID(), title: { en: 'Tyres' } } });
  const params = { id, revision: 1 };
  const { sheets, library } = other.manager.api;
  for (const call of [sheets.get, sheets.remove, library.revisions, library.revision, library.restore]) {
    expect((await errorOf(call({ params }))).status).toBe(404);
  }
  expect((await errorOf(sheets.create({ body: { id, title: { en: 'Mine now' } } }))).status).toBe(409);
});

test('usage names the points, lists the gaps, and a sheet that any version cites cannot be deleted', async () => {
  const org = await server.createOrg();
  await org.addUser('inspector', { language: 'fr' });
  const { sheets, templates, library } = org.manager.api;
  const used = await sheets.create({ body: { title: { en: 'Tyres' } } });
  const unused = await sheets.create({ body: { title: { en: 'Spare' } } });
  const points = [
    { id: 'front', sheetId: used.id },
    { id: 'rear', sheetId: used.id },
    { id: 'brakes', critical: true },
    { id: 'horn' },
  ];
  const { id } = await templates.create({ body: { name: 'Walk-around', sections: sectionsWith(...points) } });
  await templates.publish({ params: { id } });
  await templates.update({ params: { id }, body: { sections: sectionsWith(...points.slice(1)) } });

  const usage = await library.usage();
  expect(usage.pointsBySheet[used.id]?.map(({ pointId }) => pointId).sort()).toEqual(['front', 'rear']);
  expect(usage.criticalWithoutSheet).toEqual([
    { templateId: id, templateName: 'Walk-around', pointId: 'brakes', label: { en: 'brakes' } },
  ]);
  expect(usage.userLanguages).toEqual(['en', 'fr']);

  await templates.update({ params: { id }, body: { sections: sectionsWith({ id: 'horn' }) } });
  await templates.publish({ params: { id } });
  expect((await library.usage()).pointsBySheet).toEqual({});
  expect((await errorOf(sheets.remove({ params: { id: used.id } }))).code).toBe('sheetInUse');
  await sheets.remove({ params: { id: unused.id } });
  expect((await sheets.list()).items.map((sheet) => sheet.id)).toEqual([used.id]);
});

test('starter sheets are whole in English and French, and installing them again keeps a manager’s edits', async () => {
  const { manager } = await server.createOrg();
  const keys = Object.keys(STARTER_SHEETS) as StarterSheetKey[];
  const ids = await installStarterSheets(server.ctx, manager.caller, keys);
  const { items } = await manager.api.sheets.list();

  expect(items).toHaveLength(keys.length);
  for (const sheet of items) {
    expect(sheetContentSchema.parse(sheet).refuseWhen.length).toBeGreaterThan(1);
    expect([...untranslatedParts(sheet, 'en'), ...untranslatedParts(sheet, 'fr')]).toEqual([]);
  }
  for (const key of ['tyre-tread', 'extinguishers', 'earthing', 'placards'] as const) {
    const { mediaPaths, mediaNotes } = items.find(({ id }) => id === ids.get(key))!;
    expect(mediaPaths.map((path) => mediaNotes[path]?.example)).toEqual(['acceptable', 'notAcceptable']);
  }

  const params = { id: ids.get('brakes')! };
  await manager.api.sheets.update({ params, body: { title: { en: 'Our brakes' } } });
  expect(await installStarterSheets(server.ctx, manager.caller, ['brakes'])).toEqual(
    new Map([['brakes', params.id]]),
  );
  expect((await manager.api.sheets.get({ params })).title).toEqual({ en: 'Our brakes' });
});
