import {
  hasOdometer,
  latestReadings,
  unitsOf,
  type Facts,
  type LastReading,
  type TemplateSnapshot,
} from '@loadgate/shared';
import type { DraftFields } from '../inspections/draft';
import type { LocalInspection } from '../inspections/queue';
import { localVisits } from './local-visits';
import type { MasterCache } from './master-data';

interface Sources {
  history: ReturnType<MasterCache['history']['getState']>;
  /** Those made on this device. */
  inspections: readonly LocalInspection[];
}

/** The facts with the last odometer readings of the truck and trailer: the server's, or this device's where later. */
export function withLastReadings(
  facts: Facts,
  template: TemplateSnapshot,
  ids: Pick<DraftFields, 'vehicleId' | 'trailerId'>,
  { history, inspections }: Sources,
): Facts {
  if (!hasOdometer(template.sections)) return facts;
  const voidedHere = new Set(inspections.flatMap(({ id, voided }) => (voided ? id : [])));
  const stands = (inspectionId: string) => !voidedHere.has(inspectionId) && !history.voidingOf(inspectionId);
  const readings = unitsOf(facts).flatMap(({ unit, facts: { plate } }): LastReading[] => {
    const id = ids[`${unit}Id`] ?? '';
    const madeHere = localVisits({ id, plate }, inspections).flatMap(({ inspection, unit: role }) =>
      (inspection.readings ?? [])
        .filter((reading) => reading.unit === role)
        .map((reading) => ({ ...reading, inspectionId: inspection.id, at: inspection.submittedAt })),
    );
    return [...(history.get(id)?.readings ?? []), ...madeHere]
      .filter(({ inspectionId }) => stands(inspectionId))
      .map((reading) => ({ ...reading, unit }));
  });
  return { ...facts, lastReadings: latestReadings(readings) };
}
