import { flagInspection, INSPECTION_FLAGS, type FlagInput } from '@loadgate/shared';
import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import type { Owned } from '../access/policy';
import { isoInstant } from '../master-data/record-store';
import { reportValue, writeReportValues } from './report-values';

const PAGE = 5000;

type StoredReport = Owned & FlagInput & { id: string; inspectorId: string; inspectorName: string };

// Every report now files its inspector as a filter's choice, so reports with no such choice come from an earlier release.
const organisationsToUpgrade = sql`select id from organisations
  where exists(select from inspections where org_id = organisations.id)
    and not exists(select from report_values where org_id = organisations.id and kind = 'inspectorId')`;

// Earlier releases turned no truck away, and carried no answer over.
const pageAfter = (orgId: string, last: StoredReport | undefined) => sql`select json_build_object(
    'id', id, 'orgId', org_id, 'branchId', branch_id, 'carrierId', carrier_id, 'inspectorId', inspector_id,
    'submittedAt', ${isoInstant(sql`submitted_at`)}, 'receivedAt', ${isoInstant(sql`received_at`)},
    'inspectorName', "inspectorName", 'startedAt', "startedAt", 'wrongDeviceTime', "wrongDeviceTime",
    'lat', lat, 'lng', lng, 'depot', json_build_object('lat', facts#>'{depot,lat}', 'lng', facts#>'{depot,lng}'),
    'turnedAway', false, 'freshAnswers', json_array_length(answers)) as report
  from (select * from inspections where org_id = ${orgId}
      ${last ? sql`and (effective_at, id) > ((select effective_at from inspections where id = ${last.id}), ${last.id}::uuid)` : sql``}
      order by effective_at, id limit ${PAGE}) page,
    json_to_record((select content from inspection_contents where inspection_id = page.id)) as content(
      "inspectorName" text, "startedAt" text, "wrongDeviceTime" text, lat float8, lng float8, facts json, answers json)
  order by effective_at, id`;

async function upgradeReports(tx: Db, reports: StoredReport[]) {
  for (const flag of INSPECTION_FLAGS) {
    const ids = reports.filter((report) => flagInspection(report)[flag]).map(({ id }) => id);
    if (ids.length > 0)
      await tx
        .update(inspections)
        .set({ [flag]: true })
        .where(inArray(inspections.id, ids));
  }
  await writeReportValues(
    tx,
    reports.map(({ orgId, branchId, carrierId, inspectorId, inspectorName }) =>
      reportValue({ orgId, branchId, carrierId }, 'inspectorId', inspectorId, inspectorName ?? ''),
    ),
  );
}

/** Flags the reports that an earlier release stored, and offers their inspectors as a filter. Run it in a transaction. */
export async function upgradeFlags(tx: Db, progress: (step: string) => void) {
  const { rows: organisations } = await tx.execute<{ id: string }>(organisationsToUpgrade);
  for (const { id: orgId } of organisations) {
    let reports: StoredReport[] = [];
    let done = 0;
    do {
      const { rows } = await tx.execute<{ report: StoredReport }>(pageAfter(orgId, reports.at(-1)));
      reports = rows.map(({ report }) => report);
      await upgradeReports(tx, reports);
      done += reports.length;
      if (reports.length === PAGE) progress(`Flagging stored reports: ${done} read`);
    } while (reports.length === PAGE);
  }
}
