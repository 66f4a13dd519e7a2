import type { UnlistedUnit } from '@loadgate/offline';
import { plateKey, TOWED_TYPES, type Unit, type Vehicle } from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, Stack, type Option } from '../../common';
import { withTrailer, withVehicle } from './detail-changes';
import { LastInspection } from './LastInspection';
import { matchLimit } from './match-limit';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';
import { UnlistedUnitSheet } from './UnlistedUnitSheet';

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
  const [unlistedPlate, setUnlistedPlate] = useState<string>();
  const isTrailer = unit === 'trailer';
  const id = fields[`${unit}Id`];
  const chosen = details[unit];

  const choose = (chosenId: string, typed?: UnlistedUnit) =>
    onChange(isTrailer ? withTrailer(fields, chosenId, typed) : withVehicle(fields, master, chosenId, typed));

  const suits = ({ id: other, type, archived }: Vehicle) =>
    !archived && (!isTrailer || (other !== fields.vehicleId && TOWED_TYPES.includes(type)));

  const toOption = ({ id: value, plate, type, carrierId, fleetNumber, blockedReason }: Vehicle): Option => ({
    value,
    label: plate,
    tone: blockedReason ? 'nok' : undefined,
    detail: [
      blockedReason && t('finding.block'),
      t(`vehicleType.${type}`),
      master.carriers.get(carrierId)?.name,
      fleetNumber,
    ]
      .filter(Boolean)
      .join(' · '),
  });

  // A plate on record is that record, with its block and documents, however it was typed.
  const addUnlisted = (typed: UnlistedUnit) => {
    const [closest] = master.vehicles.search(typed.plate, {
      where: ({ plate }) => plateKey(plate) === plateKey(typed.plate),
    });
    if (closest) choose(closest.id);
    else choose(randomUUID(), typed);
    setUnlistedPlate(undefined);
  };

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
        find={(query) =>
          master.vehicles.search(query, { where: suits, limit: matchLimit(query) }).map(toOption)
        }
        create={{ label: t(`inspection.unlisted.${unit}`), onPress: setUnlistedPlate }}
        error={missing ? t('field.required') : undefined}
        onChange={(value) => choose(value)}
        onClear={isTrailer ? () => onChange(withTrailer(fields, null)) : undefined}
        testID={`field-${unit}`}
      />
      {chosen && <Standing holder={unit} kind={chosen.type} record={chosen} master={master} />}
      {chosen && id && <LastInspection unit={unit} vehicleId={id} />}
      {unlistedPlate !== undefined && (
        <UnlistedUnitSheet
          unit={unit}
          plate={unlistedPlate}
          otherPlate={details[isTrailer ? 'vehicle' : 'trailer']?.plate}
          onAdd={addUnlisted}
          onClose={() => setUnlistedPlate(undefined)}
        />
      )}
    </Stack>
  );
}
