import { plateMatches, type GateVehicle, type MasterData, type UnlistedUnit } from '@loadgate/offline';
import {
  isPlaceholder,
  plateKey,
  TOWED_TYPES,
  VEHICLE_TYPES,
  vehicleFieldsSchema,
  type Unit,
} from '@loadgate/shared';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGateVehicles } from '../../../stores';
import {
  Button,
  confirm,
  FormChips,
  FormError,
  FormText,
  PageSheet,
  Stack,
  Text,
  useZodForm,
} from '../../common';
import { MatchList } from './MatchList';
import { useRecordOptions } from './useRecordOptions';

interface UnlistedUnitSheetProps {
  unit: Unit;
  master: MasterData;
  /** What was typed in the search. */
  plate: string;
  /** The plate of the combination's other unit. */
  otherPlate: string | undefined;
  onChoose: (vehicle: GateVehicle) => void;
  onAdd: (unit: UnlistedUnit) => void;
  onClose: () => void;
}

const unlistedUnitSchema = vehicleFieldsSchema.pick({ plate: true, type: true });

/** Adds a truck or trailer at the gate, unless it is one on record, which brings its block and documents. */
export function UnlistedUnitSheet(props: UnlistedUnitSheetProps) {
  const { unit, master, plate, otherPlate = '', onChoose, onAdd, onClose } = props;
  const { t } = useTranslation();
  const vehicles = useGateVehicles();
  const { vehicleOption } = useRecordOptions(master);
  const form = useZodForm(unlistedUnitSchema, { defaultValues: { plate: plate.toUpperCase() } });
  const types = unit === 'trailer' ? TOWED_TYPES : VEHICLE_TYPES;
  const typedPlate = useDeferredValue(useWatch({ control: form.control, name: 'plate' }));
  const shown = useMemo(() => plateMatches(vehicles, typedPlate), [vehicles, typedPlate]);

  const refuse = (message: string) => form.setError('plate', { message });
  const isOtherUnit = (candidate: UnlistedUnit) => plateKey(candidate.plate) === plateKey(otherPlate);
  const worded = (vehicle: UnlistedUnit) => ({
    plate: vehicle.plate,
    type: t(`vehicleType.${vehicle.type}`),
  });

  async function take(vehicle: GateVehicle, typed?: UnlistedUnit) {
    if (isOtherUnit(vehicle)) return refuse(t('inspection.unlisted.samePlate'));
    if (!types.includes(vehicle.type)) return refuse(t('inspection.matches.notTowed', worded(vehicle)));
    const agreed =
      !typed ||
      typed.type === vehicle.type ||
      (await confirm({
        title: t('inspection.matches.otherType', worded(vehicle)),
        message: t('inspection.matches.otherTypeEffect', worded(typed)),
        confirmLabel: t('inspection.matches.useRecord'),
      }));
    if (agreed) onChoose(vehicle);
  }

  const add = form.submit(async (typed) => {
    if (isPlaceholder(typed.plate)) return refuse(t('inspection.unlisted.noPlate'));
    if (isOtherUnit(typed)) return refuse(t('inspection.unlisted.samePlate'));
    const { same, near } = plateMatches(vehicles, typed.plate);
    if (same.length > 1) return refuse(t('inspection.matches.several'));
    if (same[0]) return take(same[0], typed);
    const blocked = near.filter(({ blockedReason }) => blockedReason).map((vehicle) => vehicle.plate);
    const agreed =
      blocked.length === 0 ||
      (await confirm({
        title: t('inspection.matches.nearBlocked'),
        message: t('inspection.matches.readAgain', { blocked: blocked.join(' · '), plate: typed.plate }),
        confirmLabel: t('inspection.matches.anotherVehicle'),
        destructive: true,
      }));
    if (agreed) onAdd(typed);
  });

  const matches = [...shown.same, ...shown.near];
  const onRecord = shown.same.length > 0;
  const addLabel = onRecord
    ? t('inspection.matches.useRecord')
    : t(matches.length > 0 ? 'inspection.matches.anotherVehicle' : 'ui.add');
  return (
    <PageSheet
      visible
      title={t(`inspection.unlisted.${unit}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      notice={form.formState.errors.root && <FormError control={form.control} />}
      footer={<Button grow submits size="glove" label={addLabel} onPress={add} testID="add-unlisted" />}
    >
      <Text color="muted">{t('inspection.unlisted.explanation')}</Text>
      <FormText
        control={form.control}
        name="plate"
        label={t('inspection.unlisted.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {matches.length > 0 && (
        <Stack gap="sm">
          <Text variant="label" aria-live="polite">
            {t(onRecord ? 'inspection.matches.samePlate' : 'inspection.matches.nearPlates')}
          </Text>
          <MatchList
            matches={matches}
            icon="truck-outline"
            toOption={vehicleOption}
            onChoose={(vehicle) => void take(vehicle)}
          />
        </Stack>
      )}
      <FormChips
        control={form.control}
        name="type"
        label={t('inspection.unlisted.type')}
        options={types.map((value) => ({ value, label: t(`vehicleType.${value}`) }))}
      />
    </PageSheet>
  );
}
