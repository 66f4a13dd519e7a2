import { MANAGERS, STAFF } from '@loadgate/shared';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenAlertCount } from '../../components/alerts/useOpenAlertCount';
import { Callout, Columns, Screen, Stack } from '../../components/common';
import { Attention } from '../../components/home/Attention';
import { CheckPassCard } from '../../components/home/CheckPassCard';
import { Drafts } from '../../components/home/Drafts';
import { GateSummary } from '../../components/home/GateSummary';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SetupGuide } from '../../components/home/SetupGuide';
import { Shortcuts } from '../../components/home/Shortcuts';
import { StartCard } from '../../components/home/StartCard';
import { StuckInspections } from '../../components/home/StuckInspections';
import { TodaysInspections } from '../../components/home/TodaysInspections';
import { useTodaysInspections } from '../../components/home/useTodaysInspections';
import { LateRemarks } from '../../components/inspection/late/LateRemarks';
import { InstallNotice } from '../../components/install/InstallNotice';
import { FigureCard } from '../../components/kpis/FigureCard';
import { useFormat } from '../../hooks/useFormat';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { goToTab } from '../../navigation/navigation-ref';
import { usePendingCount, useSession, useUser } from '../../stores';
import { useBreakpoint } from '../../theme';

export function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useUser();
  const inspects = STAFF.includes(role);
  const branch = useSession((session) => session.activeBranch);
  const manages = MANAGERS.includes(role);
  const breakpoint = useBreakpoint();
  const phone = breakpoint === 'phone';
  const pending = usePendingCount();
  const openAlerts = useOpenAlertCount();
  // Drafts change with every tap of an inspection, and Home lies hidden under it.
  const focused = useIsFocused();
  const today = useTodaysInspections(focused);
  useRefetchOnFocus('reports');
  useRefetchOnFocus('alerts');
  const seeToday = () =>
    navigation.navigate('ReportSearch', {
      ...today.filters,
      ...(inspects && branch && { branchName: branch.name }),
    });

  return (
    <Screen testID="home-screen" title={t('nav.Home')} header={<HomeHeader />} banner={false} width="list">
      <Columns min={phone ? '100%' : 320} gap="lg">
        <Stack gap="lg">
          {inspects && !branch && (
            <Callout tone="warning" title={t('home.noBranch.title')} message={t('home.noBranch.message')} />
          )}
          {inspects && branch && (
            <>
              <SetupGuide />
              <StartCard />
              <CheckPassCard />
            </>
          )}
          {inspects && <InstallNotice />}
          <LateRemarks />
          <Columns min={96} gap="sm">
            <FigureCard
              label={t('home.count.today')}
              value={
                today.known || today.count > 0 ? format.number(today.count) + (today.hasMore ? '+' : '') : '—'
              }
              onPress={seeToday}
              testID="count-today"
            />
            {inspects && (
              <FigureCard
                label={t('home.count.pending')}
                value={format.number(pending)}
                tone={pending > 0 ? 'warning' : undefined}
                onPress={() => navigation.navigate('SyncStatus')}
                testID="count-pending"
              />
            )}

            <FigureCard
              label={t('home.count.alerts')}
              value={openAlerts === undefined ? '—' : format.number(openAlerts)}
              tone={openAlerts ? 'nok' : undefined}
              onPress={() => goToTab('Alerts')}
              testID="count-alerts"
            />
          </Columns>
          {!phone && manages && branch && <GateSummary />}
          {/* A desktop's side rail has a manager's links. */}
          {(breakpoint === 'tablet' || (!phone && !manages)) && <Shortcuts />}
        </Stack>
        <Stack gap="lg">
          {focused && <Drafts />}
          {manages && <StuckInspections />}
          {manages && <Attention />}
          {phone && manages && branch && <GateSummary />}
          <TodaysInspections today={today} most={phone ? 5 : 12} onSeeAll={seeToday} />
          {phone && <Shortcuts />}
        </Stack>
      </Columns>
    </Screen>
  );
}
