import { z } from 'zod';
import { MANAGERS, STAFF } from '../types/account.types';
import { idParamsSchema, idSchema, queryFlagSchema } from '../types/common.types';
import { gateBoardSchema } from '../types/gate.types';
import { tabletSchema } from '../types/tablet.types';
import type { RouteGroups } from './route';

export const gateRoutes = {
  gate: {
    board: {
      method: 'GET',
      path: '/gate',
      summary: "List a branch's trucks that are cleared and waiting, refused, and loaded today",
      access: MANAGERS,
      query: z.object({ branchId: idSchema }),
      reply: gateBoardSchema,
    },
    acknowledgeLoading: {
      method: 'POST',
      path: '/loadings/:id/acknowledge',
      summary: 'Acknowledge a loading whose pass was not good',
      access: MANAGERS,
      params: idParamsSchema,
      reply: idParamsSchema,
    },
    openElsewhere: {
      method: 'GET',
      path: '/gate/open',
      summary: 'Ask whether a truck is being inspected on another tablet that is online',
      access: STAFF,
      query: z.object({ branchId: idSchema, plate: z.string().max(100), tabletId: idSchema.optional() }),
      reply: z.object({ items: z.array(tabletSchema.pick({ id: true, userName: true })) }),
    },
  },
  tablets: {
    list: {
      method: 'GET',
      path: '/tablets',
      summary: 'List the tablets in use, silent ones first; with `others`, all other devices that have a key',
      access: MANAGERS,
      query: z.object({ others: queryFlagSchema.default(false) }),
      reply: z.object({ items: z.array(tabletSchema) }),
    },
    retire: {
      method: 'POST',
      path: '/tablets/:id/retire',
      summary: 'Stop watching a tablet until it is used at the gate again',
      access: MANAGERS,
      params: idParamsSchema,
      reply: idParamsSchema,
    },
  },
} as const satisfies RouteGroups;
