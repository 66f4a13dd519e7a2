import type { PointType } from '@loadgate/shared';
import type { IconName } from '../common';

export const POINT_ICONS: Record<PointType, IconName> = {
  okNokNa: 'check-circle-outline',
  number: 'numeric',
  text: 'text',
  choice: 'format-list-bulleted',
  date: 'calendar-outline',
  signature: 'draw',
};
