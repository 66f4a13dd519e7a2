import { z } from 'zod';
import { MANAGERS, STAFF } from '../types/account.types';
import { pageQuerySchema, queryFlagSchema } from '../types/common.types';
import {
  carrierFieldsSchema,
  carrierSchema,
  depotFieldsSchema,
  depotSchema,
  documentTypeFieldsSchema,
  documentTypeSchema,
  driverFieldsSchema,
  driverSchema,
  productFieldsSchema,
  productSchema,
  vehicleFieldsSchema,
  vehicleSchema,
} from '../types/master-data.types';
import { historyPageSchema, masterPageSchema, syncQuerySchema } from '../types/sync.types';
import { crudRoutes, type RouteGroups } from './route';

const query = pageQuerySchema.extend({
  search: z.string().max(100).optional(),
  archived: queryFlagSchema.optional(),
});
const common = { query, read: STAFF, write: MANAGERS };

export const masterDataRoutes = {
  vehicles: crudRoutes({
    ...common,
    path: '/vehicles',
    noun: 'a vehicle',
    fields: vehicleFieldsSchema,
    record: vehicleSchema,
  }),
  carriers: crudRoutes({
    ...common,
    path: '/carriers',
    noun: 'a carrier',
    fields: carrierFieldsSchema,
    record: carrierSchema,
  }),
  drivers: crudRoutes({
    ...common,
    path: '/drivers',
    noun: 'a driver',
    fields: driverFieldsSchema,
    record: driverSchema,
  }),
  depots: crudRoutes({
    ...common,
    path: '/depots',
    noun: 'a depot',
    fields: depotFieldsSchema,
    record: depotSchema,
  }),
  products: crudRoutes({
    ...common,
    path: '/products',
    noun: 'a product',
    fields: productFieldsSchema,
    record: productSchema,
  }),
  documentTypes: crudRoutes({
    ...common,
    path: '/document-types',
    noun: 'a document type',
    fields: documentTypeFieldsSchema,
    record: documentTypeSchema,
  }),
  sync: {
    master: {
      method: 'GET',
      path: '/sync/master',
      summary: 'Fetch the master data that changed since a cursor',
      access: STAFF,
      query: syncQuerySchema,
      reply: masterPageSchema,
    },
    history: {
      method: 'GET',
      path: '/sync/history',
      summary: "Fetch vehicles' last results and open defects",
      access: STAFF,
      query: syncQuerySchema.omit({ branchId: true }),
      reply: historyPageSchema,
    },
  },
} as const satisfies RouteGroups;
