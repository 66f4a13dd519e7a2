import { ROLES, type Role } from '@loadgate/shared';
import type { IconName } from '../components/common';
import { admits, type ScreenEntry } from './screen-table';
import type { TabName } from './types';

const tabs: (ScreenEntry & { name: TabName; icon: IconName })[] = [
  {
    name: 'Home',
    icon: 'home-outline',
    path: 'home',
    roles: ROLES,
    load: () =>
      (require('../screens/shared/HomeScreen') as typeof import('../screens/shared/HomeScreen')).HomeScreen,
  },
  {
    name: 'Reports',
    icon: 'file-document-outline',
    path: 'reports',
    roles: ROLES,
    load: () =>
      (require('../screens/shared/ReportsScreen') as typeof import('../screens/shared/ReportsScreen'))
        .ReportsScreen,
  },
  {
    name: 'Alerts',
    icon: 'bell-outline',
    path: 'alerts',
    roles: ROLES,
    load: () =>
      (require('../screens/shared/AlertsScreen') as typeof import('../screens/shared/AlertsScreen'))
        .AlertsScreen,
  },
  {
    name: 'Actions',
    icon: 'wrench-outline',
    path: 'actions',
    roles: ['manager', 'admin', 'carrier'],
    load: () =>
      (require('../screens/shared/ActionsScreen') as typeof import('../screens/shared/ActionsScreen'))
        .ActionsScreen,
  },
  {
    name: 'Settings',
    icon: 'cog-outline',
    path: 'settings',
    roles: ROLES,
    load: () =>
      (require('../screens/shared/SettingsScreen') as typeof import('../screens/shared/SettingsScreen'))
        .SettingsScreen,
  },
];

export const tabsFor = (role: Role) => tabs.filter((tab) => admits(tab, role));
