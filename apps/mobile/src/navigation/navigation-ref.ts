import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { RootParams, TabName, TabParams } from './types';

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes every stacked screen, and shows a tab. */
export function goToTab<Name extends TabName>(screen: Name, params?: TabParams[Name]) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

export const goHome = () => goToTab('Home');
