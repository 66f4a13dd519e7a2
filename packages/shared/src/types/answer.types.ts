import { z } from 'zod';
import { idSchema, localizedTextSchema, longTextSchema, shortTextSchema } from './common.types';

/** Chosen by the template's author, and the same in every version. Automatic findings own those with `@`. */
export const localIdSchema = z.string().regex(/^[^@|\s][^|]{0,63}$/);

export const verdictSchema = z.enum(['ok', 'nok', 'na']);
export type Verdict = z.infer<typeof verdictSchema>;

/** "ok", "nok" or "na"; a number, or its text as typed; a text; one or several option ids; a date; a media id. */
export const answerValueSchema = z.union([longTextSchema, z.number(), z.array(z.string()), z.null()]);
export type AnswerValue = z.infer<typeof answerValueSchema>;

export const answerSchema = z.object({
  pointId: localIdSchema,
  /** Empty unless the section repeats: `trailer`, `trailer.3` (axle or compartment), or `3` (added by hand). */
  instance: z.string().max(20).default(''),
  value: answerValueSchema.default(null),
  comment: longTextSchema.default(''),
  photoIds: z.array(idSchema).default([]),
  signerName: shortTextSchema.optional(),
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
