import { plateKey } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../common';
import { DuplicateVehicles } from './DuplicateVehicles';
import { useDuplicates } from './useDuplicates';

/** On a vehicle's page. Absent unless another vehicle has its plate. */
export function DuplicateNotice({ id, plate }: { id: string; plate: string }) {
  const { t } = useTranslation();
  const { pages, byPlate } = useDuplicates(plate);
  const vehicles = byPlate.get(plateKey(plate)) ?? [];
  if (vehicles.length < 2) return null;
  return (
    <Callout
      tone="warning"
      icon="content-duplicate"
      testID="duplicate-notice"
      title={t('records.duplicates.notice')}
      message={t('records.duplicates.explain')}
    >
      <DuplicateVehicles vehicles={vehicles} names={pages.data?.names} shownId={id} />
    </Callout>
  );
}
