import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import {
  createAction,
  listActions,
  readAction,
  removeAction,
  updateAction,
} from '../services/follow-up/actions';
import { acknowledgeAlert, listAlerts } from '../services/follow-up/alerts';
import { computeKpis } from '../services/follow-up/kpis';
import { listStuckInspections, noteStuckInspection } from '../services/follow-up/stuck-inspections';
import { readAlertReach } from '../services/follow-up/notices/alert-reach';
import { implement } from './support/implement';

export function addFollowUpRoutes(app: FastifyInstance) {
  const { alerts, stuckInspections, actions, kpis } = routes;
  const { db } = app.ctx;

  implement(app, alerts.list, ({ caller, query }) => listAlerts(db, caller, query));
  implement(app, alerts.acknowledge, ({ caller, params }) => acknowledgeAlert(db, caller, params.id));
  implement(app, alerts.reach, ({ caller, params }) => readAlertReach(app.ctx, caller, params.id));

  implement(app, stuckInspections.note, ({ caller, body }) => noteStuckInspection(db, caller, body));
  implement(app, stuckInspections.list, ({ caller }) => listStuckInspections(db, caller));

  implement(app, actions.list, ({ caller, query }) => listActions(db, caller, query));
  implement(app, actions.create, ({ caller, body }) => createAction(db, caller, body));
  implement(app, actions.get, ({ caller, params }) => readAction(db, caller, params.id));
  implement(app, actions.update, ({ caller, params, body }) => updateAction(db, caller, params.id, body));
  implement(app, actions.remove, ({ caller, params }) => removeAction(db, caller, params.id));

  implement(app, kpis.get, ({ caller, query }) => computeKpis(db, caller, query));
}
