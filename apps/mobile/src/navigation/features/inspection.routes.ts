import { ROLES, STAFF } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const inspectionRoutes: ScreenTable = {
  InspectionDetails: {
    path: 'inspection/details',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/DetailsScreen') as typeof import('../../screens/inspector/DetailsScreen')
      ).DetailsScreen,
  },
  ControlPoints: {
    path: 'inspection/:draftId/points',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/ControlPointsScreen') as typeof import('../../screens/inspector/ControlPointsScreen')
      ).ControlPointsScreen,
  },
  Conclusion: {
    path: 'inspection/:draftId/conclusion',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/ConclusionScreen') as typeof import('../../screens/inspector/ConclusionScreen')
      ).ConclusionScreen,
  },
  TurnAway: {
    path: 'inspection/:draftId/turn-away',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/TurnAwayScreen') as typeof import('../../screens/inspector/TurnAwayScreen')
      ).TurnAwayScreen,
  },
  Refusal: {
    path: 'inspection/:id/refusal',
    roles: STAFF,
    load: () =>
      (
        require('../../screens/inspector/RefusalScreen') as typeof import('../../screens/inspector/RefusalScreen')
      ).RefusalScreen,
  },
  Report: {
    path: 'reports/:id',
    roles: ROLES,
    load: () =>
      (require('../../screens/shared/ReportScreen') as typeof import('../../screens/shared/ReportScreen'))
        .ReportScreen,
  },
};
