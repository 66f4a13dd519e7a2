import type { Unit, VehicleHistory } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import { inspections } from '../../models/inspections.table';

export type StoredReadings = NonNullable<VehicleHistory['readings']>;

/** A measure that none of a vehicle's last visits read is forgotten. */
const VISITS = sql.raw('10');

/** A vehicle's last odometer reading in each measure, as JSON or null, among the reports in `scope` that are not void. */
export function lastReadingsOf(vehicleId: SQL, scope: SQL | undefined): SQL {
  // `is true` keeps the planner on the vehicle's index.
  const visitsAs = (unit: Unit) => sql`(
    select id, effective_at, readings, ${sql.raw(`'${unit}'`)} as unit from ${inspections}
    where ${inspections[`${unit}Id`]} = ${vehicleId} and readings is not null and (voided_at is null and ${scope}) is true
    order by effective_at desc limit ${VISITS})`;
  return sql`(select json_agg(latest) from (
    select distinct on (reading ->> 'measure') reading ->> 'measure' as measure, reading -> 'value' as value,
      visit.id as "inspectionId", to_char(visit.effective_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as at
    from (${visitsAs('vehicle')} union all ${visitsAs('trailer')}) visit, jsonb_array_elements(visit.readings) reading
    where reading ->> 'unit' = visit.unit
    order by reading ->> 'measure', visit.effective_at desc, visit.id) latest)`;
}
