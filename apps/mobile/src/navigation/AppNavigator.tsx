import { STAFF, type User } from '@loadgate/shared';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertListener } from '../components/alerts/AlertListener';
import { usePushHandOver } from '../components/alerts/usePushHandOver';
import { ScreenBanner } from '../components/common';
import { useKeyboardControls } from '../device/keyboard';
import { ChangeListener } from '../components/sync/ChangeListener';
import { SyncBanner } from '../components/sync/SyncBanner';
import { BranchPickerScreen } from '../screens/auth/BranchPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useSession } from '../stores';
import { useBreakpoint, useTheme } from '../theme';
import { CrashBoundary } from './CrashBoundary';
import { keepAddress } from './keep-address';
import { linkingFor } from './linking';
import { navigationRef } from './navigation-ref';
import { RoleTabs } from './RoleTabs';
import { componentLoader } from './screen-table';
import { stackScreensFor } from './screens';
import { SideRail } from './SideRail';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();
// Each screen names the page itself.
const documentTitle = { enabled: false };
const banner = <SyncBanner />;

/** Sign-in and the first choice of branch leave the address alone, so that a link still leads to its page after them. */
export function AppNavigator() {
  useKeyboardControls();
  usePushHandOver();
  const user = useSession((session) => session.user);
  const mustChoose = useSession(({ activeBranch, branches }) => !activeBranch && branches.length > 1);
  const look = useNavigationLook();
  if (user && !(mustChoose && STAFF.includes(user.role)))
    return <SignedIn key={`${user.id} ${user.role}`} role={user.role} />;
  return (
    <NavigationContainer key={user?.id} ref={navigationRef} {...look} documentTitle={documentTitle}>
      <RootStack>
        {user ? (
          <Stack.Screen name="BranchPicker" component={BranchPickerScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </RootStack>
      {user && <ChangeListener />}
    </NavigationContainer>
  );
}

function SignedIn({ role }: Pick<User, 'role'>) {
  const look = useNavigationLook();
  const hasRail = useBreakpoint() === 'desktop';
  const [linking] = useState(() => linkingFor(role));
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      {...look}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <View style={styles.frame}>
        {hasRail && <SideRail />}
        <View role="main" style={styles.main}>
          <ScreenBanner value={banner}>
            <RootStack role={role}>
              <Stack.Screen name="Tabs" component={RoleTabs} />
            </RootStack>
          </ScreenBanner>
        </View>
      </View>
      {ready && (role === 'inspector' ? <ChangeListener /> : <AlertListener />)}
    </NavigationContainer>
  );
}

function RootStack({ role, children }: { role?: User['role']; children: ReactNode }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={keepAddress}
      screenLayout={({ children: screen }) => <CrashBoundary>{screen}</CrashBoundary>}
    >
      {children}
      {stackScreensFor(role).map(({ name, load, options }) => (
        <Stack.Screen key={name} name={name} getComponent={componentLoader(load)} options={options} />
      ))}
    </Stack.Navigator>
  );
}

function useNavigationLook() {
  const { dark, rtl } = useTheme();
  return { theme: dark ? DarkTheme : DefaultTheme, direction: rtl ? 'rtl' : 'ltr' } as const;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
