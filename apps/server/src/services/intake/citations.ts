import {
  effectiveTime,
  otherProductIdsOf,
  plateKey,
  type InspectionResult,
  type Language,
  type Lookalikes,
  type OpenDefect,
  type OwnField,
  type RecordKind,
  type RecordOf,
  type Submission,
  type Unit,
  type Visit,
} from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { isWantedFile } from '../../models/inspections.table';
import { documentTypes, products } from '../../models/master-data.table';
import { prepared } from '../../database/prepared';
import { lastRestoredAt } from '../../models/restores.table';
import { criticalSightingsAt, sightingsOfReports, type NamedSighting } from '../defects/cited-defects';
import { recordJson, tableOf } from '../master-data/record-store';
import { ownFieldsOf } from '../own-fields/read-own-fields';
import { lastReadingsOf, type StoredReadings } from '../reports/last-readings';

const CITED_IDS = [
  'id',
  'branchId',
  'depotId',
  'vehicleId',
  'trailerId',
  'carrierId',
  'driverId',
  'productId',
  'templateId',
] as const;

export type Citation = Pick<Submission, (typeof CITED_IDS)[number] | 'templateVersion'> & {
  orgId: string;
  authorId: string;
  followsId: string | null;
  /** `plateKey` of the plates that the tablet showed. */
  vehicleKey: string | undefined;
  trailerKey: string | undefined;
  effectiveAt: Date;
  /** The reports whose defects its rechecks name without a copy of their own. */
  recheckedIds: string[];
  otherProductIds: string[];
};

/** What the organisation holds under each id of a submission: null where there is nothing, or it is another's. */
export interface Cited {
  /** An inspection already stored under this id, whoever it belongs to. */
  stored: { requestHash: string; result: InspectionResult; missingMedia: string[] } | null;
  branch: { name: string; timezone: string } | null;
  author: { displayName: string; language: Language } | null;
  vehicle: RecordOf['vehicles'] | null;
  trailer: RecordOf['vehicles'] | null;
  carrier: RecordOf['carriers'] | null;
  driver: RecordOf['drivers'] | null;
  depot: RecordOf['depots'] | null;
  product: RecordOf['products'] | null;
  /** Those of single compartments, by the id that was cited. Null where there are none. */
  otherProducts: Record<string, RecordOf['products'] | null> | null;
  documentTypes: RecordOf['documentTypes'][];
  ownFields: OwnField[];
  /** True for a former branch too: a tablet that was offline cannot know that a depot has moved. */
  depotIsInBranch: boolean;
  lookalikes: Lookalikes;
  /** The inspection that `follows` names, whoever it belongs to. */
  followed: (Visit & { orgId: string }) | null;
  /** Of the critical defects that its truck, trailer and driver had when it was made. */
  criticalSightings: OpenDefect[];
  /** In its branch, before it was made. */
  readings: Record<Unit, StoredReadings | null>;
  recheckedSightings: NamedSighting[];
  templateOrgId: string | null;
  /** When the version of that number was published. */
  publishedAt: string | null;
  restoredAt: string | null;
  /** No organisation has a user with the author's id. */
  authorIsUnknown: boolean;
  /** One of the records was lost in a restore, and recreated from an inspection's copy of it. */
  citesRecovered: boolean;
}

export function citationOf(
  submission: Submission,
  orgId: string,
  authorId: string,
  receivedAt = new Date(),
): Citation {
  const { id, branchId, depotId, vehicleId, trailerId, carrierId, driverId, productId, follows, facts } =
    submission;
  return {
    id,
    branchId,
    depotId,
    vehicleId,
    trailerId,
    carrierId,
    driverId,
    productId,
    templateId: submission.templateId,
    templateVersion: submission.templateVersion,
    orgId,
    authorId,
    followsId: follows?.inspectionId ?? null,
    vehicleKey: facts && plateKey(facts.vehicle.plate),
    trailerKey: facts?.trailer ? plateKey(facts.trailer.plate) : undefined,
    otherProductIds: otherProductIdsOf(submission),
    effectiveAt: effectiveTime(new Date(submission.submittedAt), receivedAt),
    recheckedIds: [
      ...new Set(submission.rechecks?.flatMap(({ defect, inspectionId }) => (defect ? [] : inspectionId))),
    ],
  };
}

// Archived and deleted records count, and a merged one stands for the record that replaced it. Each row is found by
// its id alone: given the organisation as well, a plan made while the table was small may scan all of its rows.
const idOf = (kind: RecordKind, field: keyof Citation) => sql`(
  select case when named.org_id = c."orgId" then coalesce(named.merged_into_id, named.id) end
  from ${tableOf(kind)} named where named.id = c.${sql.identifier(field)})`;

function record(kind: RecordKind, field: keyof Citation) {
  const table = tableOf(kind);
  return sql`(select ${recordJson(kind)} from ${table} where ${table.id} = ${idOf(kind, field)})`;
}

const otherProducts = sql`(
  select json_object_agg(wanted.id, (select ${recordJson('products')} from ${products} where ${products.id} = (
    select case when named.org_id = c."orgId" then coalesce(named.merged_into_id, named.id) end
    from ${products} named where named.id = wanted.id)))
  from unnest(c."otherProductIds") wanted(id))`;

