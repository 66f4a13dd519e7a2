import { sql } from 'drizzle-orm';
import type { Db } from '../database/connection';

/** Gives a vehicle and its reports a plate, with the key that release 0.2.0 stored for it. No request can do that. */
export async function storeOldPlate(db: Db, vehicleId: string, plate: string) {
  const key = plate.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
  await db.execute(sql`
    with vehicle as (
      update vehicles set plate = ${plate}, plate_key = ${key}, sort_key = ${key}, search_text = ${key}
      where id = ${vehicleId}
    ), trucks as (
      update inspections set plate = ${plate}, plate_key = ${key} where vehicle_id = ${vehicleId}
    ), trailers as (
      update inspections set trailer_plate = ${plate}, trailer_plate_key = ${key} where trailer_id = ${vehicleId}
    )
    update installation set key_format = 0`);
}
