import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, longTextSchema, storedShape } from './common.types';
import { findingSchema } from './inspection.types';
import { reportFileSchema } from './report.types';

export const ACTION_KINDS = ['corrective', 'preventive'] as const;
export const actionKindSchema = z.enum(ACTION_KINDS);
export const ACTION_STATUSES = ['open', 'inProgress', 'done', 'verified'] as const;
export const actionStatusSchema = z.enum(ACTION_STATUSES);
export type ActionStatus = z.infer<typeof actionStatusSchema>;

export const actionFieldsSchema = z.object({
  kind: actionKindSchema.default('preventive'),
  ownerId: idSchema.nullable().default(null),
  dueDate: calendarDateSchema.nullable().default(null),
  status: actionStatusSchema.default('open'),
  note: longTextSchema.default(''),
});
export type ActionFields = z.infer<typeof actionFieldsSchema>;

export const newActionSchema = actionFieldsSchema.extend({
  inspectionId: idSchema,
  pointId: z.string().max(100).nullable().default(null),
});

/** The OK that closed an action's defect. Where it is in another carrier's report, a carrier user gets only who and when. */
const repairSchema = z.object({
  at: instantSchema,
  byName: z.string(),
  inspectionId: idSchema.nullable(),
  comment: z.string(),
  photos: z.array(reportFileSchema),
});

export const actionSchema = newActionSchema.extend({
  ...storedShape,
  branchId: idSchema,
  carrierId: idSchema,
  createdAt: instantSchema,
  /** The NOK that it answers; none for an action about the whole inspection. */
  finding: findingSchema.nullable(),
  repair: repairSchema.nullish(),
  overdue: z.boolean(),
  ownerName: z.string().nullable(),
  plate: z.string(),
  carrierName: z.string(),
});
export type CorrectiveAction = z.infer<typeof actionSchema>;
