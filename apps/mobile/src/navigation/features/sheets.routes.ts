import { MANAGERS, STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export type SheetsParams = {
  SheetLibrary: undefined;
  /** `addFile` is the media path of a library file to add to the sheet. */
  SheetEditor: { id?: string; addFile?: string } | undefined;
};

export const sheetsRoutes: ScreenTable<SheetsParams> = {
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
