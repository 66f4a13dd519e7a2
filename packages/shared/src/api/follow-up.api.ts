import { z } from 'zod';
import { MANAGERS, ROLES, STAFF } from '../types/account.types';
import {
  actionFieldsSchema,
  actionKindSchema,
  actionSchema,
  actionStatusSchema,
  newActionSchema,
} from '../types/action.types';
import { alertSchema } from '../types/alert.types';
import {
  doneSchema,
  idParamsSchema,
  idSchema,
  pageOf,
  pageQuerySchema,
  queryFlagSchema,
} from '../types/common.types';
import { kpiQuerySchema, kpisSchema } from '../types/kpi.types';
import { alertReachSchema } from '../types/report.types';
import { stuckInspectionFieldsSchema, stuckInspectionSchema } from '../types/stuck-inspection.types';
import { crudRoutes, type RouteGroups } from './route';

const actions = crudRoutes({
  path: '/actions',
  noun: 'an action',
  fields: actionFieldsSchema,
  record: actionSchema,
  read: ROLES,
  write: MANAGERS,
  query: pageQuerySchema.extend({
    status: actionStatusSchema.optional(),
    kind: actionKindSchema.optional(),
    /** Open or in progress. */
    unfinished: queryFlagSchema.optional(),
    overdue: queryFlagSchema.optional(),
    inspectionId: idSchema.optional(),
    branchId: idSchema.optional(),
  }),
});

export const followUpRoutes = {
  alerts: {
    list: {
      method: 'GET',
      path: '/alerts',
      summary: 'List alerts, newest first',
      access: ROLES,
      query: pageQuerySchema.extend({
        open: queryFlagSchema.optional(),
        inspectionId: idSchema.optional(),
        branchId: idSchema.optional(),
      }),
      reply: pageOf(alertSchema).extend({ openCount: z.int() }),
    },
    acknowledge: {
      method: 'POST',
      path: '/alerts/:id/ack',
      summary: 'Acknowledge an alert',
      access: MANAGERS,
      params: idParamsSchema,
      reply: alertSchema,
    },
    reach: {
      method: 'GET',
      path: '/reports/:id/alerted',
      summary: 'Say who has the alert of a report',
      access: STAFF,
      params: idParamsSchema,
      reply: alertReachSchema,
    },
  },
  stuckInspections: {
    note: {
      method: 'POST',
      path: '/stuck-inspections',
      summary: "Tell a branch's managers of an inspection that its author can no longer send",
      access: STAFF,
      body: stuckInspectionFieldsSchema,
      reply: doneSchema,
    },
    list: {
      method: 'GET',
      path: '/stuck-inspections',
      summary: 'List the inspections that wait on a tablet for a manager to send them',
      access: MANAGERS,
      reply: z.object({ items: z.array(stuckInspectionSchema) }),
    },
  },
  actions: {
    ...actions,
    create: { ...actions.create, body: newActionSchema.extend({ id: idSchema.optional() }) },
  },
  kpis: {
    get: {
      method: 'GET',
      path: '/kpis',
      summary: "Compute a period's figures",
      access: MANAGERS,
      query: kpiQuerySchema,
      reply: kpisSchema,
    },
  },
} as const satisfies RouteGroups;
