import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { listSetAside, retryPdf } from '../services/reports/pdf/set-aside';
import { openPdf } from '../services/reports/pdf/stored-pdf';
import { implement } from './support/implement';

export function addPdfRoutes(app: FastifyInstance) {
  implement(app, routes.reports.pdf, async ({ ctx, caller, params }) => {
    const pdf = await openPdf(ctx, caller, params.id);
    if (pdf.missingMedia) return { status: 202, body: pdf };
    return { content: pdf.stream, size: pdf.size, mimeType: 'application/pdf', fileName: pdf.fileName };
  });
  implement(app, routes.reports.setAsidePdfs, ({ ctx, caller }) => listSetAside(ctx.db, caller));
  implement(app, routes.reports.retryPdf, ({ ctx, caller, params }) => retryPdf(ctx, caller, params.id));
}
