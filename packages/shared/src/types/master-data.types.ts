import { z } from 'zod';
import { plateKey } from '../rules/plates';
import {
  calendarDateSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  localizedTextSchema,
  longitudeSchema,
  mediaPathSchema,
  nameSchema,
  shortTextSchema,
  storedShape,
} from './common.types';
import { LIMITS } from './limits';

export const VEHICLE_TYPES = ['tractor', 'trailer', 'rigid', 'tanker'] as const;
export const vehicleTypeSchema = z.enum(VEHICLE_TYPES);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

/** UN classes and divisions. `none` says that the product is not dangerous; null, that nobody has said. */
// prettier-ignore
export const HAZARD_CLASSES = [
  'none', '1', '1.1', '1.2', '1.3', '1.4', '1.5', '1.6', '2', '2.1', '2.2', '2.3', '3',
  '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9',
] as const;
export const hazardClassSchema = z.enum(HAZARD_CLASSES);
export type HazardClass = z.infer<typeof hazardClassSchema>;

export const DOCUMENT_HOLDERS = [...VEHICLE_TYPES, 'driver', 'carrier'] as const;
export const documentSeveritySchema = z.enum(['remark', 'refusal']);

export const documentTypeFieldsSchema = z.object({
  name: localizedTextSchema,
  appliesTo: z.array(z.enum(DOCUMENT_HOLDERS)).min(1),
  warningDays: z.int().min(0).max(730).default(30),
  whenExpired: documentSeveritySchema.default('refusal'),
  whenMissing: documentSeveritySchema.default('remark'),
  archived: z.boolean().default(false),
});
export const documentTypeSchema = documentTypeFieldsSchema.extend(storedShape);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const heldDocumentSchema = z.object({
  typeId: idSchema,
  expiresOn: calendarDateSchema,
  reference: shortTextSchema.default(''),
  scanPath: mediaPathSchema.nullable().default(null),
});
export type HeldDocument = z.infer<typeof heldDocumentSchema>;
const documents = z.array(heldDocumentSchema).max(100).default([]);

const archived = z.boolean().default(false);
const gateShape = {
  /** Set by a manager; while it is, every inspection gives "Do not load". */
  blockedReason: z.string().trim().min(1).max(500).nullable().default(null),
  /** Added at the gate by an inspector, and not yet approved by a manager. */
  provisional: z.boolean().default(false),
};

export const carrierFieldsSchema = z.object({
  name: nameSchema,
  ownFleet: z.boolean().default(false),
  alertEmails: z.array(emailSchema).max(50).default([]),
  phone: shortTextSchema.default(''),
  documents,
  /** An archived carrier is an inactive one. */
  active: z.boolean().default(true),
});
export const carrierSchema = carrierFieldsSchema.extend(storedShape);
export type Carrier = z.infer<typeof carrierSchema>;

export const plateSchema = z
  .string()
  .trim()
  .min(1)
  .max(32)
  .refine((plate) => plateKey(plate) !== '');

// A vehicle and its trailer together stay within the repeats of a section.
const MAX_PER_UNIT = LIMITS.sectionRepeats / 2;
export const vehicleAttributesShape = {
  capacityLitres: z.number().min(0).max(1_000_000).nullable().default(null),
  permittedMassKg: z.number().positive().max(1_000_000).nullable().default(null),
  axles: z.int().min(1).max(MAX_PER_UNIT).nullable().default(null),
  compartments: z.int().min(0).max(MAX_PER_UNIT).nullable().default(null),
};

export const vehicleFieldsSchema = z.object({
  carrierId: idSchema,
  plate: plateSchema,
  type: vehicleTypeSchema,
  fleetNumber: shortTextSchema.default(''),
  ...vehicleAttributesShape,
  usualTrailerId: idSchema.nullable().default(null),
  usualDriverId: idSchema.nullable().default(null),
  documents,
  ...gateShape,
  archived,
});
export const vehicleSchema = vehicleFieldsSchema.extend(storedShape);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const driverFieldsSchema = z.object({
  carrierId: idSchema,
  fullName: nameSchema,
  licenceNo: nameSchema,
  licenceExpiry: calendarDateSchema,
  documents,
  ...gateShape,
  archived,
});
export const driverSchema = driverFieldsSchema.extend(storedShape);
export type Driver = z.infer<typeof driverSchema>;

export const depotFieldsSchema = z.object({
  branchId: idSchema,
  name: nameSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  archived,
});
export const depotSchema = depotFieldsSchema.extend(storedShape);
export type Depot = z.infer<typeof depotSchema>;

export const productFieldsSchema = z.object({
  name: nameSchema,
  unNumber: z.string().trim().max(12).default(''),
  hazardClass: hazardClassSchema.nullable().default(null),
  archived,
});
export const productSchema = productFieldsSchema.extend(storedShape);
export type Product = z.infer<typeof productSchema>;

export const MASTER_KINDS = ['vehicles', 'carriers', 'drivers', 'depots', 'products'] as const;
export const masterKindSchema = z.enum(MASTER_KINDS);
export type MasterKind = z.infer<typeof masterKindSchema>;
