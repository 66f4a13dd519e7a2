import { z } from 'zod';
import {
  POINT_RULES,
  POINT_TYPES,
  type PointType,
  SETTING_SCHEMAS,
  type SettingSchemas,
} from '../rules/points/registry';
import { optionIdSchema, unreadableSchema as unreadable } from '../rules/points/settings';
import { faultSubjectSchema, localIdSchema, REPEAT_KINDS, verdictSchema } from './answer.types';
import {
  idSchema,
  instantSchema,
  localizedTextSchema,
  nameSchema,
  shortTextSchema,
  storedShape,
} from './common.types';
import { VEHICLE_ATTRIBUTES } from './facts.types';
import { importChoiceSchema, importProblemSchema } from './import.types';
import { LIMITS } from './limits';
import { hazardClassSchema, vehicleTypeSchema } from './master-data.types';
import { FIELD_SUBJECTS, ownKeySchema } from './own-field.types';

export const COMPARISONS = ['under', 'atMost', 'equals', 'atLeast', 'over'] as const;
export type Comparison = (typeof COMPARISONS)[number];

/**
 * `combination` is vehicle and trailer together: either one's type, or the sum of an attribute.
 * `unit` is the one that a repeat is about, and the vehicle outside a repeat.
 */
export const RULE_SUBJECTS = ['vehicle', 'trailer', 'combination', 'unit'] as const;
export type RuleSubject = (typeof RULE_SUBJECTS)[number];

const subject = z.enum(RULE_SUBJECTS);
const not = z.boolean().optional();
const compared = { comparison: z.enum(COMPARISONS), value: z.number(), unreadable };

/** What a condition asks of one of the organisation's own fields, by the field's type. */
const fieldTestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string().max(LIMITS.shortText), not }),
  z.object({ type: z.literal('number'), ...compared }),
  z.object({ type: z.literal('choice'), values: z.array(nameSchema).max(LIMITS.ownFieldChoices), not }),
  z.object({ type: z.literal('yesNo'), is: z.boolean() }),
  // A draft keeps the day as typed, and publishing checks it.
  z.object({ type: z.literal('date'), comparison: z.enum(COMPARISONS), day: z.string().max(40) }),
]);
export type FieldTest = z.infer<typeof fieldTestSchema>;

export const conditionRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('vehicleType'), subject, types: z.array(vehicleTypeSchema), not }),
  z.object({ kind: z.literal('trailer'), present: z.boolean() }),
  z.object({ kind: z.literal('attribute'), subject, attribute: z.enum(VEHICLE_ATTRIBUTES), ...compared }),
  z.object({ kind: z.literal('hazardClass'), classes: z.array(hazardClassSchema), not }),
  z.object({ kind: z.literal('fleet'), ownFleet: z.boolean() }),
  z.object({
    kind: z.literal('field'),
    subject: z.enum(FIELD_SUBJECTS),
    key: ownKeySchema,
    test: fieldTestSchema,
  }),
  z.object({ kind: z.literal('verdict'), pointId: localIdSchema, verdicts: z.array(verdictSchema) }),
  z.object({ kind: z.literal('option'), pointId: localIdSchema, optionIds: z.array(optionIdSchema), not }),
  z.object({ kind: z.literal('number'), pointId: localIdSchema, ...compared }),
]);
export type ConditionRule = z.infer<typeof conditionRuleSchema>;
export type FieldRule = Extract<ConditionRule, { kind: 'field' }>;

export const conditionSchema = z.object({
  match: z.enum(['all', 'any']),
  rules: z.array(conditionRuleSchema).max(20),
});
export type Condition = z.infer<typeof conditionSchema>;

const checkIdSchema = z.string().regex(/^check-[0-9a-f-]{1,40}$/);

const commonPointSchema = z.object({
  id: localIdSchema,
  label: localizedTextSchema,
  type: z.enum(POINT_TYPES),
  critical: z.boolean().default(false),
  /** Allowed unless false. */
  naAllowed: z.boolean().optional(),
  /** With every answer but NA. */
  photoRequired: z.boolean().optional(),
  /** Its OK is carried to the same truck's later visits that day. */
  goodForDay: z.boolean().optional(),
  hint: localizedTextSchema.optional(),
  legalReference: shortTextSchema.optional(),
  nokComments: z.array(localizedTextSchema).max(30).optional(),
  sheetId: idSchema.nullish(),
  condition: conditionSchema.optional(),
  /** Whom a NOK stays with. Where it is absent, a repeat says, or the inspector. */
  about: faultSubjectSchema.optional(),
  /**
   * In a draft, the manager's word on which check this is: a known one, or with null one of its own. Publishing moves
   * it to `checkIds`. The label is that of the known check, for the editor to show.
   */
  sameAs: z.object({ checkId: checkIdSchema.nullable(), label: localizedTextSchema.optional() }).optional(),
});

type SchemaOf<Type extends PointType> = z.ZodObject<
  Omit<typeof commonPointSchema.shape, 'type'> & { type: z.ZodLiteral<Type> } & Extract<
      SettingSchemas<Type>,
      z.ZodRawShape
    >
