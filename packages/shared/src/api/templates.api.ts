import { z } from 'zod';
import { MANAGERS, STAFF } from '../types/account.types';
import {
  idParamsSchema,
  idSchema,
  localizedTextSchema,
  nameSchema,
  pageOf,
  pageQuerySchema,
  queryFlagSchema,
} from '../types/common.types';
import { tableFormatSchema } from '../types/import.types';
import {
  checkLinkSchema,
  knownCheckSchema,
  STARTER_TEMPLATES,
  templateFieldsSchema,
  templateSchema,
  templateSummarySchema,
  templateTablePreviewSchema,
  templateVersionSchema,
} from '../types/template.types';
import { crudRoutes, type RouteGroups } from './route';

const counterSchema = z.coerce.number<number>().pipe(z.int32().min(1));

/** With the revision that the user last saw, nobody publishes or discards a colleague's edits unseen. */
const seenRevisionSchema = z.object({ revision: counterSchema.optional() });

/** Chosen by the sender, so that a retry answers `alreadyExists` and makes no second template. */
const newIdSchema = z.object({ id: idSchema.optional() });

const crud = crudRoutes({
  path: '/templates',
  noun: 'a template',
  fields: templateFieldsSchema,
  record: templateSchema,
  query: pageQuerySchema,
  read: STAFF,
  write: MANAGERS,
});

export const templateRoutes = {
  templates: {
    ...crud,
    get: {
      ...crud.get,
      /** With the revision at which a draft was last discarded, so that an open editor can tell. */
      reply: templateSchema.extend({ discardedRevision: z.int().optional() }),
    },
    publish: {
      method: 'POST',
      path: '/templates/:id/publish',
      summary: "Check and publish a template's draft",
      access: MANAGERS,
      params: idParamsSchema,
      query: seenRevisionSchema,
      reply: templateSchema,
    },
  },
  templateLibrary: {
    summaries: {
      method: 'GET',
      path: '/template-summaries',
      summary: 'List templates without their points',
      access: STAFF,
      query: pageQuerySchema,
      reply: pageOf(templateSummarySchema),
    },
    versions: {
      method: 'GET',
      path: '/templates/:id/versions',
      summary: "List a template's published versions, newest first",
      access: STAFF,
      params: idParamsSchema,
      reply: pageOf(templateVersionSchema),
    },
    version: {
      method: 'GET',
      path: '/templates/:id/versions/:version',
      summary: 'Read one published version of a template',
      access: STAFF,
      params: idParamsSchema.extend({ version: counterSchema }),
      reply: templateSchema,
    },
    checks: {
      method: 'GET',
      path: '/checks',
      summary: "Find the checks that a point's `sameAs` can name: the first 100 by name",
      access: MANAGERS,
      query: z.object({ search: z.string().max(100).default('') }),
      reply: z.object({ items: z.array(knownCheckSchema) }),
    },
    checkLinks: {
      method: 'GET',
      path: '/templates/:id/check-links',
      summary: 'List the points that publishing would take, or might take, for a check known by other words',
      access: MANAGERS,
      params: idParamsSchema,
      reply: z.object({ items: z.array(checkLinkSchema) }),
    },
    discardDraft: {
      method: 'DELETE',
      path: '/templates/:id/draft',
      summary: "Drop a template's draft and go back to its published version",
      access: MANAGERS,
      params: idParamsSchema,
      query: seenRevisionSchema,
      reply: templateSchema,
    },
    duplicate: {
      method: 'POST',
      path: '/templates/:id/duplicate',
      summary: 'Copy a template into a new draft',
      access: MANAGERS,
      params: idParamsSchema,
      body: newIdSchema.extend({ name: nameSchema }),
      reply: templateSchema,
      status: 201,
    },
    exportTable: {
      method: 'GET',
      path: '/templates/:id/table',
      summary: "Export a template's points and translations as a spreadsheet",
      access: MANAGERS,
      params: idParamsSchema,
      query: z.object({ format: tableFormatSchema.default('xlsx') }),
      reply: 'file',
    },
    previewTable: {
      method: 'POST',
      path: '/templates/:id/table',
      summary:
        'Lay a spreadsheet or an XLSForm over a template. Nothing is written: PATCH the sections of the reply',
      access: MANAGERS,
      params: idParamsSchema,
      query: z.object({
        removeUnlisted: queryFlagSchema.default(false),
        everyRow: queryFlagSchema.default(false),
        encoding: z.string().max(40).optional(),
      }),
      form: { fields: z.object({}), files: ['file'] },
      reply: templateTablePreviewSchema,
    },
    installStarter: {
      method: 'POST',
      path: '/starter-templates/:starter',
      summary: 'Add a starter template as a draft, with the sheets, document types and fields that it needs',
      access: MANAGERS,
      params: z.object({ starter: z.enum(STARTER_TEMPLATES) }),
      query: newIdSchema,
      reply: templateSchema,
      status: 201,
    },
    starterCorrections: {
      method: 'GET',
      path: '/starter-corrections',
      summary: 'List the templates that come from a starter which has been corrected since',
      access: MANAGERS,
      reply: z.object({ templateIds: z.array(idSchema) }),
    },
    correctStarter: {
      method: 'POST',
      path: '/templates/:id/starter-corrections',
      summary: 'Join its starter’s corrections into a template’s draft. Nothing is published',
      access: MANAGERS,
      params: idParamsSchema,
      reply: z.object({
        template: templateSchema,
        /** The points and sections where the organisation's own edit was kept in place of a correction. */
        keptEdits: z.array(localizedTextSchema),
      }),
    },
  },
} as const satisfies RouteGroups;
