import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';
import { findingSchema } from './inspection.types';

/** A fault that stays with one vehicle, trailer or driver, within a branch, until it is found repaired. */
export const openDefectSchema = z.object({
  branchId: idSchema,
  /** The vehicle's or driver's id. */
  holderId: idSchema,
  checkId: z.string(),
  /** The axle, compartment or item, without its unit. Empty for the whole. */
  position: z.string(),
  foundAt: instantSchema,
  /** The inspection that last saw it, with its finding and photos. */
  inspectionId: idSchema,
  carrierId: idSchema,
  lastSeenAt: instantSchema,
  finding: findingSchema,
  photoIds: z.array(idSchema),
  /** Of those photos that the server has. */
  photoPaths: z.array(z.string()),
  /** When a manager reopened its action. No earlier OK closes it. */
  reopenedAt: instantSchema.optional(),
});
export type OpenDefect = z.infer<typeof openDefectSchema>;
