import type { Unit } from './answer.types';
import type { VehicleAttribute } from './facts.types';
import type { OwnFieldGap } from './own-field.types';

/** A number that only formulas read. One ends in a compartment's number, or in the id of a product besides the main one. */
export type FigureGap =
  `${Unit}.capacityLitres` | `${Unit}.compartmentLitres.${number}` | `product.densityKgPerLitre${string}`;

/** Something that the template needs and master data does not say. Step 1 asks for it. */
export type FactGap = 'product' | 'hazardClass' | `${Unit}.${VehicleAttribute}` | OwnFieldGap | FigureGap;
