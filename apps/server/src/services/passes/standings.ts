import { DEFAULT_VALID_MINUTES, judgePasses } from '@loadgate/shared';
import { and, eq, gte, max } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { loadings } from '../../models/passes.table';
import { templates, templateVersions } from '../../models/templates.table';
import { circumstancesOf, inBranch, selectLoadings, subjectOf, type Branch } from './pass-knowledge';
import { selectVisits } from './pass-visits';

const DAY_MS = 86_400_000;

/** The start of "recent": a midnight, at least a day before the oldest pass that could still be good was issued. */
export async function recentSince(db: Db, orgId: string): Promise<Date> {
  const [longest] = await db
    .select({ minutes: max(templateVersions.validMinutes) })
    .from(templates)
    .innerJoin(templateVersions, eq(templateVersions.templateId, templates.id))
    .where(eq(templates.orgId, orgId));
  const oldest = Date.now() - Math.max(longest?.minutes ?? 0, DEFAULT_VALID_MINUTES) * 60_000 - DAY_MS;
  return new Date(oldest - (oldest % DAY_MS));
}

/** A branch's recent inspections, each with why it has no good pass, and its loadings, each with what was wrong. */
export async function branchStandings(db: Db, branch: Branch) {
  const from = await recentSince(db, branch.orgId);
  const visits = await selectVisits(db, and(inBranch(branch), gte(inspections.effectiveAt, from)));
  const marked = await selectLoadings(
    db,
    and(
      eq(loadings.orgId, branch.orgId),
      eq(loadings.branchId, branch.branchId),
      gte(loadings.loadedAt, from),
    ),
  );
  const circumstances = await circumstancesOf(db, branch, visits.map(subjectOf), from);
  const judge = judgePasses({ visits, loadings: marked, ...circumstances });
  const now = Date.now();
  return {
    visits: visits.map((visit) => ({ ...visit, reason: judge.problemWith(visit, now) })),
    // A refusal from before a loading may have arrived after it.
    loadings: marked.map((loading) => ({
      ...loading,
      problem: loading.problem ?? judge.problemOfLoading(loading),
    })),
  };
}
