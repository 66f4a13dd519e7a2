import { languageName, localize, type Sheet } from '@loadgate/shared';
import { memo } from 'react';

import { useReader } from '../../hooks/useReader';
import { Badge, Row, Text } from '../common';
import { useSheetChange } from './useSheetChange';

interface SheetLibraryCardProps {
  sheet: Sheet;
  /** For managers. */
  missingLanguages?: readonly string[];
  pointCount?: number;
  unsaved?: boolean;
}

export const SheetLibraryCard = memo(function SheetLibraryCard({
  sheet,
  missingLanguages = [],
  pointCount,
  unsaved,
}: SheetLibraryCardProps) {
  const { t, languages } = useReader();
  const { changed } = useSheetChange(sheet.id, sheet);
  const usage =
    pointCount === undefined
      ? ''
      : pointCount === 0
        ? t('sheets.unused')
        : t('sheets.usedByCount', { count: pointCount });
  const details = [sheet.regulation, sheet.tags.join(', '), usage].filter(Boolean).join(' · ');
  return (
    <>
      <Text variant="cardTitle">{localize(sheet.title, languages)}</Text>
      {!!details && (
        <Text variant="meta" color="muted" numberOfLines={2}>
          {details}
        </Text>
      )}
      {(changed || unsaved || missingLanguages.length > 0) && (
        <Row wrap gap="xs">
          {unsaved && (
            <Badge tone="primary" icon="content-save-edit-outline" label={t('sheets.unsaved.badge')} />
          )}
          {changed && <Badge tone="warning" icon="update" label={t('sheets.changed')} />}
          {missingLanguages.length > 0 && (
            <Badge
              icon="translate"
              label={t('sheets.toTranslateInto', {
                languages: missingLanguages.map(languageName).join(', '),
              })}
            />
          )}
        </Row>
      )}
    </>
  );
});
