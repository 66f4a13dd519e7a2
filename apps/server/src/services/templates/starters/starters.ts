import type { StarterTemplate, VehicleType } from '@loadgate/shared';
import type { StarterSection } from './parts';
import { siteSections } from './site';
import { tankerSections } from './tanker';
import { truckSections } from './truck';

export const STARTERS: Record<StarterTemplate, { sections: StarterSection[]; vehicleTypes: VehicleType[] }> =
  {
    // Some fleets record a tank trailer as a trailer.
    tanker: { sections: tankerSections, vehicleTypes: ['tanker', 'trailer'] },
    truck: { sections: truckSections, vehicleTypes: [] },
    site: { sections: siteSections, vehicleTypes: [] },
  };
