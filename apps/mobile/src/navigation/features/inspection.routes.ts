import type { ScreenTable } from '../screen-table';

export type InspectionParams = {
InspectionDetails: { draftId?: string } | undefined; ControlPoints: { draftId: string }; Conclusion: { draftId: string }; Report: { id: string };
};

export const inspectionRoutes: ScreenTable<InspectionParams> = {};
