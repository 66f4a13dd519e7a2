import { z } from 'zod';
import { MANAGERS, STAFF } from '../types/account.types';
import { idSchema, pageOf, pageQuerySchema } from '../types/common.types';
import {
  carrierFieldsSchema,
  carrierSchema,
  depotFieldsSchema,
  depotSchema,
  documentTypeFieldsSchema,
  documentTypeSchema,
  driverFieldsSchema,
  driverSchema,
  masterKindSchema,
  productFieldsSchema,
  productSchema,
  vehicleFieldsSchema,
  vehicleSchema,
} from '../types/master-data.types';
import {
  bulkActionSchema,
  dueDayQuerySchema,
  dueDocumentSchema,
  dueQuerySchema,
  mergeRequestSchema,
  namesSchema,
  recordChangeSchema,
  recordKindSchema,
  recordOverviewSchema,
  recordPageOf,
  recordQuerySchema,
  recordUsesSchema,
} from '../types/record.types';
import {
  defectChangesSchema,
  historyPageSchema,
  masterPageSchema,
  syncQuerySchema,
} from '../types/sync.types';
import { crudRoutes, type RouteGroups } from './route';
import { salvageHistoryPage, salvageMasterPage } from './salvage-sync';
import { ownFieldRequestSchema, ownFieldSchema } from '../types/own-field.types';

function recordRoutes<Fields extends z.ZodRawShape, Stored extends z.ZodType>(
  path: string,
  noun: string,
  fields: z.ZodObject<Fields>,
  record: Stored,
) {
  const crud = crudRoutes({
    path,
    noun,
    fields,
    record,
    query: recordQuerySchema,
    read: STAFF,
    write: MANAGERS,
  });
  return { ...crud, list: { ...crud.list, reply: recordPageOf(record) } };
}

const oneRecord = z.object({ kind: recordKindSchema, id: idSchema });

export const masterDataRoutes = {
  vehicles: recordRoutes('/vehicles', 'a vehicle', vehicleFieldsSchema, vehicleSchema),
  carriers: recordRoutes('/carriers', 'a carrier', carrierFieldsSchema, carrierSchema),
  drivers: recordRoutes('/drivers', 'a driver', driverFieldsSchema, driverSchema),
  depots: recordRoutes('/depots', 'a depot', depotFieldsSchema, depotSchema),
  products: recordRoutes('/products', 'a product', productFieldsSchema, productSchema),
  documentTypes: recordRoutes(
    '/document-types',
    'a document type',
    documentTypeFieldsSchema,
    documentTypeSchema,
  ),
  ownFields: crudRoutes({
    path: '/record-fields',
    noun: "one of the organisation's own fields",
    fields: ownFieldRequestSchema,
    record: ownFieldSchema,
    query: z.object({ kind: ownFieldSchema.shape.kind.optional() }),
    read: STAFF,
    write: MANAGERS,
  }),
  records: {
    overview: {
      method: 'GET',
      path: '/records/overview',
      summary: 'Count the master data, and what in it needs attention',
      access: MANAGERS,
      query: dueDayQuerySchema,
      reply: recordOverviewSchema,
    },
    dueDocuments: {
      method: 'GET',
      path: '/records/due-documents',
      summary: 'List the documents and licences that are expired, expiring or missing',
      access: MANAGERS,
      query: dueQuerySchema,
      reply: pageOf(dueDocumentSchema),
    },
    bulk: {
      method: 'POST',
      path: '/records/:kind/bulk',
      summary: 'Archive, restore or approve several records, all or none',
      access: MANAGERS,
      params: z.object({ kind: recordKindSchema }),
      body: bulkActionSchema,
      reply: z.object({ changed: z.int() }),
    },
    merge: {
      method: 'POST',
      path: '/records/:kind/:id/merge',
      summary: 'Merge a duplicate into the record that stays',
      access: MANAGERS,
      params: oneRecord.extend({ kind: masterKindSchema }),
      body: mergeRequestSchema,
      reply: z.object({ id: idSchema }),
    },
    links: {
      method: 'GET',
      path: '/records/:kind/:id/links',
      summary: 'Name what a record cites, and count what cites it',
      access: MANAGERS,
      params: oneRecord,
      reply: z.object({ names: namesSchema, uses: recordUsesSchema }),
    },
    changes: {
      method: 'GET',
      path: '/records/:kind/:id/changes',
      summary: 'List who changed a record, and when',
      access: MANAGERS,
      params: oneRecord,
      query: pageQuerySchema,
      reply: pageOf(recordChangeSchema).extend({ names: namesSchema }),
    },
  },
  sync: {
    master: {
      method: 'GET',
      path: '/sync/master',
      summary: 'Fetch the master data that changed since a cursor',
      access: STAFF,
      query: syncQuerySchema,
      reply: masterPageSchema,
      salvage: salvageMasterPage,
    },
    history: {
      method: 'GET',
      path: '/sync/history',
      summary: "Fetch vehicles' last results and open defects",
      access: STAFF,
      query: syncQuerySchema.omit({ branchId: true }),
      reply: historyPageSchema,
      salvage: salvageHistoryPage,
    },
    defects: {
      method: 'GET',
      path: '/sync/defects',
      summary: "Fetch the open defects of a branch's vehicles and drivers",
      access: STAFF,
      query: syncQuerySchema,
      reply: defectChangesSchema,
    },
  },
} as const satisfies RouteGroups;
