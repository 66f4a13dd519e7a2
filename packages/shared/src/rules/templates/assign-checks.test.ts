import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleSection } from '../../testing/template-arbitraries';
import { checkIdOf, countedCheckOf, wordingKey } from '../checks';
import { CheckRegister } from './assign-checks';

const sectionsOf = (labels, settings = {}) => [
  sampleSection(
    'outside',
    Object.entries(labels).map(([id, label]) => ({
      id,
      label,
      type: 'okNokNa',
      critical: false,
      ...settings,
    })),
  ),
];

function organisation() {
  const register = new CheckRegister('en');
  return (templateId, labels, settings?) => {
    const { checkIds, links } = register.assign(templateId, sectionsOf(labels, settings));
    return { ...checkIds, asked: links.filter(({ doubtful }) => doubtful) } as Record<string, unknown>;
  };
}

const LIGHTS = { en: 'Lights', fr: 'Feux' };

test.each([
  ['Tyres', ' TYRES. '],
  ['Wheel nuts', 'wheel-nuts?'],
  ['État des pneus', 'etat des pneus'],
  ['الإطارات', 'الاطـارات'],
  ['Tread over 1.6 mm', 'Tread over 1,6mm'],
])('"%s" and "%s" are worded alike', (one, other) => expect(wordingKey(one)).toBe(wordingKey(other)));

test.each([
  ['Tread over 1.6 mm', 'Tread over 16 mm'],
  ['Mass > 3 t', 'Mass < 3 t'],
  ['?', '!'],
])('"%s" and "%s" are not', (one, other) => expect(wordingKey(one)).not.toBe(wordingKey(other)));

test('points are one check where they are worded alike in any language that they share', () => {
  const publish = organisation();
  const { a } = publish('first', { a: LIGHTS });
  expect(publish('second', { b: { fr: 'feux' } })).toEqual({ b: a, asked: [] });
  expect(publish('third', { c: { en: 'Lamps', fr: 'Feux' } })).toMatchObject({
    c: a,
    asked: [{ same: true }],
  });
  expect(publish('fourth', { d: { en: 'Horn' } }).d).not.toBe(a);
});

test.each(['first', 'a copy'])('in %s, a typo fix stays the check and nobody is asked', (template) => {
  const publish = organisation();
  const { a } = publish('first', { a: { en: 'Wheel ntus' } });
  expect(publish(template, { a: { en: 'Wheel nuts' } })).toEqual({ a, asked: [] });
});

test.each([
  ['Lights', 'Wheel chocks'],
  ['Valve A', 'Valve B'],
  ['Axle 1000', 'Axle 1001'],
  ['Doors locked', 'Doors unlocked'],
  ['左侧前轮轮胎', '右侧前轮轮胎'],
])('"%s" reworded as "%s" is another check, though its translation was left as it was', (before, after) => {
  const publish = organisation();
  const { a } = publish('first', { a: { en: before, fr: 'Feux' } });
  const copy = publish('copy', { a: { en: after, fr: 'Feux' } });
  expect(copy.a).not.toBe(a);
  expect(copy.asked).toMatchObject([{ checkId: a, same: false, label: { en: before } }]);
  expect(publish('copy', { a: { en: after, fr: 'Feux' } })).toEqual({ a: copy.a, asked: [] });
  expect(publish('copy of the copy', { a: { en: after, fr: 'Feux' } }).a).toBe(copy.a);
  expect(publish('other', { b: { fr: 'Feux' } }).b).toBe(a);
});

test('a better translation stays the check, and the manager is asked', () => {
  const publish = organisation();
  const { a } = publish('first', { a: LIGHTS });
  expect(publish('first', { a: { ...LIGHTS, fr: 'Éclairage' } })).toMatchObject({
    a,
    asked: [{ same: true }],
  });
});

test('a point joins the check that its new translation names', () => {
  const publish = organisation();
  const { a } = publish('first', { a: { en: 'Lights' } });
  expect(publish('second', { b: { fr: 'Feux' } }).b).not.toBe(a);
  expect(publish('second', { b: LIGHTS }).b).toBe(a);
});

test('what the manager said holds in later versions, and in new translations', () => {
  const publish = organisation();
  const { a } = publish('first', { a: LIGHTS });
  expect(publish('second', { b: { en: 'Lamps' } }, { sameAs: { checkId: a } }).b).toBe(a);
  expect(publish('second', { b: { en: 'Lamps' } }).b).toBe(a);

  const { c } = publish('third', { c: { en: 'Lights' } }, { sameAs: { checkId: null } });
  expect(c).not.toBe(a);
  expect(publish('third', { c: { en: 'Lights' } }, { sameAs: { checkId: null } }).c).toBe(c);
  expect(publish('third', { c: LIGHTS }).c).toBe(c);
});

test('a check of another organisation, named in an imported file, is ignored', () => {
  expect(organisation()('first', { a: LIGHTS }, { sameAs: { checkId: 'check-0' } }).a).not.toBe('check-0');
});

test('a template stored before checks had ids gives a new check the id that the server does', () => {
  const sections = sectionsOf({ a: { fr: 'Feux', en: 'Lights' } });
  expect(checkIdOf({ sections }, sections[0].points[0])).toBe(organisation()('first', { a: LIGHTS }).a);
});

test('no two points of a template answer for each other, and publishing it again changes nothing', () => {
  const wording = fc.constantFrom('Lights', 'lights!', 'Light', 'Tyres', 'Horn');
  const label = fc.record({ en: wording, fr: wording }, { requiredKeys: ['fr'] });
  const version = fc.tuple(
    fc.constantFrom('first', 'second'),
    fc.dictionary(fc.constantFrom('a', 'b', 'c'), label),
  );
  fc.assert(
    fc.property(fc.array(version, { maxLength: 6 }), (versions) => {
      const register = new CheckRegister('en');
      for (const [templateId, labels] of versions) {
        const sections = sectionsOf(labels);
        const { checkIds } = register.assign(templateId, sections);
        const { points } = sections[0];
        const ids = points.map((point) => checkIdOf({ sections, checkIds }, point));
        expect(new Set(ids).size).toBe(points.length);
        expect(ids.map((checkId) => countedCheckOf({ checkId }))).toEqual(Object.values(checkIds));
        expect(register.assign(templateId, sections)).toMatchObject({ checkIds, changed: [] });
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
