import type { InspectionResult, LocalizedText, MediaEntry, Reading, Report } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** What the access policy reads. */
export const ownerColumns = () => ({
  orgId: uuid().notNull(),
  branchId: uuid().notNull(),
  carrierId: uuid().notNull(),
});

const timeColumns = () => ({
  /** The device's time, or the time of receipt where that is impossible. Lists are ordered by it. */
  effectiveAt: instant().notNull(),
  /** Its date in the branch's time zone. Periods are cut by it. */
  day: date().notNull(),
});

/** The values that a filter must match exactly, in one array, so that one index answers any combination of them. */
export const searchTerms = sql`(nok_point_ids || array_remove(array[
  branch_id::text, depot_id::text, carrier_id::text, driver_id::text, vehicle_id::text, trailer_id::text,
  product_id::text, template_id::text, inspector_id::text, result], null))`;

const otherProducts = sql`jsonb_path_query_array(compartment_product_ids, '$.*')`;

/** A condition on `inspections`: a compartment takes this product beside the main one. */
export const hasOtherProduct = (id: string | SQL) =>
  sql`(compartment_product_ids is not null and ${otherProducts} @> to_jsonb(${id}::text))`;

/** What lists and filters need, kept narrow. No row is ever deleted, and its labels and result never change. */
export const inspections = pgTable(
  'inspections',
  {
    id: uuid().primaryKey(),
    ...ownerColumns(),
    ...timeColumns(),
    depotId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    trailerId: uuid(),
    driverId: uuid().notNull(),
    productId: uuid(),
    /** Null unless the compartments differ. */
    compartmentProductIds: jsonb().$type<Report['compartmentProductIds']>(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    inspectorId: uuid().notNull(),
    followsId: uuid(),
    submittedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    /** The id of the transaction that stored it, or last changed it. With `pg_snapshot_xmin`, a cursor that misses no late commit. */
    writtenIn: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    result: text().$type<InspectionResult>().notNull(),
    findingCount: integer().notNull(),
    plate: text().notNull(),
    plateKey: text().notNull(),
    trailerPlate: text(),
    trailerPlateKey: text(),
    carrierName: text().notNull(),
    driverName: text().notNull(),
    depotName: text().notNull(),
    nokPointIds: text().array().notNull(),
    /** Null where it read no odometer. */
    readings: jsonb().$type<Reading[]>(),
    /** A voided report stays readable, and counts nowhere. */
    voidedAt: instant(),
    /** See `flagInspection`. Null, which is false, on reports that an earlier release stored. */
    far: boolean(),
    fast: boolean(),
    voidedByName: text(),
    voidReason: text(),
  },
  (table) => [
    index('inspections_newest').on(table.orgId, table.effectiveAt, table.id),
    index('inspections_branch').on(table.branchId, table.effectiveAt),
    index('inspections_carrier').on(table.carrierId, table.effectiveAt),
    index('inspections_depot').on(table.depotId, table.effectiveAt),
    index('inspections_vehicle').on(table.vehicleId, table.effectiveAt, table.branchId, table.orgId),
    index('inspections_trailer')
      .on(table.trailerId, table.effectiveAt, table.branchId, table.orgId)
      .where(sql`trailer_id is not null`),
    index('inspections_vehicle_readings')
      .on(table.vehicleId, table.effectiveAt)
      .where(sql`readings is not null`),
    index('inspections_trailer_readings')
      .on(table.trailerId, table.effectiveAt)
      .where(sql`readings is not null and trailer_id is not null`),
    index('inspections_driver').on(table.driverId, table.effectiveAt),
    index('inspections_product')
      .on(table.productId, table.effectiveAt)
      .where(sql`product_id is not null`),
    index('inspections_other_products')
      .using('gin', otherProducts)
      .where(sql`compartment_product_ids is not null`),
    index('inspections_template').on(table.templateId, table.effectiveAt),
    index('inspections_inspector').on(table.inspectorId, table.effectiveAt),
    index('inspections_result').on(table.orgId, table.result, table.effectiveAt),
    index('inspections_far')
      .on(table.orgId, table.effectiveAt)
      .where(sql`far`),
    index('inspections_fast')
      .on(table.orgId, table.effectiveAt)
      .where(sql`fast`),
    index('inspections_plate').on(table.plateKey, table.effectiveAt),
    index('inspections_trailer_plate')
      .on(table.trailerPlateKey, table.effectiveAt)
      .where(sql`trailer_plate_key is not null`),
    index('inspections_follows')
      .on(table.followsId)
      .where(sql`follows_id is not null`),
    // The short list of pending entries keeps brief the one commit that has to file them.
    index('inspections_terms').using('gin', searchTerms).with({ gin_pending_list_limit: 256 }),
    index('inspections_written').on(table.orgId, table.writtenIn),
    // Not a partial index: a planner with no statistics would read that whole for any query that leaves voided reports out.
    index('inspections_kpis').on(
      table.orgId,
      table.day,
      table.branchId,
      table.carrierId,
      table.result,
      table.voidedAt,
    ),
    index('inspections_voided')
      .on(table.orgId, table.writtenIn)
      .where(sql`voided_at is not null`),
  ],
);

export type InspectionContent = Pick<
  Report,
  | 'startedAt'
  | 'lat'
  | 'lng'
  | 'comment'
  | 'inspectorSig'
  | 'driverSig'
  | 'answers'
  | 'rechecks'
  | 'findings'
  | 'facts'
  | 'evaluatedOn'
  | 'deviceResult'
  | 'follows'
  | 'sheetRevisions'
  | 'corrections'
  | 'stopped'
  | 'wrongDeviceTime'
  | 'branchName'
  | 'timezone'
  | 'inspectorName'
  | 'sentByName'
  | 'languages'
  | 'recovered'
  | 'sheetsSavedBy'
> & {
  /** Only where the server has no such version. */
  template?: Report['template'];
  /** The ids of listed files that nothing cites. One that is sent is acknowledged and not kept. */
  ignoredMedia?: string[];
};

export const inspectionContents = pgTable('inspection_contents', {
  inspectionId: uuid().primaryKey(),
  /** Of the request, to tell a repeat from other content under the same id. */
  requestHash: text().notNull(),
  content: json().$type<InspectionContent>().notNull(),
});

/** The little that changes after receipt, kept apart so that no write touches the many indexes above. */
export const reportStates = pgTable('report_states', {
  inspectionId: uuid().primaryKey(),
  /** How many have never arrived. */
  missingFiles: integer().notNull(),
  closedByName: text(),
  /** The first PDF. It stays here when its file is lost, since the file may come back. */
  pdfPath: text(),
  /** Null for a PDF stored by release 0.2.0 or earlier. */
  pdfSha256: text(),
  /** These three are set only while the first PDF is lost. */
  pdfRemadeAt: instant(),
  remadePdfPath: text(),
  remadePdfSha256: text(),
});

/** The photos and signatures that an inspection lists. Paths are set once the bytes are stored. */
export const inspectionFiles = pgTable(
  'inspection_files',
  {
    inspectionId: uuid().notNull(),
    id: uuid().notNull(),
    position: integer().notNull(),
    kind: text().$type<MediaEntry['kind']>().notNull(),
    sha256: text().notNull(),
    annotatedSha256: text(),
    originalPath: text(),
    annotatedPath: text(),
    /** Whether the stored file was absent or damaged when last read. Its path stays, since it may come back. */
    originalLost: boolean().notNull().default(false),
    annotatedLost: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.inspectionId, table.id] })],
);

