import type { UnlistedUnit } from '@loadgate/offline';
import { plateKey, TOWED_TYPES, VEHICLE_TYPES, vehicleFieldsSchema, type Unit } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, FormChips, FormText, PageSheet, Text, useZodForm } from '../../common';

interface UnlistedUnitSheetProps {
  unit: Unit;
  /** What was typed in the search. */
  plate: string;
  /** The plate of the combination's other unit. */
  otherPlate: string | undefined;
  onAdd: (unit: UnlistedUnit) => void;
  onClose: () => void;
}

const unlistedUnitSchema = vehicleFieldsSchema.pick({ plate: true, type: true });

export function UnlistedUnitSheet({ unit, plate, otherPlate = '', onAdd, onClose }: UnlistedUnitSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(unlistedUnitSchema, { defaultValues: { plate: plate.toUpperCase() } });
  const types = unit === 'trailer' ? TOWED_TYPES : VEHICLE_TYPES;
  const add = form.submit((typed) =>
    plateKey(typed.plate) === plateKey(otherPlate)
      ? form.setError('plate', { message: t('inspection.unlisted.samePlate') })
      : onAdd(typed),
  );
  return (
    <PageSheet
      visible
      title={t(`inspection.unlisted.${unit}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button grow submits size="glove" label={t('ui.add')} onPress={add} testID="add-unlisted" />}
    >
      <Text color="muted">{t('inspection.unlisted.explanation')}</Text>
      <FormText
        control={form.control}
        name="plate"
        label={t('inspection.unlisted.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChips
        control={form.control}
        name="type"
        label={t('inspection.unlisted.type')}
        options={types.map((value) => ({ value, label: t(`vehicleType.${value}`) }))}
      />
    </PageSheet>
  );
}
