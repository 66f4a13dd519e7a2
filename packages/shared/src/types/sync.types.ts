import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';
import { openDefectSchema } from './sighting.types';
import { lastReadingSchema } from './facts.types';
import { findingSchema, resultSchema } from './inspection.types';
import {
  carrierSchema,
  depotSchema,
  documentTypeSchema,
  driverSchema,
  productSchema,
  vehicleSchema,
} from './master-data.types';
import { voidedSchema } from './report.types';
import { sheetSchema } from './sheet.types';
import { templateSchema } from './template.types';
import { ownFieldSchema } from './own-field.types';

export const syncQuerySchema = z.object({
  branchId: idSchema,
  /** An opaque cursor from an earlier reply; empty for everything. */
  since: z.string().max(500).optional(),
  /** About how many records a page holds. */
  limit: z.coerce.number<number>().int().min(1).max(5000).optional(),
});

const progressShape = {
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor was not this server's, as after a restore: the reply starts over, and so must the cache. */
  reset: z.boolean(),
};

/** Archived records come too, flagged. A template is its newest published version. */
export const masterRecordsSchema = z.object({
  vehicles: z.array(vehicleSchema),
  carriers: z.array(carrierSchema),
  depots: z.array(depotSchema),
  drivers: z.array(driverSchema),
  products: z.array(productSchema),
  documentTypes: z.array(documentTypeSchema),
  templates: z.array(templateSchema),
  sheets: z.array(sheetSchema),
  ownFields: z.array(ownFieldSchema),
});
export type MasterRecords = z.infer<typeof masterRecordsSchema>;
export const syncEntitySchema = masterRecordsSchema.keyof();
export type SyncEntity = z.infer<typeof syncEntitySchema>;

/** A record that the caller cannot read in full. The last three fields say where a template would be offered. */
const unreadableRecordSchema = z.object({
  entity: syncEntitySchema,
  id: idSchema,
  name: z.record(z.string(), z.string()),
  /** As it came, so that a later version of the app can tell that it would now read it. */
  record: z.unknown().optional(),
  archived: z.boolean(),
  branchIds: z.array(z.string()),
  vehicleTypes: z.array(z.string()),
});
export type UnreadableRecord = z.infer<typeof unreadableRecordSchema>;

export const masterPageSchema = masterRecordsSchema.extend({
  ownFields: masterRecordsSchema.shape.ownFields.default([]),
  removed: z.array(z.object({ entity: syncEntitySchema, id: idSchema, mergedIntoId: idSchema.optional() })),
  /** Each is also in `removed`, or in its own list as a stand-in that clears no truck. */
  unreadable: z.array(unreadableRecordSchema).default([]),
  serverTime: instantSchema,
  ...progressShape,
});
export type MasterPage = z.infer<typeof masterPageSchema>;

/** A vehicle's last result and open defects in the user's branches. `id` is the vehicle's. */
export const vehicleHistorySchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  submittedAt: instantSchema,
  result: resultSchema,
  openDefects: z.array(findingSchema),
  /** Its last odometer readings, where it has any. */
  readings: z.array(lastReadingSchema.omit({ unit: true }).extend({ inspectionId: idSchema })).optional(),
});
export type VehicleHistory = z.infer<typeof vehicleHistorySchema>;

export const historyPageSchema = z.object({
  items: z.array(vehicleHistorySchema),
  /** Each ends what was known of its vehicles. Those that have another inspection are then among the items. */
  voided: z
    .array(
      z.object({ id: idSchema, vehicleId: idSchema, trailerId: idSchema.nullable(), voided: voidedSchema }),
    )
    .optional(),
  ...progressShape,
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** Each item replaces all that was known of one vehicle's or driver's open defects in the branch. `id` is theirs. */
export const defectChangesSchema = z.object({
  items: z.array(z.object({ id: idSchema, defects: z.array(openDefectSchema) })),
  ...progressShape,
});
export type DefectChanges = z.infer<typeof defectChangesSchema>;
