import { checkTitle, defectHoldersText, recheckKey, type KnownDefect } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { Card, Icon, Row, Stack, Text } from '../../common';

const MOST_SHOWN = 10;

/** For Step 1: what Step 2 will ask about, each defect once. */
export function OpenDefects({ defects }: { defects: readonly KnownDefect[] }) {
  const reader = useReader();
  const { t } = reader;
  if (defects.length === 0) return null;
  return (
    <Card testID="open-defects">
      <Text variant="label">{t('inspection.details.openDefects', { total: defects.length })}</Text>
      {defects.slice(0, MOST_SHOWN).map((defect) => (
        <Row key={recheckKey(defect)} align="flex-start">
          <Icon
            name={defect.critical ? 'close-octagon' : 'alert'}
            size={18}
            color={defect.critical ? 'nok' : 'warning'}
          />
          <Stack grow gap="none">
            <Text variant="meta" numberOfLines={3}>
              {[checkTitle({ point: defect, instance: defect.repeat }, reader), defect.comment]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="meta" color="muted">
              {defectHoldersText(defect, reader)}
            </Text>
          </Stack>
        </Row>
      ))}
      {defects.length > MOST_SHOWN && (
        <Text variant="meta" color="muted">
          {t('inspection.details.moreDefects', { total: defects.length - MOST_SHOWN })}
        </Text>
      )}
    </Card>
  );
}
