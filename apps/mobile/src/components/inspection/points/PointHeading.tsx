import { localize, type Point } from '@loadgate/shared';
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
    <Row gap="none" align="flex-start" style={styles.heading}>
      <Stack grow gap="xs">
        <Text variant="cardTitle">{label}</Text>
        {!!hint && (
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        )}
        {!!(point.critical || place || point.legalReference) && (
          <Row wrap gap="xs">
            {point.critical && (
              <Badge tone="nok" icon="alert-octagon-outline" label={t('finding.critical')} />
            )}
            {!!place && <Badge tone="primary" label={place} />}
            {!!point.legalReference && <Badge icon="scale-balance" label={point.legalReference} />}
          </Row>
        )}
      </Stack>
      <Row gap="none" style={styles.tools}>
        {!!point.sheetId && <SheetButton sheetId={point.sheetId} onPress={() => open('sheet')} />}
        <IconButton
          size="control"
          icon="camera-outline"
          label={t('checklist.photoOf', { label })}
          onPress={() => open('photo')}
          testID="add-photo"
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  // The buttons' own padding lines their icons up with the first line of the label.
  tools: { marginVertical: -space.md, marginEnd: -space.sm },
});
