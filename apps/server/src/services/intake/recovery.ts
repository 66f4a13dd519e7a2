import { createHash } from 'node:crypto';
import {
  hasNoDriver,
  hasNoTemplate,
  NO_TEMPLATE,
  templateIdentity,
  templateSnapshotSchema,
  type InspectionResult,
  type Submission,
  type TemplateSnapshot,
} from '@loadgate/shared';
import type { Cited } from './citations';
import type { PublishedTemplate } from '../reports/published-templates';

/**
 * Whether the inspection was made with data from before the server's last restore. That holds until a tablet has synced
 * again, and for the drafts begun until then. Without an `origin`, the inspection's start time decides.
 */
export function predatesRestore(
  { origin, startedAt }: Submission,
  { restoredAt }: Pick<Cited, 'restoredAt'>,
): boolean {
  if (restoredAt === null) return false;
  const asOf = origin ? origin.recordsAsOf : startedAt;
  return asOf === null || new Date(asOf) < new Date(restoredAt);
}

/** The result that the server gave this inspection before its last restore, if it was submitted by then. */
export function acknowledgedResult(
  submission: Submission,
  cited: Pick<Cited, 'restoredAt'>,
): InspectionResult | undefined {
  const { restoredAt } = cited;
  const madeBefore = restoredAt !== null && new Date(submission.submittedAt) < new Date(restoredAt);
  return madeBefore && predatesRestore(submission, cited) ? submission.origin?.earlierResult : undefined;
}

const hashes = new WeakMap<TemplateSnapshot, string>();

/** Parsed first, as a tablet's copy was, so that both have the same defaults. */
function hashOf(template: TemplateSnapshot): string {
  const hash =
    hashes.get(template) ??
    createHash('sha256')
      .update(templateIdentity(templateSnapshotSchema.parse(template)))
      .digest('hex');
  hashes.set(template, hash);
  return hash;
}

/** `isCopy`: the server has no such version, so the inspection keeps its own. */
export type UsedTemplate = PublishedTemplate & { isCopy?: true };

/** The version that the answers were given on. Undefined if the server lacks it and may not use the tablet's copy. */
export function templateUsed(
  submission: Submission,
  cited: Cited,
  published: PublishedTemplate | undefined,
  orgId: string,
): UsedTemplate | undefined {
  if (hasNoTemplate(submission))
    return { ...NO_TEMPLATE, orgId, branchIds: [], vehicleTypes: [], isCopy: true };
  if ((cited.templateOrgId ?? orgId) !== orgId) return undefined;
  const { origin, templateId, templateVersion } = submission;
  if (!origin || !predatesRestore(submission, cited)) return published;

  const copy = origin.template;
  const usedHash = copy ? hashOf(copy) : origin.templateSha256;
  if (published && (!usedHash || usedHash === hashOf(published))) return published;
  if (copy?.id !== templateId || copy.version !== templateVersion) return undefined;
  // The tablet offered it for this branch and truck, and nothing is left to check that against.
  return { ...copy, orgId, branchIds: [], vehicleTypes: [], isCopy: true };
}

export const citesUnknownRecord = (submission: Submission, cited: Cited): boolean =>
  [
    cited.vehicle,
    cited.carrier,
    cited.driver ?? hasNoDriver(submission),
    cited.depot,
    cited.trailer ?? !submission.trailerId,
    cited.product ?? !submission.productId,
    ...Object.values(cited.otherProducts ?? {}),
  ].some((known) => !known);
