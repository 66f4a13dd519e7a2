import type { Facts } from '../../types/facts.types';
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

/** The worst fit among a load's products. Beside dangerous goods, harmless ones do not count against a limit by class. */
function closeness(limits: LoadLimits, loads: readonly Load[]): number {
  const dangerous = limits.hazardClasses?.length
    ? loads.filter(({ hazardClass }) => hazardClass !== 'none')
    : [];
  const deciding = dangerous.length > 0 ? dangerous : loads;
  return Math.min(...deciding.map((load) => LOAD_FITS.indexOf(loadFit(limits, load))));
}

/** False only where a product is known to be none of those that the template is limited to. */
export const fitsLoad = (limits: LoadLimits, ...loads: Load[]) =>
  LOAD_FITS[closeness(limits, loads)] !== 'no';

/** Every product of a load, as a template's limits read it. */
export const loadsOf = (
  productId: Load['productId'],
  { product, compartmentProducts = {} }: Pick<Facts, 'product' | 'compartmentProducts'>,
): (Load & { name?: string })[] => [
  { ...product, productId, hazardClass: product?.hazardClass },
  ...Object.values(compartmentProducts).flatMap((own) => (own ? { ...own, productId: own.id } : [])),
];

/**
 * Whether, of the templates that are offered, none is meant more closely for this truck or this load. The last one used
 * is proposed only then, so that habit never puts a tanker of petrol on the general checklist.
 */
export function fitsAsWellAsAny<Offered extends LoadLimits & Pick<Template, 'vehicleTypes'>>(
  template: Offered,
  offered: readonly Offered[],
  unitTypes: readonly string[],
  ...loads: Load[]
): boolean {
  const namesType = ({ vehicleTypes }: Offered) => vehicleTypes.some((type) => unitTypes.includes(type));
  return offered.every(
    (other) =>
      closeness(other, loads) <= closeness(template, loads) && (namesType(template) || !namesType(other)),
  );
}
