import {
  addDays,
  changePoint,
  checkTemplate,
  dayIn,
  findPoint,
  LANGUAGES,
  lacksTranslation,
  removePoint,
  type Section,
  STARTER_TEMPLATES,
  type StarterTemplate,
  templatePoints,
  templateTexts,
} from '@loadgate/shared';
import { expect, test } from 'vitest';
import { setUpGate, sharedTestServer, type TestOrganisation } from '../../../testing';
import { RELEASED_STARTERS } from './correct-starter';
import { installLinks, withLinks } from './starter-links';

const server = await sharedTestServer();
const install = ({ manager }: TestOrganisation, starter: StarterTemplate) =>
  manager.api.templateLibrary.installStarter({ params: { starter } });

async function installAsReleased({ manager }: TestOrganisation, starter: StarterTemplate) {
  const released = RELEASED_STARTERS[starter];
  const sections = withLinks(released, await installLinks(server.ctx, manager.caller, released));
  const { id } = await manager.api.templates.create({ body: { name: 'Ours', sections } });
  return manager.api.templates.publish({ params: { id } });
}

test('each starter arrives as a draft that publishes as it is, with no gap in any language', async () => {
  const org = await server.createOrg({ language: 'fr' });
  for (const starter of STARTER_TEMPLATES) {
    const { id, name, published, sections } = await install(org, starter);
    expect([name, published]).toEqual([starter === 'truck' ? 'Tour du camion' : expect.any(String), false]);
    expect(checkTemplate(sections)).toEqual([]);
    expect(
      templateTexts(sections).filter(({ text }) =>
        LANGUAGES.some((language) => lacksTranslation(text, language)),
      ),
    ).toEqual([]);
    expect(templatePoints(sections).filter(({ critical, sheetId }) => critical && !sheetId)).toEqual([]);
    expect(await org.manager.api.templates.publish({ params: { id } })).toMatchObject({ published: true });
  }
});

test('the tanker adds its document types and fields once', async () => {
  const org = await server.createOrg();
  const { documentTypes, ownFields } = org.manager.api;
  const [first] = await Promise.all([install(org, 'tanker'), install(org, 'tanker')]);
  const { items } = await documentTypes.list();
  await documentTypes.update({ params: { id: items[0]!.id }, body: { name: { en: 'Renamed' } } });

  expect((await install(org, 'tanker')).sections).toEqual(first.sections);
  expect((await documentTypes.list()).items).toMatchObject(Array(4).fill({ onlyWhereAsked: true }));
  expect((await ownFields.list()).items).toHaveLength(3);
});

test('installing a starter changes no other template’s verdict, and lists nobody as missing a document', async () => {
  const org = await server.createOrg();
  const { documentTypes, drivers, records, vehicles } = org.admin.api;
  const gate = await setUpGate(org);
  await vehicles.update({ params: { id: gate.vehicle.id }, body: { type: 'tanker' } });
  for (const starter of STARTER_TEMPLATES) await install(org, starter);

  expect((await gate.submit()).result).toBe('pass');
  expect((await records.overview({ query: {} })).documents).toEqual({ expired: 0, expiring: 0, missing: 0 });
  expect((await records.dueDocuments({ query: { state: 'missing' } })).items).toEqual([]);

  const { items } = await documentTypes.list();
  const [lapsed, lapsing] = items.filter(({ appliesTo }) => appliesTo.includes('driver'));
  const documents = [
    { typeId: lapsed.id, expiresOn: '2020-03-15' },
    { typeId: lapsing.id, expiresOn: addDays(dayIn('UTC', new Date()), 10) },
  ];
  await drivers.update({ params: { id: gate.driver.id }, body: { documents } });
  expect((await gate.submit()).result).toBe('pass');
  expect((await records.overview({ query: {} })).documents).toEqual({ expired: 1, expiring: 1, missing: 0 });
  expect((await records.dueDocuments({ query: { state: 'expiring' } })).items).toMatchObject([
    { typeId: lapsing.id, onlyWhereAsked: true },
  ]);
});

test('the tanker uses the organisation’s own types and fields, but never a tare in tonnes', async () => {
  const org = await server.createOrg();
  const { documentTypes, ownFields, templates } = org.manager.api;
  const card = await documentTypes.create({ body: { name: { fr: 'Carte ADR' }, appliesTo: ['driver'] } });
  const number = { type: 'number' } as const;
  await ownFields.create({
    body: { ...number, kind: 'products', key: 'fill', label: 'Maximum fill', unit: '%' },
  });
  await ownFields.create({ body: { ...number, kind: 'vehicles', label: 'Tare', unit: 't' } });

  await install(org, 'tanker');
  const { id, sections } = await install(org, 'tanker');
  expect(findPoint(sections, 'adr-certificate')).toMatchObject({ documentTypeId: card.id });
  expect(findPoint(sections, 'maximum-fill')?.maxFormula).toContain('${product.fill}');
  expect(findPoint(sections, 'loaded-mass')?.formula).toContain('${unit.tareKg2}');
  expect((await ownFields.list()).items).toHaveLength(4);
  expect(await documentTypes.get({ params: card })).toEqual(card);
  await templates.publish({ params: { id } });
});

test('a starter installed by 0.2.0 is offered its corrections as a draft, until it has them', async () => {
  const org = await server.createOrg();
  const { templateLibrary: library, templates } = org.manager.api;
  await templates.create({ body: { name: 'Not a starter' } });
  for (const starter of STARTER_TEMPLATES) {
    const params = { id: (await installAsReleased(org, starter)).id };
    const { sections } = await install(org, starter);
    expect(await library.starterCorrections()).toEqual({ templateIds: [params.id] });

    const corrected = await library.correctStarter({ params });
    expect(corrected).toMatchObject({ template: { version: 2, published: false }, keptEdits: [] });
    expect(corrected.template.sections).toEqual(sections);
    expect(await library.correctStarter({ params })).toEqual(corrected);
    expect(await org.inspector.api.templates.get({ params })).toMatchObject({ version: 1 });
    expect(await library.starterCorrections()).toEqual({ templateIds: [] });
  }
});

test('corrections keep the manager’s edits, and name those that stand in a correction’s place', async () => {
  const org = await server.createOrg();
  const { templateLibrary: library, templates } = org.manager.api;
  const installed = await installAsReleased(org, 'tanker');
  const params = { id: installed.id };
  let edited: Section[] = changePoint(installed.sections, 'powder-12', { min: 18 });
  edited = changePoint(edited, 'maximum-fill', { label: { en: 'Litres ordered' } });
  edited = removePoint(removePoint(edited, 'crew-id'), 'approval-type');
  edited[0]!.points.push({ id: 'badge', label: { en: 'Badge' }, type: 'okNokNa', critical: false });
  await templates.update({ params, body: { sections: edited } });

  const { template, keptEdits } = await library.correctStarter({ params });
  const pointOf = (id: string) => findPoint(template.sections, id);
  expect(template).toMatchObject({ name: 'Ours', version: 2 });
  expect(pointOf('powder-12')).toMatchObject({ type: 'calculated', min: 18 });
  expect(pointOf('maximum-fill')).toMatchObject({ type: 'number', label: { en: 'Litres ordered' } });
  expect(keptEdits).toMatchObject([{ en: 'Litres ordered' }]);
  // A deleted point comes back only where a correction reads it.
  expect(['badge', 'crew-id', 'approval-type'].filter(pointOf)).toEqual(['badge', 'approval-type']);
  await templates.publish({ params });
});
