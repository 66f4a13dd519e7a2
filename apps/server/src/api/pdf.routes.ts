import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { openPdf } from '../services/pdf/stored-pdf';
import { implement } from './support/implement';

export function addPdfRoutes(app: FastifyInstance) {
  implement(app, routes.reports.pdf, async ({ ctx, caller, params }) => {
    const pdf = await openPdf(ctx, caller, params.id);
    if (pdf.missingMedia) return { status: 202, body: pdf };
    return { content: pdf.stream, size: pdf.size, mimeType: 'application/pdf', fileName: pdf.fileName };
  });
}
