import type { FaultSubject, Instance, Submission } from '../../types/inspection.types';
import { aboutOf } from '../answers';
import type { Check } from '../check.types';
import { NO_DRIVER } from '../turning-away';

export type DefectHolder = Exclude<FaultSubject, 'load'>;
export type Combination = Pick<Submission, 'vehicleId' | 'trailerId' | 'driverId'>;

/** What an answer, or a defect, is about. */
export interface DefectScope {
  checkId: string;
  /** The axle, compartment or item, without its unit. Empty for the whole. */
  position: string;
  holders: readonly DefectHolder[];
}

export const holderIdsOf = ({ vehicleId, trailerId, driverId }: Combination) => ({
  vehicle: vehicleId,
  trailer: trailerId,
  driver: driverId === NO_DRIVER.id ? null : driverId,
});

/** A rigid truck carries its own tank, so what is said of "the trailer" is then about the truck. */
const onTruck = (subject: FaultSubject | undefined, hasTrailer: boolean) =>
  subject === 'trailer' && !hasTrailer ? 'vehicle' : subject;

/** Who a point is about, by its repeat or its own setting. Undefined where only the inspector can say. */
export function subjectOf(
  point: Check['point'],
  instance: Instance | undefined,
  hasTrailer: boolean,
): FaultSubject | undefined {
  const about = aboutOf(point);
  return about === 'load' ? about : onTruck(instance?.unit ?? about, hasTrailer);
}

function holdersOf({ point, instance, answer, verdict }: Check, hasTrailer: boolean): DefectHolder[] {
  const isFault = verdict === 'nok';
  const subject =
    subjectOf(point, instance, hasTrailer) ?? (isFault ? onTruck(answer.about, hasTrailer) : undefined);
  if (subject) return subject === 'load' ? [] : [subject];
  const units: DefectHolder[] = hasTrailer ? ['vehicle', 'trailer'] : ['vehicle'];
  // An OK answers a defect that an inspector once put on the driver. A NOK never falls on the driver unasked.
  return isFault ? units : [...units, 'driver'];
}

/** Who gets the defect of a NOK, or whose defects any other answer is about. */
export const scopeOf = (check: Check, hasTrailer: boolean): Omit<DefectScope, 'checkId'> => ({
  position: String(check.instance?.number ?? ''),
  holders: holdersOf(check, hasTrailer),
});

/** "Tyres" on one checklist and "Tyres, axle 2" on another are about the same thing. Two different axles are not. */
export const positionsMeet = (one: string, other: string) => one === other || one === '' || other === '';

export const speaksFor = (answer: DefectScope, defect: DefectScope): boolean =>
  answer.checkId === defect.checkId &&
  positionsMeet(answer.position, defect.position) &&
  defect.holders.some((holder) => answer.holders.includes(holder));
