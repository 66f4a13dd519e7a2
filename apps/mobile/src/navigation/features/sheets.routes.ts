import type { ScreenTable } from '../screen-table';

export type SheetsParams = {
SheetLibrary: undefined; SheetEditor: { id?: string } | undefined;
};

export const sheetsRoutes: ScreenTable<SheetsParams> = {};
