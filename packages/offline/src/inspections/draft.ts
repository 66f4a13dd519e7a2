import type {
  Answer,
  Driver,
  FactGap,
  Facts,
  FollowUp,
  MediaEntry,
  Sheet,
  TemplateSnapshot,
  Vehicle,
} from '@loadgate/shared';

export type UnlistedUnit = Pick<Vehicle, 'plate' | 'type'>;
export type UnlistedDriver = Pick<Driver, 'fullName' | 'licenceNo' | 'licenceExpiry'>;

/** What the inspection's screens may change. */
export interface DraftFields {
  /** What lists call it. */
  plate: string;
  depotId: string | null;
  vehicleId: string | null;
  trailerId: string | null;
  carrierId: string | null;
  driverId: string | null;
  productId: string | null;
  /** What was typed in at the gate, for an id that master data does not have. */
  unlisted: { vehicle?: UnlistedUnit; trailer?: UnlistedUnit; driver?: UnlistedDriver };
  /** The inspector's answers to gaps in master data, as typed. */
  supplied: Partial<Record<FactGap, string>>;
  /** Null until Step 1 is confirmed, and again after any change to it. */
  facts: Facts | null;
  template: TemplateSnapshot | null;
  answers: Answer[];
  comment: string;
  lat: number | null;
  lng: number | null;
  inspectorSig: string | null;
  driverSig: string | null;
  follows: FollowUp | null;
}

export const EMPTY_FIELDS: DraftFields = {
  plate: '',
  depotId: null,
  vehicleId: null,
  trailerId: null,
  carrierId: null,
  driverId: null,
  productId: null,
  unlisted: {},
  supplied: {},
  facts: null,
  template: null,
  answers: [],
  comment: '',
  lat: null,
  lng: null,
  inspectorSig: null,
  driverSig: null,
  follows: null,
};

export interface LocalFile {
  /** In the file store. */
  path: string;
  size: number;
  sha256: string;
}

export interface LocalMedia extends Pick<MediaEntry, 'id' | 'kind'> {
  original: LocalFile;
  annotated: LocalFile | null;
}

export interface Draft extends DraftFields {
  id: string;
  authorId: string;
  branchId: string;
  startedAt: string;
  updatedAt: string;
  /** The template's sheets, as they were when it was chosen. */
  sheets: Sheet[];
  media: LocalMedia[];
}
