import { View } from 'react-native';
import { makeStyles, space } from '../../../theme';
import { Chip, ProgressBar, Row, Stack, Text } from '../../common';
import { useChecklistState, useChecklistTools } from './checklist-context';
import { FILTERS, type PointFilter } from './checklist-state';
import { column } from './column';

interface ChecklistToolbarProps {
  filter: PointFilter;
  onFilter: (filter: PointFilter) => void;
}

const useCount = (filter: PointFilter) =>
  useChecklistState(({ evaluation }) => evaluation.checks.filter(FILTERS[filter]).length);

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
      <Row style={column}>
        <Progress />
        <Chip {...toggle('missing')} label={t('checklist.filter.missing')} />
        <Chip {...toggle('nok')} tone="nok" label={`${t('verdict.nok')} ${useCount('nok')}`} />
      </Row>
    </View>
  );
}

function Progress() {
  const { t } = useChecklistTools().reader;
  const total = useCount('all');
  const done = total - useCount('missing');
  const label = t('checklist.progress', { done, total });
  return (
    <Stack grow gap="xs">
      <Text variant="label" numberOfLines={1} testID="progress">
        {label}
      </Text>
      <ProgressBar value={done / total} label={label} tone={done === total ? 'ok' : 'primary'} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
