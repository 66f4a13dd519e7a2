import type {
  Answer,
  Driver,
  FactGap,
  Facts,
  FollowUp,
  KnownDefect,
  MediaEntry,
  Sheet,
  Stop,
  Subject,
  Submission,
  LoadLimits,
  TemplateSnapshot,
  Vehicle,
  VehicleType,
} from '@loadgate/shared';

export type UnlistedUnit = Pick<Vehicle, 'plate' | 'type'>;
export type UnlistedDriver = Pick<Driver, 'fullName' | 'licenceNo' | 'licenceExpiry'>;

/** A truck, trailer, driver or product that was chosen by mistake, and corrected after points were answered. */
export interface WrongEntry {
  subject: Subject;
  id: string | null;
  name: string;
  /** Whose truck, trailer or driver it named. */
  carrierId: string | null;
}

/** What the inspection's screens may change. */
export interface DraftFields {
  /** The draft's title in lists. */
  plate: string;
  depotId: string | null;
  vehicleId: string | null;
  trailerId: string | null;
  carrierId: string | null;
  driverId: string | null;
  productId: string | null;
  /** Absent while every compartment takes that product. */
  compartmentProductIds?: Submission['compartmentProductIds'];
  /** What was typed in at the gate, for an id that master data does not have. */
  unlisted: { vehicle?: UnlistedUnit; trailer?: UnlistedUnit; driver?: UnlistedDriver };
  /** The fields that the inspector chose, rather than the truck filled in. Choosing another truck keeps them. */
  byHand: ('trailer' | 'driver' | 'carrier')[];
  wrongEntries: WrongEntry[];
  /** The inspector's answers to gaps in master data, as typed. */
  supplied: Partial<Record<FactGap, string>>;
  /** Null until Step 1 is confirmed, and again after any change to it. In between, it follows the records. */
  facts: Facts | null;
  template: TemplateSnapshot | null;
  /** The types that this version of the template is limited to. */
  templateVehicleTypes: VehicleType[];
  /** And the loads. */
  templateLoads: LoadLimits;
  answers: Answer[];
  /** The open defects of its truck, trailer and driver. The device keeps them up to date. */
  defects: DraftDefect[];
  comment: string;
  /** Absent until one is typed. */
  orderNumber?: string;
  lat: number | null;
  lng: number | null;
  inspectorSig: string | null;
  driverSig: string | null;
  /** The statement that each signature was given under: see `statementOf`. */
  signedFor: { inspectorSig?: string; driverSig?: string };
  follows: FollowUp | null;
  /** The plates of the refusal that it follows, which tell a replacement from a repeat. */
  refusedPlates: string[];
  /** What has been entered so far for turning the truck away. */
  turningAway?: Partial<Stop> & { driverUnnamed?: boolean };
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
  byHand: [],
  wrongEntries: [],
  supplied: {},
  facts: null,
  template: null,
  templateVehicleTypes: [],
  templateLoads: {},
  answers: [],
  defects: [],
  comment: '',
  lat: null,
  lng: null,
  inspectorSig: null,
  driverSig: null,
  signedFor: {},
  follows: null,
  refusedPlates: [],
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
  /** What `annotated` was drawn from, so that it can be corrected. It is never sent. */
  marks?: LocalFile;
}

export interface DraftDefect extends KnownDefect {
  /** The ids of its `holders`. */
  holderIds: string[];
}

export interface Draft extends DraftFields {
  id: string;
  authorId: string;
  branchId: string;
  /** A copy from when the draft began, in case the author is later removed from the branch. */
  branch: { name: string; timezone: string };
  startedAt: string;
  updatedAt: string;
  /** The last sync of master data before the draft began. It tells a restored server whether the draft predates the restore. */
  recordsAsOf?: string;
  /** The template's sheets, as they were when it was chosen. */
  sheets: Sheet[];
  media: LocalMedia[];
}
