import { MANAGERS, type MasterKind } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export type ImportsParams = {
  Import: { kind: MasterKind };
};

export const importsRoutes: ScreenTable<ImportsParams> = {
  Import: {
    path: 'import/:kind',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/ImportScreen') as typeof import('../../screens/manager/ImportScreen'))
        .ImportScreen,
  },
};
