import { routes } from '../api/routes';
import { keyIdOf } from '../rules/passes/pass-code';
import { judgePasses } from '../rules/passes/pass-standing';
import { passPeriod, passVisitOf } from '../rules/passes/pass-terms';
import type { PassKnowledge, PassVisit } from '../types/pass.types';
import { readableInspection } from './memory-inspections';
import { serve } from './memory-route';
import { apiError, found, worksIn } from './memory-state';
import type { MemoryInspection, MemoryState, MemoryUser } from './memory-state';

export const memoryVisitOf = (inspection: MemoryInspection): PassVisit => ({
  ...passVisitOf(inspection, inspection.result, passPeriod(inspection, inspection.template.validMinutes)),
  receivedAt: inspection.receivedAt,
  voidedAt: inspection.voided?.at ?? null,
});

/** It keeps no past blocks, restores or defects: the server's own tests cover those. */
export function passHandlers(state: MemoryState) {
  const { loadings, tabletKeys } = state;

  function knowledgeOf(caller: MemoryUser, branchId: string): PassKnowledge {
    found(worksIn(caller, branchId));
    const inBranch = (item: { branchId: string }) => item.branchId === branchId;
    return {
      visits: [...state.inspections.values()].filter(inBranch).map(memoryVisitOf),
      loadings: [...loadings.values()].filter(inBranch),
      keys: [...tabletKeys.values()],
      blocks: [],
      defects: [],
      restoredAt: null,
    };
  }

  return [
    serve(routes.passes.lookUp, ({ caller, query }) => ({
      ...knowledgeOf(caller, query.branchId),
      serverTime: state.now().toISOString(),
    })),
    serve(routes.passes.sync, ({ caller, query }) => {
      const known = knowledgeOf(caller, query.branchId);
      const cursor = [state.changes, loadings.size, ...known.keys.map(({ endedAt }) => !endedAt)].join();
      return cursor === query.since
        ? { visits: [], loadings: [], cursor, hasMore: false, reset: false }
        : { ...known, endings: known, cursor, hasMore: false, reset: true };
    }),
    serve(routes.passes.markLoaded, ({ caller, params, body: { markingId: id = state.newId() } }) => {
      const visit = memoryVisitOf(readableInspection(state, caller, params.id));
      const earlier = loadings.get(id);
      if (earlier) return earlier;
      const now = state.now();
      if (judgePasses(knowledgeOf(caller, visit.branchId)).problemWith(visit, now.getTime()))
        throw apiError(409, 'passNotGood');
      const loading = { ...visit, id, loadedAt: now.toISOString() };
      loadings.set(id, loading);
      return loading;
    }),
    serve(routes.passes.noteLoading, ({ caller, body }) => {
      found(worksIn(caller, body.branchId));
      if (!loadings.has(body.id)) loadings.set(body.id, body);
      return body;
    }),
    serve(routes.tabletKeys.register, ({ body: { id, publicKey } }) => {
      if (!tabletKeys.has(id)) tabletKeys.set(id, { id: keyIdOf(publicKey), publicKey, endedAt: null });
      return { id };
    }),
    serve(routes.tabletKeys.end, ({ params: { id } }) => {
      const key = found(tabletKeys.get(id));
      key.endedAt ??= state.now().toISOString();
      return { id, keyEndedAt: key.endedAt };
    }),
  ];
}
