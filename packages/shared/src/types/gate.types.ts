import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';
import { findingSchema } from './inspection.types';
import { loadingSchema, PASS_PROBLEMS } from './pass.types';

const truckSchema = z.object({
  inspectionId: idSchema,
  depotId: idSchema,
  plate: z.string(),
  trailerPlate: z.string().nullable(),
});

const clearedTruckSchema = truckSchema.extend({
  passNumber: z.string(),
  productName: z.string().nullable(),
  validUntil: instantSchema,
});
export type ClearedTruck = z.infer<typeof clearedTruckSchema>;

const refusedTruckSchema = truckSchema.extend({
  carrierName: z.string(),
  refusedAt: instantSchema,
  /** The critical ones. */
  findings: z.array(findingSchema),
});
export type RefusedTruck = z.infer<typeof refusedTruckSchema>;

const gateLoadingSchema = loadingSchema.extend({
  byName: z.string(),
  /** Why its pass was not good: `loaded` where it had been used already. */
  problem: z.enum(PASS_PROBLEMS).nullable(),
});
export type GateLoading = z.infer<typeof gateLoadingSchema>;

/** What stands at the gates of one branch's depots. */
export const gateBoardSchema = z.object({
  /** The pass that ends soonest comes first. */
  cleared: z.array(clearedTruckSchema),
  refused: z.array(refusedTruckSchema),
  /** Today, by the branch's clock. */
  loaded: z.array(gateLoadingSchema),
  /** Loadings with a problem that no manager has acknowledged, of any day and in all of the caller's branches. */
  unacknowledged: z.array(gateLoadingSchema),
});
export type GateBoard = z.infer<typeof gateBoardSchema>;
