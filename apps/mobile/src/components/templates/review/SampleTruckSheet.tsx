import {
  HAZARD_CLASSES,
  hazardClassSchema,
  hazardClassText,
  SAMPLE_UNITS,
  type SampleTruck,
  TOWED_TYPES,
  VEHICLE_ATTRIBUTES,
  VEHICLE_TYPES,
  vehicleFieldsSchema,
  type Unit,
  type VehicleType,
} from '@loadgate/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ChipGroup,
  Columns,
  Field,
  FormNumber,
  FormSelect,
  FormSwitch,
  PageSheet,
  useZodForm,
} from '../../common';

const unitSchema = vehicleFieldsSchema.pick({
  type: true,
  permittedMassKg: true,
  axles: true,
  compartments: true,
});
const truckSchema = z.object({
  vehicle: unitSchema,
  trailer: unitSchema.nullable(),
  hazardClass: hazardClassSchema,
  ownFleet: z.boolean(),
});

interface SampleTruckSheetProps {
  truck: SampleTruck;
  onChange: (truck: SampleTruck) => void;
  onClose: () => void;
}

export function SampleTruckSheet({ truck, onChange, onClose }: SampleTruckSheetProps) {
  const { t } = useTranslation();
  const { control, formState, getValues, reset, submit } = useZodForm(truckSchema, { defaultValues: truck });
  const [vehicle, trailer] = useWatch({ control, name: ['vehicle', 'trailer'] });
  const done = submit((changed) => {
    onChange(changed);
    onClose();
  });
  const choose = (unit: Unit, type: VehicleType | 'none') =>
    reset(
      { ...getValues(), [unit]: type === 'none' ? null : SAMPLE_UNITS[type] },
      { keepDefaultValues: true },
    );
  const typeOption = (value: VehicleType) => ({ value, label: t(`vehicleType.${value}`) });
  const attributesOf = (unit: Unit) => (
    <Columns min={150}>
      {VEHICLE_ATTRIBUTES.map((attribute) => (
        <FormNumber
          key={attribute}
          control={control}
          name={`${unit}.${attribute}`}
          label={t(`attribute.${attribute}`)}
          placeholder={t('templates.preview.unknown')}
          keypad="whole"
          testID={`sample-${unit}-${attribute.toLowerCase()}`}
        />
      ))}
    </Columns>
  );
  return (
    <PageSheet
      visible
      title={t('templates.preview.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow submits label={t('ui.done')} onPress={done} testID="sample-done" />}
    >
      <Field label={t('holder.vehicle')}>
        <ChipGroup
          label={t('holder.vehicle')}
          options={VEHICLE_TYPES.map(typeOption)}
          value={vehicle.type}
          onChange={(type) => choose('vehicle', type)}
          testID="sample-vehicle"
        />
      </Field>
      {attributesOf('vehicle')}
      <Field label={t('holder.trailer')}>
        <ChipGroup
          label={t('holder.trailer')}
          options={[
            { value: 'none' as const, label: t('templates.rule.noTrailer') },
            ...TOWED_TYPES.map(typeOption),
          ]}
          value={trailer?.type ?? 'none'}
          onChange={(type) => choose('trailer', type)}
          testID="sample-trailer"
        />
      </Field>
      {trailer && attributesOf('trailer')}
      <FormSelect
        control={control}
        name="hazardClass"
        label={t('templates.rule.hazardClass')}
        options={HAZARD_CLASSES.map((value) => ({ value, label: hazardClassText(value, { t }) }))}
        testID="sample-class"
      />
      <FormSwitch control={control} name="ownFleet" label={t('templates.rule.ownFleet')} />
    </PageSheet>
  );
}
