import { readerFor, routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { installStarterTemplate } from '../services/starter-templates/install-starter-template';
import { exportTemplateTable } from '../services/template-tables/export-table';
import { previewTemplateTable } from '../services/template-tables/import-table';
import {
  listTemplates,
  listTemplateSummaries,
  listTemplateVersions,
  readTemplate,
  readTemplateVersion,
} from '../services/templates/read-templates';
import {
  createTemplate,
  discardTemplateDraft,
  duplicateTemplate,
  publishTemplate,
  removeTemplate,
  updateTemplate,
} from '../services/templates/write-templates';
import { implement } from './support/implement';

export function addTemplateRoutes(app: FastifyInstance) {
  const { templates, templateLibrary: library } = routes;
  const { db } = app.ctx;

  implement(app, templates.list, ({ caller, query }) => listTemplates(db, caller, query));
  implement(app, templates.create, ({ caller, body }) => createTemplate(db, caller, body));
  implement(app, templates.get, ({ caller, params }) => readTemplate(db, caller, params.id));
  implement(app, templates.update, ({ caller, params, body }) => updateTemplate(db, caller, params.id, body));
  implement(app, templates.remove, ({ caller, params }) => removeTemplate(db, caller, params.id));
  implement(app, templates.publish, ({ caller, params, query }) =>
    publishTemplate(db, caller, { ...params, ...query }),
  );

  implement(app, library.summaries, ({ caller, query }) => listTemplateSummaries(db, caller, query));
  implement(app, library.versions, ({ caller, params }) => listTemplateVersions(db, caller, params.id));
  implement(app, library.version, ({ caller, params }) =>
    readTemplateVersion(db, caller, params.id, params.version),
  );
  implement(app, library.discardDraft, ({ caller, params, query }) =>
    discardTemplateDraft(db, caller, { ...params, ...query }),
  );
  implement(app, library.duplicate, ({ caller, params, body }) =>
    duplicateTemplate(db, caller, params.id, body.name),
  );
  implement(app, library.installStarter, ({ ctx, caller, params }) =>
    installStarterTemplate(ctx, caller, params.starter),
  );

  implement(app, library.exportTable, async ({ caller, params, query: { format } }) => {
    const template = await readTemplate(db, caller, params.id);
    const { bytes, mimeType } = await exportTemplateTable(
      template,
      format,
      readerFor(caller.language, caller.defaultLanguage),
    );
    return { content: bytes, mimeType, fileName: `${template.name}.${format}` };
  });
  implement(app, library.previewTable, async ({ caller, params, query, files }) => {
    const { language, defaultLanguage } = caller;
    const { sections } = await readTemplate(db, caller, params.id);
    return previewTemplateTable(
      sections,
      files.file.bytes,
      { ...query, defaultLanguage },
      readerFor(language, defaultLanguage),
    );
  });
}
