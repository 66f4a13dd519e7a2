import { z } from 'zod';
import { localizedTextOf, nameSchema, storedShape } from './common.types';
import { LIMITS } from './limits';

export const OWN_FIELD_KINDS = ['vehicles', 'drivers', 'carriers', 'products'] as const;
export type OwnFieldKind = (typeof OWN_FIELD_KINDS)[number];

export const OWN_FIELD_TYPES = ['text', 'number', 'choice', 'yesNo', 'date'] as const;

/** A formula cites the field by it. */
export const ownKeySchema = z.string().regex(/^[A-Za-z][A-Za-z0-9_]{0,39}$/);

/** A record's values by key. Null, like a missing key, is an unknown value: a PATCH clears one with it. */
export const ownValuesSchema = z
  .record(ownKeySchema, z.union([z.string().max(LIMITS.shortText), z.number(), z.boolean(), z.null()]))
  .refine((values) => Object.keys(values).length <= LIMITS.ownFields);
export type OwnValues = z.infer<typeof ownValuesSchema>;
export type OwnValue = NonNullable<OwnValues[string]>;

const label = localizedTextOf(LIMITS.shortText);
const unit = z.string().trim().max(20);

/** What an inspection keeps of a field, so that its report reads the same after the field is reworded. */
export const ownFieldFactSchema = z.object({
  kind: z.enum(OWN_FIELD_KINDS),
  key: ownKeySchema,
  label,
  type: z.enum(OWN_FIELD_TYPES),
  /** Of a number. */
  unit: unit.default(''),
  /** Records and conditions hold a choice's `value`, so its label can change. */
  choices: z
    .array(z.object({ value: nameSchema, label }))
    .max(LIMITS.ownFieldChoices)
    .default([]),
});
export type OwnFieldFact = z.infer<typeof ownFieldFactSchema>;

/** A field that an organisation has added to one kind of record. */
export const ownFieldSchema = ownFieldFactSchema.extend({
  /** The lowest comes first. */
  position: z.number().min(-1e9).max(1e9).default(0),
  /** Lists show it beside the name. */
  inList: z.boolean().default(true),
  /** Retired: records keep their values, which are no longer shown or asked for. */
  archived: z.boolean().default(false),
  ...storedShape,
});
export type OwnField = z.infer<typeof ownFieldSchema>;

/** Plain text stands for a label in the sender's language. */
const sentLabel = z.union([label, nameSchema]);

/** A key or a choice's value that is left out is made from its label. A new field goes last. */
export const ownFieldRequestSchema = ownFieldSchema
  .pick({ kind: true, type: true, unit: true, inList: true, archived: true })
  .extend({
    key: ownKeySchema.optional(),
    label: sentLabel,
    choices: z
      .array(z.union([z.object({ value: nameSchema.optional(), label: sentLabel }), nameSchema]))
      .max(LIMITS.ownFieldChoices)
      .default([]),
    position: ownFieldSchema.shape.position.unwrap().optional(),
  });
export type OwnFieldRequest = z.infer<typeof ownFieldRequestSchema>;

/** The records of an inspection that can have such fields. */
export const FACT_HOLDERS = ['vehicle', 'trailer', 'driver', 'carrier', 'product'] as const;
export type FactHolder = (typeof FACT_HOLDERS)[number];

/** `unit` is the vehicle or trailer that a repeat is about. */
export const FIELD_SUBJECTS = [...FACT_HOLDERS, 'unit'] as const;

export type OwnFieldGap = `${FactHolder}.fields.${string}`;
