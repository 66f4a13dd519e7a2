import { z } from 'zod';
import { MANAGERS, STAFF } from '../types/account.types';
import { mediaPathSchema, pageQuerySchema } from '../types/common.types';
import { sheetFieldsSchema, sheetSchema } from '../types/sheet.types';
import { crudRoutes, type RouteGroups } from './route';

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
      reply: z.object({ path: mediaPathSchema }),
      status: 201,
    },
  },
} as const satisfies RouteGroups;
