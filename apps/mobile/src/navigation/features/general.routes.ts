import type { ReportFilters } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export type GeneralParams = {
  BranchPicker: undefined;
  ReportSearch: ReportFilters | undefined;
  /** Without an id, adds a preventive action to the report. */
  Action: { id?: string; inspectionId?: string };
  Kpis: undefined;
  Users: undefined;
  Branches: undefined;
};

export const generalRoutes: ScreenTable<GeneralParams> = {};
