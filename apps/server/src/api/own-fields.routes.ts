import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import {
  createOwnField,
  readOwnField,
  removeOwnField,
  updateOwnField,
} from '../services/own-fields/edit-own-fields';
import { readOwnFields } from '../services/own-fields/read-own-fields';
import { implement } from './support/implement';

export function addOwnFieldRoutes(app: FastifyInstance) {
  const { db } = app.ctx;
  const { list, create, get, update, remove } = routes.ownFields;

  implement(app, list, async ({ caller, query }) => ({
    items: (await readOwnFields(db, caller.orgId)).filter(({ kind }) => kind === (query.kind ?? kind)),
    nextCursor: null,
  }));
  implement(app, create, ({ caller, body }) => createOwnField(db, caller, body));
  implement(app, get, ({ caller, params }) => readOwnField(db, caller, params.id));
  implement(app, update, ({ caller, params, body }) => updateOwnField(db, caller, params.id, body));
  implement(app, remove, ({ caller, params }) => removeOwnField(db, caller, params.id));
}
