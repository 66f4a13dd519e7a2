import type { HazardClass, LocalizedText, Section, VehicleType } from '@loadgate/shared';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, syncedColumns } from './columns';

export const templates = pgTable(
  'templates',
  {
    ...syncedColumns(),
    /** The draft, if it is above `publishedVersion`. */
    latestVersion: integer().notNull(),
    publishedVersion: integer(),
    archived: boolean().notNull(),
    /** The revision at which a draft was last discarded. */
    discardedRevision: integer(),
  },
  (table) => [index('templates_changes').on(table.orgId, table.changeNumber, table.id)],
);

/** A row with `publishedAt` never changes again. */
export const templateVersions = pgTable(
  'template_versions',
  {
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
    version: integer().notNull(),
    name: text().notNull(),
    sections: jsonb().$type<Section[]>().notNull(),
    vehicleTypes: text().array().$type<VehicleType[]>().notNull(),
    branchIds: uuid().array().notNull(),
    hazardClasses: text().array().$type<HazardClass[]>().notNull().default([]),
    productIds: uuid().array().notNull().default([]),
    validMinutes: integer(),
    /** Each point's check, by point id. Null in a draft. */
    checkIds: jsonb().$type<Record<string, string>>(),
    publishedAt: instant(),
    publishedBy: uuid(),
    /** Kept beside the sections, so that lists need not read them. */
    pointCount: integer().notNull().default(0),
    criticalCount: integer().notNull().default(0),
    /** Published by release 0.2.0 or earlier, whose apps had no limit on answers or signatures. */
    predatesLimits: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.version] })],
);

/** Each wording that a point was published with, and the check that it was given. A point that stays as it was adds no row. */
export const checkedPoints = pgTable(
  'checked_points',
  {
    orgId: uuid().notNull(),
    templateId: uuid().notNull(),
    version: integer().notNull(),
    pointId: text().notNull(),
    position: integer().notNull(),
    publishedAt: instant().notNull(),
    label: jsonb().$type<LocalizedText>().notNull(),
    checkId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.templateId, table.version, table.pointId] })],
);
