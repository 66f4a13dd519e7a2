import { answerText, carriedText, checkTitle, type Check } from '@loadgate/shared';
import { useSession } from '../../../stores';
import { makeStyles, radius, space } from '../../../theme';
import { Badge, Button, Row, Stack, Text } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { verdictLook } from '../verdict-look';

/** An answer from an earlier inspection. It takes little room, so that the points still to answer stand out. */
export function CarriedCard({ check }: { check: Check }) {
  const { reader, change, answerTo } = useChecklistTools();
  const { t } = reader;
  const styles = useStyles();
  const timezone = useSession(({ activeBranch }) => activeBranch?.timezone);
  const { key, verdict } = check;
  const label = checkTitle(check, reader);
  return (
    <Row wrap justify="flex-end" style={styles.card} testID={`point-${key}`}>
      <Stack gap="none" style={styles.words}>
        <Row wrap gap="sm">
          <Text>{label}</Text>{' '}
          {verdict && (
            <Badge {...verdictLook[verdict]} label={answerText(check, reader) || t(`verdict.${verdict}`)} />
          )}
        </Row>
        <Text variant="meta" color="muted" testID="carried-from">
          {carriedText(answerTo(check), timezone, reader)}
        </Text>
      </Stack>
      <Button
        variant="outline"
        label={t('carried.afresh')}
        accessibilityLabel={t('carried.afreshOf', { label })}
        onPress={() => change(check, { value: null, comment: '' })}
        testID="answer-afresh"
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale },
}));
