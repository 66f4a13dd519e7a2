import { z } from 'zod';
import { MANAGERS } from '../types/account.types';
import { idParamsSchema } from '../types/common.types';
import { importOutcomeSchema, importProgressSchema, tableFormatSchema } from '../types/import.types';
import { masterKindSchema } from '../types/master-data.types';
import type { RouteGroups } from './route';

const ofKind = { access: MANAGERS, params: z.object({ kind: masterKindSchema }) };
const form = { fields: z.object({ options: z.string().default('{}') }), files: ['file'] } as const;
const query = z.object({ format: tableFormatSchema.default('xlsx') });

export const importRoutes = {
  imports: {
    run: {
      ...ofKind,
      method: 'POST',
      path: '/imports/:kind',
      summary: 'Preview or commit a spreadsheet of master data',
      form,
      reply: importOutcomeSchema,
    },
    rejected: {
      ...ofKind,
      method: 'POST',
      path: '/imports/:kind/rejected',
      summary: "Download a spreadsheet's rejected rows, with their reasons",
      form,
      reply: 'file',
    },
    template: {
      ...ofKind,
      method: 'GET',
      path: '/imports/:kind/template',
      summary: 'Download a blank spreadsheet to fill in',
      query,
      reply: 'file',
    },
    progress: {
      method: 'GET',
      path: '/import-progress/:id',
      summary: 'Follow an import by the random id that its sender chose',
      // Checking a session would wait for the embedded database, which the import's final write holds.
      access: 'public',
      params: idParamsSchema,
      reply: importProgressSchema,
    },
    export: {
      ...ofKind,
      method: 'GET',
      path: '/exports/:kind',
      summary: 'Download master data as a spreadsheet',
      query,
      reply: 'file',
    },
  },
} as const satisfies RouteGroups;
