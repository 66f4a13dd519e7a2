import { and, eq, isNotNull, not, or, type SQL } from 'drizzle-orm';
import type { Resources } from '../../context';
import { inspectionFiles, isWantedFile } from '../../models/inspections.table';
import { notFound } from '../support/request-error';
import { faultOf, fileLost, openVerified } from './verify-file';

/** Reads the photos and signatures that have arrived, and notes which are lost and which are back. Returns the lost paths. */
export async function verifyInspectionFiles(
  { db, media }: Resources,
  inspectionId: string,
  among?: SQL,
): Promise<{ read: number; lostPaths: string[] }> {
  const ofInspection = eq(inspectionFiles.inspectionId, inspectionId);
  const files = await db
    .select()
    .from(inspectionFiles)
    .where(and(ofInspection, isNotNull(inspectionFiles.originalPath), among));
  const lostPaths: string[] = [];
  async function isLost(path: string | null, sha256: string | null) {
    if (!path || !(await faultOf(media, { path, sha256 }))) return false;
    lostPaths.push(path);
    return true;
  }

  for (const file of files) {
    const originalLost = await isLost(file.originalPath, file.sha256);
    const annotatedLost = await isLost(file.annotatedPath, file.annotatedSha256);
    if (originalLost === file.originalLost && annotatedLost === file.annotatedLost) continue;
    await db
      .update(inspectionFiles)
      .set({ originalLost, annotatedLost })
      .where(and(ofInspection, eq(inspectionFiles.id, file.id)));
  }
  return { read: files.length, lostPaths };
}

/** Whether the database counts on any photo or signature being in the store. */
export async function countsOnStoredFiles({ db }: Resources): Promise<boolean> {
  const some = await db.select().from(inspectionFiles).where(not(isWantedFile)).limit(1);
  return some.length > 0;
}

/** Lost files come back when a disk is mounted again, or an operator copies them in. */
export const lookForLostFiles = (resources: Resources, inspectionId: string) =>
  verifyInspectionFiles(resources, inspectionId, isWantedFile);

/** A photo or signature, only if it still has the hash that its inspection lists. */
export async function openInspectionFile(resources: Resources, inspectionId: string, path: string) {
  const hasPath = or(eq(inspectionFiles.originalPath, path), eq(inspectionFiles.annotatedPath, path));
  const { read, lostPaths } = await verifyInspectionFiles(resources, inspectionId, hasPath);
  if (read === 0) throw notFound();
  if (lostPaths.includes(path)) throw fileLost();
  return openVerified(resources.media, path);
}
