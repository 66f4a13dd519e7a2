import { z } from 'zod';
import { calendarDateSchema, idSchema, localizedTextSchema } from './common.types';
import {
  carrierFieldsSchema,
  depotFieldsSchema,
  documentTypeFieldsSchema,
  driverFieldsSchema,
  productFieldsSchema,
  vehicleFieldsSchema,
} from './master-data.types';

/** A document that its holder must have, with the organisation's rule for it. No date means missing. */
export const documentFactSchema = documentTypeFieldsSchema
  .pick({ warningDays: true, whenExpired: true, whenMissing: true })
  .extend({ typeId: idSchema, name: localizedTextSchema, expiresOn: calendarDateSchema.nullable() });
export type DocumentFact = z.infer<typeof documentFactSchema>;

const documents = z.array(documentFactSchema).default([]);

export const vehicleFactsSchema = vehicleFieldsSchema
  .omit({ carrierId: true, usualTrailerId: true, usualDriverId: true, archived: true })
  .extend({ documents });
export type VehicleFacts = z.infer<typeof vehicleFactsSchema>;

/** The inspection's own copy of what Step 1 showed. Later edits to master data never reach it. */
export const factsSchema = z.object({
  vehicle: vehicleFactsSchema,
  trailer: vehicleFactsSchema.nullable().default(null),
  carrier: carrierFieldsSchema.pick({ name: true, ownFleet: true, phone: true }).extend({ documents }),
  driver: driverFieldsSchema.omit({ carrierId: true, archived: true }).extend({ documents }),
  depot: depotFieldsSchema.pick({ name: true, lat: true, lng: true }),
  product: productFieldsSchema.omit({ archived: true }).nullable().default(null),
});
export type Facts = z.infer<typeof factsSchema>;

export const HOLDERS = ['vehicle', 'trailer', 'driver', 'carrier'] as const;
export type Holder = (typeof HOLDERS)[number];
