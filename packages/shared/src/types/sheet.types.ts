import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localizedTextOf,
  localizedTextSchema,
  mediaPathSchema,
  nameSchema,
  shortTextSchema,
  storedShape,
} from './common.types';

export const SHEET_LIMITS = {
  bodyLength: 50_000,
  lineLength: 1000,
  criteria: 50,
  tags: 20,
  files: 50,
} as const;

export const sheetExampleSchema = z.enum(['acceptable', 'notAcceptable']);
export type SheetExample = z.infer<typeof sheetExampleSchema>;

export const sheetMediaNoteSchema = z.object({
  caption: localizedTextSchema.default({}),
  example: sheetExampleSchema.nullable().default(null),
});

/** What a revision keeps. */
export const sheetContentSchema = z.object({
  title: localizedTextSchema.refine((title) => Object.values(title).some((text) => text.trim()), {
    params: { key: 'sheetTitleRequired' },
  }),
  /** Headings, lists and bold in Markdown's notation. Anything else is plain text. */
  body: localizedTextOf(SHEET_LIMITS.bodyLength).default({}),
  refuseWhen: z.array(localizedTextSchema).max(SHEET_LIMITS.criteria).default([]),
  regulation: shortTextSchema.default(''),
  tags: z.array(nameSchema).max(SHEET_LIMITS.tags).default([]),
  /** Images and PDFs, in the order shown. A path names its content, so a replaced file gets a new one. */
  mediaPaths: z.array(mediaPathSchema).max(SHEET_LIMITS.files).default([]),
  mediaNotes: z.record(mediaPathSchema, sheetMediaNoteSchema).default({}),
});
export type SheetContent = z.infer<typeof sheetContentSchema>;

export const sheetFieldsSchema = sheetContentSchema.extend({ archived: z.boolean().default(false) });

/** Every save that changes the content raises `revision`, and every revision is kept. */
export const sheetSchema = sheetFieldsSchema.extend(storedShape);
export type Sheet = z.infer<typeof sheetSchema>;

export const sheetRevisionSummarySchema = z.object({
  revision: z.int(),
  authorName: z.string(),
  savedAt: instantSchema,
});
export type SheetRevisionSummary = z.infer<typeof sheetRevisionSummarySchema>;

export const sheetRevisionSchema = sheetContentSchema.extend({ revision: z.int(), savedAt: instantSchema });
export type SheetRevision = z.infer<typeof sheetRevisionSchema>;

const pointReferenceSchema = z.object({
  templateId: idSchema,
  templateName: z.string(),
  pointId: z.string(),
  label: localizedTextSchema,
});
export type PointReference = z.infer<typeof pointReferenceSchema>;

/** Over the draft and the published version of every template that is not retired. */
export const sheetUsageSchema = z.object({
  pointsBySheet: z.record(idSchema, z.array(pointReferenceSchema)),
  criticalWithoutSheet: z.array(pointReferenceSchema),
  /** The languages that active users have chosen: a sheet that lacks one needs translating. */
  userLanguages: z.array(z.string()),
});
export type SheetUsage = z.infer<typeof sheetUsageSchema>;
