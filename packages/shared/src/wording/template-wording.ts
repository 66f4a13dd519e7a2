import type { TemplatePlace } from '../rules/templates/outline';
import type { TemplateProblem } from '../rules/templates/publishing-checks';
import { localize } from '../rules/text';
import type { Reader } from './inspection-wording';

/** A point's label or a section's title, or a stand-in while it has none. */
export function placeName({ section, point }: TemplatePlace, { t, languages }: Reader): string {
  return point
    ? localize(point.label, languages) || t('templates.unnamedPoint')
    : localize(section.title, languages) || t('templates.unnamedSection');
}

/** "Tyres › Tread depth". */
export function placePath({ section, point }: TemplatePlace, reader: Reader): string {
  const title = placeName({ section }, reader);
  return point ? `${title} › ${placeName({ section, point }, reader)}` : title;
}

/** The `fields` of the 422 for a template that cannot be published, by point or section id. */
export function templateProblemFields(problems: readonly TemplateProblem[], reader: Reader) {
  const fields = new Map<string, string>();
  for (const { kind, section, point } of problems) {
    const key = (point ?? section)?.id ?? 'sections';
    const start = fields.get(key) ?? (section ? `${placePath({ section, point }, reader)}:` : '');
    fields.set(key, `${start} ${reader.t(`templates.problem.${kind}`)}`.trim());
  }
  return Object.fromEntries(fields);
}
