import { routes } from '../api/routes';
import { settledFollowUp } from '../rules/follow-ups';
import { passOf } from '../rules/passes/pass-terms';
import { plateKey } from '../rules/plates';
import { MANAGERS } from '../types/account.types';
import type { Alert } from '../types/alert.types';
import type { MediaEntry } from '../types/inspection.types';
import type { VehicleHistory } from '../types/sync.types';
import { memoryDefects } from './memory-defects';
import { filePath, missingMediaOf, readableInspection } from './memory-inspections';
import { memoryVisitOf } from './memory-passes';
import { serve } from './memory-route';
import { canSee, found, type MemoryInspection, type MemoryState, type MemoryUser } from './memory-state';

/** Newest first. */
const visible = <Item extends Alert | MemoryInspection>(caller: MemoryUser, items: Map<string, Item>) =>
  [...items.values()].filter((item) => canSee(caller, item)).reverse();

const hasFields = (item: object, wanted: object) =>
  Object.entries(wanted).every(([field, value]) => value === undefined || Reflect.get(item, field) === value);

export function reportHandlers(state: MemoryState) {
  const { inspections, alerts } = state;
  const ifStored = (path: string) => (state.files.has(path) ? path : null);

  function reportOf(inspection: MemoryInspection) {
    const { follows, media } = inspection;
    const filesOf = (kind: MediaEntry['kind']) =>
      media
        .filter((file) => file.kind === kind)
        .map(({ id }) => ({
          id,
          originalPath: ifStored(filePath(inspection.id, id, 'original')),
          annotatedPath: ifStored(filePath(inspection.id, id, 'annotated')),
        }));
    return {
      ...inspection,
      follows: settledFollowUp(follows, inspection, follows && inspections.get(follows.inspectionId)),
      photos: filesOf('photo'),
      signatures: filesOf('signature'),
      missingMedia: missingMediaOf(state, inspection),
      pass: passOf(memoryVisitOf(inspection), inspection.passCode ?? null) ?? undefined,
      closedByName: null,
      followedBy: [],
      pdfPath: null,
    };
  }

  return [
    serve(routes.reports.get, ({ caller, params }) => reportOf(readableInspection(state, caller, params.id))),
    serve(routes.reports.void, ({ caller, params, body: { reason } }) => {
      const inspection = readableInspection(state, caller, params.id);
      inspection.voided ??= { at: state.now().toISOString(), byName: caller.displayName, reason };
      inspection.change = ++state.changes;
      for (const alert of alerts.values()) if (alert.inspectionId === params.id) alert.voided = true;
      return reportOf(inspection);
    }),

    serve(routes.reports.list, ({ caller, query }) => {
      const { limit, cursor = '0', from = '', to = '9999', plate = '', pointId, ...equal } = query;
      const matching = visible(caller, inspections).filter(
        (item) =>
          hasFields(item, equal) &&
          item.day >= from &&
          item.day <= to &&
          [item.plate, item.trailerPlate ?? ''].some((held) => plateKey(held).includes(plateKey(plate))) &&
          (!pointId || item.findings.some((finding) => finding.pointId === pointId && !finding.notAsked)),
      );
      const end = Number(cursor) + limit;
      return {
        items: matching.slice(Number(cursor), end),
        nextCursor: end < matching.length ? String(end) : null,
      };
    }),
    serve(routes.reports.setAsidePdfs, () => ({ items: [] })),

    serve(routes.alerts.list, ({ caller, query: { branchId, inspectionId, open } }) => {
      const all = visible(caller, alerts).filter((alert) => hasFields(alert, { branchId, inspectionId }));
      const unacknowledged = all.filter(({ acknowledgedAt }) => !acknowledgedAt);
      return { items: open ? unacknowledged : all, openCount: unacknowledged.length, nextCursor: null };
    }),
    serve(routes.alerts.acknowledge, ({ caller, params }) =>
      Object.assign(found(visible(caller, alerts).find(({ id }) => id === params.id)), {
        acknowledgedBy: caller.id,
        acknowledgedByName: caller.displayName,
        acknowledgedAt: state.now().toISOString(),
      }),
    ),
    serve(routes.alerts.reach, ({ caller, params }) => {
      const alert = found(visible(caller, alerts).find(({ inspectionId }) => inspectionId === params.id));
      const audience = [...state.users.values()].filter((user) => user.active && canSee(user, alert));
      return {
        managerNames: audience.filter(({ role }) => MANAGERS.includes(role)).map((user) => user.displayName),
        carrierUsers: audience.filter(({ role }) => role === 'carrier').length,
        mails: alert.recipients.map((address) => ({ address, state: 'notSetUp' as const })),
      };
    }),
    serve(routes.actions.list, () => ({ items: [], nextCursor: null })),

    serve(routes.sync.history, ({ caller, query }) => {
      const changed = new Map<string, VehicleHistory>();
      const since = Number(query.since ?? 0);
      const all = visible(caller, inspections);
      const voided = all.flatMap((item) =>
        item.voided && item.change > since ? { ...item, voided: item.voided } : [],
      );
      const emptied = voided.flatMap(({ vehicleId, trailerId }) => [vehicleId, trailerId]);
      const seen = all.filter((item) => !item.voided);
      const defects = memoryDefects(state, seen);
      for (const { id: inspectionId, submittedAt, result, change, vehicleId, trailerId } of seen)
        for (const id of [vehicleId, trailerId]) {
          if (!id || changed.has(id) || (change <= since && !emptied.includes(id))) continue;
          const openDefects = defects.filter(({ holderId }) => holderId === id).map(({ finding }) => finding);
          changed.set(id, { id, inspectionId, submittedAt, result, openDefects });
        }
      return {
        items: [...changed.values()],
        voided,
        cursor: String(state.changes),
        hasMore: false,
        reset: false,
      };
    }),

    serve(routes.sync.defects, ({ caller, query }) => {
      const seen = visible(caller, inspections).filter(({ branchId }) => branchId === query.branchId);
      const defects = memoryDefects(state, seen);
      const holderIds = new Set(
        seen.flatMap(({ vehicleId, trailerId, driverId }) => [vehicleId, trailerId ?? [], driverId].flat()),
      );
      const items = [...holderIds].map((id) => ({
        id,
        defects: defects.filter(({ holderId }) => holderId === id),
      }));
      return { items, cursor: String(state.changes), hasMore: false, reset: false };
    }),
  ];
}
