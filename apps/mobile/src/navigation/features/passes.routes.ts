import { STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const passesRoutes: ScreenTable = {
  Pass: {
    path: 'inspection/:id/pass',
    roles: STAFF,
    load: () =>
      (require('../../screens/inspector/PassScreen') as typeof import('../../screens/inspector/PassScreen'))
        .PassScreen,
  },
  CheckPass: {
    path: 'check-pass',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/CheckPassScreen') as typeof import('../../screens/inspector/CheckPassScreen')
      ).CheckPassScreen,
  },
};
