import { z } from 'zod';
import { LANGUAGE_TABLE } from '../i18n/languages';
import { LIMITS } from './limits';

export type Language = keyof typeof LANGUAGE_TABLE;
export const LANGUAGES = Object.keys(LANGUAGE_TABLE) as [Language, ...Language[]];
export const languageSchema = z.enum(LANGUAGES);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** `YYYY-MM-DD`. It never passes through a time zone, and sorts as text. */
export const calendarDateSchema = z.iso.date().refine((day) => !day.startsWith('0000'));
export const instantSchema = z.iso.datetime({ offset: true }).refine((time) => !time.startsWith('0000'));

export const shortTextSchema = z.string().trim().max(LIMITS.shortText);
export const nameSchema = shortTextSchema.min(1);
export const longTextSchema = z.string().max(LIMITS.longText);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Keyed by language tag. Content may be in languages that the app itself does not speak. */
export const localizedTextOf = (maxLength: number) =>
  z.record(z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8})?$/), z.string().max(maxLength));
export const localizedTextSchema = localizedTextOf(1000);
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Where `GET /media/{path}` finds a file. */
export const mediaPathSchema = z
  .string()
  .max(300)
  .regex(/^[\w-]+(\/[\w-]+)*\.[a-z0-9]+$/);

export const queryFlagSchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuerySchema = z.object({
  /** Whoever asks for more gets a full page, and its cursor. */
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .overwrite((limit) => Math.min(limit, 1000))
    .default(50),
  cursor: z.string().max(1000).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const doneSchema = z.object({ done: z.literal(true) });

/** What the server adds to a record. A change that sends a stale `revision` is refused with 409. */
export const storedShape = {
  id: idSchema,
  orgId: idSchema,
  revision: z.int(),
  updatedAt: instantSchema,
};

type WithoutDefaults<Shape extends z.ZodRawShape> = {
  [Field in keyof Shape]: z.ZodOptional<
    Shape[Field] extends z.ZodDefault<infer Inner> ? Inner : Shape[Field]
  >;
};

/** The body of a PATCH. Zod's own `partial()` keeps defaults, which would reset the fields left out. */
export function patchOf<Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  // fromEntries forgets which key holds which schema.
  const optionalShape = Object.fromEntries(fields) as WithoutDefaults<Shape>;
  return z.object({ ...optionalShape, revision: z.int().optional() });
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  requestId: z.string(),
  /** A message for each field, by dotted path, or for each control point, by answer key. */
  fields: z.record(z.string(), z.string()).optional(),
  /** What the app needs to offer a way out, such as the id of the record that holds a plate. */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
