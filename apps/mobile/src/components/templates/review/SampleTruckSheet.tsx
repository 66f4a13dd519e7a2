import {
  HAZARD_CLASSES,
  hazardClassSchema,
  hazardClassText,
  productFieldsSchema,
  SAMPLE_UNITS,
  type SampleTruck,
  TOWED_TYPES,
  VEHICLE_ATTRIBUTES,
  VEHICLE_TYPES,
  vehicleFieldsSchema,
  type Unit,
  type VehicleType,
  FACT_HOLDERS,
  kindOfHolder,
  ownFactName,
  schemaOfOwnValues,
  type FactHolder,
  type OwnFieldFact,
} from '@loadgate/shared';
import { useWatch } from 'react-hook-form';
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
import { FormOwnValues } from '../../own-fields/FormOwnValues';
import { useReader } from '../../../hooks/useReader';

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
  compartmentLitres: vehicleFieldsSchema.shape.capacityLitres,
  densityKgPerLitre: productFieldsSchema.shape.densityKgPerLitre,
});

interface SampleTruckSheetProps {
  truck: SampleTruck;
  /** Those that the template reads. */
  ownFields: readonly OwnFieldFact[];
  onChange: (truck: SampleTruck) => void;
  onClose: () => void;
}

export function SampleTruckSheet({ truck, ownFields, onChange, onClose }: SampleTruckSheetProps) {
  const reader = useReader();
  const { t } = reader;
  const fieldsOf = (holder: FactHolder) => ownFields.filter(({ kind }) => kind === kindOfHolder(holder));
  const valuesOf = (holder: FactHolder) => schemaOfOwnValues(fieldsOf(holder)).optional();
  const ownShape = {
    vehicle: valuesOf('vehicle'),
    trailer: valuesOf('trailer'),
    driver: valuesOf('driver'),
    carrier: valuesOf('carrier'),
    product: valuesOf('product'),
  };
  const { control, formState, getValues, reset, submit } = useZodForm(
    truckSchema.extend({ fields: z.object(ownShape).optional() }),
    { defaultValues: truck },
  );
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
      <Columns min={150}>
        <FormNumber
          control={control}
          name="compartmentLitres"
          label={t('templates.preview.compartmentLitres')}
          placeholder={t('templates.preview.unknown')}
        />
        <FormNumber
          noThousands
          control={control}
          name="densityKgPerLitre"
          label={t('calculation.density')}
          placeholder={t('templates.preview.unknown')}
        />
      </Columns>
      <FormSwitch control={control} name="ownFleet" label={t('templates.rule.ownFleet')} />
      {FACT_HOLDERS.filter((holder) => (trailer || holder !== 'trailer') && fieldsOf(holder).length > 0).map(
        (holder) => (
          <FormOwnValues
            key={holder}
            control={control}
            name={`fields.${holder}`}
            fields={fieldsOf(holder)}
            labelOf={(field) => ownFactName({ holder, field }, reader)}
          />
        ),
      )}
    </PageSheet>
  );
}
