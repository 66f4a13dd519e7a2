import type { Answer, Facts, FollowUp, MediaEntry, Sheet, TemplateSnapshot } from '@loadgate/shared';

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
