import type { Unit } from '@loadgate/shared';
import { useFormat } from '../../../hooks/useFormat';
import { useReader } from '../../../hooks/useReader';
import { useSession, useVehicleHistory } from '../../../stores';
import { makeStyles, radius, space } from '../../../theme';
import { ResultBadge, Row, Stack, Text } from '../../common';

/** The last result. It informs the inspector, and changes no verdict. */
export function LastInspection({ unit, vehicleId, plate }: { unit: Unit; vehicleId: string; plate: string }) {
  const { t } = useReader();
  const styles = useStyles();
  const format = useFormat();
  const timezone = useSession((session) => session.activeBranch?.timezone);
  const { history } = useVehicleHistory(vehicleId, plate);
  if (!history) return null;
  const { result, submittedAt } = history;
  return (
    <Stack gap="sm" style={styles.panel} testID={`history-${unit}`}>
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Text variant="label">{t('inspection.details.lastInspection')}</Text>
          <Text variant="meta" color="muted">
            {format.dateTime(submittedAt, timezone)}
          </Text>
        </Stack>
        <ResultBadge result={result} testID="last-result" />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
}));
