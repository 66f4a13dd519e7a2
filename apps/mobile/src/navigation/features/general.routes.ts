import { ADMINS, MANAGERS, ROLES, STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const generalRoutes: ScreenTable = {
  BranchPicker: {
    path: 'branch',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/auth/BranchPickerScreen') as typeof import('../../screens/auth/BranchPickerScreen')
      ).BranchPickerScreen,
  },
  ReportSearch: {
    path: 'search',
    roles: ROLES,
    load: () =>
      (require('../../screens/shared/ReportsScreen') as typeof import('../../screens/shared/ReportsScreen'))
        .ReportsScreen,
  },
  Action: {
    path: 'action/:id?',
    roles: ROLES,
    load: () =>
      (require('../../screens/shared/ActionScreen') as typeof import('../../screens/shared/ActionScreen'))
        .ActionScreen,
  },
  Kpis: {
    path: 'kpis',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/KpisScreen') as typeof import('../../screens/manager/KpisScreen'))
        .KpisScreen,
  },
  Users: {
    path: 'users',
    roles: ADMINS,
    load: () =>
      (require('../../screens/admin/UsersScreen') as typeof import('../../screens/admin/UsersScreen'))
        .UsersScreen,
  },
  Branches: {
    path: 'branches',
    roles: ADMINS,
    load: () =>
      (require('../../screens/admin/BranchesScreen') as typeof import('../../screens/admin/BranchesScreen'))
        .BranchesScreen,
  },
};
