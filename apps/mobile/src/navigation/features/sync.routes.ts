import type { ScreenTable } from '../screen-table';

export type SyncParams = {
SyncStatus: undefined; SwitchUser: undefined; SetPin: undefined;
};

export const syncRoutes: ScreenTable<SyncParams> = {};
