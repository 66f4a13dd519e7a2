import type {
  DocumentType,
  HazardClass,
  FieldChanges,
  HeldDocument,
  LocalizedText,
  RecordChange,
  VehicleType,
  OwnField,
  OwnValues,
} from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, syncedColumns } from './columns';

const masterColumns = () => ({
  ...syncedColumns(),
  /** On the tombstone of a duplicate: the record that replaced it. */
  mergedIntoId: uuid(),
  /** The plate or name without case, accents or punctuation. */
  sortKey: text().notNull(),
  /** All that a search looks through, as search keys. */
  searchText: text().notNull(),
});
const archived = () => boolean().notNull();
const documents = () => jsonb().$type<HeldDocument[]>().notNull();
const ownValues = () => jsonb().$type<OwnValues>().notNull().default({});
const gateColumns = () => ({ blockedReason: text(), provisional: boolean().notNull() });

export const carriers = pgTable(
  'carriers',
  {
    ...masterColumns(),
    name: text().notNull(),
    ownFleet: boolean().notNull(),
    alertEmails: text().array().notNull(),
    phone: text().notNull(),
    fields: ownValues(),
    documents: documents(),
    active: boolean().notNull(),
  },
  (table) => [index('carriers_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...masterColumns(),
    carrierId: uuid().notNull(),
    plate: text().notNull(),
    plateKey: text().notNull(),
    type: text().$type<VehicleType>().notNull(),
    fleetNumber: text().notNull(),
    capacityLitres: doublePrecision(),
    permittedMassKg: doublePrecision(),
    axles: integer(),
    compartments: integer(),
    compartmentLitres: jsonb().$type<number[]>(),
    usualTrailerId: uuid(),
    usualDriverId: uuid(),
    fields: ownValues(),
    documents: documents(),
    ...gateColumns(),
    archived: archived(),
  },
  (table) => [
    // Not unique: vehicles saved before their spellings counted as one plate stay until a manager merges them.
    index('vehicles_plate')
      .on(table.orgId, table.plateKey)
      .where(sql`deleted_at is null`),
    index('vehicles_order').on(table.orgId, table.sortKey, table.id),
    index('vehicles_merged')
      .on(table.mergedIntoId)
      .where(sql`merged_into_id is not null`),
    index('vehicles_changes').on(table.orgId, table.changeNumber, table.id),
  ],
);

export const drivers = pgTable(
  'drivers',
  {
    ...masterColumns(),
    carrierId: uuid().notNull(),
    fullName: text().notNull(),
    licenceNo: text().notNull(),
    licenceExpiry: date().notNull(),
    fields: ownValues(),
    documents: documents(),
    ...gateColumns(),
    archived: archived(),
  },
  (table) => [
    index('drivers_order').on(table.orgId, table.sortKey, table.id),
    index('drivers_blocked')
      .on(table.orgId)
      .where(sql`blocked_reason is not null and deleted_at is null`),
    index('drivers_merged')
      .on(table.mergedIntoId)
      .where(sql`merged_into_id is not null`),
    index('drivers_changes').on(table.orgId, table.changeNumber, table.id),
  ],
);

export const depots = pgTable(
  'depots',
  {
    ...masterColumns(),
    branchId: uuid().notNull(),
    /** The tablets of these branches are told to forget it. */
    formerBranchIds: uuid().array().notNull().default([]),
    name: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    archived: archived(),
  },
  (table) => [index('depots_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const products = pgTable(
  'products',
  {
    ...masterColumns(),
    name: text().notNull(),
    unNumber: text().notNull(),
    hazardClass: text().$type<HazardClass>(),
    densityKgPerLitre: doublePrecision(),
    fields: ownValues(),
    archived: archived(),
  },
  (table) => [index('products_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const documentTypes = pgTable(
  'document_types',
  {
    ...masterColumns(),
    name: jsonb().$type<LocalizedText>().notNull(),
    appliesTo: text().array().$type<DocumentType['appliesTo']>().notNull(),
    warningDays: integer().notNull(),
    whenExpired: text().$type<DocumentType['whenExpired']>().notNull(),
    whenMissing: text().$type<DocumentType['whenMissing']>().notNull(),
    onlyWhereAsked: boolean().notNull().default(false),
    archived: archived(),
  },
  (table) => [index('document_types_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const ownFields = pgTable(
  'own_fields',
  {
    ...syncedColumns(),
    kind: text().$type<OwnField['kind']>().notNull(),
    key: text().notNull(),
    label: jsonb().$type<LocalizedText>().notNull(),
    type: text().$type<OwnField['type']>().notNull(),
    unit: text().notNull(),
    choices: jsonb().$type<OwnField['choices']>().notNull(),
    position: doublePrecision().notNull(),
    inList: boolean().notNull(),
    archived: archived(),
  },
  (table) => [index('own_fields_changes').on(table.orgId, table.changeNumber, table.id)],
);

/** Who changed what and when: one row for each revision of a record of any kind. */
export const recordChanges = pgTable(
  'record_changes',
  {
    recordId: uuid().notNull(),
    /** An id is the client's to choose, so it is unique only within its kind. */
    kind: text().notNull(),
    revision: integer().notNull(),
    event: text().$type<RecordChange['event']>().notNull(),
    source: text().$type<RecordChange['source']>().notNull(),
    authorId: uuid().notNull(),
    at: instant().notNull(),
    changes: jsonb().$type<FieldChanges>().notNull(),
    mergedName: text(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.kind, table.revision] })],
);
