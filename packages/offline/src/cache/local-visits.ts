import { plateKey, type Unit } from '@loadgate/shared';
import type { LocalInspection } from '../inspections/queue';
import type { InspectedUnit } from '../inspections/subject';

type NamedVehicle = Pick<InspectedUnit, 'id' | 'plate'>;

export interface LocalVisit {
  inspection: LocalInspection;
  unit: Unit;
  /** What the inspection said of it. */
  inspected: InspectedUnit | undefined;
}

/** A vehicle's inspections on this device. One that was typed in counts by its plate too, as it will on the server. */
export function localVisits(
  { id, plate }: NamedVehicle,
  inspections: readonly LocalInspection[],
): LocalVisit[] {
  const key = plateKey(plate);
  return inspections.flatMap((inspection) =>
    (['vehicle', 'trailer'] as const).flatMap((unit, index) => {
      const inspected = inspection.subject?.units[index];
      const isIt =
        inspection[`${unit}Id`] === id || (inspected?.provisional && plateKey(inspected.plate) === key);
      return isIt ? [{ inspection, unit, inspected }] : [];
    }),
  );
}
