import type { Comparison, ConditionRule, DateRule } from '@loadgate/shared';
import {
  comment,
  critical,
  failing,
  hint,
  itemLabel,
  minor,
  MISSING,
  NOT_EXPIRED,
  passing,
  section,
  type StarterPointId,
  type StarterSection,
  TYRE_FAULTS,
  when,
} from './parts';

export const DANGEROUS: ConditionRule = { kind: 'hazardClass', classes: ['none'], not: true };
const HAS_TANK: ConditionRule = { kind: 'vehicleType', subject: 'unit', types: ['tractor'], not: true };

const tankTest = (id: StarterPointId, plateOption: string, dateRule: DateRule) =>
  critical(id, 'tank-inspection', {
    type: 'date',
    monthOnly: true,
    dateRule,
    legalReference: 'ADR 6.8.2.4',
    condition: when({ kind: 'option', pointId: 'tank-plate', optionIds: [plateOption] }),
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
    type: 'number',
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
    minor('terminal-induction', { ...NOT_EXPIRED, condition: when({ kind: 'fleet', ownFleet: false }) }),
  ],
};

export const units: StarterSection = {
  ...section('units'),
  repeat: { kind: 'unit' },
  points: [
    critical('approval-expiry', 'vehicle-approval', {
      ...NOT_EXPIRED,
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
      legalReference: 'ADR 8.1.4.1',
    }),
    powder(4, mass('atMost', 3500)),
    powder(8, mass('over', 3500), mass('atMost', 7500)),
    powder(12, mass('over', 7500)),
    critical('largest-extinguisher', 'extinguishers', {
      type: 'number',
      unit: 'kg',
      decimals: 0,
      min: 6,
      condition: when(mass('over', 3500)),
    }),
  ],
};

export const extinguishers: StarterSection = {
  ...section('extinguishers'),
  repeat: { kind: 'manual', itemLabel: itemLabel('extinguishers') },
  condition: when({ kind: 'number', pointId: 'extinguisher-count', comparison: 'atLeast', value: 1 }),
  points: [
    critical('extinguisher-state', 'extinguishers', {
      hint: hint('extinguisher-state'),
      legalReference: 'ADR 8.1.4.4',
      nokComments: [comment('seal-broken'), comment('gauge-in-the-red')],
    }),
    critical('extinguisher-due', 'extinguishers', { ...NOT_EXPIRED, monthOnly: true }),
  ],
};
