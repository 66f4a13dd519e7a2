import { z } from 'zod';
import { FIRST_TEMPLATE_FORMAT, TEMPLATE_FORMAT } from '../../types/template-format';
import { contentOf } from './differences';
import format1 from './formats/1.json';
import format2 from './formats/2.json';

/**
 * All that a template of each format may hold, oldest first, as JSON Schema. A released file never changes, so a
 * new type of point, setting, value or limit needs a new one. `format.test.ts` fails until it is here.
 */
export const FORMAT_SCHEMAS: readonly object[] = [format1, format2];

type Content = Parameters<typeof contentOf>[0];

let checks: z.ZodType[] | undefined;

/** The oldest format that holds all of this template. Infinity if it comes from a newer build than this one. */
export function formatNeededBy(template: Partial<Content> & Pick<Content, 'name' | 'sections'>): number {
  checks ??= FORMAT_SCHEMAS.map((schema) => z.fromJSONSchema(schema as z.core.JSONSchema.JSONSchema));
  const { hazardClasses, productIds, validMinutes, ...first } = contentOf({
    vehicleTypes: [],
    branchIds: [],
    ...template,
  });
  // A later setting that is left empty keeps no app from the template.
  const content = {
    ...first,
    ...(hazardClasses?.length && { hazardClasses }),
    ...(productIds?.length && { productIds }),
    ...(validMinutes && { validMinutes }),
  };
  const index = checks.findIndex((check) => check.safeParse(content).success);
  return index < 0 ? Infinity : index + FIRST_TEMPLATE_FORMAT;
}

/** With no format named, it may hold all that this build knows: a script judges nothing, so it needs to name none. */
export function fitsFormat(
  template: Parameters<typeof formatNeededBy>[0],
  format = TEMPLATE_FORMAT,
): boolean {
  const needed = formatNeededBy(template);
  return Number.isFinite(needed) && needed <= format;
}
