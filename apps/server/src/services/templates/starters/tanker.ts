import {
  carrying,
  chose,
  comment,
  critical,
  hint,
  minor,
  MISSING,
  section,
  type StarterSection,
  when,
  whenAny,
} from './parts';
import { compartments, mass, massOfEachUnit } from './tanker-load';
import {
  approvalAgainstLoad,
  DANGEROUS,
  extinguishers,
  fireFighting,
  fireTotals,
  NEEDS_FL,
  papers,
  units,
} from './tanker-vehicle';

const ADR_EQUIPMENT = { legalReference: 'ADR 8.1.5', nokComments: [MISSING, comment('unusable')] };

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

const gantry: StarterSection = {
  ...section('gantry'),
  points: [
    minor('cleaning-document', {
      type: 'text',
      condition: when(chose('compartment-state', 'clean')),
    }),
    critical('tanker-immobilised', 'brakes'),
    critical('no-ignition', 'ignition-sources', { legalReference: 'ADR 7.5.9', condition: when(DANGEROUS) }),
    critical('earthing', 'earthing', {
      legalReference: 'ADR 7.5.10',
      condition: whenAny(carrying('2.1', '3', '4.2'), NEEDS_FL),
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

export const tankerSections = [
  papers,
  units,
  approvalAgainstLoad,
  fireFighting,
  extinguishers,
  fireTotals,
  equipment,
  compartments,
  mass,
  massOfEachUnit,
  gantry,
];
