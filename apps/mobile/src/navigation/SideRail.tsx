import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../components/account/BrandMark';
import { useOpenAlertCount } from '../components/alerts/useOpenAlertCount';
import { CountBadge, Divider, Icon, Row, Stack, Text, Touchable, type IconName } from '../components/common';
import { useSession, useUser } from '../stores';
import { makeStyles, radius, space, target } from '../theme';
import { goToTab, navigationRef } from './navigation-ref';
import { shortcutsFor, testName } from './screens';
import { tabsFor } from './tabs';
import type { RootParams, TabName } from './types';

/** Opens a section. Sections visited before stay in the stack once each, for the back button; their inner screens close. */
function openSection(name: string, sections: { name: string }[]) {
  const state = navigationRef.getRootState();
  if (!state) return;
  const visited = state.routes.filter(
    (route, index) => index === 0 || sections.some((section) => section.name === route.name),
  );
  const earlier = visited.findIndex((route) => route.name === name);
  const under = earlier < 0 ? visited : visited.slice(0, earlier);
  navigationRef.resetRoot({
    ...state,
    index: under.length,
    routes: [...under, { name, key: `${name}-${Date.now()}` }],
  });
}

const onNavigation = (listener: () => void) => navigationRef.addListener('state', listener);

/** The section to highlight for a screen that was opened directly, by a link or a reload. */
const parents: Partial<Record<string, keyof RootParams | TabName>> = {
  Report: 'Reports',
  ReportSearch: 'Reports',
  Action: 'Actions',
  Record: 'MasterData',
  RecordForm: 'MasterData',
  RecordMerge: 'MasterData',
  RecordDuplicates: 'MasterData',
  OwnFields: 'MasterData',
  DueDocuments: 'MasterData',
  ProvisionalRecords: 'MasterData',
  Import: 'MasterData',
  TemplateEditor: 'TemplateList',
  SheetEditor: 'SheetLibrary',
};

/** The last of `sections` on the way to the screen in view. */
function currentSection(sections: string[]) {
  if (!navigationRef.isReady()) return undefined;
  const [tabs, ...stacked] = navigationRef.getRootState()?.routes ?? [];
  const tab = tabs?.state?.routes[tabs.state.index ?? 0];
  const section =
    [tab, ...stacked].findLast((route) => route && sections.includes(route.name))?.name ?? 'Home';
  return (section === 'Home' && parents[stacked[0]?.name ?? '']) || section;
}

export function SideRail() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const organisation = useSession((session) => session.organisation);
  const openAlerts = useOpenAlertCount();
  const current = useSyncExternalStore(onNavigation, () =>
    currentSection([...tabsFor(user.role), ...shortcutsFor(user.role)].map(({ name }) => name)),
  );
  const shortcuts = shortcutsFor(user.role);
  const tabs = tabsFor(user.role);
  const tabLink = ({ name, icon }: (typeof tabs)[number]) => (
    <RailLink
      key={name}
      {...{ name, icon, current }}
      label={t(`nav.${name}`)}
      count={name === 'Alerts' ? openAlerts : 0}
      onPress={() => goToTab(name)}
    />
  );
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="md" style={styles.brand}>
        <BrandMark size={36} />
        <Stack grow gap="none">
          <Text variant="cardTitle">Loadgate</Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {organisation?.name}
          </Text>
        </Stack>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {tabs.filter(({ name }) => name !== 'Settings').map(tabLink)}
        {shortcuts.length > 0 && (
          <View style={styles.gap}>
            <Divider />
          </View>
        )}
        {shortcuts.map(({ name, icon }) => (
          <RailLink
            key={name}
            {...{ name, icon, current }}
            label={t(`nav.${name}`)}
            onPress={() => openSection(name, shortcuts)}
          />
        ))}
        <Stack grow />
        {tabs.filter(({ name }) => name === 'Settings').map(tabLink)}
      </ScrollView>
      <Divider />
      <View style={styles.user}>
        <Text variant="label" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="meta" color="muted">
          {t(`roles.${user.role}.name`)}
        </Text>
      </View>
    </View>
  );
}

interface RailLinkProps {
  name: string;
  icon: IconName;
  label: string;
  current: string | undefined;
  count?: number;
  onPress: () => void;
}

function RailLink({ name, icon, label, current, count, onPress }: RailLinkProps) {
  const styles = useStyles();
  const here = current === name;
  const testID = `nav-${testName(name)}`;
  return (
    <Touchable
      feedback={here ? 'fade' : 'wash'}
      aria-current={here && 'page'}
      onPress={onPress}
      testID={testID}
      style={[styles.link, here && styles.here]}
    >
      <Icon name={icon} color={here ? 'primary' : 'muted'} />
      <Text color={here ? 'primary' : 'text'} bold={here} style={styles.label}>
        {label}
      </Text>
      {!!count && <CountBadge count={count} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, textScale }) => ({
  rail: {
    width: 232 * textScale,
    backgroundColor: colors.card,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  brand: { minHeight: 60, paddingHorizontal: space.lg },
  links: { flexGrow: 1, gap: 2, padding: space.sm },
  gap: { padding: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.min,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  here: { backgroundColor: tones.primary.tint },
  label: { flex: 1 },
  user: { padding: space.lg },
}));
