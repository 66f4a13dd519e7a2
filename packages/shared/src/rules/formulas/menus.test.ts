import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplePoint } from '../../testing';
import type { OwnField } from '../../types/own-field.types';
import type { Section } from '../../types/template.types';
import { formulaText } from '../../wording/formula-wording';
import { readerFor } from '../../wording/inspection-wording';
import { pointsById } from '../templates/outline';
import { checkTemplate } from '../templates/publishing-checks';
import { offeredValues, suitsOneProductOnly } from './offered-values';
import { type FormulaPiece, piecesOf, UNBEGUN_FORMULA, withoutValue, writePieces } from './pieces';
import { readFormula } from './read-formula';
import { writeFormula } from './write-formula';

const field = (key: string, rest = {}) =>
  ({
    kind: 'vehicles',
    key,
    label: { en: 'Tare', fr: 'Tare' },
    type: 'number',
    position: 0,
    ...rest,
  }) as OwnField;
const ownFields = [field('tareKg'), field('colour', { type: 'text' }), field('old', { archived: true })];
const number = (id: string, label = id) => samplePoint(id, { type: 'number', label: { en: label } });
const sectionsWith = (formula = '1'): Section[] => [
  {
    id: 'tank',
    title: { en: 'Tank' },
    repeat: { kind: 'compartment' },
    points: [number('litres', 'Litres'), number('dip')],
  },
  {
    id: 'load',
    title: { en: 'Load' },
    points: [
      samplePoint('seals'),
      number('extra'),
      samplePoint('gross', { type: 'calculated', formula }),
      number('later'),
    ],
  },
];
const sections = sectionsWith();
const offered = (before: string, pointId = 'gross') =>
  offeredValues(piecesOf(before) ?? [], pointId, sections, ownFields).map(writeFormula);
const words = (text: string, language: 'en' | 'fr' = 'en') =>
  formulaText(text, { points: pointsById(sections), ownFields }, readerFor(language));

test('the menus offer earlier numbers and number fields, and totals of what repeats', () => {
  const values = offered('');
  expect(values.slice(0, 3)).toEqual(['${extra}', 'sum(${dip})', 'sum(${litres})']);
  expect(values).toEqual(
    expect.arrayContaining(['${vehicle.tareKg}', 'sum(${unit.tareKg})', 'max(${litres})']),
  );
  expect(values).not.toContain('${litres}');
  expect(values.join()).not.toMatch(/seals|gross|later|colour|old/);
});

test('one compartment’s values are offered in its own section, and inside a sum', () => {
  const own = expect.arrayContaining(['${litres}', '${compartment.capacityLitres}']);
  expect(offered('', 'dip')).toEqual(own);
  expect(offered('', 'dip')).not.toContain('sum(${litres})');
  expect(offered('sum(')).toEqual(own);
});

test('whatever the menus build is read back as it was, and can be published once it is finished', () => {
  const step = fc.record({
    opens: fc.constantFrom('', 'open', 'openSum'),
    pick: fc.nat(),
    operator: fc.constantFrom('+', '-', '*', '/'),
  });
  const canPublish = (pieces: FormulaPiece[]) =>
    checkTemplate(sectionsWith(writePieces(pieces)), ownFields).every(({ blocking }) => !blocking);
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 5 }), (steps) => {
      const pieces: FormulaPiece[] = [];
      for (const { opens, pick, operator } of steps) {
        if (pieces.length > 0) pieces.push({ kind: 'operator', operator });
        if (opens) pieces.push({ kind: opens });
        expect(piecesOf(writePieces(pieces))).toEqual(pieces);
        expect(canPublish(pieces)).toBe(false);
        const values = offeredValues(pieces, 'gross', sections, ownFields);
        pieces.push(
          ...values
            .slice(pick % values.length)
            .slice(0, 1)
            .map((value) => ({ kind: 'value' as const, value })),
        );
      }
      for (const { opens } of steps) if (opens) pieces.push({ kind: 'close' });
      expect(canPublish(pieces)).toBe(true);
    }),
    { seed: 17, numRuns: 40 },
  );
});

test.each(['round(${extra}, 1)', '-${extra}', '1 2', '1 + )', 'max(1, 2)'])(
  '%s is left to be edited as text',
  (text) => {
    expect(piecesOf(text)).toBeUndefined();
  },
);

test('the manager is told when a formula cannot take a load of several products', () => {
  const density = '${product.densityKgPerLitre}';
  expect(suitsOneProductOnly(`sum(\${litres}) * ${density}`, 'gross', sections)).toBe(true);
  expect(suitsOneProductOnly(`sum(\${litres} * ${density})`, 'gross', sections)).toBe(false);
});

test('a value leaves with its operation and its empty brackets', () => {
  const without = (text: string, index: number) => writePieces(withoutValue(piecesOf(text) ?? [], index));
  expect([without('1 + 2 * 3', 0), without('1 + 2 * 3', 4), without('1 * ((2)) + 3', 4)]).toEqual([
    '2 * 3',
    '1 + 2',
    '1 + 3',
  ]);
});

test('a formula reads back in words, finished or not', () => {
  const payload = 'sum(${litres}) * ${product.densityKgPerLitre} + ${vehicle.tareKg}';
  expect(words(payload)).toBe('(sum of “Litres” times product’s density) plus vehicle’s “Tare”');
  expect(words('${vehicle.permittedMassKg} * 0.975', 'fr')).toBe(
    'masse autorisée du véhicule multiplié par 0,975',
  );
  expect(words('round(${extra} div 3, 1)')).toBe('rounded value of (“extra” divided by 3; decimals: 1)');
  expect(words('(${extra} -')).toBe('(“extra” minus …');
  expect([words(UNBEGUN_FORMULA), readFormula(UNBEGUN_FORMULA).fault]).toEqual(['…', 'formulaUnreadable']);
});
