import { answerKey, findingDetail, findingTitle, type Unit } from '@loadgate/shared';
import { useFormat } from '../../../hooks/useFormat';
import { useReader } from '../../../hooks/useReader';
import { useSession, useVehicleHistory } from '../../../stores';
import { makeStyles, radius, space } from '../../../theme';
import { Icon, ResultBadge, Row, Stack, Text } from '../../common';

const MOST_DEFECTS = 10;

/** The last result and the defects still open. They inform the inspector, and change no verdict. */
export function LastInspection({ unit, vehicleId, plate }: { unit: Unit; vehicleId: string; plate: string }) {
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  const format = useFormat();
  const timezone = useSession((session) => session.activeBranch?.timezone);
  const { history } = useVehicleHistory(vehicleId, plate);
  if (!history) return null;
  const { result, submittedAt, openDefects } = history;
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
      {openDefects.length > 0 && (
        <Text variant="label">{t('inspection.details.openDefects', { total: openDefects.length })}</Text>
      )}
      {openDefects.slice(0, MOST_DEFECTS).map((defect, index) => (
        <Row key={`${answerKey(defect.pointId, defect.instance)} ${index}`} align="flex-start">
          <Icon
            name={defect.critical ? 'close-octagon' : 'alert'}
            size={18}
            color={defect.critical ? 'nok' : 'warning'}
          />
          <Text variant="meta" numberOfLines={3} style={styles.defect}>
            {[findingTitle(defect, reader), findingDetail(defect, reader)].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      ))}
      {openDefects.length > MOST_DEFECTS && (
        <Text variant="meta" color="muted">
          {t('inspection.details.moreDefects', { total: openDefects.length - MOST_DEFECTS })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  defect: { flex: 1 },
}));
