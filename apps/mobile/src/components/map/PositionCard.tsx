import {
  formatNumber,
  isolateLeftToRight,
  metresBetween,
  positionOf,
  type Depot,
  type Position,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { IconDisc, Row, Stack, Text } from '../common';

export interface PositionProps {
  position: Position;
  /** What stands there. */
  label: string;
  /** Adds the distance from this depot, if it has a position. */
  depot?: Pick<Depot, 'name' | 'lat' | 'lng'>;
}

/** A position in words, which needs no network and no map. */
export function PositionCard({ position, label, depot }: PositionProps) {
  const { t, i18n } = useTranslation();
  const origin = depot && positionOf(depot);
  const distance = (metres: number) =>
    metres < 1000
      ? t('map.metres', { value: metres })
      : t('map.kilometres', { value: formatNumber(metres / 1000, i18n.language, 1) });
  return (
    <Row gap="md" testID="position">
      <IconDisc icon="map-marker" tone="primary" />
      <Stack grow gap="none">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text variant="cardTitle" selectable>
          {isolateLeftToRight(`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`)}
        </Text>
        {origin && (
          <Text variant="meta" color="muted">
            {t('map.fromDepot', {
              depot: depot.name,
              distance: distance(Math.round(metresBetween(origin, position))),
            })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
