import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  localizedTextSchema,
  pageOf,
  pageQuerySchema,
  queryFlagSchema,
  type storedShape,
} from './common.types';
import type { FieldDescriptor } from './field.types';
import {
  carrierFieldsSchema,
  depotFieldsSchema,
  documentTypeFieldsSchema,
  driverFieldsSchema,
  MASTER_KINDS,
  productFieldsSchema,
  vehicleFieldsSchema,
  vehicleTypeSchema,
  type Carrier,
  type Depot,
  type DocumentType,
  type Driver,
  type Product,
  type Vehicle,
} from './master-data.types';

export const RECORD_KINDS = [...MASTER_KINDS, 'documentTypes'] as const;
export const recordKindSchema = z.enum(RECORD_KINDS);
export type RecordKind = z.infer<typeof recordKindSchema>;

export interface RecordOf {
  vehicles: Vehicle;
  carriers: Carrier;
  drivers: Driver;
  depots: Depot;
  products: Product;
  documentTypes: DocumentType;
}
export type MasterRecord = RecordOf[RecordKind];

type Fields = { [Kind in RecordKind]: Omit<RecordOf[Kind], keyof typeof storedShape> };
/** What a manager can set on a record. */
export type FieldsOf<Kind extends RecordKind> = Fields[Kind];
export type RecordField = { [Kind in RecordKind]: keyof Fields[Kind] }[RecordKind];
export type MasterField = FieldDescriptor & { key: RecordField };
/** Values by field, such as a patch or a form holds. It does not tell the kind, so pass that beside it. */
export type AnyFields = {
  [Field in RecordField]?: Extract<Required<MasterRecord>, Record<Field, unknown>>[Field];
};

export const RECORD_FIELDS = {
  vehicles: vehicleFieldsSchema,
  carriers: carrierFieldsSchema,
  drivers: driverFieldsSchema,
  depots: depotFieldsSchema,
  products: productFieldsSchema,
  documentTypes: documentTypeFieldsSchema,
};

export const RECORD_SORTS = ['name', 'carrier', 'type', 'licenceExpiry', 'updatedAt'] as const;

/** A filter or sort that a kind has no field for is ignored. */
export const recordQuerySchema = pageQuerySchema.extend({
  /** Every word must be found, whatever the case, accents, spaces or dashes. */
  search: z.string().max(100).optional(),
  archived: queryFlagSchema.optional(),
  blocked: queryFlagSchema.optional(),
  provisional: queryFlagSchema.optional(),
  ownFleet: queryFlagSchema.optional(),
  carrierId: idSchema.optional(),
  branchId: idSchema.optional(),
  type: vehicleTypeSchema.optional(),
  /** Only what can be drawn behind a vehicle. */
  towed: queryFlagSchema.optional(),
  /** Only vehicles whose plate another vehicle has too. */
  duplicated: queryFlagSchema.optional(),
  sort: z.enum(RECORD_SORTS).default('name'),
  descending: queryFlagSchema.default(false),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;

/** The plate or name behind each id that a reply cites. */
export const namesSchema = z.record(z.string(), z.string());
export type Names = z.infer<typeof namesSchema>;

/** `total` comes with the first page only. */
export const recordPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ total: z.int().optional(), names: namesSchema.optional() });

export const fieldChangesSchema = z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() }));
export type FieldChanges = z.infer<typeof fieldChangesSchema>;

export const recordChangeSchema = z.object({
  revision: z.int(),
  event: z.enum(['created', 'changed', 'deleted']),
  source: z.enum(['edit', 'import', 'gate', 'merge']),
  authorName: z.string(),
  at: instantSchema,
  changes: fieldChangesSchema,
  /** The plate or name of the duplicate that a merge absorbed. */
  mergedName: z.string().nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const RECORD_USERS = ['inspections', 'vehicles', 'drivers', 'carriers', 'users'] as const;

/** How many of each cite a record. Those with none are left out. */
export const recordUsesSchema = z.partialRecord(z.enum(RECORD_USERS), z.int());
export type RecordUses = z.infer<typeof recordUsesSchema>;

export const bulkActionSchema = z.object({
  action: z.enum(['archive', 'restore', 'approve']),
  ids: z.array(idSchema).min(1).max(10_000),
});
export type BulkAction = z.infer<typeof bulkActionSchema>;

export const mergeRequestSchema = z.object({
  intoId: idSchema,
  /** The revisions that the manager compared. */
  revision: z.int().optional(),
  intoRevision: z.int().optional(),
  /** Where two dates differ the earlier is kept, except for these: document type ids, or `licenceExpiry`. */
  laterDates: z.array(z.string().max(40)).max(101).default([]),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const DUE_STATES = ['expired', 'expiring', 'missing'] as const;
const dueStateSchema = z.enum(DUE_STATES);
export type DueState = z.infer<typeof dueStateSchema>;
const holderKindSchema = z.enum(['vehicles', 'drivers', 'carriers']);

/** Dates are judged by today in this branch's time zone; by default, in that of the user's first branch. */
export const dueDayQuerySchema = z.object({ branchId: idSchema.optional() });

export const dueQuerySchema = pageQuerySchema.extend({
  ...dueDayQuerySchema.shape,
  state: dueStateSchema.default('expired'),
  search: z.string().max(100).optional(),
  carrierId: idSchema.optional(),
});
export type DueQuery = z.infer<typeof dueQuerySchema>;

export const dueDocumentSchema = z.object({
  kind: holderKindSchema,
  holderId: idSchema,
  holderName: z.string(),
  carrierName: z.string(),
  /** Null for a driving licence. */
  typeId: idSchema.nullable(),
  name: localizedTextSchema,
  expiresOn: calendarDateSchema.nullable(),
  /** Whether it gives "Do not load", now or once it has expired. */
  refuses: z.boolean(),
  /** Whether it counts only on templates that ask for it. */
  onlyWhereAsked: z.boolean().default(false),
});
export type DueDocument = z.infer<typeof dueDocumentSchema>;

export const recordOverviewSchema = z.object({
  /** Records in use, archived ones aside. */
  counts: z.record(recordKindSchema, z.int()),
  provisional: z.object({ vehicles: z.int(), drivers: z.int() }),
  /** Plates that more than one vehicle has. */
  duplicatePlates: z.int(),
  documents: z.record(dueStateSchema, z.int()),
});
export type RecordOverview = z.infer<typeof recordOverviewSchema>;
