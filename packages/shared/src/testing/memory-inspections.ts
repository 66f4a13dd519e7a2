import { unpackPhotos } from '../api/photo-batch';
import { routes } from '../api/routes';
import { factsFrom } from '../rules/facts';
import { settledFollowUp } from '../rules/follow-ups';
import { plateKey } from '../rules/plates';
import { judgeSubmission } from '../rules/receipt/judge-submission';
import { MANAGERS } from '../types/account.types';
import { canSee, found, refusal, sha256Of, worksIn, type MemoryState } from './memory-state';

export function inspectionHandlers(state: MemoryState) {
  const { inspections, alerts, files } = state;
  const recordOf = (id) => state.records.get(id)?.record;
  const live = (entity) =>
    [...state.records.values()]
      .filter((row) => row.entity === entity && !row.removed)
      .map((row) => row.record);
  const pathOf = (inspectionId, mediaId, part) => `inspections/${inspectionId}/${mediaId}-${part}.jpg`;
  const storedPath = (...name: [string, string, string]) =>
    files.has(pathOf(...name)) ? pathOf(...name) : null;
  const missingOf = ({ id, media }) =>
    media.map((file) => file.id).filter((mediaId) => !storedPath(id, mediaId, 'original'));
  const receiptOf = (inspection) => ({
    id: inspection.id,
    result: inspection.result,
    missingMedia: missingOf(inspection),
  });
  const visible = (caller, items: Map<string, object>) =>
    [...items.values()].filter((item) => canSee(caller, item)).reverse();

  function currentFacts({ facts, ...ids }) {
    const cited = (name) => {
      const record =
        recordOf(ids[`${name}Id`]) ?? (facts?.[name]?.provisional && { ...facts[name], documents: [] });
      if (ids[`${name}Id`] && !record) throw refusal(422, 'unknownReference');
      return [name, record || null];
    };
    return factsFrom({
      ...Object.fromEntries(['vehicle', 'trailer', 'carrier', 'driver', 'depot', 'product'].map(cited)),
      documentTypes: live('documentTypes'),
    });
  }

  function submit({ caller, body: { onBehalfOf, origin, ...submission } }) {
    const branch = found(worksIn(caller, submission.branchId) && state.branches.get(submission.branchId));
    if (onBehalfOf && !MANAGERS.includes(caller.role)) throw refusal(403, 'forbidden');
    const author = state.users.get(onBehalfOf) ?? caller;
    const content = JSON.stringify([author.id, submission]);
    const earlier = inspections.get(submission.id);
    if (earlier && earlier.content !== content) throw refusal(409, 'inspectionConflict');
    if (earlier) return receiptOf(earlier);

    const template = state.templateVersions.get(`${submission.templateId} ${submission.templateVersion}`);
    if (!template) throw refusal(422, 'unpublishedTemplate');
    const receivedAt = state.now();
    const judged = judgeSubmission(
      { ...submission, origin },
      {
        template,
        currentFacts: currentFacts(submission),
        lookalikes: { vehicles: live('vehicles'), drivers: live('drivers') },
        timezone: branch.timezone,
        language: author.language,
        receivedAt,
      },
    );
    if (!judged.accepted) throw refusal(422, 'inspectionIncomplete');
    const { facts, findings } = judged;
    const inspection = {
      ...submission,
      ...judged,
      content,
      template,
      change: ++state.changes,
      orgId: state.organisation.id,
      status: 'synced',
      receivedAt: receivedAt.toISOString(),
      inspectorId: author.id,
      inspectorName: author.displayName,
      sentByName: author === caller ? null : caller.displayName,
      languages: [author.language, state.organisation.defaultLanguage],
      branchName: branch.name,
      timezone: branch.timezone,
      plate: facts.vehicle.plate,
      trailerPlate: facts.trailer?.plate ?? null,
      carrierName: facts.carrier.name,
      driverName: facts.driver.fullName,
      depotName: facts.depot.name,
      findingCount: findings.length,
    };
    inspections.set(inspection.id, inspection);
    if (judged.alertKind) {
      const id = state.newId();
      const unseen = { acknowledgedBy: null, acknowledgedByName: null, acknowledgedAt: null };
      const recipients = recordOf(submission.carrierId).alertEmails;
      alerts.set(id, {
        ...inspection,
        ...unseen,
        id,
        inspectionId: inspection.id,
        kind: judged.alertKind,
        createdAt: inspection.receivedAt,
        recipients,
      });
    }
    return receiptOf(inspection);
  }

  function missing({ body: { ids } }) {
    const wanted = ids.flatMap((id) => (inspections.has(id) ? [[id, missingOf(inspections.get(id))]] : []));
    return {
      inspections: ids.filter((id) => !inspections.has(id)),
      files: Object.fromEntries(wanted.filter(([, fileIds]) => fileIds.length > 0)),
      restoredAt: null,
    };
  }

  function readable(caller, id) {
    const inspection = found(inspections.get(id));
    return found(canSee(caller, inspection) && inspection);
  }

  async function checkedFiles(caller, inspectionId, { id, ...parts }) {
    const listed = readable(caller, inspectionId).media.find((file) => file.id === id);
    if (!listed) throw refusal(422, 'photoNotListed');
    const received = [];
    for (const [part, sha256] of [
      ['original', listed.sha256],
      ['annotated', listed.annotatedSha256],
    ]) {
      const bytes = parts[part] && new Uint8Array(await parts[part].arrayBuffer());
      if ((bytes ? await sha256Of(bytes) : null) !== (sha256 ?? null)) throw refusal(422, 'photoMismatch');
      if (bytes)
        received.push([pathOf(inspectionId, id, part), { bytes, mimeType: parts[part].type, inspectionId }]);
    }
    return received;
  }

  async function storeFiles(caller, inspectionId, uploads) {
    const checked = await Promise.all(uploads.map((upload) => checkedFiles(caller, inspectionId, upload)));
    for (const [path, file] of checked.flat()) files.set(path, file);
  }

  async function uploadPhoto({ caller, fields: { id, inspectionId }, files: parts }) {
    await storeFiles(caller, inspectionId, [{ id, ...parts }]);
    return { id };
  }

  async function uploadPhotos({ caller, fields: { ids, inspectionId }, files: parts }) {
    await storeFiles(caller, inspectionId, unpackPhotos(ids, parts));
    return { ids };
  }

  function report({ caller, params }) {
    const inspection = readable(caller, params.id);
    const filesOf = (kind) =>
      inspection.media
        .filter((file) => file.kind === kind)
        .map(({ id }) => ({
          id,
          originalPath: storedPath(params.id, id, 'original'),
          annotatedPath: storedPath(params.id, id, 'annotated'),
        }));
    return {
      ...inspection,
      follows: settledFollowUp(
        inspection.follows,
        inspection,
        inspections.get(inspection.follows?.inspectionId),
      ),
      photos: filesOf('photo'),
      signatures: filesOf('signature'),
      missingMedia: missingOf(inspection),
      closedByName: null,
      followedBy: [],
      pdfPath: null,
    };
  }

  function reports({ caller, query: { limit, cursor = '0', from, to, plate, pointId, ...equal } }) {
    const matching = visible(caller, inspections).filter(
      (item) =>
        Object.entries(equal).every(([field, value]) => item[field] === value) &&
        item.day >= (from ?? '') &&
        item.day <= (to ?? '9999') &&
        [item.plate, item.trailerPlate ?? ''].some((held) =>
          plateKey(held).includes(plateKey(plate ?? '')),
        ) &&
        (!pointId || item.findings.some((finding) => finding.pointId === pointId && !finding.notAsked)),
    );
    const end = Number(cursor) + limit;
    return {
      items: matching.slice(Number(cursor), end),
      nextCursor: end < matching.length ? String(end) : null,
    };
  }

  function listAlerts({ caller, query }) {
    const all = visible(caller, alerts).filter(
      ({ branchId, inspectionId }) =>
        branchId === (query.branchId ?? branchId) && inspectionId === (query.inspectionId ?? inspectionId),
    );
    const open = all.filter(({ acknowledgedAt }) => !acknowledgedAt);
    return { items: query.open ? open : all, openCount: open.length, nextCursor: null };
  }

  function acknowledge({ caller, params }) {
    const alert = found(visible(caller, alerts).find(({ id }) => id === params.id));
    return Object.assign(alert, {
      acknowledgedBy: caller.id,
      acknowledgedByName: caller.displayName,
      acknowledgedAt: state.now().toISOString(),
    });
  }

  function reach({ caller, params }) {
    const alert = found(visible(caller, alerts).find(({ inspectionId }) => inspectionId === params.id));
    const audience = [...state.users.values()].filter((user) => user.active && canSee(user, alert));
    return {
      managerNames: audience.filter(({ role }) => MANAGERS.includes(role)).map((user) => user.displayName),
      carrierUsers: audience.filter(({ role }) => role === 'carrier').length,
      mails: alert.recipients.map((address) => ({ address, state: 'notSetUp' })),
    };
  }

  function history({ caller, query }) {
    const seen = visible(caller, inspections);
    const unitsOf = (item) => [item.vehicleId, item.trailerId].filter(Boolean);
    const changed = new Set(seen.filter(({ change }) => change > Number(query.since ?? 0)).flatMap(unitsOf));
    const items = [...changed].map((id) => {
      const own = seen.filter((item) => unitsOf(item).includes(id));
      const openDefects = own.flatMap(({ findings }) => findings);
      return {
        id,
        inspectionId: own[0].id,
        submittedAt: own[0].submittedAt,
        result: own[0].result,
        openDefects,
      };
    });
    return { items, cursor: String(state.changes), hasMore: false, reset: false };
  }

  function media({ caller, params }) {
    const { bytes, mimeType, inspectionId } = found(files.get(params['*']));
    found(inspectionId ? readable(caller, inspectionId) : caller.role !== 'carrier');
    return { bytes, mimeType };
  }

  return [
    [routes.inspections.submit, submit],
    [routes.inspections.missing, missing],
    [routes.inspections.uploadPhoto, uploadPhoto],
    [routes.inspections.uploadPhotos, uploadPhotos],
    [routes.reports.get, report],
    [routes.reports.list, reports],
    [routes.reports.setAsidePdfs, () => ({ items: [] })],
    [routes.alerts.list, listAlerts],
    [routes.alerts.acknowledge, acknowledge],
    [routes.alerts.reach, reach],
    [routes.actions.list, () => ({ items: [], nextCursor: null })],
    [routes.sync.history, history],
    [routes.media.get, media],
  ];
}
