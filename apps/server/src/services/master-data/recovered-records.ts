import {
  compartmentsOf,
  defaultsOf,
  hasNoDriver,
  isSameDriver,
  plateKey,
  recordName,
  sortKey,
  type DocumentFact,
  type FieldsOf,
  type RecordKind,
  type RecordOf,
  type Submission,
  type VehicleFacts,
} from '@loadgate/shared';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { vehicles } from '../../models/master-data.table';
import { recoveredRecords } from '../../models/restores.table';
import { takeChangeNumber } from '../support/change-number';
import { liveIn, selectRecords, tableOf } from './record-store';
import { writeRecords, type Change } from './record-writer';
import { withFittingValues } from '../own-fields/check-values';

/**
 * Gives a forgotten id a row again: a record, or a tombstone that points to the same thing where a manager has entered
 * it anew. An id that is taken, by any organisation, is left alone. Returns the id that now stands for it.
 */
async function recover<Kind extends RecordKind>(
  change: Change,
  kind: Kind,
  id: string,
  fields: FieldsOf<Kind>,
  isSame: (candidate: RecordOf[Kind]) => boolean = () => true,
): Promise<string> {
  const { tx, orgId } = change;
  const table = tableOf(kind);
  const [taken] = await tx.select({ mergedIntoId: table.mergedIntoId }).from(table).where(eq(table.id, id));
  if (taken) return taken.mergedIntoId ?? id;

  const name = recordName(kind, fields);
  const named =
    kind === 'vehicles' ? eq(vehicles.plateKey, plateKey(name)) : eq(table.sortKey, sortKey(name));
  const [twin, another] = (await selectRecords(tx, kind, and(liveIn(kind, orgId), named))).filter(isSame);
  const removal = twin && !another ? { mergedIntoId: twin.id } : undefined;
  const checked = await withFittingValues(tx, orgId, kind, fields);
  await writeRecords(change, kind, [{ id, fields: checked, removal }], 'gate');
  await tx.insert(recoveredRecords).values({ id }).onConflictDoNothing();
  return removal?.mergedIntoId ?? id;
}

/**
 * Brings back what a restore took away, from an inspection's facts. Nobody has checked these copies, so vehicles and
 * drivers wait for approval, and the rest is not offered at the gate until a manager says so.
 */
export async function recoverRecords(tx: Db, orgId: string, authorId: string, submission: Submission) {
  const { facts, branchId, vehicleId, trailerId, driverId, depotId, productId } = submission;
  if (!facts) return;
  const { vehicle, trailer, carrier, driver, depot, product } = facts;
  const change = { tx, orgId, authorId, changeNumber: await takeChangeNumber(tx, orgId) };

  // The dates are kept, or the second look would refuse the truck for papers that it had shown.
  const types = await selectRecords(tx, 'documentTypes', liveIn('documentTypes', orgId));
  const documentsOf = ({ documents }: { documents: DocumentFact[] }) =>
    documents.flatMap(({ typeId, expiresOn }) =>
      expiresOn && types.some(({ id }) => id === typeId)
        ? [{ typeId, expiresOn, reference: '', scanPath: null }]
        : [],
    );

  const carrierId = await recover(change, 'carriers', submission.carrierId, {
    ...defaultsOf('carriers'),
    ...carrier,
    documents: documentsOf(carrier),
    active: false,
  });
  const awaitingApproval = { carrierId, provisional: true };
  const recoverUnit = (id: string, unit: VehicleFacts) =>
    recover(change, 'vehicles', id, {
      ...defaultsOf('vehicles'),
      ...unit,
      ...awaitingApproval,
      documents: documentsOf(unit),
      compartments: compartmentsOf(unit),
    });

  // What was typed in at the gate is left to `adoptProvisionalRecords`.
  if (!vehicle.provisional) await recoverUnit(vehicleId, vehicle);
  if (trailerId && trailer && !trailer.provisional) await recoverUnit(trailerId, trailer);
  if (!driver.provisional && !hasNoDriver(submission)) {
    const fields = {
      ...defaultsOf('drivers'),
      ...driver,
      ...awaitingApproval,
      documents: documentsOf(driver),
    };
    await recover(change, 'drivers', driverId, fields, (other) => isSameDriver(other, driver));
  }
  const depotFields = { ...defaultsOf('depots'), ...depot, branchId, archived: true };
  await recover(change, 'depots', depotId, depotFields, (other) => other.branchId === branchId);
  const main = productId && product ? { ...product, id: productId } : null;
  for (const loaded of [main, ...Object.values(facts.compartmentProducts ?? {})]) {
    if (!loaded) continue;
    const { id, ...known } = loaded;
    await recover(
      change,
      'products',
      id,
      { ...defaultsOf('products'), ...known, archived: true },
      (other) => other.unNumber === known.unNumber && other.hazardClass === known.hazardClass,
    );
  }
}
