import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { lookUpPass, readClearance } from '../services/passes/clearance';
import { markLoaded, noteLoading } from '../services/passes/loadings';
import { endTabletKey, registerTablet } from '../services/passes/pass-keys';
import { implement } from './support/implement';

export function addPassRoutes(app: FastifyInstance) {
  const { passes, tabletKeys } = routes;
  const { ctx } = app;

  implement(app, passes.clearance, ({ caller, query }) => readClearance(ctx.db, caller, query));
  implement(app, passes.lookUp, ({ caller, query }) => lookUpPass(ctx.db, caller, query));
  implement(app, passes.markLoaded, ({ caller, params, body }) =>
    markLoaded(ctx, caller, params.id, body.markingId),
  );
  implement(app, passes.noteLoading, ({ caller, body }) => noteLoading(ctx, caller, body));
  implement(app, tabletKeys.register, ({ caller, body }) => registerTablet(ctx.db, caller, body));
  implement(app, tabletKeys.end, ({ caller, params }) => endTabletKey(ctx.db, caller, params.id));
}
