import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useOpenAlertCount } from '../components/alerts/useOpenAlertCount';
import { AboveTabBar, CountBadge, Icon, Text, Touchable } from '../components/common';
import { useUser } from '../stores';
import { makeStyles, radius, space, useBreakpoint } from '../theme';
import { keepAddress } from './keep-address';
import { componentLoader } from './screen-table';
import { testName } from './screens';
import { tabsFor } from './tabs';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs() {
  const { role } = useUser();
  const hasRail = useBreakpoint() === 'desktop';
  return (
    <AboveTabBar value={!hasRail}>
      <Tabs.Navigator
        // A browser's back button retraces every step; Android's returns to Home.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{ headerShown: false }}
        screenListeners={keepAddress}
        tabBar={(props) => !hasRail && <TabBar {...props} />}
      >
        {tabsFor(role).map(({ name, load }) => (
          <Tabs.Screen key={name} name={name} getComponent={componentLoader(load)} />
        ))}
      </Tabs.Navigator>
    </AboveTabBar>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useUser();
  const openAlerts = useOpenAlertCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabsFor(role).map(({ name, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const color = current ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            feedback="fade"
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            testID={`nav-${testName(name)}`}
            style={styles.tab}
          >
            <View style={[styles.pill, current && styles.currentPill]}>
              <Icon name={icon} size={24} color={color} />
              {name === 'Alerts' && !!openAlerts && (
                <View style={styles.count}>
                  <CountBadge count={openAlerts} />
                </View>
              )}
            </View>
            <Text
              variant="meta"
              color={color}
              bold={current}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`nav.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.chip },
  currentPill: { backgroundColor: tones.primary.tint },
  count: { position: 'absolute', top: -3, start: 32 },
  label: { fontSize: 12 },
}));
