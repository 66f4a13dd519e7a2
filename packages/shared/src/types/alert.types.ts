import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';

export const alertKindSchema = z.enum(['nonConformity', 'refused']);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  branchId: idSchema,
  carrierId: idSchema,
  kind: alertKindSchema,
  createdAt: instantSchema,
  /** The carrier's alert addresses when the alert was raised. */
  recipients: z.array(z.string()),
  acknowledgedBy: idSchema.nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: instantSchema.nullable(),
  plate: z.string(),
  carrierName: z.string(),
  depotName: z.string(),
  findingCount: z.int(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The first message on `/live`. A token in the address would end up in proxies' logs. */
export const liveHelloSchema = z.object({ accessToken: z.string() });

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('alert'), alert: alertSchema }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
