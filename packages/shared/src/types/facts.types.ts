import { z } from 'zod';
import { unitSchema } from './answer.types';
import { calendarDateSchema, idSchema, instantSchema, localizedTextSchema } from './common.types';
import { optionalFields, schemaOfFields } from './field-schema';
import type { FieldDescriptor } from './field.types';
import { documentTypeFieldsSchema } from './master-data.types';
import { MASTER_FIELDS } from './master-fields';
import { LIMITS } from './limits';
import { OWN_FIELD_KINDS, ownFieldFactSchema, ownValuesSchema } from './own-field.types';

/** A document that its holder must have, with the organisation's rule for it. No date means missing. */
export const documentFactSchema = documentTypeFieldsSchema
  .pick({ warningDays: true, whenExpired: true, whenMissing: true })
  .extend({
    typeId: idSchema,
    name: localizedTextSchema,
    expiresOn: calendarDateSchema.nullable(),
    /** Only a date point that is tied to it can give a finding. Left out when off, as in older inspections. */
    onlyWhereAsked: z.boolean().optional(),
  });
export type DocumentFact = z.infer<typeof documentFactSchema>;

const documents = z.array(documentFactSchema).default([]);
/** Only those that the inspection's template reads. */
const fields = ownValuesSchema.optional();

function factsOf<Field extends FieldDescriptor>(fields: readonly Field[]) {
  const copied = <When extends Field['inFacts']>(when: When) =>
    fields.filter((field): field is Extract<Field, { inFacts: When }> => field.inFacts === when);
  return schemaOfFields(copied(true)).extend(optionalFields(copied('ifSet')));
}

export const vehicleFactsSchema = factsOf(MASTER_FIELDS.vehicles).extend({ documents, fields });
export type VehicleFacts = z.infer<typeof vehicleFactsSchema>;

export const VEHICLE_ATTRIBUTES = ['permittedMassKg', 'axles', 'compartments'] as const;
export type VehicleAttribute = (typeof VEHICLE_ATTRIBUTES)[number];

export const productFactsSchema = factsOf(MASTER_FIELDS.products).extend({ fields });
export type ProductFacts = z.infer<typeof productFactsSchema>;

/** Something for each compartment, by the key of its repeat, such as `trailer.2`. Null where it stays empty. */
export const byCompartment = <Value extends z.ZodType>(value: Value) =>
  z.record(z.string().regex(/^(vehicle|trailer)\.[1-9]\d?$/), value.nullable());

/** What an odometer showed. `measure` is its point's unit, such as "km". */
const readingSchema = z.object({ unit: unitSchema, measure: z.string().max(20), value: z.number() });
export type Reading = z.infer<typeof readingSchema>;

export const lastReadingSchema = readingSchema.extend({ at: instantSchema });
export type LastReading = z.infer<typeof lastReadingSchema>;

export const MOST_READINGS = 100;

/** The inspection's own copy of what Step 1 showed. Later edits to master data never reach it. */
export const factsSchema = z.object({
  vehicle: vehicleFactsSchema,
  trailer: vehicleFactsSchema.nullable().default(null),
  carrier: factsOf(MASTER_FIELDS.carriers).extend({ documents, fields }),
  driver: factsOf(MASTER_FIELDS.drivers).extend({ documents, fields }),
  depot: factsOf(MASTER_FIELDS.depots),
  product: productFactsSchema.nullable().default(null),
  /** Only where the template has an odometer. */
  lastReadings: z.array(lastReadingSchema).max(MOST_READINGS).optional(),
  /** Only the compartments that do not take `product`. */
  compartmentProducts: byCompartment(productFactsSchema.extend({ id: idSchema })).optional(),
  /** What the values under `fields` mean. */
  ownFields: z
    .array(ownFieldFactSchema)
    .max(OWN_FIELD_KINDS.length * LIMITS.ownFields)
    .optional(),
});
export type Facts = z.infer<typeof factsSchema>;

export const HOLDERS = ['vehicle', 'trailer', 'driver', 'carrier'] as const;
export type Holder = (typeof HOLDERS)[number];
