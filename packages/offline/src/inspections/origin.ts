import { prepareSubmission, type Origin } from '@loadgate/shared';
import { sheetsSavedBy, type Kits } from './kits';
import type { OutboxEntry, StoredInspection } from './stored-inspection';

/** What a restored server needs in order to take an inspection in. `template` is sent only where it asks for it. */
export async function originOf(
  kits: Kits,
  inspection: StoredInspection,
  entry: OutboxEntry,
): Promise<Origin> {
  const { submission, kitId, result, heading, recordsAsOf = null } = inspection;
  const origin = {
    recordsAsOf,
    inspectorName: heading.inspectorName,
    earlierResult: entry.lateVerdict || entry.resending ? entry.result : undefined,
  };
  // A kit that cannot be read must not hold up the record.
  const kit = await kits.open(kitId).catch(() => null);
  if (!kit) return origin;

  // Release 0.2.0 kept one kit for each version number, so it may hold another version than the one that was used.
  if (kitId !== (await kits.idOf(kit))) {
    const { blockers, evaluation } = prepareSubmission(submission, kit.template);
    const answersAll = evaluation.checks.length === submission.answers.length;
    if (blockers.length > 0 || !answersAll || evaluation.result !== result) return origin;
  }
  return {
    ...origin,
    templateSha256: await kits.hashOf(kit.template),
    template: kit.template,
    sheetsSavedBy: sheetsSavedBy(kit.sheets),
  };
}
