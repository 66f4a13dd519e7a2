import { routes, unpackPhotos } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { findMissingWork } from '../services/intake/missing-inspections';
import { receivePhotos } from '../services/intake/receive-photo';
import { submitInspection } from '../services/intake/submit-inspection';
import { closeReport } from '../services/reports/close-report';
import { openMedia } from '../services/reports/open-media';
import { openReport } from '../services/reports/open-report';
import { listChoices } from '../services/reports/report-values';
import { searchReports } from '../services/reports/search-reports';
import { requireFormat } from '../services/templates/require-format';
import { voidReport } from '../services/reports/void-report';
import { implement } from './support/implement';

export function addInspectionRoutes(app: FastifyInstance) {
  const { inspections, media, reports } = routes;
  const { ctx } = app;

  implement(app, inspections.submit, ({ caller, body }) => submitInspection(ctx, caller, body));
  implement(app, inspections.missing, ({ caller, body }) => findMissingWork(ctx.db, caller, body.ids));
  implement(app, inspections.uploadPhoto, async ({ caller, fields: { id, inspectionId }, files }) => {
    await receivePhotos(ctx, caller, inspectionId, [{ id, ...files }]);
    return { id };
  });
  implement(app, inspections.uploadPhotos, async ({ caller, fields: { ids, inspectionId }, files }) => {
    await receivePhotos(ctx, caller, inspectionId, unpackPhotos(ids, files));
    return { ids };
  });
  implement(app, media.get, ({ caller, params }) => openMedia(ctx, caller, params['*']));

  implement(app, reports.list, ({ caller, query }) => searchReports(ctx.db, caller, query));
  implement(app, reports.choices, ({ caller, query }) => listChoices(ctx.db, caller, query));
  implement(app, reports.get, async ({ caller, params, templateFormat }) => {
    const report = await openReport(ctx, caller, params.id);
    // An app judges a report again to lay it out. A program that names no format only reads it.
    if (templateFormat !== undefined) requireFormat(report.template, templateFormat);
    return report;
  });
  implement(app, reports.void, ({ caller, params, body }) => voidReport(ctx, caller, params.id, body.reason));
  implement(app, reports.close, ({ caller, params }) => closeReport(ctx, caller, params.id));
}
