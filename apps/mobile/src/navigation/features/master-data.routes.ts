import type { MasterKind } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export type MasterDataParams = {
MasterData: { kind?: MasterKind } | undefined;
};

export const masterDataRoutes: ScreenTable<MasterDataParams> = {};
