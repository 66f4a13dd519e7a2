import { vocabulary } from '../../../spreadsheets/cell-words';

export const UNIT_FACTORS = {
  litre: 1,
  hectolitre: 100,
  cubicMetre: 1000,
  usGallon: 3.785411784,
  imperialGallon: 4.54609,
  kilogram: 1,
  tonne: 1000,
  pound: 0.45359237,
  shortTon: 907.18474,
  millimetre: 1,
  centimetre: 10,
  metre: 1000,
  kilometre: 1_000_000,
  inch: 25.4,
  foot: 304.8,
  mile: 1_609_344,
};
export type Unit = keyof typeof UNIT_FACTORS;

export interface Measure {
  /** Built-in fields hold the first. */
  units: [Unit, ...Unit[]];
  /** `unclear` for a word that names several units. */
  unitNamed: (word: string) => Unit | 'unclear' | undefined;
}

export const VOLUME: Measure = {
  units: ['litre', 'hectolitre', 'cubicMetre', 'usGallon', 'imperialGallon'],
  unitNamed: vocabulary<Unit | 'unclear'>([
    ['litre', 'l, lt, ltr, ltrs, lts, litre, litres, liter, liters, لتر'],
    ['hectolitre', 'hl'],
    ['cubicMetre', 'm3, cbm, kl, cubic metres, cubic meters, mètres cubes'],
    ['usGallon', 'us gal, us gallons'],
    ['imperialGallon', 'imp gal, uk gal, uk gallons, imperial gallons'],
    ['unclear', 'gal, gals, gallon, gallons'],
  ]),
};

export const MASS: Measure = {
  units: ['kilogram', 'tonne', 'pound', 'shortTon'],
  unitNamed: vocabulary<Unit | 'unclear'>([
    ['kilogram', 'kg, kgs, kilos, kilograms, كغ'],
    ['tonne', 't, tonne, tonnes, metric tons, طن'],
    ['pound', 'lb, lbs, pounds'],
    ['unclear', 'ton, tons'],
  ]),
};

export const LENGTH: Measure = {
  units: ['millimetre', 'centimetre', 'metre', 'kilometre', 'inch', 'foot', 'mile'],
  unitNamed: vocabulary<Unit>([
    ['millimetre', 'mm, مم'],
    ['centimetre', 'cm, سم'],
    ['metre', 'm, metres, meters, م'],
    ['kilometre', 'km, كم'],
    ['inch', 'inch, inches'],
    ['foot', 'ft, feet'],
    ['mile', 'mi, miles'],
  ]),
};
