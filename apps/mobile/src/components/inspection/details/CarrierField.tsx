import { useTranslation } from 'react-i18next';
import { Callout, SelectField, Stack } from '../../common';
import { withCarrier } from './detail-changes';
import { RecordNotes } from './RecordNotes';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';

export function CarrierField({ fields, details, master, checked, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const { vehicle, carrier } = details;
  const onRecord = master.carriers.get(master.vehicles.get(fields.vehicleId)?.carrierId);
  const choose = (carrierId: string) => onChange(withCarrier(fields, carrierId));
  return (
    <Stack gap="sm">
      <SelectField
        size="glove"
        label={t('holder.carrier')}
        value={carrier?.id}
        valueLabel={carrier?.name ?? ''}
        find={(query) =>
          master.carriers
            .search(query, { where: ({ active }) => active })
            .map(({ id, name }) => ({ value: id, label: name }))
        }
        emptyTitle={t('inspection.details.noCarriers')}
        hint={vehicle && !carrier ? t('inspection.details.carrierNotListed') : undefined}
        error={checked && !carrier ? t('field.required') : undefined}
        onChange={choose}
        testID="field-carrier"
      />
      {onRecord && carrier && onRecord !== carrier && (
        <Callout
          tone="warning"
          message={t('inspection.details.otherCarrier', { carrier: onRecord.name })}
          action={{
            label: t('inspection.details.useCarrier'),
            onPress: () => choose(onRecord.id),
            testID: 'use-truck-carrier',
          }}
        />
      )}
      <RecordNotes about="carrier" fields={fields} details={details} master={master} />
      {carrier && <Standing holder="carrier" kind="carrier" record={carrier} master={master} />}
    </Stack>
  );
}
