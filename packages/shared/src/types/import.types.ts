import { z } from 'zod';

export const importOptionsSchema = z.object({
  /** The column header to read each field from. */
  mapping: z.record(z.string(), z.string()).optional(),
  defaults: z.record(z.string(), z.unknown()).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  commit: z.boolean().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importProblemSchema = z.object({ row: z.int(), field: z.string(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importOutcomeSchema = z.object({
  columns: z.array(z.string()),
  mapping: z.record(z.string(), z.string()),
  counts: z.object({ created: z.int(), updated: z.int(), unchanged: z.int(), rejected: z.int() }),
  problems: z.array(importProblemSchema),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export const tableFormatSchema = z.enum(TABLE_FORMATS);
export type TableFormat = z.infer<typeof tableFormatSchema>;