/** A condition on `inspection_files`: the server wants this file sent, since it never arrived or has been lost. */
export const isWantedFile = sql`(original_path is null or original_lost or annotated_lost)`;

/** A point with at least one NOK in an inspection, for the filter and the top 10. */
export const nokPoints = pgTable(
  'nok_points',
  {
    inspectionId: uuid().notNull(),
    pointId: text().notNull(),
    /** See `countedCheckOf`. Null only until `upgradeChecks` has run. */
    checkId: text(),
    orgId: uuid().notNull(),
    branchId: uuid().notNull(),
    ...timeColumns(),
    count: integer().notNull(),
  },
  (table) => [
    index('nok_points_newest').on(table.orgId, table.pointId, table.effectiveAt, table.inspectionId),
    index('nok_points_check').on(table.orgId, table.checkId, table.effectiveAt, table.inspectionId),
    index('nok_points_kpis').on(
      table.orgId,
      table.day,
      table.branchId,
      table.checkId,
      table.pointId,
      table.count,
      table.inspectionId,
    ),
  ],
);

/** The values of `pointId` are checks, which that filter takes too. */
export type ReportValueKind =
  | 'branchId'
  | 'depotId'
  | 'carrierId'
  | 'driverId'
  | 'inspectorId'
  | 'templateId'
  | 'pointId'
  | 'plate'
  | 'failedPoint';

/** Each value that reports hold, once for every branch and carrier, so that a filter offers only what the user may see. */
export const reportValues = pgTable(
  'report_values',
  {
    ...ownerColumns(),
    kind: text().$type<ReportValueKind>().notNull(),
    value: text().notNull(),
    /** A name that is in no particular language is under `und`. */
    label: jsonb().$type<LocalizedText>().notNull(),
    labelledAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.kind, table.value, table.branchId, table.carrierId] }),
  ],
);
