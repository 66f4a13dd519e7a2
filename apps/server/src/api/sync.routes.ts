import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { syncHistory } from '../services/sync/sync-history';
import { syncMaster } from '../services/sync/sync-master';
import { implement } from './support/implement';

export function addSyncRoutes(app: FastifyInstance) {
  const { db } = app.ctx;
  implement(app, routes.sync.master, ({ caller, query }) => syncMaster(db, caller, query));
  implement(app, routes.sync.history, ({ caller, query }) => syncHistory(db, caller, query));
}
