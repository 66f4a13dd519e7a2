import { fitsFormat } from '@loadgate/shared';
import { Refusal } from '../refusal';

/** An app drops the settings that it does not know, so it would judge such a template wrongly, and save it damaged. */
export function requireFormat<Content extends Parameters<typeof fitsFormat>[0]>(
  template: Content,
  format: number | undefined,
): Content {
  if (!fitsFormat(template, format)) throw new Refusal(409, 'appOutdated');
  return template;
}
