import {
  compartmentsOf,
  defaultsOf,
  isSameDriver,
  plateKey,
  searchKey,
  type FieldsOf,
  type Submission,
  type VehicleFacts,
} from '@loadgate/shared';
import { and, eq, like } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { carriers, drivers, vehicles } from '../../models/master-data.table';
import { takeChangeNumber } from '../support/change-number';
import { archivedIn } from './list-records';
import { liveIn, selectRecords, tableOf } from './record-store';
import { rewrite, writeRecords, type Change } from './record-writer';
import { withFittingValues } from '../own-fields/check-values';

type Cited = Pick<Submission, 'vehicleId' | 'trailerId' | 'driverId' | 'carrierId' | 'facts'>;

// An inspector vouches for no document, and blocks and approves nothing.
const UNVERIFIED = { documents: [], blockedReason: null, provisional: true, archived: false };

async function adopt<Kind extends 'vehicles' | 'drivers'>(
  change: Change,
  kind: Kind,
  id: string,
  fields: FieldsOf<Kind>,
  twinId: string | undefined,
) {
  const table = tableOf(kind);
  const [taken] = await change.tx
    .select({ mergedIntoId: table.mergedIntoId })
    .from(table)
    .where(eq(table.id, id));
  if (!taken) {
    const removal = twinId === undefined ? undefined : { mergedIntoId: twinId };
    const checked = await withFittingValues(change.tx, change.orgId, kind, fields);
    await writeRecords(change, kind, [{ id, fields: checked, removal }], 'gate');
  }
  // An archived record that turns up at the gate waits for approval like a new one, with its block and documents.
  const recordId = (taken ? taken.mergedIntoId : twinId) ?? id;
  const archived = and(liveIn(kind, change.orgId), eq(table.id, recordId), archivedIn(kind));
  const returned = await selectRecords(change.tx, kind, archived);
  const writes = returned.map((record) => rewrite<Kind>(record, { archived: false, provisional: true }));
  await writeRecords(change, kind, writes, 'gate');
}

async function adoptUnit(change: Change, id: string, facts: VehicleFacts, carrierId: string) {
  const twins = await selectRecords(
    change.tx,
    'vehicles',
    and(liveIn('vehicles', change.orgId), eq(vehicles.plateKey, plateKey(facts.plate))),
  );
  const twin = twins.find(({ plate }) => plate === facts.plate) ?? twins[0];
  const fields = {
    ...defaultsOf('vehicles'),
    ...facts,
    ...UNVERIFIED,
    compartments: compartmentsOf(facts),
    carrierId,
  };
  await adopt(change, 'vehicles', id, fields, twin?.id);
}

async function adoptDriver(change: Change, id: string, fields: FieldsOf<'drivers'>) {
  // A driver's search text has the licence number after the name.
  const holders = await selectRecords(
    change.tx,
    'drivers',
    and(liveIn('drivers', change.orgId), like(drivers.searchText, `% ${searchKey(fields.licenceNo)}%`)),
  );
  const twins = holders.filter((holder) => isSameDriver(holder, fields));
  const twin = twins.find(({ blockedReason }) => blockedReason !== null) ?? twins[0];
  await adopt(change, 'drivers', id, fields, twin?.id);
}

/**
 * Gives a row to each vehicle, trailer or driver that was typed in at the gate: a provisional record, or, where the
 * organisation already knows them, a tombstone that points to the known record. It waits for other master data
 * writes, so call it only when the facts say that one is provisional.
 */
export async function adoptProvisionalRecords(tx: Db, orgId: string, inspectorId: string, cited: Cited) {
  if (!cited.facts) return;
  const { vehicle, trailer, driver } = cited.facts;

  const change = { tx, orgId, authorId: inspectorId, changeNumber: await takeChangeNumber(tx, orgId) };
  const [carrier] = await tx
    .select({ id: carriers.id, mergedIntoId: carriers.mergedIntoId })
    .from(carriers)
    .where(and(eq(carriers.orgId, orgId), eq(carriers.id, cited.carrierId)));
  if (!carrier) return;
  const carrierId = carrier.mergedIntoId ?? carrier.id;

  if (vehicle.provisional) await adoptUnit(change, cited.vehicleId, vehicle, carrierId);
  if (trailer?.provisional && cited.trailerId) await adoptUnit(change, cited.trailerId, trailer, carrierId);
  if (driver.provisional)
    await adoptDriver(change, cited.driverId, {
      ...defaultsOf('drivers'),
      ...driver,
      ...UNVERIFIED,
      carrierId,
    });
}
