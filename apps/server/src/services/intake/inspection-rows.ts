import {
  answerKey,
  countedCheckOf,
  countFreshAnswers,
  flagInspection,
  isTurnedAway,
  NO_DRIVER,
  NO_TEMPLATE,
  observe,
  plateKey,
  readingsIn,
  snapshotOf,
} from '@loadgate/shared';
import type { actions, alerts } from '../../models/follow-up.table';
import type {
  inspectionContents,
  inspectionFiles,
  inspections,
  nokPoints,
  reportStates,
} from '../../models/inspections.table';
import { failedPointValue } from '../checks/failed-points';
import type { passes } from '../../models/passes.table';
import { plateValue, type ReportValue, reportValue } from '../reports/report-values';
import { newSightings, type NewSighting } from '../defects/sightings';
import type { Visit } from '../defects/stored-visits';
import { timeOrderedId } from '../support/time-ordered-id';
import { combinationOf, loadOf, type Judged } from './judge';
import { passRowOf } from './pass-row';

type ContentRow = typeof inspectionContents.$inferInsert;

/** All that one inspection adds to the database. */
export interface InspectionRows {
  inspection: typeof inspections.$inferInsert;
  /** Its row of `inspectionContents`. This is by far the largest, so it is serialised once, to be measured and stored. */
  contentJson: string;
  state: typeof reportStates.$inferInsert;
  files: (typeof inspectionFiles.$inferInsert)[];
  nokPoints: (typeof nokPoints.$inferInsert)[];
  alert: typeof alerts.$inferInsert | undefined;
  actions: (typeof actions.$inferInsert)[];
  pass: typeof passes.$inferInsert | undefined;
  visit: Visit;
  sightings: NewSighting[];
  values: ReportValue[];
}

const ownerOf = ({ sender, submission, records }: Judged) => ({
  orgId: sender.orgId,
  branchId: submission.branchId,
  carrierId: records.carrier.id,
});

/** A point that nobody asked has not failed, so filters and the top 10 leave it out. */
const noksOf = ({ judgement }: Judged) =>
  judgement.findings.filter(
    (finding) => !finding.notAsked && !finding.notRechecked && !isTurnedAway(finding),
  );

function nokCounts(judged: Judged) {
  const counts = new Map<string, { pointId: string; checkId: string; count: number }>();
  for (const finding of noksOf(judged)) {
    const [pointId, checkId] = [finding.pointId, countedCheckOf(finding)];
    const key = `${pointId}|${checkId}`;
    counts.set(key, { pointId, checkId, count: (counts.get(key)?.count ?? 0) + 1 });
  }
  return [...counts.values()];
}

function summaryOf(judged: Judged): InspectionRows['inspection'] {
  const { submission, records, template, judgement, authorId, receivedAt } = judged;
  const { vehicle, trailer, carrier, driver, depot } = judgement.facts;
  const readings = readingsIn(judgement.checks);
  return {
    id: submission.id,
    ...ownerOf(judged),
    effectiveAt: judgement.effectiveAt,
    day: judgement.day,
    depotId: records.depot.id,
    vehicleId: records.vehicle.id,
    trailerId: records.trailer?.id,
    driverId: records.driver.id,
    ...loadOf(records),
    templateId: template.id,
    templateVersion: template.version,
    inspectorId: authorId,
    followsId: submission.follows?.inspectionId,
    submittedAt: new Date(submission.submittedAt),
    receivedAt,
    result: judgement.result,
    readings: readings.length > 0 ? readings : undefined,
    findingCount: judgement.findings.length,
    plate: vehicle.plate,
    plateKey: plateKey(vehicle.plate),
    trailerPlate: trailer?.plate,
    trailerPlateKey: trailer && plateKey(trailer.plate),
    carrierName: carrier.name,
    driverName: driver.fullName,
    depotName: depot.name,
    ...flagInspection({
      lat: submission.lat,
      lng: submission.lng,
      startedAt: submission.startedAt,
      submittedAt: submission.submittedAt,
      wrongDeviceTime: submission.wrongDeviceTime,
      receivedAt: receivedAt.toISOString(),
      depot,
      turnedAway: submission.stopped !== undefined,
      freshAnswers: countFreshAnswers(judgement.answers),
    }),
    nokPointIds: [...new Set(noksOf(judged).map(({ pointId }) => pointId))],
  };
}

function ignoredMedia({ media }: Judged['submission'], { media: used }: Judged['judgement']) {
  if (media.length === used.length) return undefined;
  const kept = new Set(used);
  return media.filter((entry) => !kept.has(entry)).map(({ id }) => id);
}

