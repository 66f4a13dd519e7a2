import { type StarterTemplate, type Template, translatorFor, type VehicleType } from '@loadgate/shared';
import type { ServerContext } from '../../../context';
import type { Caller } from '../../access/policy';
import { installStarterSheets } from '../../sheets/starters/install-starter-sheets';
import { createTemplate } from '../write-templates';
import type { StarterSection } from './parts';
import { siteSections } from './site';
import { tankerSections } from './tanker';
import { truckSections } from './truck';

const STARTERS: Record<StarterTemplate, { sections: StarterSection[]; vehicleTypes: VehicleType[] }> = {
  // Some fleets record a tank trailer as a trailer.
  tanker: { sections: tankerSections, vehicleTypes: ['tanker', 'trailer'] },
  truck: { sections: truckSections, vehicleTypes: [] },
  site: { sections: siteSections, vehicleTypes: [] },
};

/** It arrives as a draft: someone must read it against the site's own rules before it judges a truck. */
export async function installStarterTemplate(
  ctx: ServerContext,
  caller: Caller,
  starter: StarterTemplate,
  id?: string,
): Promise<Template> {
  const { sections, vehicleTypes } = STARTERS[starter];
  const topics = new Set(sections.flatMap(({ points }) => points.flatMap(({ sheet }) => sheet ?? [])));
  const sheetIds = await installStarterSheets(ctx, caller, [...topics]);
  return createTemplate(ctx.db, caller, {
    id,
    name: translatorFor(caller.defaultLanguage)(`templates.starter.${starter}.name`),
    vehicleTypes,
    branchIds: [],
    archived: false,
    sections: sections.map((section) => ({
      ...section,
      points: section.points.map(({ sheet, ...point }) => ({
        ...point,
        sheetId: sheet && sheetIds.get(sheet),
      })),
    })),
  });
}
