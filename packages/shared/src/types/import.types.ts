import { z } from 'zod';

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export const tableFormatSchema = z.enum(TABLE_FORMATS);
export type TableFormat = z.infer<typeof tableFormatSchema>;

export const dateOrderSchema = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const importOptionsSchema = z.object({
  /** The column header to read each field from. An empty one leaves the field out; the rest are guessed. */
  mapping: z.record(z.string(), z.string()).optional(),
  /** For new records whose cell is blank or has no column. */
  defaults: z
    .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]))
    .optional(),
  dateOrder: dateOrderSchema.optional(),
  /** The choice made for each of a preview's `questions`, by its id. */
  answers: z.record(z.string(), z.string()).optional(),
  sheet: z.string().optional(),
  headerRow: z.int().min(1).optional(),
  commit: z.boolean().default(false),
  /** A preview's own. The commit is refused if it would now do something else. */
  previewId: z.string().optional(),
  /** Under which to follow the work. It must be random, since whoever knows it can see the stage and fraction. */
  progressId: z.uuidv4().toLowerCase().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importProblemSchema = z.object({ row: z.int(), field: z.string(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importChoiceSchema = z.object({ value: z.string(), label: z.string() });
export type ImportChoice = z.infer<typeof importChoiceSchema>;

const importFieldSchema = z.object({
  id: z.string(),
  label: z.string(),
  required: z.boolean(),
  /** Values to offer as its default. */
  choices: z.array(importChoiceSchema).optional(),
});
export type ImportFieldSummary = z.infer<typeof importFieldSchema>;

const importQuestionSchema = z.object({
  id: z.string(),
  text: z.string(),
  choices: z.array(importChoiceSchema),
  /** While it is null, the rows concerned are rejected. */
  answer: z.string().nullable(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const importChangeSchema = z.object({
  row: z.int(),
  name: z.string(),
  outcome: z.enum(['created', 'updated']),
  values: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

const importCountsSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  rejected: z.int(),
});
export type ImportTally = z.infer<typeof importCountsSchema>;

/** Its lists are cut short in a large file; `counts` is always whole. */
export const importOutcomeSchema = z.object({
  columns: z.array(z.string()),
  mapping: z.record(z.string(), z.string()),
  counts: importCountsSchema,
  problems: z.array(importProblemSchema),
  /** About rows that are accepted all the same. */
  warnings: z.array(importProblemSchema),
  questions: z.array(importQuestionSchema),
  changes: z.array(importChangeSchema),
  newCarriers: z.object({ count: z.int(), names: z.array(z.string()) }),
  fields: z.array(importFieldSchema),
  /** The first values of each column. */
  samples: z.array(z.array(z.string())),
  headerRow: z.int(),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  previewId: z.string(),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importProgressSchema = z.object({
  /** Null where this server is not running it. */
  stage: z.enum(['reading', 'checking', 'saving']).nullable(),
  fraction: z.number(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
