import type { GateDriver, GateVehicle, MasterData } from '@loadgate/offline';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../common';

/** How a vehicle or driver reads wherever it can be chosen. */
export function useRecordOptions({ carriers }: MasterData) {
  const { t } = useTranslation();

  function option(record: GateVehicle | GateDriver, label: string, facts: (string | undefined)[]): Option {
    const { id, blockedReason, archived, typed } = record;
    const detail = [
      blockedReason && t('finding.block'),
      archived && t('inspection.matches.archived'),
      ...facts,
      typed && t('inspection.matches.addedHere'),
    ];
    return {
      value: id,
      label,
      tone: blockedReason ? 'nok' : undefined,
      detail: detail.filter(Boolean).join(' · '),
    };
  }

  function carrierName(carrierId: string) {
    const carrier = carriers.get(carrierId);
    return carrier?.active === false
      ? `${carrier.name} (${t('inspection.matches.archived')})`
      : carrier?.name;
  }

  return {
    vehicleOption: (vehicle: GateVehicle, note?: string) =>
      option(vehicle, vehicle.plate, [
        note,
        t(`vehicleType.${vehicle.type}`),
        carrierName(vehicle.carrierId),
        vehicle.fleetNumber,
      ]),
    driverOption: (driver: GateDriver, licence = driver.licenceNo) =>
      option(driver, driver.fullName, [carrierName(driver.carrierId), licence]),
  };
}