>;
type SchemaOfSomeType = { [Type in PointType]: SchemaOf<Type> }[PointType];

/** A point with the settings of its own type alone, as it is published. */
export const publishedPointSchema = z.discriminatedUnion(
  'type',
  POINT_TYPES.map((type): unknown =>
    commonPointSchema.extend({ ...POINT_RULES[type].settings, type: z.literal(type) }),
  ) as [SchemaOfSomeType, ...SchemaOfSomeType[]],
);
export type Point = z.infer<typeof publishedPointSchema>;
export type PointOfType<Type extends PointType> = Extract<Point, { type: Type }>;

/**
 * A point as it is read. Another type's settings are kept and ignored: a draft holds them in case the manager switches
 * back, and release 0.2 published them, so they are part of a version's identity.
 */
export const pointSchema = commonPointSchema.extend(SETTING_SCHEMAS);
export type AnyPoint = z.infer<typeof pointSchema>;

export const sectionSchema = z.object({
  id: localIdSchema,
  title: localizedTextSchema.default({}),
  condition: conditionSchema.optional(),
  repeat: z
    .object({
      kind: z.enum(REPEAT_KINDS),
      /** Names the items of a manual repeat: "Extinguisher" gives "Extinguisher 2". */
      itemLabel: localizedTextSchema.optional(),
      /** The earlier point whose number says how many items a manual repeat has. Empty while none is chosen. */
      countFrom: localIdSchema.or(z.literal('')).optional(),
    })
    .optional(),
  points: z.array<z.ZodType<Point, z.input<typeof pointSchema>>>(pointSchema).max(LIMITS.templatePoints),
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

/** How long a pass is good where its template does not say. */
export const DEFAULT_VALID_MINUTES = 240;
export const validMinutesSchema = z
  .int()
  .min(1)
  .max(7 * 24 * 60);

export const templateFieldsSchema = z.object({
  name: nameSchema,
  sections: sectionsSchema.default([]),
  /** Empty means every type, and every branch. */
  vehicleTypes: z.array(vehicleTypeSchema).default([]),
  branchIds: z.array(idSchema).default([]),
  /** It is for the listed products, and for any of the listed classes. With neither, it is for every load. */
  hazardClasses: z.array(hazardClassSchema).optional(),
  productIds: z.array(idSchema).max(1000).optional(),
  /** How long its passes are good. */
  validMinutes: validMinutesSchema.nullish(),
  /** A retired template is offered for no new inspection. */
  archived: z.boolean().default(false),
});

/** One version of a template: its draft, or a published one. */
export const templateSchema = templateFieldsSchema.extend({
  ...storedShape,
  version: z.int(),
  published: z.boolean(),
  publishedAt: instantSchema.nullable(),
  /** Each point's check, by point id, given at publishing. Read it with `checkIdOf`. */
  checkIds: z.record(localIdSchema, checkIdSchema).nullish(),
});
export type Template = z.infer<typeof templateSchema>;

/** What a draft and a report keep of the version that they use. */
export const templateSnapshotSchema = templateSchema.pick({
  id: true,
  version: true,
  name: true,
  sections: true,
  validMinutes: true,
  checkIds: true,
});
export type TemplateSnapshot = z.infer<typeof templateSnapshotSchema>;

/** What a version holds, and what the editor changes. */
export const templateContentSchema = templateFieldsSchema.omit({ archived: true });
export type TemplateContent = z.infer<typeof templateContentSchema>;

/** A template without its sections, for lists. It describes the newest version that the user may see. */
export const templateSummarySchema = templateSchema.omit({ sections: true, checkIds: true }).extend({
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
  /** Where the table gives the time of a pass. */
  validMinutes: validMinutesSchema.optional(),
  problems: z.array(importProblemSchema),
  /** What was guessed, ignored or left out. None of it stops the import. */
  notices: z.array(importProblemSchema).optional(),
  /** Some rows look like a printed form's headings or lines to fill in, so `everyRow` makes a difference. */
  looksPrinted: z.boolean().optional(),
  /** The headings of filled columns that were not read. */
  ignoredColumns: z.array(z.string()),
  /** For a file that is not Unicode, the values that `encoding` can take. */
  spellings: z.array(importChoiceSchema).optional(),
});
export type TemplateTablePreview = z.infer<typeof templateTablePreviewSchema>;

export const knownCheckSchema = z.object({ checkId: checkIdSchema, label: localizedTextSchema });

/** A known check that a point is (`same`), or might have been. A `doubtful` one is put to the manager at publishing. */
export const checkLinkSchema = knownCheckSchema.extend({
  pointId: localIdSchema,
  same: z.boolean(),
  doubtful: z.boolean(),
});
export type CheckLink = z.infer<typeof checkLinkSchema>;

export const STARTER_TEMPLATES = ['tanker', 'truck', 'site'] as const;
export type StarterTemplate = (typeof STARTER_TEMPLATES)[number];

/** The longest label, hint or option, as `localizedTextSchema` has it. */
export const TEMPLATE_TEXT_LENGTH = 1000;
