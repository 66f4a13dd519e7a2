import { z } from 'zod';
import { answerSchema, faultSubjectSchema, instanceSchema } from './answer.types';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  localizedTextSchema,
  longitudeSchema,
  longTextSchema,
  shortTextSchema,
} from './common.types';
import { byCompartment, factsSchema, HOLDERS } from './facts.types';
import { LIMITS } from './limits';
import { templateSnapshotSchema } from './template.types';

export * from './answer.types';

/** From best to worst. */
export const RESULTS = ['pass', 'passWithRemarks', 'fail'] as const;
export const resultSchema = z.enum(RESULTS);
export type InspectionResult = z.infer<typeof resultSchema>;

const sha256Schema = z
  .string()
  .regex(/^[0-9a-fA-F]{64}$/)
  .toLowerCase();
export const mediaEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'signature']),
  sha256: sha256Schema,
  annotatedSha256: sha256Schema.nullish(),
});
export type MediaEntry = z.infer<typeof mediaEntrySchema>;

/** Names a defect by a finding that saw it. */
export const defectReferenceSchema = z.object({
  inspectionId: idSchema,
  pointId: z.string().max(100),
  instance: z.string().max(20).default(''),
});

/** What a recheck is about. It holds no comment or photo, since these may be another carrier's. */
const recheckedDefectSchema = z.object({
  checkId: z.string().max(200),
  position: z.string().max(20),
  holders: z
    .array(faultSubjectSchema.exclude(['load']))
    .min(1)
    .max(3),
  label: localizedTextSchema,
  critical: z.boolean(),
  repeat: instanceSchema.optional(),
  foundAt: instantSchema,
});
export type RecheckedDefect = z.infer<typeof recheckedDefectSchema>;

/** The answer about an open defect that the checklist does not cover. */
export const recheckSchema = defectReferenceSchema.extend({
  repaired: z.boolean(),
  comment: longTextSchema.default(''),
  photoIds: z.array(idSchema).default([]),
  /** The device's own copy: the server may not have the earlier inspection yet. It fills this in where absent. */
  defect: recheckedDefectSchema.optional(),
});
export type Recheck = z.infer<typeof recheckSchema>;

/** Why a truck was turned away before its inspection was complete. */
export const STOP_REASONS = ['defect', 'driverRefused', 'other'] as const;
export const stopSchema = z.object({ reason: z.enum(STOP_REASONS), note: longTextSchema.default('') });
export type Stop = z.infer<typeof stopSchema>;

