import { INSPECTION_FLAGS, STAFF, type InspectionFlag } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { inspections } from '../../models/inspections.table';
import type { Caller } from '../access/policy';
import { RequestError } from '../support/request-error';

/** Flags are about the site's own staff, so a carrier neither sees them nor filters by them. */
const seesFlags = ({ role }: Caller) => STAFF.includes(role);

export function withFlags<Row extends Record<InspectionFlag, boolean | null>>(caller: Caller, row: Row) {
  return { ...row, flags: seesFlags(caller) ? INSPECTION_FLAGS.filter((flag) => row[flag]) : undefined };
}

/** The bare column, so that its partial index answers. */
export function hasFlag(caller: Caller, flag: InspectionFlag | undefined) {
  if (flag && !seesFlags(caller)) throw new RequestError(403, 'forbidden');
  return flag && sql`${inspections[flag]}`;
}
