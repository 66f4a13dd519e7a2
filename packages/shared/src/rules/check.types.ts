import type { LastReading } from '../types/facts.types';
import type { Answer, Instance, Verdict } from '../types/inspection.types';
import type { KnownDefect, NamedDefect } from '../types/recheck.types';
import type { Point, Section } from '../types/template.types';
import type { Calculation } from './formulas/calculation.types';
import type { DocumentOnRecord } from './known/documents';
import type { PointProblem } from './points/point-rules';

/** A point that applies, in one pass through its section. */
export interface Check {
  /** The answer key. */
  key: string;
  point: Point;
  /** See `checkIdOf`. */
  checkId: string;
  instance: Instance | undefined;
  /** With the value in its stored form, or null where it is missing or unreadable. */
  answer: Answer;
  verdict: Verdict | null;
  /** Empty once nothing more is needed for this point. */
  problems: PointProblem[];
  /** For a point with formulas. */
  calculation?: Calculation;
  /** For a seal that is NOK because it is used twice: where it came first. */
  sameCodeAs?: Pick<Check, 'point' | 'instance'>;
  /** For a date that is tied to a document. */
  onRecord?: DocumentOnRecord;
  /** For an odometer. */
  lastReading?: LastReading;
  /** The open defects that it answers. */
  defects?: KnownDefect[];
  /** It is no point of the template: it asks whether this defect is repaired. */
  recheck?: NamedDefect;
}

/** One pass through a section that applies. Never empty. */
export interface CheckGroup {
  key: string;
  section: Section;
  instance: Instance | undefined;
  checks: Check[];
  /** An earlier point gives the number of items, so the inspector neither adds nor removes one. */
  counted?: true;
}
