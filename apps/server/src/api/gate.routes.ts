import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { acknowledgeLoading, readGateBoard } from '../services/gate/gate-board';
import { listTablets, retireTablet, tabletsWithTruck } from '../services/gate/tablets';
import { implement } from './support/implement';

export function addGateRoutes(app: FastifyInstance) {
  const { gate, tablets } = routes;
  const { db } = app.ctx;

  implement(app, gate.board, ({ caller, query }) => readGateBoard(db, caller, query.branchId));
  implement(app, gate.acknowledgeLoading, ({ caller, params }) => acknowledgeLoading(db, caller, params.id));
  implement(app, gate.openElsewhere, ({ caller, query }) => tabletsWithTruck(db, caller, query));

  implement(app, tablets.list, ({ caller, query }) => listTablets(db, caller, query));
  implement(app, tablets.retire, ({ caller, params }) => retireTablet(db, caller, params.id));
}
