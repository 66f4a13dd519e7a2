import { z } from 'zod';
import { MANAGERS, ROLES, STAFF } from '../types/account.types';
import { idParamsSchema, idSchema, mediaPathSchema, pageOf, pageQuerySchema } from '../types/common.types';
import {
  sheetFieldsSchema,
  sheetRevisionSchema,
  sheetRevisionSummarySchema,
  sheetSchema,
  sheetUsageSchema,
} from '../types/sheet.types';
import { crudRoutes, type RouteGroups } from './route';

const storedFileSchema = z.object({ path: mediaPathSchema });
const revisionSchema = z.coerce.number<number>().int().min(1).max(1_000_000);
const revisionParamsSchema = idParamsSchema.extend({ revision: revisionSchema });
const reportSheetParamsSchema = idParamsSchema.extend({ sheetId: idSchema });

export const sheetRoutes = {
  sheets: crudRoutes({
    path: '/sheets',
    noun: 'a sheet',
    fields: sheetFieldsSchema,
    record: sheetSchema,
    query: pageQuerySchema,
    read: STAFF,
    write: MANAGERS,
  }),
  library: {
    upload: {
      method: 'POST',
      path: '/media',
      summary: 'Store an image or PDF for a sheet or a document scan',
      access: MANAGERS,
      form: { fields: z.object({}), files: ['file'] },
      reply: storedFileSchema,
      status: 201,
    },
    copyPhoto: {
      method: 'POST',
      path: '/media/copies',
      summary: 'Copy an inspection photo to where every branch can see it',
      access: MANAGERS,
      body: storedFileSchema,
      reply: storedFileSchema,
      status: 201,
    },
    usage: {
      method: 'GET',
      path: '/sheets/usage',
      summary: 'List the points that use each sheet, and critical points without one',
      access: MANAGERS,
      reply: sheetUsageSchema,
    },
    revisions: {
      method: 'GET',
      path: '/sheets/:id/revisions',
      summary: 'List the revisions of a sheet, newest first',
      access: MANAGERS,
      params: idParamsSchema,
      query: pageQuerySchema,
      reply: pageOf(sheetRevisionSummarySchema),
    },
    revision: {
      method: 'GET',
      path: '/sheets/:id/revisions/:revision',
      summary: 'Read a revision of a sheet',
      access: MANAGERS,
      params: revisionParamsSchema,
      reply: sheetRevisionSchema,
    },
    restore: {
      method: 'POST',
      path: '/sheets/:id/revisions/:revision/restore',
      summary: 'Save an earlier revision as the newest',
      access: MANAGERS,
      params: revisionParamsSchema,
      /** With the newest revision that the user has seen, a colleague's later save is not replaced. */
      query: z.object({ seenRevision: revisionSchema.optional() }),
      reply: sheetSchema,
    },
    reportSheet: {
      method: 'GET',
      path: '/reports/:id/sheets/:sheetId',
      summary: 'Read a sheet as the inspector had it',
      access: ROLES,
      params: reportSheetParamsSchema,
      reply: sheetRevisionSchema,
    },
    reportSheetFile: {
      method: 'GET',
      path: '/reports/:id/sheets/:sheetId/media/*',
      summary: 'Fetch an image or PDF of that sheet',
      access: ROLES,
      params: reportSheetParamsSchema.extend({ '*': mediaPathSchema }),
      reply: 'file',
    },
  },
} as const satisfies RouteGroups;
