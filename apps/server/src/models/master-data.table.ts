import type { DocumentType, HazardClass, HeldDocument, LocalizedText, VehicleType } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { syncedColumns } from './columns';

const masterColumns = () => ({
  ...syncedColumns(),
  /** On the tombstone of a duplicate: the record that replaced it. */
  mergedIntoId: uuid(),
});
const archived = () => boolean().notNull();
const documents = () => jsonb().$type<HeldDocument[]>().notNull();
const gateColumns = () => ({ blockedReason: text(), provisional: boolean().notNull() });

export const carriers = pgTable(
  'carriers',
  {
    ...masterColumns(),
    name: text().notNull(),
    ownFleet: boolean().notNull(),
    alertEmails: text().array().notNull(),
    phone: text().notNull(),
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
    usualTrailerId: uuid(),
    usualDriverId: uuid(),
    documents: documents(),
    ...gateColumns(),
    archived: archived(),
  },
  (table) => [
    uniqueIndex('vehicles_plate')
      .on(table.orgId, table.plateKey)
      .where(sql`deleted_at is null`),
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
    documents: documents(),
    ...gateColumns(),
    archived: archived(),
  },
  (table) => [index('drivers_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const depots = pgTable(
  'depots',
  {
    ...masterColumns(),
    branchId: uuid().notNull(),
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
    archived: archived(),
  },
  (table) => [index('document_types_changes').on(table.orgId, table.changeNumber, table.id)],
);
