import type { Reader } from '../../wording/inspection-wording';
import { fieldErrorMap } from '../../wording/field-errors';
import { placePath, templateProblemFields } from '../../wording/template-wording';
import { z } from 'zod';
import { localizedTextSchema } from '../../types/common.types';
import { LIMITS } from '../../types/limits';
import { TEMPLATE_FORMAT } from '../../types/template-format';
import { templateContentSchema, type TemplateContent } from '../../types/template.types';
import { contentOf } from './differences';
import { newPoint, newSection } from './editing';
import { formatNeededBy } from './format';
import { checkTemplate } from './publishing-checks';

export const writeTemplateFile = (template: TemplateContent) =>
  JSON.stringify(
    { format: Math.min(formatNeededBy(template), TEMPLATE_FORMAT), ...contentOf(template) },
    null,
    2,
  );

// Read here, such a file would lose the settings that this build does not know.
const newerFileSchema = z.object({ format: z.number().gt(TEMPLATE_FORMAT) });

// Just enough of a faulty file to say where each fault is.
const nameSchema = localizedTextSchema.catch({});
const namesSchema = z.object({
  sections: z.array(
    z
      .object({
        title: nameSchema,
        points: z.array(z.object({ label: nameSchema }).catch({ label: {} })).catch([]),
      })
      .catch({ title: {}, points: [] }),
  ),
});

/** A template from its JSON, or messages that name each faulty point. */
export function readTemplateFile(
  text: string,
  reader: Reader,
): { content: TemplateContent; errors?: undefined } | { errors: string[] } {
  const { t } = reader;
  if (text.length > LIMITS.fileBytes) return { errors: [t('templates.file.tooLarge')] };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { errors: [t('templates.file.notJson')] };
  }
  if (newerFileSchema.safeParse(json).success) return { errors: [t('errors.appOutdated')] };
  const names = namesSchema.safeParse(json).data;
  if (!names) return { errors: [t('templates.file.notTemplate')] };

  const { data: content, error } = templateContentSchema.safeParse(json, { error: fieldErrorMap(t) });
  if (content) {
    // A draft may be unfinished, but its points must be told apart.
    const twins = checkTemplate(content.sections).filter(({ kind }) => kind === 'duplicateId');
    return twins.length > 0 ? { errors: Object.values(templateProblemFields(twins, reader)) } : { content };
  }
  return {
    errors: error.issues.map(({ path, message }) => {
      const section = names.sections[Number(path[1])];
      const point = path[2] === 'points' ? section?.points[Number(path[3])] : undefined;
      const place =
        path[0] === 'sections' &&
        section &&
        placePath({ section: newSection({ title: section.title }), point: point && newPoint(point) }, reader);
      return `${place ? `${place} (${path.join('.')})` : path.join('.')}: ${message}`;
    }),
  };
}
