import { localize, rulesOf, type Point } from '@loadgate/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { Badge, IconButton, Row, Stack, Text } from '../../common';
import { SheetButton } from '../../sheets/SheetButton';
import { useChecklistTools } from '../checklist/checklist-context';

interface PointHeadingProps {
  answerKey: string;
  point: Point;
  /** The instance's name, where the section repeats. */
  place: string | undefined;
}

/** What never changes on a card while it is answered. */
export const PointHeading = memo(function PointHeading({ answerKey, point, place }: PointHeadingProps) {
  const { reader, store, begin } = useChecklistTools();
  const { t, languages } = reader;
  const label = localize(point.label, languages);
  const hint = localize(point.hint, languages);
  const open = (kind: 'photo' | 'sheet') => {
    const check = store.getState().checks.get(answerKey);
    if (check) begin({ kind, check });
  };
  return (
    <Stack gap="xs" style={styles.heading}>
      <Row gap="none" align="flex-start">
        <Text variant="cardTitle" style={styles.label}>
          {label}
        </Text>
        <Row gap="none" style={styles.tools}>
          {!!point.sheetId && <SheetButton sheetId={point.sheetId} onPress={() => open('sheet')} />}
          {rulesOf(point).takes !== 'photos' && (
            <IconButton
              size="control"
              icon="camera-outline"
              label={t('checklist.photoOf', { label })}
              onPress={() => open('photo')}
              testID="add-photo"
            />
          )}
        </Row>
      </Row>
      {!!hint && (
        <Text variant="meta" color="muted" style={styles.untouchable}>
          {hint}
        </Text>
      )}
      {!!(point.critical || point.photoRequired || place || point.legalReference) && (
        <Row wrap gap="xs" style={styles.untouchable}>
          {point.critical && <Badge tone="nok" icon="alert-octagon-outline" label={t('finding.critical')} />}
          {point.photoRequired && <Badge icon="camera-outline" label={t('checklist.photoRequired')} />}
          {!!place && <Badge tone="primary" label={place} />}
          {!!point.legalReference && <Badge icon="scale-balance" label={point.legalReference} />}
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  label: { flex: 1 },
  // The buttons' own padding lines their icons up with the first line of the label.
  tools: { marginTop: -space.md, marginBottom: -space.sm, marginEnd: -space.sm },
  // The buttons reach down into what follows the label.
  untouchable: { pointerEvents: 'none' },
});
