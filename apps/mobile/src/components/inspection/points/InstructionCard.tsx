import { checkTitle, localize, type Check } from '@loadgate/shared';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import { Row, Stack, Text } from '../../common';
import { viewOf } from '../../points/point-views';
import { SheetButton } from '../../sheets/SheetButton';
import { useChecklistTools } from '../checklist/checklist-context';

/** A point that is only read. It is flat and marked at its edge, so that nobody looks for its buttons. */
export function InstructionCard({ check }: { check: Check }) {
  const { reader, begin } = useChecklistTools();
  const styles = useStyles();
  const { key, point, answer } = check;
  const hint = localize(point.hint, reader.languages);
  const { Input: Picture } = viewOf(point);
  return (
    <View style={styles.card} testID={`point-${key}`}>
      <Row>
        <Stack grow gap="xs">
          <Text variant="cardTitle">{localize(point.label, reader.languages)}</Text>
          {!!hint && <Text>{hint}</Text>}
          {!!point.legalReference && (
            <Text variant="meta" color="muted">
              {point.legalReference}
            </Text>
          )}
        </Stack>
        {!!point.sheetId && (
          <SheetButton sheetId={point.sheetId} onPress={() => begin({ kind: 'sheet', check })} />
        )}
      </Row>
      <Picture check={check} given={answer} title={checkTitle(check, reader)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderStartWidth: 4,
    borderColor: tones.primary.text,
    backgroundColor: colors.card,
  },
}));
