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
};
export type Unit = keyof typeof UNIT_FACTORS;

export interface Measure {
  units: Unit[];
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
