import type { StarterKey } from '../../support/starter-texts';
import type { DiagramName } from './diagrams';

export type StarterSheetKey = StarterKey<'sheets'>;

interface StarterSheet {
  regulation: string;
  tags: string[];
  /** In the order shown, each with what it is an example of. */
  diagrams?: [DiagramName, 'acceptable' | 'notAcceptable'][];
}

/** Their texts are in `assets/starters`. */
export const STARTER_SHEETS: Record<StarterSheetKey, StarterSheet> = {
  'transport-documents': { regulation: 'ADR 8.1.2', tags: ['ADR'] },
  'driver-certificate': { regulation: 'ADR 8.2.1', tags: ['ADR'] },
  'vehicle-approval': { regulation: 'ADR 9.1.3', tags: ['ADR'] },
  placards: {
    regulation: 'ADR 5.3',
    tags: ['ADR'],
    diagrams: [
      ['placards-complete', 'acceptable'],
      ['placards-missing', 'notAcceptable'],
    ],
  },
  extinguishers: {
    regulation: 'ADR 8.1.4',
    tags: ['ADR'],
    diagrams: [
      ['gauge-charged', 'acceptable'],
      ['gauge-empty', 'notAcceptable'],
    ],
  },
  'adr-equipment': { regulation: 'ADR 8.1.5', tags: ['ADR'] },
  'ignition-sources': { regulation: 'ADR 8.3', tags: ['ADR'] },
  'tank-inspection': { regulation: 'ADR 6.8.2.4', tags: ['ADR'] },
  'tank-suitability': { regulation: 'ADR 4.3.2', tags: ['ADR'] },
  earthing: {
    regulation: 'ADR 7.5.10',
    tags: ['ADR'],
    diagrams: [
      ['earth-connected', 'acceptable'],
      ['earth-loose', 'notAcceptable'],
    ],
  },
  'overfill-protection': { regulation: '94/63/EC, IV', tags: ['ADR'] },
  compartments: { regulation: 'ADR 4.3.2, 7.5.1', tags: ['ADR'] },
  'fill-level': { regulation: 'ADR 4.3.2.2', tags: ['ADR'] },
  leaks: { regulation: '', tags: [] },
  'tyre-tread': {
    regulation: 'DVSA; 49 CFR 393.75',
    tags: [],
    diagrams: [
      ['tread-deep', 'acceptable'],
      ['tread-worn', 'notAcceptable'],
    ],
  },
  'tyre-condition': {
    regulation: 'DVSA; 49 CFR 393.75',
    tags: [],
    diagrams: [
      ['sidewall-sound', 'acceptable'],
      ['sidewall-damaged', 'notAcceptable'],
    ],
  },
  wheels: {
    regulation: 'DVSA; 49 CFR 396.11',
    tags: [],
    diagrams: [
      ['nuts-tight', 'acceptable'],
      ['nuts-loose', 'notAcceptable'],
    ],
  },
  roadworthiness: { regulation: '49 CFR 396.17', tags: [] },
  brakes: { regulation: 'DVSA; 49 CFR 396.11', tags: [] },
  steering: { regulation: 'DVSA; 49 CFR 396.11', tags: [] },
  coupling: { regulation: 'DVSA; 49 CFR 396.11', tags: [] },
  lights: { regulation: 'DVSA; 29 CFR 1926.601', tags: [] },
  'seat-belts': { regulation: '', tags: [] },
  'load-securing': { regulation: 'ADR 7.5.7; 49 CFR 177.834', tags: [] },
  'warning-devices': { regulation: '30 CFR 56.14132; 29 CFR 1926.601', tags: [] },
  'rollover-protection': { regulation: '30 CFR 56.14130', tags: [] },
  'tipper-body': { regulation: '29 CFR 1926.601', tags: [] },
};
