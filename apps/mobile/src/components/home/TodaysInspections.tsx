import { dayIn, STAFF } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSession, useToday, useUser } from '../../stores';
import { Badge, Card, IconButton, ListRow, ResultBadge, Row, RowGroup, Section, Text } from '../common';
import type { TodaysInspection, useTodaysInspections } from './useTodaysInspections';

const stateLooks = {
  synced: { word: 'synced', tone: 'neutral', icon: 'cloud-check-outline' },
  waiting: { word: 'pending', tone: 'primary', icon: 'cloud-upload-outline' },
  sending: { word: 'pending', tone: 'primary', icon: 'cloud-upload-outline' },
  signedOut: { word: 'pending', tone: 'primary', icon: 'cloud-upload-outline' },
  otherBranch: { word: 'failed', tone: 'nok', icon: 'cloud-alert' },
  failed: { word: 'failed', tone: 'nok', icon: 'cloud-alert' },
  rejected: { word: 'failed', tone: 'nok', icon: 'cloud-alert' },
} as const;

export function TodaysInspections({
  today,
  most,
  onSeeAll,
}: {
  today: ReturnType<typeof useTodaysInspections>;
  most: number;
  onSeeAll: () => void;
}) {
  const { t } = useTranslation();
  const { inspections, known, loading } = today;
  return (
    <Section
      title={t('home.today')}
      testID="todays-inspections"
      action={inspections.length > most ? { label: t('home.seeAll'), onPress: onSeeAll } : undefined}
    >
      {inspections.length === 0 ? (
        <Card>
          <Text color="muted">
            {t(loading ? 'ui.loading' : known ? 'home.noneToday' : 'home.todayUnknown')}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {inspections.slice(0, most).map((inspection) => (
            <InspectionRow key={inspection.id} {...inspection} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

// A backlog changes the list several times for each record sent, but only that record's row.
const InspectionRow = memo(function InspectionRow({
  id,
  branchId,
  plate,
  carrierName,
  result,
  voided,
  submittedAt,
  state,
}: TodaysInspection) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const zone = useSession((session) => session.timezones[branchId]);
  const when =
    dayIn(zone, submittedAt) !== today ? format.dateTime(submittedAt, zone) : format.time(submittedAt, zone);
  const isStaff = STAFF.includes(useUser().role);
  const look = state && stateLooks[state];
  return (
    <ListRow
      title={plate}
      subtitle={`${when} · ${carrierName}`}
      onPress={() => navigation.navigate('Report', { id })}
      action={
        isStaff &&
        result !== 'fail' &&
        !voided && (
          <IconButton
            icon="qrcode"
            size="glove"
            label={t('pass.openFor', { plate })}
            onPress={() => navigation.navigate('Pass', { id })}
            testID="todays-pass"
          />
        )
      }
      testID="todays-inspection"
    >
      <Row wrap gap="xs" style={{ marginTop: 2 }}>
        <ResultBadge result={result} voided={!!voided} />
        {look && (
          <Badge
            tone={look.tone}
            icon={look.icon}
            label={t(`home.state.${look.word}`)}
            testID="inspection-state"
          />
        )}
      </Row>
    </ListRow>
  );
});
