import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localizedTextSchema,
  longTextSchema,
  shortTextSchema,
} from './common.types';

/** Chosen by the template's author, and the same in every version. Automatic findings own those with `@`. */
export const localIdSchema = z.string().regex(/^[^@|\s][^|]{0,63}$/);

export const verdictSchema = z.enum(['ok', 'nok', 'na']);
export type Verdict = z.infer<typeof verdictSchema>;

/** "ok", "nok" or "na"; a number, or its text as typed; a text; one or several option ids; a date; a media id. */
export const answerValueSchema = z.union([longTextSchema, z.number(), z.array(z.string()), z.null()]);
export type AnswerValue = z.infer<typeof answerValueSchema>;

/** What a NOK is about. One about this load alone leaves no defect. */
export const FAULT_SUBJECTS = ['vehicle', 'trailer', 'driver', 'load'] as const;
export const faultSubjectSchema = z.enum(FAULT_SUBJECTS);
export type FaultSubject = z.infer<typeof faultSubjectSchema>;

const evidenceShape = {
  value: answerValueSchema.default(null),
  comment: longTextSchema.default(''),
  photoIds: z.array(idSchema).default([]),
};

export const answerSchema = z.object({
  pointId: localIdSchema,
  /** Empty unless the section repeats: `trailer`, `trailer.3` (axle or compartment), or `3` (added by hand). */
  instance: z.string().max(20).default(''),
  ...evidenceShape,
  signerName: shortTextSchema.optional(),
  /** The inspector's word that an odometer shows this value, although it is lower than the last. */
  confirmedReading: z.number().optional(),
  /** The inspector's word, where neither the point nor its repeat says. */
  about: faultSubjectSchema.optional(),
  /** The NOK that was put right during the inspection. The answer itself is the one given afterwards. */
  beforeRepair: z.object(evidenceShape).optional(),
  /** Where and when the answer was first given, if it was not asked again. */
  carriedFrom: z
    .object({ inspectionId: idSchema, answeredAt: instantSchema, inspectorName: shortTextSchema })
    .optional(),
});
export type Answer = z.infer<typeof answerSchema>;

export const REPEAT_KINDS = ['unit', 'compartment', 'axle', 'manual'] as const;

export const unitSchema = z.enum(['vehicle', 'trailer']);
export type Unit = z.infer<typeof unitSchema>;

/** One pass through a repeated section. */
export const instanceSchema = z.object({
  key: z.string(),
  kind: z.enum(REPEAT_KINDS),
  unit: unitSchema.optional(),
  number: z.int().optional(),
  /** Whether the number alone would be ambiguous, because both vehicle and trailer have one. */
  namesUnit: z.boolean().optional(),
  itemLabel: localizedTextSchema.optional(),
});
export type Instance = z.infer<typeof instanceSchema>;
