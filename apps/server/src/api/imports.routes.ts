import { importOptionsSchema, type MasterKind, routes, type Translate } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../services/access/policy';
import { blankTemplate, exportRecords, rejectedRows } from '../services/master-data/imports/downloads';
import { progressOf } from '../services/master-data/imports/import-turns';
import { type ImportRequest, runImport } from '../services/master-data/imports/run-import';
import { RequestError } from '../services/support/request-error';
import type { ReceivedFile } from './support/form';
import { implement } from './support/implement';
import { parseInput } from './support/input';

interface Upload {
  caller: Caller;
  t: Translate;
  params: { kind: MasterKind };
  fields: { options: string };
  files: { file: ReceivedFile };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || '{}');
  } catch {
    throw new RequestError(400, 'malformedRequest', { field: 'options' });
  }
}

function importRequest({ caller, t, params, fields, files }: Upload): ImportRequest {
  const options = parseInput(importOptionsSchema, parseJson(fields.options), t);
  return { caller, t, options, kind: params.kind, bytes: files.file.bytes };
}

export function addImportRoutes(app: FastifyInstance) {
  const { imports } = routes;
  implement(app, imports.run, (call) => runImport(call.ctx, importRequest(call)));
  implement(app, imports.rejected, (call) => rejectedRows(call.ctx, importRequest(call)));
  implement(app, imports.progress, async ({ ctx, params }) => progressOf(ctx, params.id));
  implement(app, imports.template, ({ ctx, caller, t, params, query }) =>
    blankTemplate(ctx, { caller, t, ...params, ...query }),
  );
  implement(app, imports.export, ({ ctx, caller, t, params, query }) =>
    exportRecords(ctx, { caller, t, ...params, ...query }),
  );
}
