import type { ImportTally } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles, useBreakpoint } from '../../theme';
import { Card, Icon, Row, Text } from '../common';

const LOOKS = [
  { outcome: 'created', icon: 'plus-circle-outline', tone: 'ok' },
  { outcome: 'updated', icon: 'pencil-circle-outline', tone: 'primary' },
  { outcome: 'unchanged', icon: 'check-circle-outline', tone: 'neutral' },
  { outcome: 'rejected', icon: 'close-circle-outline', tone: 'nok' },
] as const;

export function ImportCounts({ counts }: { counts: ImportTally }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const phone = useBreakpoint() === 'phone';
  return (
    <Row wrap align="stretch">
      {LOOKS.map(({ outcome, icon, tone }) => {
        const color = counts[outcome] > 0 ? tone : 'muted';
        return (
          <Card
            key={outcome}
            style={[styles.tile, phone && styles.half]}
            testID={`import-count-${outcome}`}
            accessible
          >
            <Text variant="title" color={color}>
              {format.number(counts[outcome])}
            </Text>
            <Row gap="xs">
              <Icon name={icon} size={18} color={color} />
              <Text variant="meta" color="muted">
                {t(`imports.outcome.${outcome}`)}
              </Text>
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  tile: { flexGrow: 1, flexBasis: 120, gap: 2 },
  half: { flexBasis: '40%' },
}));
