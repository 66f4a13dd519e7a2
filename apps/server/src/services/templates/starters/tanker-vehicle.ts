import type { Comparison, ConditionRule, DateRule } from '@loadgate/shared';
import {
  carrying,
  chose,
  comment,
  critical,
  failed,
  failing,
  hint,
  itemLabel,
  minor,
  MISSING,
  NOT_EXPIRED,
  numberIs,
  passing,
  section,
  type StarterPointId,
  type StarterSection,
  TYRE_FAULTS,
  when,
  whenAny,
} from './parts';

export const DANGEROUS: ConditionRule = { kind: 'hazardClass', classes: ['none'], not: true };
/** The class does not say: petrol and diesel are both of class 3. */
export const NEEDS_FL: ConditionRule = {
  kind: 'field',
  subject: 'product',
  key: 'needsFl',
  test: { type: 'yesNo', is: true },
};
const HAS_TANK: ConditionRule = { kind: 'vehicleType', subject: 'unit', types: ['tractor'], not: true };

const tankTest = (id: StarterPointId, plateOption: string, dateRule: DateRule) =>
  critical(id, 'tank-inspection', {
    type: 'date',
    monthOnly: true,
    dateRule,
    document: 'tank-test',
    legalReference: 'ADR 6.8.2.4',
    condition: when(chose('tank-plate', plateOption)),
  });

const mass = (comparison: Comparison, value: number): ConditionRule => ({
  kind: 'attribute',
  subject: 'combination',
  attribute: 'permittedMassKg',
  comparison,
  value,
});

const powder = (min: 4 | 8 | 12, ...band: ConditionRule[]) =>
  critical(`powder-${min}`, 'extinguishers', {
    type: 'calculated',
    formula: 'sum(${extinguisher-size})',
    unit: 'kg',
    decimals: 0,
    min,
    legalReference: 'ADR 8.1.4.1',
    condition: when(...band),
  });

export const papers: StarterSection = {
  ...section('papers'),
  points: [
    critical('crew-id', 'driver-certificate', { legalReference: 'ADR 1.10.1.4', nokComments: [MISSING] }),
    critical('adr-certificate', 'driver-certificate', {
      ...NOT_EXPIRED,
      document: 'driver-certificate',
      legalReference: 'ADR 8.2.1',
      condition: when(DANGEROUS),
    }),
    critical('adr-scope', 'driver-certificate', {
      condition: when(DANGEROUS),
      nokComments: [MISSING, comment('no-tank-specialisation')],
    }),
    critical('instructions', 'transport-documents', {
      hint: hint('instructions'),
      legalReference: 'ADR 5.4.3',
      condition: when(DANGEROUS),
      nokComments: [MISSING, comment('wrong-language')],
    }),
    critical('transport-document', 'transport-documents', {
      naAllowed: true,
      hint: hint('transport-document'),
      legalReference: 'ADR 5.4.1',
      condition: when(DANGEROUS),
    }),
    minor('terminal-induction', {
      ...NOT_EXPIRED,
      document: 'induction',
      condition: when({ kind: 'fleet', ownFleet: false }),
    }),
  ],
};

export const units: StarterSection = {
  ...section('units'),
  repeat: { kind: 'unit' },
  points: [
    critical('approval-expiry', 'vehicle-approval', {
      ...NOT_EXPIRED,
      document: 'approval',
      legalReference: 'ADR 9.1.3',
      condition: when(DANGEROUS),
    }),
    critical('approval-type', 'vehicle-approval', {
      type: 'choice',
      hint: hint('approval-type'),
      options: [passing('approval-type/fl'), passing('approval-type/at'), failing('approval-type/unfit')],
      condition: when(DANGEROUS),
    }),
    critical('tank-plate', 'tank-inspection', {
      type: 'choice',
      options: [passing('tank-plate/plain'), passing('tank-plate/with-l'), failing('tank-plate/unreadable')],
      condition: when(DANGEROUS, HAS_TANK),
    }),
    tankTest('tank-test', 'plain', { kind: 'notExpired' }),
    tankTest('tank-test-l', 'with-l', { kind: 'notExpired', graceMonths: 3 }),
    critical('tank-code', 'tank-suitability', {
      legalReference: 'ADR 4.3.2.1',
      condition: when(DANGEROUS, HAS_TANK),
    }),
    critical('tank-sound', 'leaks', {
      condition: when(HAS_TANK),
      nokComments: [comment('dripping-valve'), comment('dent-or-crack-in-the-shell')],
    }),
    critical('tanker-tyres', 'tyre-condition', { nokComments: TYRE_FAULTS }),
    critical('chock', 'adr-equipment', {
      legalReference: 'ADR 8.1.5.2',
      condition: when(DANGEROUS),
      nokComments: [MISSING],
    }),
    minor('tanker-lamps', { sheet: 'lights' }),
    critical('tanker-brake-lamps', 'lights', { condition: when(failed('tanker-lamps')) }),
  ],
};

/** It shows only for a unit approved as AT with a load that needs FL, and then always fails. */
export const approvalAgainstLoad: StarterSection = {
  ...section('fl-load'),
  repeat: { kind: 'unit' },
  condition: when(DANGEROUS, chose('approval-type', 'at')),
  points: [
    critical('approval-too-low', 'vehicle-approval', {
      type: 'calculated',
      formula: 'count(${approval-type})',
      max: 0,
      hint: hint('approval-too-low'),
      legalReference: 'ADR 9.1.1.2',
      condition: whenAny(carrying('2.1'), NEEDS_FL),
    }),
  ],
};

export const fireFighting: StarterSection = {
  ...section('fire-fighting'),
  condition: when(DANGEROUS),
  points: [
    critical('extinguisher-count', 'extinguishers', {
      type: 'number',
      decimals: 0,
      min: 2,
      hint: hint('extinguisher-count'),
      legalReference: 'ADR 8.1.4.1',
    }),
  ],
};

const HAS_EXTINGUISHERS = when(numberIs('extinguisher-count', 'atLeast', 1));

export const extinguishers: StarterSection = {
  ...section('extinguishers'),
  repeat: { kind: 'manual', itemLabel: itemLabel('extinguishers'), countFrom: 'extinguisher-count' },
  condition: HAS_EXTINGUISHERS,
  points: [
    // The maximum catches 60 typed for 6: nothing heavier is portable.
    critical('extinguisher-size', 'extinguishers', {
      type: 'number',
      unit: 'kg',
      decimals: 0,
      min: 2,
      max: 20,
    }),
    critical('extinguisher-state', 'extinguishers', {
      legalReference: 'ADR 8.1.4.4',
      nokComments: [comment('seal-broken'), comment('gauge-in-the-red')],
    }),
    critical('extinguisher-due', 'extinguishers', { hint: hint('extinguisher-due') }),
  ],
};

export const fireTotals: StarterSection = {
  ...section('fire-totals'),
  condition: HAS_EXTINGUISHERS,
  points: [
    powder(4, mass('atMost', 3500)),
    powder(8, mass('over', 3500), mass('atMost', 7500)),
    powder(12, mass('over', 7500)),
    critical('largest-extinguisher', 'extinguishers', {
      type: 'calculated',
      formula: 'max(${extinguisher-size})',
      unit: 'kg',
      decimals: 0,
      min: 6,
      condition: when(mass('over', 3500)),
    }),
  ],
};
