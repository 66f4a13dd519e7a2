import {
  evaluateInspection,
  observe,
  withCheckIds,
  type Combination,
  type Observed,
  type TemplateSnapshot,
} from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../database/connection';
import type { InspectionContent } from '../../models/inspections.table';
import { isoInstant } from '../master-data/record-store';
import { loadPublishedTemplate } from '../reports/published-templates';
import { found } from '../support/request-error';

/** What an inspection says about defects, and who says it. */
export type Visit = Observed & { inspectorName: string };

export type VisitRow = Combination & {
  id: string;
  orgId: string;
  branchId: string;
  carrierId: string;
  at: string;
  templateId: string;
  templateVersion: number;
  content: InspectionContent;
};

/** Reports are read this many at a time, since each may be megabytes. */
export const VISITS_AT_ONCE = 32;

/** The columns of a `VisitRow`, from rows of `inspections` that are called `visit`. */
export const visitColumns = sql`visit.id, visit.org_id as "orgId", visit.branch_id as "branchId",
  visit.carrier_id as "carrierId", visit.vehicle_id as "vehicleId", visit.trailer_id as "trailerId",
  visit.driver_id as "driverId", ${isoInstant(sql`visit.effective_at`)} as at,
  visit.template_id as "templateId", visit.template_version as "templateVersion",
  (select content from inspection_contents where inspection_id = visit.id) as content`;

export type ReadVisit = (row: VisitRow) => Promise<Visit>;

/** Reads stored reports as intake read them. It remembers templates, so keep it for one transaction only. */
export function visitReader(tx: Db): ReadVisit {
  const templates = new LRUCache<string, TemplateSnapshot, VisitRow>({
    max: 50,
    fetchMethod: (_key, _stale, { context }) =>
      loadPublishedTemplate(tx, context.templateId, context.templateVersion),
  });
  return async (row) => {
    const { content, templateId, templateVersion } = row;
    const template =
      content.template ?? found(await templates.fetch(`${templateId} ${templateVersion}`, { context: row }));
    const { checks } = evaluateInspection({ ...content, template });
    const findings = withCheckIds(template, content.findings);
    const observed = observe({ ...row, checks, findings, rechecks: content.rechecks });
    return { ...observed, inspectorName: content.inspectorName };
  };
}
