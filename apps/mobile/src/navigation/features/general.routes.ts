import { ADMINS, MANAGERS, ROLES, STAFF, type ReportFilters } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export type GeneralParams = {
  BranchPicker: undefined;
  /** `name` is what to call the record that it filters by. */
  ReportSearch: (ReportFilters & { name?: string; branchName?: string }) | undefined;
  /** Without an id, adds a preventive action to the report. */
  Action: { id?: string; inspectionId?: string } | undefined;
  Kpis: undefined;
  Users: undefined;
  Branches: undefined;
};

export const generalRoutes: ScreenTable<GeneralParams> = {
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
