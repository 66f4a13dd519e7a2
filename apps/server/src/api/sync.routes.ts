import compress from '@fastify/compress';
import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { syncPasses } from '../services/passes/sync-passes';
import { syncDefects } from '../services/sync/sync-defects';
import { syncHistory } from '../services/sync/sync-history';
import { syncMaster } from '../services/sync/sync-master';
import { implement } from './support/implement';

export function addSyncRoutes(app: FastifyInstance) {
  const { db } = app.ctx;
  // Uncompressed, one page of a fleet would take most of a request's 20 s on a depot's weak link.
  void app.register(async (scope) => {
    await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
    implement(scope, routes.sync.master, ({ caller, query, templateFormat }) =>
      syncMaster(db, caller, query, templateFormat),
    );
    implement(scope, routes.passes.sync, ({ caller, query }) => syncPasses(db, caller, query));
    implement(scope, routes.sync.history, ({ caller, query }) => syncHistory(db, caller, query));
    implement(scope, routes.sync.defects, ({ caller, query }) => syncDefects(db, caller, query));
  });
}
