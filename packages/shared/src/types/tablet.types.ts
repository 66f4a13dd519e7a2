import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';

export const MOST_OPEN_PLATES = 20;

/** What a device says of itself whenever it reads `/me`. */
export const tabletStatusSchema = z.object({
  tabletId: idSchema.optional(),
  branchId: idSchema.optional(),
  /** How many inspections and loadings it has yet to send, and since when. */
  waiting: z.coerce.number<number>().int().min(0).max(1_000_000).optional(),
  waitingSince: instantSchema.optional(),
  /** When it was last used at the gate. */
  usedAt: instantSchema.optional(),
  /** The `plateKey`s of the trucks that are being inspected on it, separated by commas. */
  open: z.string().max(2000).optional(),
});
export type TabletStatus = z.infer<typeof tabletStatusSchema>;

/** `unused`: staff have signed in on it but never worked at the gate, as on a desk's browser. */
const tabletStateSchema = z.enum(['inUse', 'silent', 'retired', 'keyEnded', 'unused']);
export type TabletState = z.infer<typeof tabletStateSchema>;

export const tabletSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  state: tabletStateSchema,
  lastContactAt: instantSchema,
  /** The rest is as of that contact. */
  userName: z.string(),
  waiting: z.int(),
  waitingSince: instantSchema.nullable(),
});
export type Tablet = z.infer<typeof tabletSchema>;

/** Tells tablets apart in lists, and is shown on the tablet itself. */
export const tabletCode = (id: string) => id.slice(-4).toUpperCase();
