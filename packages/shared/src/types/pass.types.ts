import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';

/** Why a truck has no good pass. */
export const NO_PASS_REASONS = [
  'none',
  'refused',
  'blocked',
  'expired',
  'voided',
  'loaded',
  'mismatch',
] as const;
export type NoPassReason = (typeof NO_PASS_REASONS)[number];

/** Permission for one combination to load one product, once. */
export const passSchema = z.object({
  inspectionId: idSchema,
  number: z.string(),
  /** The text of its QR code. */
  code: z.string(),
  branchId: idSchema,
  depotId: idSchema,
  plate: z.string(),
  trailerPlate: z.string().nullable(),
  productName: z.string().nullable(),
  orderNumber: z.string().nullable(),
  issuedAt: instantSchema,
  validUntil: instantSchema,
});
export type Pass = z.infer<typeof passSchema>;

/** The answer at the loading bay. */
export interface PassCheck {
  /** Null where the pass is good. The last three are about a scanned code. */
  reason: NoPassReason | 'unreadable' | 'altered' | 'unknownKey' | null;
  pass: Pass | null;
  /** When the tablet last heard from the server about passes; null if never. */
  knownAsOf: string | null;
}
