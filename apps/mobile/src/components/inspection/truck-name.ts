import type { Facts } from '@loadgate/shared';

/** The plates, and the carrier on a line of its own. */
export const truckName = ({ vehicle, trailer, carrier }: Facts) =>
  `${[vehicle.plate, trailer?.plate].filter(Boolean).join(' + ')}\n${carrier.name}`;
