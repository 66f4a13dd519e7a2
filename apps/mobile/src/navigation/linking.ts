import type { Role } from '@loadgate/shared';
import type { LinkingOptions } from '@react-navigation/native';
import { stackScreensFor } from './screens';
import { tabsFor } from './tabs';
import type { RootParams } from './types';

const pathsOf = (screens: { name: string; path: string }[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Addresses under `/app/`. One that the role may not open leads to Home. */
export const linkingFor = (role: Role): LinkingOptions<RootParams> => ({
  prefixes: ['loadgate://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabsFor(role)) }, ...pathsOf(stackScreensFor(role)) },
  },
});
