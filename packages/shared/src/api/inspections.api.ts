import { z } from 'zod';
import { MANAGERS, ROLES, STAFF } from '../types/account.types';
import { idParamsSchema, idSchema, mediaPathSchema, pageOf } from '../types/common.types';
import {
  MISSING_WORK_IDS,
  missingWorkSchema,
  receiptSchema,
  submissionSchema,
} from '../types/inspection.types';
import {
  reportChoicesQuerySchema,
  reportChoicesSchema,
  reportQuerySchema,
  reportSchema,
  reportSummarySchema,
  voidingSchema,
} from '../types/report.types';
import { photoBatchForm } from './photo-batch';
import type { RouteGroups } from './route';

export const inspectionRoutes = {
  inspections: {
    submit: {
      method: 'POST',
      path: '/inspections',
      summary: 'Hand in an inspection; safe to repeat',
      access: STAFF,
      body: submissionSchema,
      reply: receiptSchema,
    },
    missing: {
      method: 'POST',
      path: '/inspections/missing',
      summary: 'Ask which of these inspections, and which of their files, the server lacks',
      access: STAFF,
      body: z.object({ ids: z.array(idSchema).max(MISSING_WORK_IDS) }),
      reply: missingWorkSchema,
    },
    uploadPhoto: {
      method: 'POST',
      path: '/photos',
      summary: 'Hand in a photo or signature that an inspection lists',
      access: STAFF,
      form: { fields: z.object({ id: idSchema, inspectionId: idSchema }), files: ['original', 'annotated'] },
      reply: idParamsSchema,
    },
    uploadPhotos: {
      method: 'POST',
      path: '/photos/batch',
      summary: 'Hand in up to 8 photos or signatures of one inspection, all or none',
      access: STAFF,
      form: photoBatchForm,
      reply: z.object({ ids: z.array(idSchema) }),
    },
  },
  media: {
    get: {
      method: 'GET',
      path: '/media/*',
      summary: 'Fetch a stored file',
      access: ROLES,
      params: z.object({ '*': mediaPathSchema }),
      reply: 'file',
    },
  },
  reports: {
    list: {
      method: 'GET',
      path: '/reports',
      summary: 'Search reports, newest first',
      access: ROLES,
      query: reportQuerySchema,
      reply: pageOf(reportSummarySchema),
    },
    choices: {
      method: 'GET',
      path: '/reports/choices',
      summary: "List a filter's values",
      access: ROLES,
      query: reportChoicesQuerySchema,
      reply: reportChoicesSchema,
    },
    get: {
      method: 'GET',
      path: '/reports/:id',
      summary: 'Read a report',
      access: ROLES,
      params: idParamsSchema,
      reply: reportSchema,
    },
    pdf: {
      method: 'GET',
      path: '/reports/:id/pdf',
      summary:
        'Fetch the PDF; 202 with `missingMedia` while files are outstanding, 409 while it is set aside',
      access: ROLES,
      params: idParamsSchema,
      reply: 'file',
    },
    setAsidePdfs: {
      method: 'GET',
      path: '/reports/set-aside-pdfs',
      summary: 'List the 20 reports whose PDF was last set aside',
      access: MANAGERS,
      reply: z.object({ items: z.array(reportSummarySchema) }),
    },
    retryPdf: {
      method: 'POST',
      path: '/reports/:id/pdf/retry',
      summary: 'Try again to make a PDF that was set aside',
      access: MANAGERS,
      params: idParamsSchema,
      reply: reportSchema,
    },
    void: {
      method: 'POST',
      path: '/reports/:id/void',
      summary: 'Mark a report as made in error, so that it counts nowhere; safe to repeat',
      access: MANAGERS,
      params: idParamsSchema,
      body: voidingSchema,
      reply: reportSchema,
    },
    close: {
      method: 'POST',
      path: '/reports/:id/close',
      summary: 'Mark outstanding files as never received',
      access: MANAGERS,
      params: idParamsSchema,
      reply: reportSchema,
    },
  },
} as const satisfies RouteGroups;
