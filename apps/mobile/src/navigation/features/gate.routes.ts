import { MANAGERS } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const gateRoutes: ScreenTable = {
  Gate: {
    path: 'gate',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/GateScreen') as typeof import('../../screens/manager/GateScreen'))
        .GateScreen,
  },
  Tablets: {
    path: 'tablets',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/TabletsScreen') as typeof import('../../screens/manager/TabletsScreen'))
        .TabletsScreen,
  },
};
