import { FIRST_TEMPLATE_FORMAT, fitsFormat, type Section } from '@loadgate/shared';
import { RequestError } from '../support/request-error';

/** An app drops the settings that it does not know, so it would judge such a template wrongly, and save it damaged. */
export function requireFormat<Content extends Parameters<typeof fitsFormat>[0]>(
  template: Content,
  format: number | undefined,
): Content {
  if (!fitsFormat(template, format)) throw new RequestError(409, 'appOutdated');
  return template;
}

/**
 * Release 0.2's editor names no format, like a script. It is known by what it saves: a revision, and sections that
 * have lost all that is newer than the first format.
 */
export function requireNothingDropped(
  stored: Parameters<typeof fitsFormat>[0],
  { sections, revision }: { sections?: Section[]; revision?: number },
) {
  if (
    sections &&
    revision !== undefined &&
    fitsFormat({ name: stored.name, sections }, FIRST_TEMPLATE_FORMAT)
  )
    requireFormat({ name: stored.name, sections: stored.sections }, FIRST_TEMPLATE_FORMAT);
}
