import {
  checkTemplate,
  evaluateInspection,
  LANGUAGES,
  lacksTranslation,
  POINT_TYPES,
  REPEAT_KINDS,
  SAMPLE_TRUCK,
  SAMPLE_UNITS,
  STARTER_TEMPLATES,
  type Template,
  templatePoints,
  templateTexts,
  truckFacts,
} from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { sharedTestServer, type TestOrganisation } from '../../../testing';

let org: TestOrganisation;
const starters: Template[] = [];
beforeAll(async () => {
  org = await (await sharedTestServer()).createOrg({ language: 'fr' });
  for (const starter of STARTER_TEMPLATES)
    starters.push(await org.manager.api.templateLibrary.installStarter({ params: { starter } }));
});

test('each starter arrives as a draft that publishes as it is, with no gap in any language', async () => {
  expect(starters[1]).toMatchObject({ name: 'Tour du camion', published: false });
  for (const { id, sections } of starters) {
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

test('between them they use every type, repeat and kind of condition', () => {
  const sections = starters.flatMap((starter) => starter.sections);
  const points = templatePoints(sections);
  expect(new Set(points.map(({ type }) => type))).toEqual(new Set(POINT_TYPES));
  expect(new Set(sections.flatMap(({ repeat }) => repeat?.kind ?? []))).toEqual(new Set(REPEAT_KINDS));
  const rules = [...sections, ...points].flatMap(({ condition }) => condition?.rules ?? []);
  expect(new Set(rules.map(({ kind }) => kind)).size).toBe(8);
});

function tankerChecks(truck: object, answers: Record<string, string | number> = {}) {
  return evaluateInspection({
    template: starters[0]!,
    facts: truckFacts({ ...SAMPLE_TRUCK, ...truck }),
    answers: Object.entries(answers).map(([key, value]) => {
      const [pointId = '', instance = ''] = key.split('|');
      return { pointId, instance, value, comment: '', photoIds: [] };
    }),
    evaluatedOn: '2027-04-15',
  });
}

test.each([
  [3500, 4],
  [3501, 8],
  [7500, 8],
  [7501, 12],
])('the tanker asks a truck of %i kg for %i kg of powder', (permittedMassKg, powder) => {
  const { checks } = tankerChecks({ vehicle: { ...SAMPLE_UNITS.tanker, permittedMassKg } });
  expect(checks.filter(({ key }) => key.startsWith('powder')).map(({ point }) => point.min)).toEqual([
    powder,
  ]);
});

test('the tanker refuses an overdue tank test, except within the three months that an L allows', () => {
  const resultOf = (plate: string, pointId: string, due: string) =>
    tankerChecks({}, { 'tank-plate|vehicle': plate, [`${pointId}|vehicle`]: due }).result;
  expect(resultOf('plain', 'tank-test', '2027-04')).toBe('pass');
  expect(resultOf('plain', 'tank-test', '2027-03')).toBe('fail');
  expect(resultOf('with-l', 'tank-test-l', '2027-01')).toBe('pass');
  expect(resultOf('with-l', 'tank-test-l', '2026-12')).toBe('fail');
});

test('the tanker asks for an escape mask with a toxic load, and for no ADR paper with a harmless one', () => {
  const keysFor = (hazardClass: string) => tankerChecks({ hazardClass }).checks.map(({ key }) => key);
  expect(keysFor('6.1')).toContain('escape-mask');
  expect(keysFor('3')).not.toContain('escape-mask');
  expect(keysFor('none')).not.toContain('adr-certificate');
});
