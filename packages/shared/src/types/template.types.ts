import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localizedTextSchema,
  nameSchema,
  shortTextSchema,
  storedShape,
} from './common.types';
import { importChoiceSchema, importProblemSchema } from './import.types';
import { LIMITS } from './limits';
import { hazardClassSchema, vehicleTypeSchema } from './master-data.types';

/** Chosen by the template's author, and the same in every version. Automatic findings own those with `@`. */
export const localIdSchema = z.string().regex(/^[^@|\s][^|]{0,63}$/);

export const verdictSchema = z.enum(['ok', 'nok', 'na']);
export type Verdict = z.infer<typeof verdictSchema>;

export const VEHICLE_ATTRIBUTES = ['permittedMassKg', 'axles', 'compartments'] as const;
export type VehicleAttribute = (typeof VEHICLE_ATTRIBUTES)[number];

export const COMPARISONS = ['under', 'atMost', 'equals', 'atLeast', 'over'] as const;
export type Comparison = (typeof COMPARISONS)[number];

/**
 * `combination` is vehicle and trailer together: either one's type, or the sum of an attribute.
 * `unit` is the one that a repeat is about, and the vehicle outside a repeat.
 */
export const RULE_SUBJECTS = ['vehicle', 'trailer', 'combination', 'unit'] as const;
export type RuleSubject = (typeof RULE_SUBJECTS)[number];

/** Text that was typed in place of a number. A draft keeps it, and cannot be published until it is corrected. */
const unreadable = shortTextSchema.optional();

const subject = z.enum(RULE_SUBJECTS);
const not = z.boolean().optional();
const compared = { comparison: z.enum(COMPARISONS), value: z.number(), unreadable };
const optionIdSchema = z.string().min(1).max(LIMITS.shortText);

export const conditionRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('vehicleType'), subject, types: z.array(vehicleTypeSchema), not }),
  z.object({ kind: z.literal('trailer'), present: z.boolean() }),
  z.object({ kind: z.literal('attribute'), subject, attribute: z.enum(VEHICLE_ATTRIBUTES), ...compared }),
  z.object({ kind: z.literal('hazardClass'), classes: z.array(hazardClassSchema), not }),
  z.object({ kind: z.literal('fleet'), ownFleet: z.boolean() }),
  z.object({ kind: z.literal('verdict'), pointId: localIdSchema, verdicts: z.array(verdictSchema) }),
  z.object({ kind: z.literal('option'), pointId: localIdSchema, optionIds: z.array(optionIdSchema), not }),
  z.object({ kind: z.literal('number'), pointId: localIdSchema, ...compared }),
]);
export type ConditionRule = z.infer<typeof conditionRuleSchema>;

export const conditionSchema = z.object({
  match: z.enum(['all', 'any']),
  rules: z.array(conditionRuleSchema).max(20),
});
export type Condition = z.infer<typeof conditionSchema>;

export const choiceOptionSchema = z.object({
  id: optionIdSchema,
  label: localizedTextSchema,
  nok: z.boolean().optional(),
});
export type ChoiceOption = z.infer<typeof choiceOptionSchema>;

export const monthCountSchema = z.int().min(0).max(1200);
export const dateRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('notExpired'), graceMonths: monthCountSchema.optional(), unreadable }),
  z.object({ kind: z.literal('maxAgeMonths'), months: monthCountSchema, unreadable }),
]);
export type DateRule = z.infer<typeof dateRuleSchema>;

export const POINT_TYPES = ['okNokNa', 'number', 'text', 'choice', 'date', 'signature'] as const;
export type PointType = (typeof POINT_TYPES)[number];

