import { z } from 'zod';
import { idSchema, instantSchema, queryFlagSchema } from './common.types';
import { stopSchema } from './inspection.types';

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
  /** Its report has been voided since. */
  voided: z.boolean().optional(),
  /** Why the truck was turned away, if it was. */
  stopped: stopSchema.nullish(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The first message on `/live`. A token in the address would end up in proxies' logs. */
export const liveHelloSchema = z.object({ accessToken: z.string() });

/** `changed` events go only to those who ask, so a program that expects only alerts gets only those. */
export const liveQuerySchema = z.object({ changes: queryFlagSchema.default(false) });

/** What to fetch again: `/sync/master`, `/me`, `/sync/defects` or `/sync/passes`. */
const liveChangeSchema = z.enum(['masterData', 'profile', 'defects', 'passes']);
export type LiveChange = z.infer<typeof liveChangeSchema>;

/** 4000 plus the HTTP status that a request would get; 1012 asks the app to reconnect and refetch. */
export const LIVE_CLOSE_CODES = {
  malformed: 4400,
  notSignedIn: 4401,
  disabled: 4403,
  overloaded: 4503,
  reconnect: 1012,
};

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('alert'), alert: alertSchema }),
  z.object({ type: z.literal('changed'), what: liveChangeSchema }),
  z.object({ type: z.literal('voided'), inspectionId: idSchema, plate: z.string() }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
