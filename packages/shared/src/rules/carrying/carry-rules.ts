import { dequal } from 'dequal';
import type { AnswerValue, Finding, Submission } from '../../types/inspection.types';
import type { Point, TemplateSnapshot } from '../../types/template.types';
import { dayIn } from '../calendar';
import { checkIdOf, type CheckedTemplate } from '../checks';
import { holderIdsOf, positionsMeet, subjectOf } from '../defects/defect-scope';
import { loadKeyOf, type CitedLoad } from '../loads';
import type { Place } from './dependencies';
import { isAlwaysAsked } from './good-for-day';

/** Who and what an inspection is about. In a draft, some of it may not be chosen yet. */
export type CarrySubject = Record<
  keyof Pick<Submission, 'vehicleId' | 'trailerId' | 'carrierId' | 'driverId'>,
  string | null
> &
  CitedLoad;

const FOUR_HOURS_MS = 4 * 3_600_000;

/** From when an answer was given to when it is used, in milliseconds, and the branch's time zone. */
interface CarrySpan {
  from: number;
  to: number;
  timezone: string | undefined;
}

/** An answer is carried for four hours. An OK that is good for the day is carried until midnight, if that is longer. */
export function isTooOld(point: Point, value: AnswerValue, { from, to, timezone }: CarrySpan): boolean {
  if (isAlwaysAsked(point)) return true;
  if (to - from <= FOUR_HOURS_MS) return false;
  return !point.goodForDay || value === 'na' || dayIn(timezone, from) !== dayIn(timezone, to);
}

/** No answer has a time of its own. Counting from the start means that a draft left open makes none look newer. */
export const answeredAtOf = ({ startedAt, submittedAt }: Pick<Submission, 'startedAt' | 'submittedAt'>) =>
  new Date(Math.min(Date.parse(startedAt), Date.parse(submittedAt))).toISOString();

/** Whether an answer about `then` also speaks of `now`. With another driver, only one that is known not to be about the driver does. */
export function isSameSubject(then: CarrySubject, now: CarrySubject, { point, instance }: Place): boolean {
  if ((['vehicleId', 'trailerId', 'carrierId'] as const).some((id) => then[id] !== now[id])) return false;
  if (loadKeyOf(then) !== loadKeyOf(now)) return false;
  return then.driverId === now.driverId || ![undefined, 'driver'].includes(subjectOf(point, instance, true));
}

/** The points that two versions of a template ask in the same way, by id. Two templates share none. */
export function unchangedPoints(then: TemplateSnapshot, now: TemplateSnapshot): Set<string> {
  const askingOf = ({ sections }: TemplateSnapshot) =>
    sections.flatMap(({ points, condition, repeat }) =>
      points.map((point) => [point.id, { point, condition, repeat }] as const),
    );
  const before = new Map(then.id === now.id ? askingOf(then) : []);
  return new Set(askingOf(now).flatMap(([id, asking]) => (dequal(asking, before.get(id)) ? id : [])));
}

/** A NOK, as far as it can contradict an answer. */
export interface Fault {
  inspectionId: string;
  /** In milliseconds. */
  at: number;
  checkId: string;
  position: string;
  holderIds: (string | null)[];
}

type Inspected = Pick<Submission, 'id' | 'vehicleId' | 'trailerId' | 'driverId'> & {
  findings: readonly Finding[];
};

/** The NOKs that an inspection saw, those that were fixed on the spot included. */
export function faultsOf(inspection: Inspected, at: number): Fault[] {
  const ids = holderIdsOf(inspection);
  return inspection.findings.flatMap(({ checkId, repeat, about, notAsked, notRechecked }) => {
    if (!checkId || notAsked || notRechecked) return [];
    const holder = repeat?.unit ?? about;
    const holderId = holder && holder !== 'load' ? ids[holder] : null;
    const holderIds = holderId ? [holderId] : [ids.vehicle, ids.trailer];
    return { inspectionId: inspection.id, at, checkId, position: String(repeat?.number ?? ''), holderIds };
  });
}

/** Returns a test of whether one of these faults was found at a place of this truck, after the source of its answer. */
export function contradictionsBy(faults: readonly Fault[], template: CheckedTemplate, subject: CarrySubject) {
  const byCheck = new Map(faults.map(({ checkId }) => [checkId, [] as Fault[]]));
  for (const fault of faults) byCheck.get(fault.checkId)?.push(fault);
  const { vehicleId, trailerId, driverId } = subject;

  return ({ point, instance }: Place, source: { id: string; at: number }): boolean => {
    const ours = instance?.unit ? [subject[`${instance.unit}Id`]] : [vehicleId, trailerId, driverId];
    return (byCheck.get(checkIdOf(template, point)) ?? []).some(
      ({ inspectionId, at, position, holderIds }) =>
        inspectionId !== source.id &&
        at >= source.at &&
        positionsMeet(position, String(instance?.number ?? '')) &&
        holderIds.some((id) => id !== null && ours.includes(id)),
    );
  };
}
