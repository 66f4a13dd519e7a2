import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';
import { resultSchema } from './inspection.types';
import { plateSchema } from './master-data.types';

/** An inspection that waits on a tablet because its author is signed out, disabled or in another branch. */
export const stuckInspectionFieldsSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  inspectorId: idSchema,
  plate: plateSchema,
  result: resultSchema,
  submittedAt: instantSchema,
});
export type StuckInspectionFields = z.infer<typeof stuckInspectionFieldsSchema>;

export const stuckInspectionSchema = stuckInspectionFieldsSchema.extend({ inspectorName: z.string() });
