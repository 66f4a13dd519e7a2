import { ROLES, type Role } from '@loadgate/shared';
import type { IconName } from '../components/common';
import { generalRoutes } from './features/general.routes';
import { importsRoutes } from './features/imports.routes';
import { inspectionRoutes } from './features/inspection.routes';
import { masterDataRoutes } from './features/master-data.routes';
import { sheetsRoutes } from './features/sheets.routes';
import { syncRoutes } from './features/sync.routes';
import { templatesRoutes } from './features/templates.routes';
import type { ScreenEntry, ScreenTable } from './screen-table';
import type { RootParams, TabName } from './types';

const stack: ScreenTable = {
  ...generalRoutes,
  ...inspectionRoutes,
  ...sheetsRoutes,
  ...templatesRoutes,
  ...masterDataRoutes,
  ...importsRoutes,
  ...syncRoutes,
};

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

/** The stacked screens that Home and the side rail link to. */
const shortcuts = [
  { name: 'MasterData', icon: 'truck-outline' },
  { name: 'TemplateList', icon: 'clipboard-list-outline' },
  { name: 'SheetLibrary', icon: 'book-open-variant' },
  { name: 'Kpis', icon: 'chart-bar' },
  { name: 'Users', icon: 'account-multiple-outline' },
  { name: 'Branches', icon: 'office-building-outline' },
] as const;

const admits = ({ roles }: ScreenEntry, role: Role | undefined) =>
  roles === 'anyone' || (!!role && roles.includes(role));

/** With no role, the screens open to someone who is not signed in. */
export const stackScreensFor = (role: Role | undefined) =>
  Object.entries(stack)
    // Object.entries forgets the type of the keys.
    .map(([name, entry]) => ({ ...entry, name: name as keyof RootParams }))
    .filter((entry) => admits(entry, role));

export const tabsFor = (role: Role) => tabs.filter((tab) => admits(tab, role));

export const shortcutsFor = (role: Role) =>
  shortcuts.filter(({ name }) => stack[name] && admits(stack[name], role));

/** A screen's name as test ids spell it: `master-data`. */
export const testName = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
