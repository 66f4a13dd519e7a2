import { z } from 'zod';
import { ROLES, STAFF } from '../types/account.types';
import { idParamsSchema, idSchema, instantSchema } from '../types/common.types';
import {
  clearanceQuerySchema,
  clearanceSchema,
  loadingSchema,
  passKnowledgeSchema,
  passLookupSchema,
  passPageSchema,
} from '../types/pass.types';
import { syncQuerySchema } from '../types/sync.types';
import type { RouteGroups } from './route';

export const passRoutes = {
  passes: {
    clearance: {
      method: 'GET',
      path: '/clearance',
      summary: 'Ask whether a truck may load now',
      access: ROLES,
      query: clearanceQuerySchema,
      reply: clearanceSchema,
    },
    markLoaded: {
      method: 'POST',
      path: '/reports/:id/loaded',
      summary: 'Use up a pass; 409 if it is not good. With a `markingId` it is safe to repeat',
      access: STAFF,
      params: idParamsSchema,
      body: z.object({ markingId: idSchema.optional() }),
      reply: loadingSchema,
    },
    noteLoading: {
      method: 'POST',
      path: '/loadings',
      summary: 'Hand in a loading that was marked offline, whether or not its pass was good; safe to repeat',
      access: STAFF,
      body: loadingSchema.extend({ markedBy: idSchema.optional() }),
      reply: idParamsSchema,
    },
    lookUp: {
      method: 'GET',
      path: '/passes/lookup',
      summary: 'Fetch all that bears on one pass, for a tablet to judge together with its unsent work',
      access: STAFF,
      query: passLookupSchema,
      reply: passKnowledgeSchema.extend({ serverTime: instantSchema }),
    },
    sync: {
      method: 'GET',
      path: '/sync/passes',
      summary: "Fetch a branch's recent passes, what ends them, and the keys that sign them",
      access: STAFF,
      query: syncQuerySchema,
      reply: passPageSchema,
    },
  },
  tabletKeys: {
    register: {
      method: 'POST',
      path: '/tablets',
      summary: "Register the public key that signs a tablet's passes; safe to repeat",
      access: STAFF,
      body: z.object({ id: idSchema, branchId: idSchema, publicKey: z.string().regex(/^[0-9a-f]{64}$/) }),
      reply: idParamsSchema,
    },
    end: {
      method: 'POST',
      path: '/tablets/:id/end-key',
      summary: "End a lost tablet's key, and every pass that it signed",
      access: ['admin'],
      params: idParamsSchema,
      reply: idParamsSchema.extend({ keyEndedAt: instantSchema }),
    },
  },
} as const satisfies RouteGroups;
