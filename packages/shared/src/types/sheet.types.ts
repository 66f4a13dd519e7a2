import { z } from 'zod';
import {
  localizedTextOf,
  localizedTextSchema,
  mediaPathSchema,
  nameSchema,
  shortTextSchema,
  storedShape,
} from './common.types';

export const sheetMediaNoteSchema = z.object({
  caption: localizedTextSchema.default({}),
  example: z.enum(['acceptable', 'notAcceptable']).nullable().default(null),
});

export const sheetFieldsSchema = z.object({
  title: localizedTextSchema,
  body: localizedTextOf(50_000).default({}),
  refuseWhen: z.array(localizedTextSchema).max(50).default([]),
  regulation: shortTextSchema.default(''),
  tags: z.array(nameSchema).max(20).default([]),
  /** Images and PDFs, in the order shown. A path names its content, so a replaced file gets a new one. */
  mediaPaths: z.array(mediaPathSchema).max(50).default([]),
  mediaNotes: z.record(mediaPathSchema, sheetMediaNoteSchema).default({}),
  archived: z.boolean().default(false),
});

/** Every save raises `revision`, and every revision is kept. */
export const sheetSchema = sheetFieldsSchema.extend(storedShape);
export type Sheet = z.infer<typeof sheetSchema>;
