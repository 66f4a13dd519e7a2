import { z } from 'zod';
import { storedShape } from './common.types';
import { schemaOfFields, type heldDocumentSchema } from './field-schema';
import { HAZARD_CLASSES, MASTER_FIELDS, VEHICLE_TYPES } from './master-fields';

export { HAZARD_CLASSES, VEHICLE_TYPES };

export const vehicleTypeSchema = z.enum(VEHICLE_TYPES);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const hazardClassSchema = z.enum(HAZARD_CLASSES);
export type HazardClass = z.infer<typeof hazardClassSchema>;

export type HeldDocument = z.infer<typeof heldDocumentSchema>;

export const documentTypeFieldsSchema = schemaOfFields(MASTER_FIELDS.documentTypes);
export const documentTypeSchema = documentTypeFieldsSchema.extend(storedShape);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const carrierFieldsSchema = schemaOfFields(MASTER_FIELDS.carriers);
export const carrierSchema = carrierFieldsSchema.extend(storedShape);
export type Carrier = z.infer<typeof carrierSchema>;

export const vehicleFieldsSchema = schemaOfFields(MASTER_FIELDS.vehicles);
export const vehicleSchema = vehicleFieldsSchema.extend(storedShape);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const driverFieldsSchema = schemaOfFields(MASTER_FIELDS.drivers);
export const driverSchema = driverFieldsSchema.extend(storedShape);
export type Driver = z.infer<typeof driverSchema>;

export const depotFieldsSchema = schemaOfFields(MASTER_FIELDS.depots);
export const depotSchema = depotFieldsSchema.extend(storedShape);
export type Depot = z.infer<typeof depotSchema>;

export const productFieldsSchema = schemaOfFields(MASTER_FIELDS.products);
export const productSchema = productFieldsSchema.extend(storedShape);
export type Product = z.infer<typeof productSchema>;

export const plateSchema = vehicleFieldsSchema.shape.plate;

export const MASTER_KINDS = ['vehicles', 'carriers', 'drivers', 'depots', 'products'] as const;
export const masterKindSchema = z.enum(MASTER_KINDS);
export type MasterKind = z.infer<typeof masterKindSchema>;
