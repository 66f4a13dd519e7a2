import type { Facts } from '@loadgate/shared';

/** "AB-123-CD + TR-456-EF · Sample Haulage". */
export const truckName = ({ vehicle, trailer, carrier }: Facts) =>
  `${[vehicle.plate, trailer?.plate].filter(Boolean).join(' + ')} · ${carrier.name}`;
