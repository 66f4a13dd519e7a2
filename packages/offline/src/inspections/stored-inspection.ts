import {
  carrySourceIds,
  isWorse,
  passOf,
  passVisitOf,
  resultOf,
  type FilledInspection,
  type Finding,
  type InspectionResult,
  type Pass,
  type PassVisit,
  type Reading,
  type Report,
} from '@loadgate/shared';
import type { LocalMedia } from './draft';
import { subjectOf, type InspectionSubject } from './subject';

export const INSPECTIONS = 'inspection';
export const inspectionKey = (id: string) => `${INSPECTIONS}/${id}`;
export const mediaFolder = (id: string) => `inspections/${id}`;

/** Writing this one record is what submits an inspection. It never changes afterwards. */
export interface StoredInspection {
  submission: FilledInspection;
  authorId: string;
  /** The id of its pinned template. */
  kitId: string;
  media: LocalMedia[];
  result: InspectionResult;
  findings: Finding[];
  /** Absent where it read no odometer. */
  readings?: Reading[];
  /** Rises with each submission, whatever the clock does. */
  queuedAt: number;
  /** See `Draft.recordsAsOf`. */
  recordsAsOf?: string;
  /** When its pass is good. Absent for a refusal, and from what release 0.2.0 stored. */
  passPeriod?: Pick<Pass, 'issuedAt' | 'validUntil'>;
  heading: Pick<Report, 'orgId' | 'branchName' | 'timezone' | 'inspectorName' | 'languages'>;
}

/** Why sending stopped: the server's error code and message, or `fileLost`. */
export interface Rejection {
  code: string;
  message: string;
}

/** The server's result is worse than the one that was shown at Submit. */
interface LateVerdict {
  shown: InspectionResult;
  /** The users who have read it. */
  dismissedBy: string[];
}

/** An inspection's place in the queue. It can always be rebuilt, at the cost of sending the record again. */
export interface OutboxEntry extends Pick<
  StoredInspection,
  'authorId' | 'kitId' | 'result' | 'findings' | 'readings' | 'queuedAt'
> {
  id: string;
  branchId: string;
  branchName?: string;
  vehicleId: string;
  trailerId: string | null;
  /** Absent from entries of release 0.2.0. */
  driverId?: string;
  plate: string;
  /** Absent only if the inspection could not be read when the store was upgraded. */
  subject?: InspectionSubject;
  /** What the rule of passes reads of it. Absent from entries of release 0.2.0. */
  visit?: PassVisit;
  passCode?: string;
  carrierName: string;
  depotName: string;
  /** In the branch's time zone. */
  day: string;
  submittedAt: string;
  files: (Pick<LocalMedia, 'id' | 'kind'> & { size: number })[];
  /** The files that the server still waits for; null while the record itself is to be sent. */
  missing: string[] | null;
  receivedAt: number | null;
  syncedAt: number | null;
  /** By the id of the inspection or of a file. */
  rejections: Record<string, Rejection>;
  /** The manager who sends it on its author's behalf. */
  sentBy: string | null;
  /** Set by the receipt. `result` is then the server's, and so are `findings` once they are fetched. */
  lateVerdict?: LateVerdict;
  /** What the server had acknowledged and has since lost, until it has all of it again. */
  resending?: 'record' | 'files';
  /** The time of the server's restore after which a rejected record was last tried again. */
  retriedAfter?: string;
  /** The inspections that it carries answers over from. The server needs them first. */
  sourceIds?: string[];
  voided?: Report['voided'];
}

export function entryFor({
  submission,
  media,
  authorId,
  kitId,
  result,
  findings,
  readings,
  queuedAt,
  heading,
  passPeriod,
}: StoredInspection): OutboxEntry {
  const { id, branchId, vehicleId, trailerId, submittedAt, facts, evaluatedOn } = submission;
  return {
    id,
    authorId,
    branchId,
    branchName: heading.branchName,
    vehicleId,
    trailerId,
    driverId: submission.driverId,
    kitId,
    result,
    findings,
    readings,
    queuedAt,
    submittedAt,
    day: evaluatedOn,
    plate: facts.vehicle.plate,
    subject: subjectOf(submission),
    visit: passVisitOf(submission, result, passPeriod),
    passCode: submission.passCode,
    carrierName: facts.carrier.name,
    depotName: facts.depot.name,
    files: media.map((file) => ({
      id: file.id,
      kind: file.kind,
      size: file.original.size + (file.annotated?.size ?? 0),
    })),
    sourceIds: carrySourceIds(submission.answers),
    missing: null,
    receivedAt: null,
    syncedAt: null,
    rejections: {},
    sentBy: null,
  };
}

/** It may have ended since. */
export const passOfEntry = ({ visit, result, passCode }: OutboxEntry): Pass | null =>
  visit && result !== 'fail' ? passOf(visit, passCode ?? null) : null;

export const isPending = (entry: OutboxEntry) => entry.syncedAt === null;
/** The server made the result worse, and its findings have yet to be fetched. */
export const lacksReasons = ({ result, findings }: OutboxEntry) => isWorse(result, resultOf(findings));
export const isUnreadRefusal = ({ result, lateVerdict }: OutboxEntry) =>
  result === 'fail' && lateVerdict?.dismissedBy.length === 0;
export const oldestFirst = (a: OutboxEntry, b: OutboxEntry) => a.queuedAt - b.queuedAt;
