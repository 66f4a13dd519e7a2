import { type StarterTemplate, type Template, translatorFor } from '@loadgate/shared';
import type { ServerContext } from '../../../context';
import type { Caller } from '../../access/policy';
import { createTemplate } from '../write-templates';
import { installLinks, withLinks } from './starter-links';
import { STARTERS } from './starters';

/** It arrives as a draft: someone must read it against the site's own rules before it judges a truck. */
export async function installStarterTemplate(
  ctx: ServerContext,
  caller: Caller,
  starter: StarterTemplate,
  id?: string,
): Promise<Template> {
  const { sections, vehicleTypes } = STARTERS[starter];
  const links = await installLinks(ctx, caller, sections);
  return createTemplate(ctx.db, caller, {
    id,
    name: translatorFor(caller.defaultLanguage)(`templates.starter.${starter}.name`),
    vehicleTypes,
    branchIds: [],
    archived: false,
    sections: withLinks(sections, links),
  });
}
