import { MANAGERS, STAFF } from '../types/account.types';
import { idParamsSchema, pageQuerySchema } from '../types/common.types';
import { templateFieldsSchema, templateSchema } from '../types/template.types';
import { crudRoutes, type RouteGroups } from './route';

export const templateRoutes = {
  templates: {
    ...crudRoutes({
      path: '/templates',
      noun: 'a template',
      fields: templateFieldsSchema,
      record: templateSchema,
      query: pageQuerySchema,
      read: STAFF,
      write: MANAGERS,
    }),
    publish: {
      method: 'POST',
      path: '/templates/:id/publish',
      summary: "Publish a template's draft",
      access: MANAGERS,
      params: idParamsSchema,
      reply: templateSchema,
    },
  },
} as const satisfies RouteGroups;
