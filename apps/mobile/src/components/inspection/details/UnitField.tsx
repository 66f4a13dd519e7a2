import type { GateVehicle, UnlistedUnit } from '@loadgate/offline';
import { plateKey, TOWED_TYPES, type Unit } from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGateVehicles } from '../../../stores';
import { SelectField, Stack } from '../../common';
import { withTrailer, withVehicle } from './detail-changes';
import { LastInspection } from './LastInspection';
import { matchLimit } from './match-limit';
import { RecordNotes } from './RecordNotes';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';
import { UnlistedUnitSheet } from './UnlistedUnitSheet';
import { useRecordOptions } from './useRecordOptions';

/** The truck or its trailer: found by plate or added at the gate, with all that is on record about it. */
export function UnitField({
  unit,
  fields,
  details,
  master,
  checked,
  onChange,
}: DetailsProps & { unit: Unit }) {
  const { t } = useTranslation();
  const vehicles = useGateVehicles();
  const { vehicleOption } = useRecordOptions(master);
  const [unlistedPlate, setUnlistedPlate] = useState<string>();
  const isTrailer = unit === 'trailer';
  const id = fields[`${unit}Id`];
  const chosen = details[unit];
  const otherPlate = details[isTrailer ? 'vehicle' : 'trailer']?.plate;
  const isOtherUnit = ({ plate }: UnlistedUnit) => plateKey(plate) === plateKey(otherPlate ?? '');

  function choose(vehicle: GateVehicle) {
    setUnlistedPlate(undefined);
    const { typed, carrierId } = vehicle;
    if (isTrailer) return onChange(withTrailer(fields, vehicle.id, typed));
    const changed = withVehicle(
      isOtherUnit(vehicle) ? withTrailer(fields, null) : fields,
      master,
      vehicle.id,
      typed,
    );
    // Master data cannot tell the carrier of a truck that only this device knows.
    onChange(typed && !changed.byHand.includes('carrier') ? { ...changed, carrierId } : changed);
  }

  function add(typed: UnlistedUnit) {
    setUnlistedPlate(undefined);
    onChange(
      isTrailer ? withTrailer(fields, randomUUID(), typed) : withVehicle(fields, master, randomUUID(), typed),
    );
  }

  const suits = (vehicle: GateVehicle) =>
    !vehicle.archived && (!isTrailer || (TOWED_TYPES.includes(vehicle.type) && !isOtherUnit(vehicle)));

  const toOption = (vehicle: GateVehicle) =>
    vehicleOption(vehicle, isOtherUnit(vehicle) ? t('inspection.matches.chosenAsTrailer') : undefined);

  const missing = checked && !chosen && (!isTrailer || id !== null);
  return (
    <Stack gap="sm">
      <SelectField
        size="glove"
        label={t(`holder.${unit}`)}
        optional={isTrailer}
        value={id}
        valueLabel={
          chosen
            ? `${chosen.plate} · ${t(`vehicleType.${chosen.type}`)}`
            : id
              ? t('inspection.details.removed')
              : ''
        }
        placeholder={t(isTrailer ? 'inspection.details.noTrailer' : 'inspection.details.searchPlate')}
        searchPlaceholder={t('inspection.details.plateOrFleetNumber')}
        find={(query) => vehicles.search(query, { where: suits, limit: matchLimit(query) }).map(toOption)}
        create={{ label: t(`inspection.unlisted.${unit}`), onPress: setUnlistedPlate }}
        error={missing ? t('field.required') : undefined}
        onChange={(value) => {
          const vehicle = vehicles.get(value);
          if (vehicle) choose(vehicle);
        }}
        onClear={isTrailer ? () => onChange(withTrailer(fields, null)) : undefined}
        testID={`field-${unit}`}
      />
      <RecordNotes about={unit} fields={fields} details={details} master={master} />
      {chosen && <Standing holder={unit} kind={chosen.type} record={chosen} master={master} />}
      {chosen && id && <LastInspection unit={unit} vehicleId={id} plate={chosen.plate} />}
      {unlistedPlate !== undefined && (
        <UnlistedUnitSheet
          unit={unit}
          master={master}
          plate={unlistedPlate}
          otherPlate={otherPlate}
          onChoose={choose}
          onAdd={add}
          onClose={() => setUnlistedPlate(undefined)}
        />
      )}
    </Stack>
  );
}
