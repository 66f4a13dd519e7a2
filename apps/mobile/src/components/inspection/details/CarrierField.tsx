import { useTranslation } from 'react-i18next';
import { SelectField, Stack } from '../../common';
import { withCarrier } from './detail-changes';
import { RecordNotes } from './RecordNotes';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';

export function CarrierField({ fields, details, master, checked, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const { vehicle, carrier } = details;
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
        onChange={(carrierId) => onChange(withCarrier(fields, carrierId))}
        testID="field-carrier"
      />
      <RecordNotes about="carrier" fields={fields} details={details} master={master} />
      {carrier && <Standing holder="carrier" kind="carrier" record={carrier} master={master} />}
    </Stack>
  );
}
