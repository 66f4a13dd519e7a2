import { readJson } from '../storage/json';
import type { createStoredMap } from '../storage/stored-map';
import type { Context } from '../tasks';
import { inspectionKey, oldestFirst, type OutboxEntry, type StoredInspection } from './stored-inspection';
import { subjectOf } from './subject';

/** Completes the queue entries of earlier releases from their stored inspections, newest first. */
export async function addMissingSubjects(
  { records, background }: Context,
  entries: ReturnType<typeof createStoredMap<OutboxEntry>>,
) {
  const lacking = entries.all().filter(({ subject }) => !subject);
  for (const { id } of lacking.sort(oldestFirst).reverse()) {
    const inspection = await readJson<StoredInspection>(records, inspectionKey(id)).catch(background.note);
    if (!inspection) continue;
    const subject = subjectOf(inspection.submission);
    await entries.change(id, (entry) => ({ ...entry, subject }));
  }
}
