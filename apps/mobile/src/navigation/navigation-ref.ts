import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { RootParams, TabName } from './types';

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes every stacked screen, and shows a tab. */
export function goToTab(screen: TabName) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

export const goHome = () => goToTab('Home');
