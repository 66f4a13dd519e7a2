import { RECORD_KINDS, routes, type Routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { listDueDocuments, readOverview } from '../services/master-data/due-documents';
import {
  changeRecords,
  createRecord,
  removeRecord,
  updateRecord,
} from '../services/master-data/edit-records';
import { listRecords } from '../services/master-data/list-records';
import { mergeDuplicate } from '../services/master-data/merge-records';
import { readRecord } from '../services/master-data/record-access';
import { listChanges } from '../services/master-data/record-changes';
import { countUses, namesCitedBy } from '../services/master-data/record-links';
import { addOwnFieldRoutes } from './own-fields.routes';
import { implement } from './support/implement';

// The compiler cannot pair each kind with its own page; the reply is checked against it when sent.
type ListRoute = Omit<Routes['vehicles']['list'], 'reply'> & { reply: z.ZodType };

export function addMasterDataRoutes(app: FastifyInstance) {
  const { db } = app.ctx;
  const { records } = routes;

  for (const kind of RECORD_KINDS) {
    const { list, create, get, update, remove } = routes[kind];
    implement<ListRoute>(app, list, ({ caller, query }) => listRecords(db, caller, kind, query));
    implement(app, create, ({ caller, body }) => createRecord(app.ctx, caller, kind, body));
    implement(app, get, ({ caller, params }) => readRecord(db, caller, kind, params.id));
    implement(app, update, ({ caller, params, body }) =>
      updateRecord(app.ctx, caller, kind, params.id, body),
    );
    implement(app, remove, ({ caller, params }) => removeRecord(db, caller, kind, params.id));
  }

  addOwnFieldRoutes(app);
  implement(app, records.overview, ({ caller, query }) => readOverview(db, caller, query.branchId));
  implement(app, records.dueDocuments, ({ caller, query }) => listDueDocuments(db, caller, query));
  implement(app, records.bulk, ({ caller, params, body }) => changeRecords(db, caller, params.kind, body));
  implement(app, records.merge, ({ caller, params, body }) => mergeDuplicate(app.ctx, caller, params, body));
  implement(app, records.changes, ({ caller, params, query }) => listChanges(db, caller, params, query));
  implement(app, records.links, async ({ caller, params: { kind, id } }) => ({
    names: await namesCitedBy(db, caller, [await readRecord(db, caller, kind, id)]),
    uses: await countUses(db, caller.orgId, kind, id),
  }));
}
