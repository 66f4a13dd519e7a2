import { useTranslation } from 'react-i18next';

import { IconButton } from '../common';

const STEP = 1.5;

/** For a mouse, or gloves that cannot pinch. `onZoom` gets the factor to zoom by. */
export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        repeatable
        icon="magnify-minus-outline"
        size="glove"
        color="onSolid"
        label={t('media.viewer.zoomOut')}
        onPress={() => onZoom(1 / STEP)}
        testID="zoom-out"
      />
      <IconButton
        repeatable
        icon="magnify-plus-outline"
        size="glove"
        color="onSolid"
        label={t('media.viewer.zoomIn')}
        onPress={() => onZoom(STEP)}
        testID="zoom-in"
      />
    </>
  );
}
