import {
  fromFileList,
  mediaPathSchema,
  SHEET_LIMITS,
  sheetContentSchema,
  sheetMediaNoteSchema,
  withFileList,
  type SheetContent,
} from '@loadgate/shared';
import { z } from 'zod';

const fileSchema = sheetMediaNoteSchema.extend({ path: mediaPathSchema });

const splitTags = (text: string) =>
  text
    .split(/[,;،]/)
    .map((tag) => tag.trim())
    .filter(Boolean);

/** A sheet as it is typed: tags on one line, and each file together with its caption. */
export const sheetFormSchema = sheetContentSchema.omit({ mediaPaths: true, mediaNotes: true }).extend({
  tags: z.string().superRefine((text, context) => {
    const problems = sheetContentSchema.shape.tags.safeParse(splitTags(text)).error?.issues ?? [];
    if (problems.length > 0)
      context.addIssue({ code: 'custom', params: { key: 'sheetTags', maximum: SHEET_LIMITS.tags } });
  }),
  files: z.array(fileSchema).max(SHEET_LIMITS.files),
});
export type SheetForm = z.infer<typeof sheetFormSchema>;

export const BLANK_SHEET: SheetForm = {
  title: {},
  body: {},
  refuseWhen: [],
  regulation: '',
  tags: '',
  files: [],
};

export const formOf = (sheet: SheetContent): SheetForm => ({
  ...withFileList(sheet),
  tags: sheet.tags.join(', '),
});

export const contentOf = (form: SheetForm): SheetContent =>
  fromFileList({ ...form, tags: splitTags(form.tags) });
