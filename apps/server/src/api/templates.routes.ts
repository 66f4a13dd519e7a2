import { fitsFormat, readerFor, routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { listCheckLinks, listChecks } from '../services/checks/known-checks';
import { takeTurn } from '../services/master-data/imports/import-turns';
import { correctStarter, listCorrectable } from '../services/templates/starters/correct-starter';
import { installStarterTemplate } from '../services/templates/starters/install-starter-template';
import { exportTemplateTable } from '../services/templates/spreadsheets/export-table';
import { previewTemplateTable } from '../services/templates/spreadsheets/import-table';
import {
  listTemplates,
  listTemplateSummaries,
  listTemplateVersions,
  readTemplate,
  readTemplateVersion,
} from '../services/templates/read-templates';
import { requireFormat } from '../services/templates/require-format';
import {
  createTemplate,
  discardTemplateDraft,
  duplicateTemplate,
  publishTemplate,
  removeTemplate,
  updateTemplate,
} from '../services/templates/write-templates';
import { implement } from './support/implement';
import { readOwnFields } from '../services/own-fields/read-own-fields';

export function addTemplateRoutes(app: FastifyInstance) {
  const { templates, templateLibrary: library } = routes;
  const { db } = app.ctx;

  implement(app, templates.list, async ({ caller, query, templateFormat }) => {
    const page = await listTemplates(db, caller, query);
    return { ...page, items: page.items.filter((template) => fitsFormat(template, templateFormat)) };
  });
  implement(app, templates.create, ({ caller, body }) => createTemplate(db, caller, body));
  implement(app, templates.get, async ({ caller, params, templateFormat }) =>
    requireFormat(await readTemplate(db, caller, params.id), templateFormat),
  );
  implement(app, templates.update, ({ caller, params, body, templateFormat }) =>
    updateTemplate(db, caller, { ...params, templateFormat }, body),
  );
  implement(app, templates.remove, ({ caller, params, templateFormat }) =>
    removeTemplate(db, caller, { ...params, templateFormat }),
  );
  implement(app, templates.publish, ({ caller, params, query, templateFormat }) =>
    publishTemplate(db, caller, { ...params, ...query, templateFormat }),
  );

  implement(app, library.summaries, ({ caller, query }) => listTemplateSummaries(db, caller, query));
  implement(app, library.versions, ({ caller, params }) => listTemplateVersions(db, caller, params.id));
  implement(app, library.version, async ({ caller, params, templateFormat }) =>
    requireFormat(await readTemplateVersion(db, caller, params.id, params.version), templateFormat),
  );
  implement(app, library.checks, ({ caller, query }) => listChecks(db, caller, query));
  implement(app, library.checkLinks, ({ caller, params }) => listCheckLinks(db, caller, params.id));
  implement(app, library.discardDraft, ({ caller, params, query, templateFormat }) =>
    discardTemplateDraft(db, caller, { ...params, ...query, templateFormat }),
  );
  implement(app, library.duplicate, ({ caller, params, body, templateFormat }) =>
    duplicateTemplate(db, caller, { ...params, templateFormat }, body),
  );
  implement(app, library.installStarter, ({ ctx, caller, params, query }) =>
    installStarterTemplate(ctx, caller, params.starter, query.id),
  );
  implement(app, library.starterCorrections, ({ caller }) => listCorrectable(db, caller));
  implement(app, library.correctStarter, ({ ctx, caller, params, templateFormat }) =>
    correctStarter(ctx, caller, { ...params, templateFormat }),
  );

  implement(app, library.exportTable, async ({ caller, params, query: { format } }) => {
    const template = await readTemplate(db, caller, params.id);
    const { bytes, mimeType } = await exportTemplateTable(
      template,
      format,
      readerFor(caller.language, caller.defaultLanguage),
      await readOwnFields(db, caller.orgId),
    );
    return { content: bytes, mimeType, fileName: `${template.name}.${format}` };
  });
  implement(app, library.previewTable, async ({ ctx, caller, params, query, files, templateFormat }) => {
    const { language, defaultLanguage } = caller;
    const { sections, validMinutes } = requireFormat(
      await readTemplate(db, caller, params.id),
      templateFormat,
    );
    return takeTurn(ctx, undefined, () =>
      previewTemplateTable(
        sections,
        files.file.bytes,
        { ...query, defaultLanguage, hasPassTime: !!validMinutes },
        readerFor(language, defaultLanguage),
      ),
    );
  });
}
