import {
  mediaPathSchema,
  SHEET_LIMITS,
  sheetContentSchema,
  sheetMediaNoteSchema,
  type SheetContent,
} from '@loadgate/shared';
import { z } from 'zod';

const fileSchema = sheetMediaNoteSchema.extend({ path: mediaPathSchema });
export type SheetFile = z.infer<typeof fileSchema>;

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

export function formOf({
  title,
  body,
  refuseWhen,
  regulation,
  tags,
  mediaPaths,
  mediaNotes,
}: SheetContent): SheetForm {
  const files = mediaPaths.map((path) => ({ path, caption: {}, example: null, ...mediaNotes[path] }));
  return { title, body, refuseWhen, regulation, tags: tags.join(', '), files };
}

export function contentOf({ files, tags, ...texts }: SheetForm): SheetContent {
  return {
    ...texts,
    tags: splitTags(tags),
    mediaPaths: files.map(({ path }) => path),
    mediaNotes: Object.fromEntries(files.map(({ path, ...note }) => [path, note])),
  };
}
