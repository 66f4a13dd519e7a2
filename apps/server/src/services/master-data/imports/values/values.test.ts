import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDate } from './dates';
import { readDegrees, readNumber, splitPosition, splitUnit } from './numbers';
import { cellSaysNothing, readEmails, readHazardClass, readUnNumber, readVehicleType } from './words';

const seeded = { seed: 5, numRuns: 300 };
const days = fc.date({ min: new Date('2001-01-01'), max: new Date('2068-12-31'), noInvalidDate: true });
const scraps = fc.string({ unit: fc.constantFrom(...'0123459,.-/ eE+°\'"NSm³٣', 'mar', '2027', ':00') });

describe('dates', () => {
  // prettier-ignore
  it.each([
    '2027-03-31', '2027/3/31', '20270331', '31/03/2027', '3/31/2027', '31.03.27', '31-03-2027', '31 03 2027', '31-Mar-27',
    '31 March 2027', 'March 31st, 2027', 'Wed, 31 Mar 2027', '31 mars 2027', '31MAR2027', '2027-03-31T23:30:00-05:00',
    '3/31/2027 0:00', '31/03/2027 à 8h30', '٣١/٠٣/٢٠٢٧', '31 مارس 2027', '46477', 46477.5,
  ])('reads %s as 31 March', (cell) => {
    expect(new Set(Object.values(readDate(cell)).filter(Boolean))).toEqual(new Set(['2027-03-31']));
  });

  it.each([
    '31/02/2027',
    '29/02/2027',
    '03/2027',
    '2027',
    '27-03-31',
    '1 jui 2027',
    '0027-03-31',
    'soon',
    12,
  ])('refuses %s', (cell) => {
    expect(readDate(cell)).toEqual({ dmy: null, mdy: null });
  });

  it('reads any day as any locale writes it, and never as another day under the same order', () => {
    const locales = fc.constantFrom(['en-GB', 'dmy'], ['en-US', 'mdy'], ['fr-FR', 'dmy']);
    fc.assert(
      fc.property(
        days,
        locales,
        fc.constantFrom('short', 'medium', 'long', 'full'),
        (date, [locale, order], dateStyle) => {
          const written = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect(readDate(written)[order]).toBe(date.toISOString().slice(0, 10));
        },
      ),
      seeded,
    );
  });
});

describe('numbers', () => {
  it.each([
    ['32000,5', null, 32000.5],
    ['32,000', 32000, 32],
    ['32.000', 32, 32000],
    ['0,125', null, 0.125],
    ['1.234.567', null, 1234567],
    ["32'000.5", 32000.5, null],
    ['３２ ０００', 32000, 32000],
    ['3.2E+04', 32000, null],
    ['1,2,3', null, null],
    ['1e999', null, null],
    ['0x10', null, null],
  ])('reads %s as %s with a decimal point and %s with a comma', (cell, point, comma) => {
    expect(readNumber(cell)).toEqual({ point, comma });
  });

  it('reads any amount as any locale writes it', () => {
    const locales = fc.constantFrom(
      ['en-US', 'point'],
      ['de-DE', 'comma'],
      ['fr-FR', 'comma'],
      ['de-CH', 'point'],
      ['ar-EG', 'point'],
    );
    fc.assert(
      fc.property(fc.nat(1e9), locales, (thousandths, [locale, mark]) => {
        expect(readNumber((thousandths / 1000).toLocaleString(locale))[mark]).toBe(thousandths / 1000);
      }),
      seeded,
    );
  });

  it('tells a unit from an exponent', () => {
    expect(['32,5 m³', '32m3', '44T', '32e3'].map((cell) => splitUnit(cell).unit)).toEqual([
      'm³',
      'm3',
      'T',
      '',
    ]);
  });

  it('reads degrees in their usual spellings', () => {
    expect(['-2,519', '2.519° W', 'O 2,519', '2°31\'08.4"W'].map((cell) => readDegrees(cell, 'lng'))).toEqual(
      [-2.519, -2.519, -2.519, -2.519],
    );
    expect(['2.5 N', '-2.5 W', "2°61'"].map((cell) => readDegrees(cell, 'lng'))).toEqual([null, null, null]);
    expect(['48.8,2.3', '48,8 2,3', '48,8'].map(splitPosition)).toEqual([
      ['48.8', '2.3'],
      ['48,8', '2,3'],
      null,
    ]);
  });
});

it('reads words as people write them, and leaves the doubtful ones unread', () => {
  expect(['SEMI-REMORQUE', 'camion citerne', 'Tractor unit', 'truck'].map(readVehicleType)).toEqual([
    'trailer',
    'tanker',
    'tractor',
    undefined,
  ]);
  const classes = [
    'Classe 6,1',
    3,
    '3.0',
    '1.4S',
    '3 (6.1)',
    '3 Flammable',
    'Non dangereux',
    '33',
    '3.1',
    '6',
  ];
  expect(classes.map(readHazardClass)).toEqual([
    '6.1',
    '3',
    '3',
    '1.4',
    '3',
    '3',
    'none',
    undefined,
    undefined,
    undefined,
  ]);
  expect(['UN 1203', '81', '1,202', '1 830', 'NA1993'].map(readUnNumber)).toEqual([
    '1203',
    '0081',
    '1202',
    '1830',
    'NA1993',
  ]);
  expect(readEmails('Ann Lee <Ann@a.example>; b@a.example / ann@a.example')).toEqual([
    'ann@a.example',
    'b@a.example',
  ]);
  expect(['N/A', '—', 'NONE', '```', 'N-1'].map(cellSaysNothing)).toEqual([true, true, true, true, false]);
});

it('gives only real days and finite numbers, whatever the cell', () => {
  fc.assert(
    fc.property(scraps, (cell) => {
      for (const day of Object.values(readDate(cell)).filter(Boolean))
        expect(new Date(day).toISOString()).toContain(day);
      for (const value of [...Object.values(readNumber(splitUnit(cell).amount)), readDegrees(cell, 'lat')]) {
        expect(value === null || Number.isFinite(value)).toBe(true);
      }
    }),
    { seed: 5, numRuns: 2000 },
  );
});
