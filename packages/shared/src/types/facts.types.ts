import { z } from 'zod';
import { calendarDateSchema, idSchema, localizedTextSchema } from './common.types';
import { schemaOfFields } from './field-schema';
import type { FieldDescriptor } from './field.types';
import { documentTypeFieldsSchema } from './master-data.types';
import { MASTER_FIELDS } from './master-fields';

/** A document that its holder must have, with the organisation's rule for it. No date means missing. */
export const documentFactSchema = documentTypeFieldsSchema
  .pick({ warningDays: true, whenExpired: true, whenMissing: true })
  .extend({ typeId: idSchema, name: localizedTextSchema, expiresOn: calendarDateSchema.nullable() });
export type DocumentFact = z.infer<typeof documentFactSchema>;

const documents = z.array(documentFactSchema).default([]);

const factsOf = <Field extends FieldDescriptor>(fields: readonly Field[]) =>
  schemaOfFields(fields.filter((field): field is Extract<Field, { inFacts: true }> => !!field.inFacts));

export const vehicleFactsSchema = factsOf(MASTER_FIELDS.vehicles).extend({ documents });
export type VehicleFacts = z.infer<typeof vehicleFactsSchema>;

/** The inspection's own copy of what Step 1 showed. Later edits to master data never reach it. */
export const factsSchema = z.object({
  vehicle: vehicleFactsSchema,
  trailer: vehicleFactsSchema.nullable().default(null),
  carrier: factsOf(MASTER_FIELDS.carriers).extend({ documents }),
  driver: factsOf(MASTER_FIELDS.drivers).extend({ documents }),
  depot: factsOf(MASTER_FIELDS.depots),
  product: factsOf(MASTER_FIELDS.products).nullable().default(null),
});
export type Facts = z.infer<typeof factsSchema>;

export const HOLDERS = ['vehicle', 'trailer', 'driver', 'carrier'] as const;
export type Holder = (typeof HOLDERS)[number];
