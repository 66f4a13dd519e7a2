import {
  HAZARD_CLASSES,
  hazardClassText,
  SAMPLE_UNITS,
  type SampleTruck,
  type SampleUnit,
  TOWED_TYPES,
  VEHICLE_ATTRIBUTES,
  VEHICLE_TYPES,
  vehicleAttributesShape,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Columns, Field, PageSheet, SelectField, SwitchField } from '../../common';
import { NumberInput } from '../form/NumberInput';

function Attributes({
  unit,
  onChange,
  testID,
}: {
  unit: SampleUnit;
  onChange: (unit: SampleUnit) => void;
  testID: string;
}) {
  const { t } = useTranslation();
  return (
    <Columns min={150}>
      {VEHICLE_ATTRIBUTES.map((attribute) => (
        <NumberInput
          key={attribute}
          label={t(`attribute.${attribute}`)}
          placeholder={t('templates.preview.unknown')}
          schema={vehicleAttributesShape[attribute]}
          value={unit[attribute]}
          onChange={(value) => onChange({ ...unit, [attribute]: value ?? null })}
          testID={`${testID}-${attribute.toLowerCase()}`}
        />
      ))}
    </Columns>
  );
}

interface SampleTruckSheetProps {
  truck: SampleTruck;
  onChange: (truck: SampleTruck) => void;
  onClose: () => void;
}

export function SampleTruckSheet({ truck, onChange, onClose }: SampleTruckSheetProps) {
  const { t } = useTranslation();
  const change = (patch: Partial<SampleTruck>) => onChange({ ...truck, ...patch });
  const typeOption = (value: SampleUnit['type']) => ({ value, label: t(`vehicleType.${value}`) });
  return (
    <PageSheet
      visible
      title={t('templates.preview.title')}
      onClose={onClose}
      footer={<Button grow label={t('ui.done')} onPress={onClose} testID="sample-done" />}
    >
      <Field label={t('holder.vehicle')}>
        <ChipGroup
          label={t('holder.vehicle')}
          options={VEHICLE_TYPES.map(typeOption)}
          value={truck.vehicle.type}
          onChange={(type) => change({ vehicle: SAMPLE_UNITS[type] })}
          testID="sample-vehicle"
        />
      </Field>
      <Attributes unit={truck.vehicle} onChange={(vehicle) => change({ vehicle })} testID="sample-vehicle" />
      <Field label={t('holder.trailer')}>
        <ChipGroup
          label={t('holder.trailer')}
          options={[
            { value: 'none' as const, label: t('templates.rule.noTrailer') },
            ...TOWED_TYPES.map(typeOption),
          ]}
          value={truck.trailer?.type ?? 'none'}
          onChange={(type) => change({ trailer: type === 'none' ? null : SAMPLE_UNITS[type] })}
          testID="sample-trailer"
        />
      </Field>
      {truck.trailer && (
        <Attributes
          unit={truck.trailer}
          onChange={(trailer) => change({ trailer })}
          testID="sample-trailer"
        />
      )}
      <SelectField
        label={t('templates.rule.hazardClass')}
        options={HAZARD_CLASSES.map((value) => ({ value, label: hazardClassText(value, { t }) }))}
        value={truck.hazardClass}
        onChange={(hazardClass) => change({ hazardClass })}
        testID="sample-class"
      />
      <SwitchField
        label={t('templates.rule.ownFleet')}
        value={truck.ownFleet}
        onChange={(ownFleet) => change({ ownFleet })}
      />
    </PageSheet>
  );
}
