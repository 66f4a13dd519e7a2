import { prepareSubmission, type Origin } from '@loadgate/shared';
import { sheetsSavedBy, type PinnedTemplates } from './pinned-templates';
import type { OutboxEntry, StoredInspection } from './stored-inspection';

/** What a restored server needs in order to take an inspection in. `template` is sent only where it asks for it. */
export async function originOf(
  pinnedTemplates: PinnedTemplates,
  inspection: StoredInspection,
  entry: OutboxEntry,
): Promise<Origin> {
  const { submission, kitId, result, heading, recordsAsOf = null } = inspection;
  const origin = {
    recordsAsOf,
    inspectorName: heading.inspectorName,
    earlierResult: entry.lateVerdict || entry.resending ? entry.result : undefined,
  };
  // A pinned template that cannot be read must not hold up the record.
  const pinned = await pinnedTemplates.open(kitId).catch(() => null);
  if (!pinned) return origin;

  // 0.2.0 stored one copy for each version number, which a restored server can reuse. Such a copy has no hash for its
  // id, and is sent only if the answers fit it.
  if (kitId !== (await pinnedTemplates.idOf(pinned))) {
    const { blockers, evaluation } = prepareSubmission(submission, pinned.template);
    const answersAll = evaluation.checks.length === submission.answers.length;
    if (blockers.length > 0 || !answersAll || evaluation.result !== result) return origin;
  }
  return {
    ...origin,
    templateSha256: await pinnedTemplates.hashOf(pinned.template),
    template: pinned.template,
    sheetsSavedBy: sheetsSavedBy(pinned.sheets),
  };
}
