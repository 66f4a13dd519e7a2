import type { Finding, Unit } from '../types/inspection.types';
import { isTurnedAway } from './turning-away';

/**
 * Whether a finding goes into the history of the truck, or of the trailer. A point that is not about one unit may be
 * about either. What master data says is left out, since Step 1 shows it as it stands today.
 */
export const isDefectOf = (unit: Unit, finding: Finding): boolean =>
  finding.kind === 'answer' &&
  !finding.repaired &&
  !isTurnedAway(finding) &&
  (finding.repeat?.unit ?? unit) === unit;
