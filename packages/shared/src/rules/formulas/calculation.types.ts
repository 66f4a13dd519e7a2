import type { Instance } from '../../types/answer.types';
import type { LocalizedText } from '../../types/common.types';

/** Why a formula has no result. `waiting` mends itself once the earlier points are answered. */
export type Failure =
  | { reason: 'waiting' | 'notApplicable' | 'notAsked'; label: LocalizedText; instance?: Instance }
  | {
      reason: 'unknown';
      holder: 'vehicle' | 'trailer' | 'driver' | 'carrier' | 'product';
      /** What is missing: a built-in field, one of the organisation's own, or a compartment's capacity. */
      builtIn?: 'permittedMassKg' | 'capacityLitres' | 'axles' | 'compartments' | 'densityKgPerLitre';
      own?: LocalizedText;
      compartment?: number;
    }
  | { reason: 'noTrailer' | 'severalProducts' | 'divisionByZero' | 'tooLarge' | 'unreadable' };

/** One formula, worked out. */
export interface Worked {
  /** See `exactText`. Absent where there is a failure. */
  exact?: string;
  failure?: Failure;
  /** The formula with its numbers filled in, each as an exact text in braces: `{9000/1} × {21/25}`. */
  working: string;
}

/** What the formulas of one check came to. */
export interface Calculation {
  value?: Worked;
  min?: Worked;
  max?: Worked;
}

/** A section, or the axles, compartments or units themselves, as far as their passes go. */
export interface Repeating {
  id?: string;
  repeat?: { kind: Instance['kind'] };
}

/** By point id. */
export type Homes = ReadonlyMap<string, { section: Repeating; point: { label: LocalizedText } }>;
