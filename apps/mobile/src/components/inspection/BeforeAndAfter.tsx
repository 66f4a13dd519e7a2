import { checkBeforeRepair, type Check } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../common';

/** The photos of a repair on the spot, side by side. */
export function BeforeAndAfter({
  check,
  renderPhotos,
}: {
  check: Check;
  renderPhotos: (check: Check) => ReactNode;
}) {
  const { t } = useTranslation();
  const side = (name: 'before' | 'after', shown: Check) =>
    shown.answer.photoIds.length > 0 && (
      <Stack gap="xs" style={styles.side} testID={`${name}-repair`}>
        <Text variant="meta" color="muted">
          {t(`repair.${name}`)}
        </Text>
        {renderPhotos(shown)}
      </Stack>
    );
  return (
    <Row wrap gap="lg" align="flex-start">
      {side('before', checkBeforeRepair(check))}
      {side('after', check)}
    </Row>
  );
}

const styles = StyleSheet.create({ side: { maxWidth: '100%' } });
