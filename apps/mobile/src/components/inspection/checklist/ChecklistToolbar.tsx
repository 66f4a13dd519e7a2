import { takesAnswer } from '@loadgate/shared';
import { View } from 'react-native';
import { useOnline } from '../../../stores';
import { BarText, makeStyles, space } from '../../../theme';
import { Chip, Icon, ProgressBar, Row, Stack, Text } from '../../common';
import { useChecklistState, useChecklistTools } from './checklist-context';
import { FILTERS, type PointFilter } from './checklist-state';
import { column } from './column';

interface ChecklistToolbarProps {
  filter: PointFilter;
  onFilter: (filter: PointFilter) => void;
}

const useCount = (filter: PointFilter) =>
  useChecklistState(
    ({ evaluation }) =>
      evaluation.checks.filter((check) => takesAnswer(check.point) && FILTERS[filter](check)).length,
  );

/** One line whatever the counts, so that it never pushes the cards. */
export function ChecklistToolbar({ filter, onFilter }: ChecklistToolbarProps) {
  const { t } = useChecklistTools().reader;
  const styles = useStyles();
  const toggle = (chosen: PointFilter) => ({
    selected: filter === chosen,
    onPress: () => onFilter(filter === chosen ? 'all' : chosen),
    testID: `filter-${chosen}`,
  });
  return (
    <View style={styles.bar}>
      <BarText>
        <Row style={column}>
          <Progress />
          <Chip {...toggle('missing')} label={t('checklist.filter.missing')} />
          <Chip {...toggle('nok')} tone="nok" label={`${t('verdict.nok')} ${useCount('nok')}`} />
        </Row>
      </BarText>
    </View>
  );
}

function Progress() {
  const { t } = useChecklistTools().reader;
  const styles = useStyles();
  const online = useOnline();
  const total = useCount('all');
  const done = total - useCount('missing');
  const label = t('checklist.progress', { done, total });
  const moreMayFollow = useChecklistState((state) => state.moreMayFollow);
  return (
    <Stack grow gap="xs">
      <Row gap="xs">
        {!online && (
          <View accessible role="img" aria-label={t('home.offline')} testID="checklist-offline">
            <Icon name="cloud-off-outline" size={18} color="warning" />
          </View>
        )}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          testID="progress"
          style={styles.count}
        >
          {label}
        </Text>
        {moreMayFollow && (
          <Text
            variant="meta"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            testID="more-may-follow"
            style={styles.more}
          >
            {t('checklist.orMore')}
          </Text>
        )}
      </Row>
      <ProgressBar
        value={total > 0 ? done / total : 1}
        label={moreMayFollow ? t('checklist.moreMayFollow', { progress: label }) : label}
        tone={done === total ? 'ok' : 'primary'}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  count: { flexShrink: 1 },
  // Where the line is too short, these words give way before the numbers do.
  more: { flex: 1 },
  bar: {
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