/** Settings that belong to another type of point are ignored. */
export const pointSchema = z.object({
  id: localIdSchema,
  label: localizedTextSchema,
  type: z.enum(POINT_TYPES),
  critical: z.boolean().default(false),
  /** Allowed unless false. */
  naAllowed: z.boolean().optional(),
  hint: localizedTextSchema.optional(),
  legalReference: shortTextSchema.optional(),
  nokComments: z.array(localizedTextSchema).max(30).optional(),
  sheetId: idSchema.nullish(),
  condition: conditionSchema.optional(),

  unit: z.string().trim().max(20).optional(),
  decimals: z.int().min(0).max(6).nullish(),
  min: z.number().nullish(),
  max: z.number().nullish(),
  unreadable: z.object({ decimals: unreadable, min: unreadable, max: unreadable }).optional(),
  /** Turns the limits round: at most `min` or at least `max` passes, as for the fill level against surge. */
  outsideLimits: z.boolean().optional(),

  options: z
    .array(z.union([optionIdSchema, choiceOptionSchema]))
    .max(200)
    .optional(),
  multiple: z.boolean().optional(),

  monthOnly: z.boolean().optional(),
  dateRule: dateRuleSchema.optional(),

  multiline: z.boolean().optional(),

  signerNameRequired: z.boolean().optional(),
});
export type Point = z.infer<typeof pointSchema>;

export const REPEAT_KINDS = ['unit', 'compartment', 'axle', 'manual'] as const;

export const sectionSchema = z.object({
  id: localIdSchema,
  title: localizedTextSchema.default({}),
  condition: conditionSchema.optional(),
  /** `itemLabel` names the items of a manual repeat: "Extinguisher" gives "Extinguisher 2". */
  repeat: z.object({ kind: z.enum(REPEAT_KINDS), itemLabel: localizedTextSchema.optional() }).optional(),
  points: z.array(pointSchema).max(LIMITS.templatePoints),
});
export type Section = z.infer<typeof sectionSchema>;

export const sectionsSchema = z
  .array(sectionSchema)
  .max(LIMITS.templatePoints)
  .refine(
    (sections) => sections.reduce((sum, { points }) => sum + points.length, 0) <= LIMITS.templatePoints,
    {
      params: { maximum: LIMITS.templatePoints, key: 'tooManyPoints' },
    },
  );

export const templateFieldsSchema = z.object({
  name: nameSchema,
  sections: sectionsSchema.default([]),
  /** Empty means every type, and every branch. */
  vehicleTypes: z.array(vehicleTypeSchema).default([]),
  branchIds: z.array(idSchema).default([]),
  /** A retired template is offered for no new inspection. */
  archived: z.boolean().default(false),
});

/** One version of a template: its draft, or a published one. */
export const templateSchema = templateFieldsSchema.extend({
  ...storedShape,
  version: z.int(),
  published: z.boolean(),
  publishedAt: instantSchema.nullable(),
});
export type Template = z.infer<typeof templateSchema>;

/** What a draft and a report keep of the version that they use. */
export const templateSnapshotSchema = templateSchema.pick({
  id: true,
  version: true,
  name: true,
  sections: true,
});
export type TemplateSnapshot = z.infer<typeof templateSnapshotSchema>;

/** What a version holds, and what the editor changes. */
export const templateContentSchema = templateFieldsSchema.omit({ archived: true });
export type TemplateContent = z.infer<typeof templateContentSchema>;

/** A template without its sections, for lists. It describes the newest version that the user may see. */
export const templateSummarySchema = templateSchema.omit({ sections: true }).extend({
  publishedVersion: z.int().nullable(),
  pointCount: z.int(),
  criticalCount: z.int(),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

export const templateVersionSchema = z.object({
  version: z.int(),
  name: z.string(),
  publishedAt: instantSchema,
  publishedBy: z.string().nullable(),
  pointCount: z.int(),
});
export type TemplateVersion = z.infer<typeof templateVersionSchema>;

export const templateTablePreviewSchema = z.object({
  /** The template's sections with the table laid over them; null while any row has a problem. */
  sections: sectionsSchema.nullable(),
  problems: z.array(importProblemSchema),
  /** The headings of filled columns that were not read. */
  ignoredColumns: z.array(z.string()),
  /** Where the file's letters can be read in several ways: the values that `encoding` can take. */
  spellings: z.array(importChoiceSchema).optional(),
});
export type TemplateTablePreview = z.infer<typeof templateTablePreviewSchema>;

export const STARTER_TEMPLATES = ['tanker', 'truck', 'site'] as const;
export type StarterTemplate = (typeof STARTER_TEMPLATES)[number];

/** The longest label, hint or option, as `localizedTextSchema` has it. */
export const TEMPLATE_TEXT_LENGTH = 1000;
