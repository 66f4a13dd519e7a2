import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { vehicles } from '../../models/master-data.table';
import { liveIn } from './record-store';

/** Archived vehicles count, since their blocks hold too. Only an upgrade that joins two spellings leaves such a plate. */
const sharedPlates = (orgId: string) =>
  sql`(select plate_key from ${vehicles} where ${liveIn('vehicles', orgId)} group by plate_key having count(*) > 1)`;

export const sharesPlate = (orgId: string) => sql`${vehicles.plateKey} in ${sharedPlates(orgId)}`;

export const countSharedPlates = (db: Db, orgId: string) => db.$count(sql`${sharedPlates(orgId)} shared`);
