import { ROLES, STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const syncRoutes: ScreenTable = {
  SyncStatus: {
    path: 'sync',
    roles: ROLES,
    load: () =>
      (
        require('../../screens/shared/SyncStatusScreen') as typeof import('../../screens/shared/SyncStatusScreen')
      ).SyncStatusScreen,
  },
  SwitchUser: {
    path: 'switch-user',
    roles: 'anyone',
    load: () =>
      (require('../../screens/auth/SwitchUserScreen') as typeof import('../../screens/auth/SwitchUserScreen'))
        .SwitchUserScreen,
  },
  SetPin: {
    path: 'pin',
    roles: STAFF,
    load: () =>
      (require('../../screens/auth/SetPinScreen') as typeof import('../../screens/auth/SetPinScreen'))
        .SetPinScreen,
  },
};
