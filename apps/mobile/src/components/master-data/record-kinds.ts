import type { RecordField, RecordKind, RecordQuery } from '@loadgate/shared';
import type { IconName } from '../common';

export interface FieldGroup {
  title: 'details' | 'build' | 'usual' | 'position' | 'atGate';
  /** The fields of a row stand side by side where there is room. */
  rows: RecordField[][];
}

interface KindLayout {
  icon: IconName;
  /** The field that names a record. */
  heading: RecordField;
  /** What a list shows beside the name. */
  summary: RecordField[];
  sorts: RecordQuery['sort'][];
  groups: FieldGroup[];
}

/** All that sets one kind's list, form and page apart from another's. */
export const KINDS: Record<RecordKind, KindLayout> = {
  vehicles: {
    icon: 'truck-outline',
    heading: 'plate',
    summary: ['type', 'fleetNumber', 'carrierId'],
    sorts: ['name', 'type', 'carrier', 'updatedAt'],
    groups: [
      { title: 'details', rows: [['plate', 'fleetNumber'], ['type'], ['carrierId']] },
      {
        title: 'build',
        rows: [
          ['permittedMassKg', 'axles'],
          ['capacityLitres', 'compartments'],
        ],
      },
      { title: 'usual', rows: [['usualTrailerId', 'usualDriverId']] },
    ],
  },
  drivers: {
    icon: 'card-account-details-outline',
    heading: 'fullName',
    summary: ['carrierId', 'licenceNo', 'licenceExpiry'],
    sorts: ['name', 'carrier', 'licenceExpiry', 'updatedAt'],
    groups: [{ title: 'details', rows: [['fullName'], ['carrierId'], ['licenceNo', 'licenceExpiry']] }],
  },
  carriers: {
    icon: 'domain',
    heading: 'name',
    summary: ['ownFleet', 'phone', 'alertEmails'],
    sorts: ['name', 'updatedAt'],
    groups: [{ title: 'details', rows: [['name'], ['ownFleet'], ['phone'], ['alertEmails']] }],
  },
  depots: {
    icon: 'warehouse',
    heading: 'name',
    summary: ['branchId', 'lat', 'lng'],
    sorts: ['name', 'updatedAt'],
    groups: [
      { title: 'details', rows: [['name'], ['branchId']] },
      { title: 'position', rows: [['lat', 'lng']] },
    ],
  },
  products: {
    icon: 'barrel-outline',
    heading: 'name',
    summary: ['unNumber', 'hazardClass'],
    sorts: ['name', 'updatedAt'],
    groups: [{ title: 'details', rows: [['name'], ['unNumber', 'hazardClass']] }],
  },
  documentTypes: {
    icon: 'file-certificate-outline',
    heading: 'name',
    summary: ['appliesTo', 'whenExpired', 'whenMissing'],
    sorts: ['name', 'updatedAt'],
    groups: [
      { title: 'details', rows: [['name'], ['appliesTo']] },
      { title: 'atGate', rows: [['whenExpired'], ['whenMissing'], ['warningDays']] },
    ],
  },
};

/** The field behind each order of a list. The name and the time of change are no field of their own. */
export const SORT_OF: Partial<Record<RecordField, RecordQuery['sort']>> = {
  type: 'type',
  carrierId: 'carrier',
  licenceExpiry: 'licenceExpiry',
};
