import { MANAGERS, STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const sheetsRoutes: ScreenTable = {
  SheetLibrary: {
    path: 'sheets',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/shared/SheetLibraryScreen') as typeof import('../../screens/shared/SheetLibraryScreen')
      ).SheetLibraryScreen,
  },
  SheetEditor: {
    path: 'sheets/edit',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/SheetEditorScreen') as typeof import('../../screens/manager/SheetEditorScreen')
      ).SheetEditorScreen,
  },
};
