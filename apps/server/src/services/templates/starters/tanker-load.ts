import {
  chose,
  critical,
  failing,
  hint,
  minor,
  numberIs,
  passing,
  section,
  type StarterSection,
  when,
} from './parts';
import { DANGEROUS } from './tanker-vehicle';

const HOLDS_A_LOAD = when({ ...chose('compartment-state', 'unused'), not: true });
const LOAD_MASS = 'sum(${maximum-fill} * ${product.densityKgPerLitre})';
const KILOGRAMS = { type: 'calculated', unit: 'kg', decimals: 0 } as const;

export const compartments: StarterSection = {
  ...section('compartments'),
  repeat: { kind: 'compartment' },
  points: [
    critical('compartment-state', 'compartments', {
      type: 'choice',
      options: [
        passing('compartment-state/clean'),
        passing('compartment-state/drained'),
        failing('compartment-state/incompatible'),
        failing('compartment-state/residue'),
        passing('compartment-state/loaded'),
        passing('compartment-state/unused'),
      ],
    }),
    minor('previous-product', {
      type: 'text',
      naAllowed: false,
      condition: when(chose('compartment-state', 'drained', 'residue')),
    }),
    critical('valves-shut', 'compartments'),
    critical('maximum-fill', 'fill-level', {
      type: 'number',
      unit: 'L',
      decimals: 0,
      min: 1,
      maxFormula: '${compartment.capacityLitres} * min(${product.maxFillPercent}, 100) / 100',
      legalReference: 'ADR 4.3.2.2',
      condition: HOLDS_A_LOAD,
    }),
    // These two have no limits: the surge point's condition reads them.
    minor('compartment-capacity', {
      type: 'calculated',
      formula: '${compartment.capacityLitres}',
      unit: 'L',
      decimals: 0,
      condition: HOLDS_A_LOAD,
    }),
    minor('fill-level', {
      type: 'calculated',
      formula: '${maximum-fill} / ${compartment-capacity} * 100',
      unit: '%',
      decimals: 1,
      condition: HOLDS_A_LOAD,
    }),
    critical('surge-level', 'fill-level', {
      type: 'choice',
      options: [
        failing('surge-level/nothing'),
        passing('surge-level/plates'),
        passing('surge-level/viscous'),
      ],
      hint: hint('surge-level'),
      legalReference: 'ADR 4.3.2.2.4',
      condition: when(
        DANGEROUS,
        numberIs('compartment-capacity', 'over', 7500),
        numberIs('fill-level', 'over', 20),
        numberIs('fill-level', 'under', 80),
      ),
    }),
    critical('seal', 'compartments', {
      type: 'scan',
      naAllowed: true,
      hint: hint('seal'),
      condition: HOLDS_A_LOAD,
    }),
  ],
};

export const mass: StarterSection = {
  ...section('mass'),
  points: [
    // Or calling every compartment empty would clear a truck with no quantity checked.
    critical('total-quantity', 'fill-level', {
      type: 'calculated',
      formula: 'sum(${maximum-fill})',
      unit: 'L',
      decimals: 0,
      min: 1,
    }),
    critical('loaded-mass', 'fill-level', {
      ...KILOGRAMS,
      formula: LOAD_MASS + ' + sum(${unit.tareKg})',
      // A tractor's and a semi-trailer's permitted masses can add up to more than the road allows.
      max: 44_000,
      maxFormula: 'sum(${unit.permittedMassKg})',
      hint: hint('loaded-mass'),
    }),
  ],
};

/** For a truck with a drawbar trailer, where neither carries any of the other's load. */
export const massOfEachUnit: StarterSection = {
  ...section('unit-mass'),
  repeat: { kind: 'unit' },
  condition: when(
    { kind: 'trailer', present: true },
    { kind: 'vehicleType', subject: 'vehicle', types: ['tractor'], not: true },
  ),
  points: [
    critical('unit-loaded-mass', 'fill-level', {
      ...KILOGRAMS,
      formula: LOAD_MASS + ' + ${unit.tareKg}',
      maxFormula: '${unit.permittedMassKg}',
    }),
  ],
};
