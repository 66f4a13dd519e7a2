import type { Facts } from '../../types/facts.types';
import type { Finding } from '../../types/inspection.types';
import type { Driver, Vehicle } from '../../types/master-data.types';
import { driverBlockText, otherPlateWording, plateBlockText } from '../../wording/receipt-wording';
import { unitsOf } from '../units';
import { plateKey } from '../plates';
import { blockFinding, blockOnSamePerson, reservedFinding } from '../record-findings';

/** Live records that may be the truck or driver at the gate. Any that do not match are passed over. */
export interface Lookalikes {
  vehicles: Pick<Vehicle, 'plate' | 'blockedReason'>[];
  drivers: Pick<Driver, 'fullName' | 'licenceNo' | 'blockedReason'>[];
}

function plateFindings(shown: Facts, recorded: Facts, vehicles: Lookalikes['vehicles']): Finding[] {
  return unitsOf(shown).flatMap(({ unit, facts: { plate: shownPlate } }) => {
    const recordedPlate = recorded[unit]?.plate ?? shownPlate;
    const [shownKey, recordedKey] = [plateKey(shownPlate), plateKey(recordedPlate)];
    const findings = vehicles.flatMap(({ plate, blockedReason }) =>
      blockedReason !== null && [shownKey, recordedKey].includes(plateKey(plate))
        ? [{ ...blockFinding(unit, blockedReason), explanation: plateBlockText(plate, blockedReason) }]
        : [],
    );
    // A plate that has only been corrected since belongs to no other vehicle.
    const isAnothers = shownKey !== recordedKey && vehicles.some(({ plate }) => plateKey(plate) === shownKey);
    return isAnothers
      ? [...findings, reservedFinding('@plate', otherPlateWording(shownPlate, recordedPlate), unit)]
      : findings;
  });
}

function driverFindings({ driver }: Facts, drivers: Lookalikes['drivers']): Finding[] {
  const reason = blockOnSamePerson(driver, drivers);
  return reason === null ? [] : [{ ...blockFinding('driver', reason), explanation: driverBlockText(reason) }];
}

/** What other records say against the truck and driver: a block on the same plate or person, or a plate that is another's. */
export const identityFindings = (shown: Facts, recorded: Facts, { vehicles, drivers }: Lookalikes) => [
  ...plateFindings(shown, recorded, vehicles),
  ...driverFindings(recorded, drivers),
];
