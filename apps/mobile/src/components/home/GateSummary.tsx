import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { ListRow, RowGroup, Section, Text } from '../common';
import { GATE_GROUPS, GROUP_LOOK, groupsOf } from '../gate/gate-board';
import { useGateBoard } from '../gate/gate-queries';

/** The Gate screen's three counts, for all depots of the active branch. */
export function GateSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const board = useGateBoard().data;
  const groups = board && groupsOf(board, now);
  const open = () => navigation.navigate('Gate');
  return (
    <Section
      title={t('nav.Gate')}
      action={{ label: t('home.seeAll'), onPress: open, testID: 'open-gate' }}
      testID="gate-summary"
    >
      <RowGroup>
        {GATE_GROUPS.map((group) => (
          <ListRow
            key={group}
            {...GROUP_LOOK[group]}
            title={t(`gate.${group}.title`)}
            trailing={<Text variant="title">{groups ? format.number(groups[group].length) : '—'}</Text>}
            onPress={open}
            testID={`gate-count-${group}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
