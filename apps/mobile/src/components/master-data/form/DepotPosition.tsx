import { latitudeSchema, longitudeSchema, positionOf } from '@loadgate/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findPosition } from '../../../device/location';
import { PositionMap } from '../../map/PositionMap';
import { Button, Callout } from '../../common';
import type { RecordFormState } from './useRecordForm';

// Six decimals are a tenth of a metre.
const rounded = (degrees: number) => Number(degrees.toFixed(6));

export function DepotPosition({ form }: { form: RecordFormState }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'locating' | 'unavailable'>('idle');
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const position = positionOf({
    lat: latitudeSchema.safeParse(lat).data ?? null,
    lng: longitudeSchema.safeParse(lng).data ?? null,
  });

  async function locate() {
    setState('locating');
    const here = await findPosition({ ask: true });
    setState(here ? 'idle' : 'unavailable');
    if (!here) return;
    form.setValue('lat', rounded(here.lat));
    form.setValue('lng', rounded(here.lng));
    form.clearErrors(['lat', 'lng']);
  }

  return (
    <>
      <Button
        variant="outline"
        icon="crosshairs-gps"
        testID="locate"
        label={t('records.form.locate')}
        loading={state === 'locating'}
        onPress={locate}
      />
      {state === 'unavailable' && <Callout tone="warning" message={t('records.form.noPosition')} />}
      {position && <PositionMap position={position} label={t('records.form.position')} />}
    </>
  );
}
