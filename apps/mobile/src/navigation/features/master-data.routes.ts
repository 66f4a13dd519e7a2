import { MANAGERS } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const masterDataRoutes: ScreenTable = {
  MasterData: {
    path: 'master-data/:kind?',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/MasterDataScreen') as typeof import('../../screens/manager/MasterDataScreen')
      ).MasterDataScreen,
  },
  Record: {
    path: 'master-data/:kind/:id',
    roles: MANAGERS,
    load: () =>
      (require('../../screens/manager/RecordScreen') as typeof import('../../screens/manager/RecordScreen'))
        .RecordScreen,
  },
  RecordForm: {
    path: 'edit-record/:kind/:id?',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/RecordFormScreen') as typeof import('../../screens/manager/RecordFormScreen')
      ).RecordFormScreen,
  },
  RecordMerge: {
    path: 'master-data/:kind/:id/merge',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/RecordMergeScreen') as typeof import('../../screens/manager/RecordMergeScreen')
      ).RecordMergeScreen,
  },
  RecordDuplicates: {
    path: 'duplicate-vehicles',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/RecordDuplicatesScreen') as typeof import('../../screens/manager/RecordDuplicatesScreen')
      ).RecordDuplicatesScreen,
  },
  OwnFields: {
    path: 'own-fields',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/OwnFieldsScreen') as typeof import('../../screens/manager/OwnFieldsScreen')
      ).OwnFieldsScreen,
  },
  DueDocuments: {
    path: 'due-documents',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/DueDocumentsScreen') as typeof import('../../screens/manager/DueDocumentsScreen')
      ).DueDocumentsScreen,
  },
  ProvisionalRecords: {
    path: 'added-at-the-gate',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/ProvisionalRecordsScreen') as typeof import('../../screens/manager/ProvisionalRecordsScreen')
      ).ProvisionalRecordsScreen,
  },
};
