import {
  carrySourceIds,
  followUpKind,
  settledFollowUp,
  withCheckIds,
  type MediaEntry,
  type Report,
  type ReportSummary,
  type InspectionFlag,
} from '@loadgate/shared';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import {
  inspectionContents,
  inspectionFiles,
  inspections,
  reportStates,
} from '../../models/inspections.table';
import { setAsidePdfs } from '../../models/set-aside-pdfs.table';
import { type Caller, visibleTo } from '../access/policy';
import { reportPass } from '../passes/report-pass';
import { hideOtherCarriers } from '../defects/other-carriers';
import { withFlags } from './flags';
import { loadPublishedTemplate } from './published-templates';
import { found } from '../support/request-error';

type VoidColumns = Pick<typeof inspections.$inferSelect, 'voidedAt' | 'voidedByName' | 'voidReason'>;

export const voidingOf = ({ voidedAt, voidedByName, voidReason }: VoidColumns): Report['voided'] =>
  voidedAt ? { at: voidedAt.toISOString(), byName: voidedByName ?? '', reason: voidReason ?? '' } : undefined;

async function voidedSourceIds(db: Db, branchId: string, answers: Report['answers']) {
  const ids = carrySourceIds(answers);
  if (ids.length === 0) return undefined;
  const voided = await db
    .select({ id: inspections.id })
    .from(inspections)
    .where(
      and(inArray(inspections.id, ids), eq(inspections.branchId, branchId), isNotNull(inspections.voidedAt)),
    );
  return voided.map(({ id }) => id);
}

export function summaryOf<Row extends typeof inspections.$inferSelect>(row: Row) {
  const times = { submittedAt: row.submittedAt.toISOString(), receivedAt: row.receivedAt.toISOString() };
  return { ...row, ...times, voided: voidingOf(row), status: 'synced' } satisfies ReportSummary;
}

async function selectReport(
  db: Db,
  id: string,
  visible: SQL | undefined,
): Promise<(Report & Record<InspectionFlag, boolean | null>) | undefined> {
  const [row] = await db
    .select({
      inspection: inspections,
      content: inspectionContents.content,
      state: reportStates,
      setAside: setAsidePdfs.inspectionId,
    })
    .from(inspections)
    .innerJoin(inspectionContents, eq(inspectionContents.inspectionId, inspections.id))
    .innerJoin(reportStates, eq(reportStates.inspectionId, inspections.id))
    .leftJoin(setAsidePdfs, eq(setAsidePdfs.inspectionId, inspections.id))
    .where(and(eq(inspections.id, id), visible));
  if (!row) return undefined;

  const { inspection, content, state } = row;
  const visit = {
    branchId: inspections.branchId,
    vehicleId: inspections.vehicleId,
    trailerId: inspections.trailerId,
  };
  const [template, files, followers, followed] = await Promise.all([
    content.template ?? loadPublishedTemplate(db, inspection.templateId, inspection.templateVersion),
    db
      .select()
      .from(inspectionFiles)
      .where(eq(inspectionFiles.inspectionId, id))
      .orderBy(inspectionFiles.position),
    db
      .select({
        id: inspections.id,
        plate: inspections.plate,
        result: inspections.result,
        ...visit,
      })
      .from(inspections)
      .where(
        and(
          eq(inspections.followsId, id),
          eq(inspections.branchId, inspection.branchId),
          isNull(inspections.voidedAt),
          visible,
        ),
      )
      .orderBy(inspections.effectiveAt),
    inspection.followsId
      ? db.select(visit).from(inspections).where(eq(inspections.id, inspection.followsId))
      : [],
  ]);
  const filesOf = (kind: MediaEntry['kind']) =>
    files
      .filter((file) => file.kind === kind)
      .map((file) => ({
        id: file.id,
        originalPath: file.originalLost ? null : file.originalPath,
        annotatedPath: file.annotatedLost ? null : file.annotatedPath,
      }));
  const lost = files.filter((file) => file.originalLost || file.annotatedLost).map((file) => file.id);

  return {
    ...summaryOf(inspection),
    ...content,
    compartmentProductIds: inspection.compartmentProductIds ?? undefined,
    template: found(template),
    findings: withCheckIds(found(template), content.findings),
    pass: inspection.result === 'fail' ? undefined : await reportPass(db, inspection),
    photos: filesOf('photo'),
    signatures: filesOf('signature'),
    missingMedia: files.filter((file) => !file.originalPath || lost.includes(file.id)).map((file) => file.id),
    lostMedia: lost,
    voidedSourceIds: await voidedSourceIds(db, inspection.branchId, content.answers),
    closedByName: state.closedByName,
    pdfPath: state.remadePdfPath ?? state.pdfPath,
    pdfRemadeAt: state.pdfRemadeAt?.toISOString(),
    pdfSetAside: row.setAside !== null,
    // Settled again here, since a follow-up can arrive before its refusal, and vehicles can be merged.
    follows: settledFollowUp(content.follows, inspection, followed[0]),
    followedBy: followers.map((follower) => ({ ...follower, kind: followUpKind(follower, inspection) })),
  };
}

/** Without an access check, for jobs. */
export const loadReport = (db: Db, id: string): Promise<Report | undefined> =>
  selectReport(db, id, undefined);

export async function readReport(db: Db, caller: Caller, id: string): Promise<Report> {
  const report = found(await selectReport(db, id, visibleTo(caller, inspections)));
  await hideOtherCarriers(db, caller, report.findings, report.rechecks);
  return withFlags(caller, report);
}

/** The inspection's own row, if the caller may see it. */
export async function findInspection(db: Db, caller: Caller, id: string) {
  const [inspection] = await db
    .select()
    .from(inspections)
    .where(and(eq(inspections.id, id), visibleTo(caller, inspections)));
  return inspection;
}
