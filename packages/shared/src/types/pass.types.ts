import { z } from 'zod';
import { idSchema, instantSchema } from './common.types';

/** Why a truck has no good pass, as `GET /clearance` says it. */
const NO_PASS_REASONS = ['none', 'refused', 'blocked', 'expired', 'voided', 'loaded', 'mismatch'] as const;
export type NoPassReason = (typeof NO_PASS_REASONS)[number];

/** The same in more detail, as the loading bay is told. */
export const PASS_PROBLEMS = [
  ...NO_PASS_REASONS,
  /** The truck, trailer or driver has a critical defect that no inspection has found repaired. */
  'defect',
  /** The server's result was worse than the one that the tablet issued the pass for. */
  'overruled',
  /** The truck has been cleared again since. */
  'replaced',
  /** The server was restored from a backup since. */
  'restored',
  'keyEnded',
  /** It is dated in the future, so one of the two tablets has the wrong time. */
  'clockWrong',
  /** The scanned text is not a pass. */
  'unreadable',
  'altered',
  /** Signed by another organisation, or by a tablet that this one has not heard of. */
  'unknownKey',
  'otherBranch',
] as const;
export type PassProblem = (typeof PASS_PROBLEMS)[number];

/** Permission for one combination to take one load, once. */
export const passSchema = z.object({
  inspectionId: idSchema,
  number: z.string(),
  /** The text of its QR code. Null where a tablet had no key to sign with, or looked the pass up without its code. */
  code: z.string().nullable(),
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
  /** Null where the pass is good. */
  reason: PassProblem | null;
  pass: Pass | null;
  /** The server was asked for this answer. */
  online: boolean;
  /** When the tablet last heard from the server about passes; null if never. */
  knownAsOf: string | null;
  /** When the pass was first used. */
  loadedAt: string | null;
}

const plateSchema = z.string().trim().min(1).max(100);

/** An inspection, as far as passes depend on it. */
const passVisitSchema = z.object({
  inspectionId: idSchema,
  branchId: idSchema,
  depotId: idSchema,
  productId: idSchema.nullable(),
  /** Of a load with several products. */
  otherProductIds: z.array(idSchema).optional(),
  plate: z.string(),
  trailerPlate: z.string().nullable(),
  /** The ids of the vehicle and any trailer. */
  unitIds: z.array(idSchema),
  /** Null where only the code is known, since a code names no driver. */
  driverId: idSchema.nullable(),
  at: instantSchema,
  /** Null until the server has it. */
  receivedAt: instantSchema.nullable(),
  refused: z.boolean(),
  voidedAt: instantSchema.nullable(),
  pass: passSchema
    .pick({ issuedAt: true, validUntil: true, productName: true, orderNumber: true })
    .extend({
      keyId: z.string().nullable(),
      overruled: z.boolean(),
      /** When a critical defect was found that held the pass back, and was then closed with no recheck. */
      uncheckedDefectAt: instantSchema.optional(),
    })
    .nullable(),
});
export type PassVisit = z.infer<typeof passVisitSchema>;

/** A marking of a pass as loaded. It names the truck, since it can reach the server before the inspection does. */
export const loadingSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  branchId: idSchema,
  depotId: idSchema,
  plate: plateSchema,
  trailerPlate: plateSchema.nullable(),
  loadedAt: instantSchema,
});
export type Loading = z.infer<typeof loadingSchema>;

/** A vehicle, with its plate, or a driver. */
const holderSchema = z.object({ holderId: idSchema, plate: z.string().nullable() });

/** What ends passes apart from inspections and loadings. */
const passEndingsSchema = z.object({
  /** Each is a moment at which a vehicle or driver was blocked. `inForce` marks the present one. */
  blocks: z.array(holderSchema.extend({ at: instantSchema, inForce: z.boolean().optional() })),
  /** The public keys that sign the organisation's codes, in hexadecimal. */
  keys: z.array(z.object({ id: z.string(), publicKey: z.string(), endedAt: instantSchema.nullable() })),
  restoredAt: instantSchema.nullable(),
});
export type PassEndings = z.infer<typeof passEndingsSchema>;
export type PassKey = PassEndings['keys'][number];

/** All that the rule of passes decides by, within one branch. */
export const passKnowledgeSchema = passEndingsSchema.extend({
  visits: z.array(passVisitSchema),
  loadings: z.array(loadingSchema),
  /** The open critical defects, each with the inspection that last saw it. */
  defects: z.array(
    holderSchema.extend({
      inspectionId: idSchema,
      foundAt: instantSchema,
      reopenedAt: instantSchema.optional(),
    }),
  ),
});
export type PassKnowledge = z.infer<typeof passKnowledgeSchema>;

/** Names a pass by its inspection, its number or a plate. A scanned code also gives its plates and time. */
export const passLookupSchema = z.object({
  branchId: idSchema,
  inspectionId: idSchema.optional(),
  number: z.string().max(20).optional(),
  plate: plateSchema.optional(),
  trailerPlate: plateSchema.optional(),
  issuedAt: instantSchema.optional(),
  validUntil: instantSchema.optional(),
});
export type PassLookup = z.infer<typeof passLookupSchema>;

export const passPageSchema = passKnowledgeSchema.pick({ visits: true, loadings: true }).extend({
  /** Whole, and only where they have changed since the cursor. */
  endings: passEndingsSchema.optional(),
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
});
export type PassPage = z.infer<typeof passPageSchema>;

export const clearanceQuerySchema = z.object({
  plate: plateSchema,
  trailerPlate: z.string().max(100).optional(),
  productId: idSchema.optional(),
  depotId: idSchema.optional(),
});
export type ClearanceQuery = z.infer<typeof clearanceQuerySchema>;

export const clearanceSchema = z.object({
  cleared: z.boolean(),
  reason: z.enum(NO_PASS_REASONS).nullable(),
  /** The reason in more detail. Later releases may add values. */
  detail: z.string().nullable(),
  inspectionId: idSchema.nullable(),
  passNumber: z.string().nullable(),
  validUntil: instantSchema.nullable(),
  plate: z.string().nullable(),
  trailerPlate: z.string().nullable(),
  productId: idSchema.nullable(),
  otherProductIds: z.array(idSchema).optional(),
  depotId: idSchema.nullable(),
});
export type Clearance = z.infer<typeof clearanceSchema>;
