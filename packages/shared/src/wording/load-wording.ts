import { compartmentOf } from '../rules/loads';
import { compartmentsOfTruck } from '../rules/repeats';
import type { Facts, ProductFacts } from '../types/facts.types';
import type { Instance } from '../types/inspection.types';
import { hazardClassText, instanceText, type Reader } from './inspection-wording';

const productText = ({ name, unNumber, hazardClass }: ProductFacts, reader: Reader) =>
  [name, unNumber, hazardClass && hazardClassText(hazardClass, reader)].filter(Boolean).join(' · ');

/** What a compartment takes, where the compartments differ. */
export function compartmentLoadText(facts: Facts, instance: Instance | undefined, { t }: Reader) {
  const compartment = facts.compartmentProducts && compartmentOf(facts, instance);
  return compartment?.empty ? t('loads.empty') : compartment?.product?.name;
}

/** A report's rows about the load: one for the product, or one for each compartment where they differ. */
export function loadRows(facts: Facts, reader: Reader): [label: string, value: string | null][] {
  const { product, compartmentProducts = {} } = facts;
  const main: [string, string | null] = [
    reader.t('reportText.product'),
    product && productText(product, reader),
  ];
  if (Object.keys(compartmentProducts).length === 0) return [main];
  const compartments = compartmentsOfTruck(facts, Object.keys(compartmentProducts));
  const rows = compartments.map((instance): [string, string | null] => {
    const held = compartmentOf(facts, instance);
    const text = held?.empty ? reader.t('loads.empty') : held?.product && productText(held.product, reader);
    return [instanceText(instance, reader), text ?? null];
  });
  return compartments.some(({ key }) => !(key in compartmentProducts)) ? rows : [main, ...rows];
}