function contentOf({
  submission,
  sender,
  authorId,
  records,
  template,
  judgement,
  recovered,
}: Judged): ContentRow['content'] {
  const { startedAt, lat, lng, comment, inspectorSig, driverSig, follows, sheetRevisions } = submission;
  const { answers, findings, facts, evaluatedOn, deviceResult } = judgement;
  return {
    startedAt,
    lat,
    lng,
    comment,
    inspectorSig,
    driverSig,
    follows,
    sheetRevisions,
    sheetsSavedBy: submission.origin?.sheetsSavedBy,
    recovered: recovered || undefined,
    template: template.isCopy && snapshotOf(template),
    corrections: submission.corrections,
    stopped: submission.stopped,
    wrongDeviceTime: submission.wrongDeviceTime,
    answers,
    rechecks: judgement.rechecks,
    ignoredMedia: ignoredMedia(submission, judgement),
    findings,
    facts,
    evaluatedOn,
    deviceResult,
    branchName: records.branch.name,
    timezone: records.branch.timezone,
    inspectorName: records.author.displayName,
    sentByName: sender.id === authorId ? null : sender.displayName,
    languages: [records.author.language, sender.defaultLanguage],
  };
}

function valuesOf(
  judged: Judged,
  { plateKey, trailerPlateKey }: InspectionRows['inspection'],
): ReportValue[] {
  const { records, template } = judged;
  const owner = ownerOf(judged);
  return [
    reportValue(owner, 'branchId', owner.branchId, records.branch.name),
    reportValue(owner, 'depotId', records.depot.id, records.depot.name),
    reportValue(owner, 'carrierId', owner.carrierId, records.carrier.name),
    reportValue(owner, 'inspectorId', judged.authorId, records.author.displayName),
    ...(records.driver.id === NO_DRIVER.id
      ? []
      : [reportValue(owner, 'driverId', records.driver.id, records.driver.fullName)]),
    ...(template.id === NO_TEMPLATE.id ? [] : [reportValue(owner, 'templateId', template.id, template.name)]),
    ...[plateKey, trailerPlateKey].flatMap((key) => (key ? plateValue(owner.orgId, key) : [])),
    ...noksOf(judged).flatMap((finding) => [
      reportValue(owner, 'pointId', countedCheckOf(finding), finding.label),
      failedPointValue(owner.orgId, finding.pointId, countedCheckOf(finding)),
    ]),
  ];
}

function visitOf(judged: Judged): Visit {
  const { submission, records, judgement } = judged;
  const at = judgement.effectiveAt.toISOString();
  const observed = observe({
    id: submission.id,
    branchId: submission.branchId,
    carrierId: records.carrier.id,
    at,
    checks: judgement.checks,
    findings: judgement.findings,
    rechecks: judgement.rechecks,
    ...combinationOf(records),
  });
  return { inspectorName: records.author.displayName, ...observed };
}

/** For the findings that are no defect, whose actions come from `receiveDefects`. A repair on the spot is done at once. */
function plainActionsOf(judged: Judged, visit: Visit): InspectionRows['actions'] {
  const { judgement, receivedAt: createdAt } = judged;
  const { id: inspectionId, at, inspectorName: byName } = visit;
  const defects = new Set(visit.sightings.map(({ finding }) => finding));
  const repairs = new Map(
    judgement.answers
      .filter(({ beforeRepair }) => beforeRepair)
      .map(({ pointId, instance, comment, photoIds }) => [
        answerKey(pointId, instance),
        { inspectionId, at, byName, comment, photoIds },
      ]),
  );
  return judgement.findings
    .filter((finding) => !defects.has(finding) && !finding.earlierDefect && !isTurnedAway(finding))
    .map((finding) => ({
      inspectionId,
      ...ownerOf(judged),
      id: timeOrderedId(createdAt),
      pointId: finding.pointId,
      finding,
      automatic: true,
      kind: 'corrective',
      status: finding.repaired ? 'done' : 'open',
      repair: finding.repaired ? repairs.get(answerKey(finding.pointId, finding.instance)) : null,
      note: '',
      createdAt,
    }));
}

// Own fields come before a spread: Node 20 builds `{ ...a, b }` many times more slowly than `{ b, ...a }`.
export function rowsOf(judged: Judged): InspectionRows {
  const { submission, requestHash, receivedAt: createdAt, records } = judged;
  const { alertKind, effectiveAt, day, media } = judged.judgement;
  const inspectionId = submission.id;
  const about = { inspectionId, ...ownerOf(judged) };
  const inspection = summaryOf(judged);
  const visit = visitOf(judged);

  return {
    inspection,
    contentJson: JSON.stringify({
      inspectionId,
      requestHash,
      content: contentOf(judged),
    } satisfies ContentRow),
    state: { inspectionId, missingFiles: media.length },
    files: media.map((entry, position) => ({ inspectionId, position, ...entry })),
    nokPoints: nokCounts(judged).map((counted) => ({ effectiveAt, day, ...about, ...counted })),
    alert: alertKind
      ? {
          id: timeOrderedId(createdAt),
          ...about,
          kind: alertKind,
          createdAt,
          recipients: records.carrier.alertEmails,
          stopped: submission.stopped,
        }
      : undefined,
    actions: plainActionsOf(judged, visit),
    visit,
    sightings: newSightings(about.orgId, visit),
    pass: passRowOf(judged),
    values: valuesOf(judged, inspection),
  };
}
