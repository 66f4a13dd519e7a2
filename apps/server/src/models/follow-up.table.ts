import type {
  ActionStatus,
  AlertKind,
  CorrectiveAction,
  Finding,
  InspectionResult,
  Stop,
} from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { boolean, date, index, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import { ownerColumns } from './inspections.table';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    ...ownerColumns(),
    inspectionId: uuid().notNull().unique(),
    kind: text().$type<AlertKind>().notNull(),
    createdAt: instant().notNull(),
    recipients: text().array().notNull(),
    /** Why the truck was turned away, if it was. */
    stopped: jsonb().$type<Stop>(),
    /** What the mail server answered, by address. One that is absent has had no answer. */
    mailOutcomes: jsonb().$type<Record<string, 'sent' | 'noSuchAddress'>>().notNull().default({}),
    acknowledgedBy: uuid(),
    acknowledgedAt: instant(),
  },
  (table) => [
    index('alerts_newest').on(table.orgId, table.createdAt, table.id),
    index('alerts_branch').on(table.branchId, table.createdAt),
    index('alerts_carrier').on(table.carrierId, table.createdAt),
    index('alerts_open')
      .on(table.orgId, table.branchId, table.carrierId)
      .where(sql`acknowledged_at is null`),
  ],
);

/** The OK that closed a defect. */
export interface StoredRepair {
  inspectionId: string;
  at: string;
  byName: string;
  comment: string;
  photoIds: string[];
}

export const actions = pgTable(
  'actions',
  {
    ...recordColumns(),
    ...ownerColumns(),
    inspectionId: uuid().notNull(),
    pointId: text(),
    finding: json().$type<Finding>(),
    /** Raised by a NOK on receipt, not by a manager. */
    automatic: boolean().notNull(),
    kind: text().$type<CorrectiveAction['kind']>().notNull(),
    status: text().$type<ActionStatus>().notNull(),
    ownerId: uuid(),
    dueDate: date(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    repair: jsonb().$type<StoredRepair>(),
    /** Set when its report is voided. It is then neither listed nor counted. */
    withdrawnAt: instant(),
  },
  (table) => [
    index('actions_newest').on(table.orgId, table.createdAt, table.id),
    index('actions_carrier').on(table.carrierId, table.createdAt),
    index('actions_inspection').on(table.inspectionId),
    index('actions_counts')
      .on(table.orgId, table.status, table.kind, table.branchId, table.dueDate)
      .where(sql`withdrawn_at is null`),
  ],
);

/** What tablets have said that they hold and cannot send. */
export const stuckInspections = pgTable(
  'stuck_inspections',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    inspectorId: uuid().notNull(),
    plate: text().notNull(),
    result: text().$type<InspectionResult>().notNull(),
    submittedAt: instant().notNull(),
    notedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
