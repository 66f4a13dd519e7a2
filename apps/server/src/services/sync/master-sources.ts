import type { MasterRecords, RecordKind, SyncEntity } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import { depots, ownFields } from '../../models/master-data.table';
import { sheets } from '../../models/sheets.table';
import { templates, templateVersions } from '../../models/templates.table';
import { isoInstant, recordJson, storedJson, tableOf } from '../master-data/record-store';
import { ownFieldJson } from '../own-fields/read-own-fields';

/** Where one kind of cached record comes from. */
export interface MasterSource<Entity extends SyncEntity = SyncEntity> {
  entity: Entity;
  table: ReturnType<typeof tableOf> | typeof templates | typeof sheets | typeof ownFields;
  record: SQL<MasterRecords[Entity][number]>;
  /** Which rows a branch's tablets hold, tombstones aside. All, by default. */
  held?: (branchId: string) => SQL;
  /** Which rows they may have held. They hear nothing of the others. */
  known?: (branchId: string) => SQL;
  /** How many vehicles' worth of a page one record takes. */
  weight: number;
  /** Whether one record can run to megabytes, so that a page of them is measured before it is read. */
  mayBeLarge?: boolean;
}

const plain = (entity: RecordKind): MasterSource => ({
  entity,
  table: tableOf(entity),
  record: recordJson(entity),
  weight: 1,
});

const version = templateVersions;

/** In the order sent: what others cite comes first. */
export const MASTER_SOURCES: MasterSource[] = [
  plain('carriers'),
  plain('documentTypes'),
  {
    ...plain('depots'),
    held: (branchId) => sql`${depots.branchId} = ${branchId}`,
    known: (branchId) => sql`${branchId} = any(${depots.formerBranchIds} || ${depots.branchId})`,
  },
  plain('products'),
  {
    entity: 'sheets',
    table: sheets,
    record: sql`${sheets.content} || jsonb_build_object(${storedJson(sheets)}, 'archived', ${sheets.archived})`,
    weight: 10,
    mayBeLarge: true,
  },
  {
    entity: 'templates',
    table: templates,
    record: sql`(
      select json_build_object(${storedJson(templates)}, 'archived', ${templates.archived},
        'name', ${version.name}, 'sections', ${version.sections}, 'vehicleTypes', ${version.vehicleTypes},
        'branchIds', ${version.branchIds}, 'version', ${version.version}, 'published', true,
        'hazardClasses', ${version.hazardClasses}, 'productIds', ${version.productIds},
        'validMinutes', ${version.validMinutes}, 'checkIds', ${version.checkIds},
        'publishedAt', ${isoInstant(version.publishedAt)})
      from ${version}
      where ${version.templateId} = ${templates.id} and ${version.version} = ${templates.publishedVersion})`,
    known: () => sql`${templates.publishedVersion} is not null`,
    weight: 100,
    mayBeLarge: true,
  },
  plain('vehicles'),
  plain('drivers'),
  { entity: 'ownFields', table: ownFields, record: ownFieldJson, weight: 10 },
];
