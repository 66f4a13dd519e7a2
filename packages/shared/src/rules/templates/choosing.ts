import type { HazardClass } from '../../types/master-data.types';
import type { Template } from '../../types/template.types';
import { isOfClasses } from '../conditions';

export type LoadLimits = Pick<Template, 'hazardClasses' | 'productIds'>;

export interface Load {
  productId: string | null | undefined;
  hazardClass: HazardClass | null | undefined;
}

/** From worst to best. `unknown`: the template is limited, and the product or its class is not known. */
const LOAD_FITS = ['no', 'unknown', 'everyLoad', 'byClass', 'byProduct'] as const;

function loadFit(
  { hazardClasses = [], productIds = [] }: LoadLimits,
  load: Load,
): (typeof LOAD_FITS)[number] {
  if (hazardClasses.length === 0 && productIds.length === 0) return 'everyLoad';
  if (!load.productId) return 'unknown';
  if (productIds.includes(load.productId)) return 'byProduct';
  if (hazardClasses.length === 0) return 'no';
  const listed = isOfClasses(load.hazardClass ?? null, hazardClasses);
  return listed === undefined ? 'unknown' : listed ? 'byClass' : 'no';
}

/** False only where the load is known to be none of those that the template is limited to. */
export const fitsLoad = (limits: LoadLimits, load: Load) => loadFit(limits, load) !== 'no';

/**
 * Whether, of the templates that are offered, none is meant more closely for this truck or this load. The last one used
 * is proposed only then, so that habit never puts a tanker of petrol on the general checklist.
 */
export function fitsAsWellAsAny<Offered extends LoadLimits & Pick<Template, 'vehicleTypes'>>(
  template: Offered,
  offered: readonly Offered[],
  unitTypes: readonly string[],
  load: Load,
): boolean {
  const namesType = ({ vehicleTypes }: Offered) => vehicleTypes.some((type) => unitTypes.includes(type));
  const closeness = (limits: Offered) => LOAD_FITS.indexOf(loadFit(limits, load));
  return offered.every(
    (other) => closeness(other) <= closeness(template) && (namesType(template) || !namesType(other)),
  );
}
