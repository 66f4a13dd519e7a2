import { z } from 'zod';
import { MANAGERS } from '../types/account.types';
import { importOutcomeSchema } from '../types/import.types';
import { masterKindSchema } from '../types/master-data.types';
import type { RouteGroups } from './route';

export const importRoutes = {
  imports: {
    run: {
      method: 'POST',
      path: '/imports/:kind',
      summary: 'Preview or commit a spreadsheet of master data',
      access: MANAGERS,
      params: z.object({ kind: masterKindSchema }),
      form: { fields: z.object({ options: z.string().default('{}') }), files: ['file'] },
      reply: importOutcomeSchema,
    },
  },
} as const satisfies RouteGroups;