/** A NOK: from an answer, or from master data under a reserved point id. */
export const findingSchema = z.object({
  kind: z.enum(['answer', 'licence', 'document', 'block']),
  pointId: z.string(),
  instance: z.string(),
  critical: z.boolean(),
  label: localizedTextSchema,
  /** The inspector's comment, or the reason for a block. */
  comment: z.string(),
  repeat: instanceSchema.optional(),
  holder: z.enum(HOLDERS).optional(),
  /** Of a licence or document; null where the document is missing. */
  expiresOn: calendarDateSchema.nullish(),
  /** Found by the server, from its own date and records; the inspector did not see it. */
  foundOnReceipt: z.boolean().optional(),
  /** A critical point that applies by the server's records, and has no answer. */
  notAsked: z.boolean().optional(),
  /** Why the server found it. `comment` repeats it in the inspector's language. */
  explanation: localizedTextSchema.optional(),
  /** The same for every point that checks the same thing, in any template. */
  checkId: z.string().optional(),
  /** Absent where nobody said: the defect then stays with both vehicle and trailer. */
  about: faultSubjectSchema.optional(),
  /** Put right during the inspection, which makes it a remark. */
  repaired: z.boolean().optional(),
  /** The earlier defect that is still there, or was not rechecked. */
  earlierDefect: defectReferenceSchema.extend({ foundAt: instantSchema }).optional(),
  notRechecked: z.boolean().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

export const followUpSchema = z.object({ kind: z.enum(['replacement', 'repeat']), inspectionId: idSchema });
export type FollowUp = z.infer<typeof followUpSchema>;

/** What the answers are about. */
export const SUBJECTS = ['vehicle', 'trailer', 'driver', 'product'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** An entry that was wrong while points were answered. `was` is empty where it named nothing, or another carrier's. */
export const correctionSchema = z.object({ subject: z.enum(SUBJECTS), was: shortTextSchema });

/** What a server that was restored from a backup needs from the device. A repeat may differ in it. */
const originSchema = z.object({
  /** By the server's clock, when the device had last synced as the inspection began. Null where it kept no note. */
  recordsAsOf: instantSchema.nullable(),
  /** Of the version that was used: see `templateIdentity`. */
  templateSha256: sha256Schema.optional(),
  /** That version itself, once the server has refused with `unpublishedTemplate`. */
  template: templateSnapshotSchema.optional(),
  /** No sheet that the device held was saved later. A revision's number can come twice, like a version's. */
  sheetsSavedBy: instantSchema.optional(),
  inspectorName: shortTextSchema.optional(),
  /** The server's result, where it has acknowledged the inspection before. */
  earlierResult: resultSchema.optional(),
});
export type Origin = z.infer<typeof originSchema>;

export const submissionSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  depotId: idSchema,
  /** Vehicle, trailer and driver may be new ids, where their facts say `provisional`. */
  vehicleId: idSchema,
  trailerId: idSchema.nullable().default(null),
  carrierId: idSchema,
  driverId: idSchema,
  productId: idSchema.nullable().default(null),
  /** The compartments that take another product than `productId`, or stay empty. */
  compartmentProductIds: byCompartment(idSchema).optional(),
  templateId: idSchema,
  templateVersion: z.int().min(1).max(1_000_000),
  startedAt: instantSchema,
  submittedAt: instantSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  comment: longTextSchema.default(''),
  inspectorSig: idSchema.nullable().default(null),
  driverSig: idSchema.nullable().default(null),
  /** At most 5,000 may apply. The rest are hidden by conditions, and ignored. */
  answers: z
    .array(answerSchema)
    .max(LIMITS.templatePoints * LIMITS.sectionRepeats)
    .default([]),
  /** An entry that no answer or signature cites is ignored. */
  media: z.array(mediaEntrySchema).default([]),
  /** The device's own verdict. */
  result: resultSchema.nullish(),
  /** The day that the device judged dates by. */
  evaluatedOn: calendarDateSchema.optional(),
  facts: factsSchema.optional(),
  /** The truck was turned away, so answers and the driver's signature may be missing. */
  stopped: stopSchema.optional(),
  rechecks: z.array(recheckSchema).max(LIMITS.inspectionAnswers).optional(),
  /** The customer's own reference for the load, shown on the pass. */
  orderNumber: shortTextSchema.optional(),
  /** The signed text of the pass's QR code, where the device cleared the truck. */
  passCode: z.string().max(1000).optional(),
  /** The refusal that this inspection answers. */
  follows: followUpSchema.nullable().default(null),
  corrections: z.array(correctionSchema).max(SUBJECTS.length).optional(),
  /** What the device's clock said at Submit, where it was wrong and the times above are corrected. */
  wrongDeviceTime: instantSchema.optional(),
  /** The revision of each sheet that the device held, by sheet id. */
  sheetRevisions: z.record(idSchema, z.int().min(1).max(1_000_000)).default({}),
  /** Only for a manager who sends another person's work. Otherwise the inspector is the signed-in user. */
  onBehalfOf: idSchema.optional(),
  origin: originSchema.optional(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const receiptSchema = z.object({
  id: idSchema,
  result: resultSchema,
  missingMedia: z.array(idSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The most inspections that one request may ask about. */
export const MISSING_WORK_IDS = 1000;

export const missingWorkSchema = z.object({
  /** Those that the server does not have. */
  inspections: z.array(idSchema),
  /** The files that it wants of the others, by inspection id. */
  files: z.record(idSchema, z.array(idSchema)),
  /** When a backup was last restored. */
  restoredAt: instantSchema.nullable(),
});
export type MissingWork = z.infer<typeof missingWorkSchema>;