const plateKeyOf = (field: keyof Citation) =>
  sql`(select plate_key from vehicles where id = ${idOf('vehicles', field)})`;

// The live vehicles that bear a plate that was shown, or that of a cited record. Each plate is looked up alone: given
// a list, a database with no statistics yet reads the whole fleet.
const samePlates = sql`array(
  select unnest(array(
    select json_build_object('plate', plate, 'blockedReason', blocked_reason) from vehicles
    where org_id = c."orgId" and deleted_at is null and plate_key = wanted.key))
  from (select distinct unnest(array[c."vehicleKey", c."trailerKey", ${plateKeyOf('vehicleId')}, ${plateKeyOf('trailerId')}]) as key) wanted)`;

// The blocked drivers who may be the cited one: all of them if no manager has approved that driver yet, else those with
// the same licence number, which is the second word of `search_text`.
const blockedDrivers = sql`array(
  select json_build_object('fullName', full_name, 'licenceNo', licence_no, 'blockedReason', blocked_reason) from drivers
  where org_id = c."orgId" and deleted_at is null and blocked_reason is not null
    and (select cited.provisional or split_part(cited.search_text, ' ', 2) = split_part(drivers.search_text, ' ', 2)
      from drivers cited where cited.id = ${idOf('drivers', 'driverId')}))`;

const holderIds = sql`array[${idOf('vehicles', 'vehicleId')}, ${idOf('vehicles', 'trailerId')}, ${idOf('drivers', 'driverId')}]`;

const readingsBefore = (field: keyof Citation) =>
  lastReadingsOf(idOf('vehicles', field), sql`branch_id = c."branchId" and effective_at <= c."effectiveAt"`);

const columns = sql.raw(
  [...CITED_IDS, 'orgId', 'authorId', 'followsId'].map((name) => `"${name}" uuid`).join(', '),
);

const selectCited = prepared<Cited, { citations: string }>(
  'cited_records',
  sql`select
    (select json_build_object('requestHash', request_hash, 'result', (select result from inspections where id = c.id),
       'missingMedia', array(select id from inspection_files where inspection_id = c.id and ${isWantedFile} order by position))
     from inspection_contents where inspection_id = c.id) as stored,
    (select case when org_id = c."orgId" then json_build_object('name', name, 'timezone', timezone) end
     from branches where id = c."branchId") as branch,
    (select case when org_id = c."orgId" and role <> 'carrier' then json_build_object('displayName', display_name, 'language', language) end
     from users where id = c."authorId") as author,
    ${record('vehicles', 'vehicleId')} as vehicle,
    ${record('vehicles', 'trailerId')} as trailer,
    ${record('carriers', 'carrierId')} as carrier,
    ${record('drivers', 'driverId')} as driver,
    ${record('depots', 'depotId')} as depot,
    ${record('products', 'productId')} as product,
    ${otherProducts} as "otherProducts",
    (select coalesce(json_agg(${recordJson('documentTypes')} order by ${documentTypes.id}), '[]') from ${documentTypes}
     where org_id = c."orgId" and deleted_at is null) as "documentTypes",
    ${ownFieldsOf(sql`c."orgId"`)} as "ownFields",
    coalesce((select c."branchId" = any(former_branch_ids || branch_id) from depots where id = c."depotId"), false) as "depotIsInBranch",
    json_build_object('vehicles', ${samePlates}, 'drivers', ${blockedDrivers}) as lookalikes,
    (select json_build_object('orgId', org_id, 'branchId', branch_id, 'vehicleId', vehicle_id, 'trailerId', trailer_id)
     from inspections where id = c."followsId") as followed,
    ${criticalSightingsAt(sql`c."branchId"`, holderIds, sql`c."effectiveAt"`)} as "criticalSightings",
    ${sightingsOfReports(sql`c."branchId"`, sql`c."recheckedIds"`)} as "recheckedSightings",
    json_build_object('vehicle', ${readingsBefore('vehicleId')}, 'trailer', ${readingsBefore('trailerId')}) as readings,
    (select org_id from templates where id = c."templateId") as "templateOrgId",
    (select published_at::text from template_versions where template_id = c."templateId" and version = c."templateVersion") as "publishedAt",
    ${lastRestoredAt} as "restoredAt",
    not exists(select from users where id = c."authorId") as "authorIsUnknown",
    exists(select from recovered_records
      where id in (c."vehicleId", c."trailerId", c."carrierId", c."driverId", c."depotId", c."productId")) as "citesRecovered"
  from rows from (json_to_recordset(${sql.placeholder('citations')}::text::json) as (${columns}, "vehicleKey" text, "trailerKey" text, "templateVersion" integer, "effectiveAt" timestamptz, "recheckedIds" uuid[], "otherProductIds" uuid[])) with ordinality as c
  order by c.ordinality`,
);

/** One query for any number of submissions. */
export const readCited = (db: Db, citations: Citation[]) =>
  selectCited(db, { citations: JSON.stringify(citations) });
