import type { Report } from '@loadgate/shared';
import type { LocalMedia } from './draft';
import { sheetsSavedBy, type PinnedTemplate } from './pinned-templates';
import { passOfEntry, type OutboxEntry, type StoredInspection } from './stored-inspection';

/** An inspection made here, in the shape of the server's report. Its paths are those of the file store. */
export function localReport(
  stored: StoredInspection,
  entry: OutboxEntry,
  { template, sheets }: PinnedTemplate,
): Report {
  const { submission, heading, media } = stored;
  const { findings } = entry;
  const { facts } = submission;
  const filesOf = (kind: LocalMedia['kind']) =>
    media
      .filter((file) => file.kind === kind)
      .map(({ id, original, annotated }) => ({
        id,
        originalPath: original.path,
        annotatedPath: annotated?.path ?? null,
      }));
  return {
    ...submission,
    ...heading,
    template,
    sheetsSavedBy: sheetsSavedBy(sheets),
    findings,
    inspectorId: stored.authorId,
    status: entry.syncedAt === null ? 'submitted' : 'synced',
    receivedAt: new Date(entry.receivedAt ?? stored.queuedAt).toISOString(),
    result: entry.result,
    deviceResult: stored.result,
    plate: facts.vehicle.plate,
    trailerPlate: facts.trailer?.plate ?? null,
    carrierName: facts.carrier.name,
    driverName: facts.driver.fullName,
    depotName: facts.depot.name,
    findingCount: findings.length,
    photos: filesOf('photo'),
    signatures: filesOf('signature'),
    pass: passOfEntry(entry) ?? undefined,
    voided: entry.voided,
    missingMedia: [],
    sentByName: null,
    closedByName: null,
    followedBy: [],
    pdfPath: null,
  };
}
