import type { ConditionRule } from '@loadgate/shared';
import {
  carrying,
  comment,
  critical,
  failing,
  hint,
  minor,
  MISSING,
  passing,
  section,
  type StarterSection,
  when,
} from './parts';
import { DANGEROUS, extinguishers, fireFighting, papers, units } from './tanker-vehicle';

const ADR_EQUIPMENT = { legalReference: 'ADR 8.1.5', nokComments: [MISSING, comment('unusable')] };
const TO_BE_FILLED: ConditionRule = {
  kind: 'option',
  pointId: 'compartment-state',
  optionIds: ['unused'],
  not: true,
};

const equipment: StarterSection = {
  ...section('equipment'),
  condition: when(DANGEROUS),
  points: [
    critical('orange-plates', 'placards', {
      legalReference: 'ADR 5.3.2',
      nokComments: [MISSING, comment('wrong-un-number')],
    }),
    critical('placards', 'placards', {
      legalReference: 'ADR 5.3.1',
      nokComments: [MISSING, comment('wrong-class'), comment('faded')],
    }),
    critical('warning-signs', 'adr-equipment', ADR_EQUIPMENT),
    critical('crew-kit', 'adr-equipment', ADR_EQUIPMENT),
    critical('eye-wash', 'adr-equipment', {
      ...ADR_EQUIPMENT,
      condition: when({ kind: 'hazardClass', classes: ['1', '2'], not: true }),
    }),
    critical('escape-mask', 'adr-equipment', { ...ADR_EQUIPMENT, condition: when(carrying('2.3', '6.1')) }),
    critical('spill-kit', 'adr-equipment', {
      ...ADR_EQUIPMENT,
      condition: when(carrying('3', '4.1', '4.3', '8', '9')),
    }),
  ],
};

const compartments: StarterSection = {
  ...section('compartments'),
  repeat: { kind: 'compartment' },
  points: [
    critical('compartment-state', 'compartments', {
      type: 'choice',
      options: [
        passing('compartment-state/clean'),
        passing('compartment-state/drained'),
        failing('compartment-state/residue'),
        passing('compartment-state/unused'),
      ],
    }),
    minor('previous-product', {
      type: 'text',
      naAllowed: false,
      condition: when({ kind: 'option', pointId: 'compartment-state', optionIds: ['drained', 'residue'] }),
    }),
    critical('valves-shut', 'compartments'),
    critical('surge-level', 'fill-level', {
      type: 'number',
      unit: '%',
      decimals: 0,
      min: 20,
      max: 80,
      outsideLimits: true,
      naAllowed: true,
      hint: hint('surge-level'),
      legalReference: 'ADR 4.3.2.2.4',
      condition: when(DANGEROUS, TO_BE_FILLED),
    }),
    critical('maximum-fill', 'fill-level', { condition: when(TO_BE_FILLED) }),
  ],
};

const gantry: StarterSection = {
  ...section('gantry'),
  points: [
    minor('cleaning-document', {
      type: 'text',
      condition: when({ kind: 'option', pointId: 'compartment-state', optionIds: ['clean'] }),
    }),
    critical('tanker-immobilised', 'brakes'),
    critical('no-ignition', 'ignition-sources', { legalReference: 'ADR 7.5.9', condition: when(DANGEROUS) }),
    critical('earthing', 'earthing', {
      legalReference: 'ADR 7.5.10',
      condition: when(carrying('2.1', '3', '4.2')),
    }),
    critical('earth-resistance', 'earthing', {
      type: 'number',
      unit: 'Ω',
      decimals: 1,
      min: 0,
      max: 10,
      naAllowed: true,
      hint: hint('earth-resistance'),
      condition: when({ kind: 'verdict', pointId: 'earthing', verdicts: ['ok'] }),
    }),
    critical('overfill-plug', 'overfill-protection', {
      naAllowed: true,
      hint: hint('overfill-plug'),
      condition: when(carrying('3')),
    }),
    minor('loader-signature', {
      type: 'signature',
      signerNameRequired: true,
      hint: hint('loader-signature'),
    }),
  ],
};

export const tankerSections = [papers, units, fireFighting, extinguishers, equipment, compartments, gantry];
