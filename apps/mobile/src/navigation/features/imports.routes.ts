import { MANAGERS } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const importsRoutes: ScreenTable = {
  Import: {
    path: 'import/:kind',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/ImportScreen') as typeof import('../../screens/manager/ImportScreen'))
        .ImportScreen,
  },
};
