import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { copyInspectionPhoto, uploadToLibrary } from '../services/sheets/library-files';
import {
  listRevisions,
  openReportSheetFile,
  readReportSheet,
  readRevision,
  restoreRevision,
} from '../services/sheets/sheet-revisions';
import { readSheetUsage } from '../services/sheets/sheet-usage';
import { createSheet, listSheets, readSheet, removeSheet, updateSheet } from '../services/sheets/sheets';
import { implement } from './support/implement';

export function addSheetRoutes(app: FastifyInstance) {
  const { sheets, library } = routes;
  implement(app, sheets.list, ({ ctx, caller, query }) => listSheets(ctx.db, caller, query));
  implement(app, sheets.create, ({ ctx, caller, body }) => createSheet(ctx, caller, body));
  implement(app, sheets.get, ({ ctx, caller, params }) => readSheet(ctx.db, caller, params.id));
  implement(app, sheets.update, ({ ctx, caller, params, body }) => updateSheet(ctx, caller, params.id, body));
  implement(app, sheets.remove, ({ ctx, caller, params }) => removeSheet(ctx.db, caller, params.id));

  implement(app, library.upload, ({ ctx, caller, files }) =>
    uploadToLibrary(ctx, caller.orgId, files.file.bytes),
  );
  implement(app, library.copyPhoto, ({ ctx, caller, body }) => copyInspectionPhoto(ctx, caller, body.path));
  implement(app, library.usage, ({ ctx, caller }) => readSheetUsage(ctx.db, caller));
  implement(app, library.revisions, ({ ctx, caller, params, query }) =>
    listRevisions(ctx.db, caller, params.id, query),
  );
  implement(app, library.revision, ({ ctx, caller, params }) => readRevision(ctx.db, caller, params));
  implement(app, library.restore, ({ ctx, caller, params, query }) =>
    restoreRevision(ctx, caller, params, query.seenRevision),
  );
  implement(app, library.reportSheet, ({ ctx, caller, params }) => readReportSheet(ctx.db, caller, params));
  implement(app, library.reportSheetFile, ({ ctx, caller, params }) =>
    openReportSheetFile(ctx, caller, params, params['*']),
  );
}
