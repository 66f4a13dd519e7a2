import { unpackPhotos, type PhotoUpload } from '../api/photo-batch';
import { routes } from '../api/routes';
import { faultsOf } from '../rules/carrying/carry-rules';
import { factsFrom } from '../rules/facts';
import { compartmentRecords } from '../rules/loads';
import { judgeSubmission } from '../rules/receipt/judge-submission';
import { hasNoDriver, hasNoTemplate, NO_DRIVER, NO_TEMPLATE } from '../rules/turning-away';
import { MANAGERS } from '../types/account.types';
import type { Receipt, Submission } from '../types/inspection.types';
import { memoryDefects } from './memory-defects';
import type { TemplateSnapshot } from '../types/template.types';
import { serve } from './memory-route';
import { apiError, canSee, found, sha256Of, worksIn } from './memory-state';
import type { MemoryFile, MemoryInspection, MemoryState, MemoryUser } from './memory-state';
import { fieldsUsedBy } from '../rules/own-fields/used-fields';

export const filePath = (inspectionId: string, mediaId: string, part: 'original' | 'annotated') =>
  `inspections/${inspectionId}/${mediaId}-${part}.jpg`;

export const missingMediaOf = ({ files }: MemoryState, { id, media }: MemoryInspection) =>
  media.map((file) => file.id).filter((mediaId) => !files.has(filePath(id, mediaId, 'original')));

export function readableInspection({ inspections }: MemoryState, caller: MemoryUser, id: string) {
  const inspection = found(inspections.get(id));
  return found(canSee(caller, inspection) && inspection);
}

function known<Cited>(record: Cited | undefined): Cited {
  if (!record) throw apiError(422, 'unknownReference');
  return record;
}

/** A truck or driver that was typed in at the gate has no record, so the device's facts stand in for it. */
const typedIn = <Fact extends { provisional: boolean }>(fact: Fact | null | undefined) =>
  fact?.provisional ? { ...fact, documents: [] } : undefined;

export function inspectionHandlers(state: MemoryState) {
  const { inspections, recordOf, liveRecords } = state;
  const receiptOf = (inspection: MemoryInspection): Receipt => ({
    id: inspection.id,
    result: inspection.result,
    missingMedia: missingMediaOf(state, inspection),
  });

  const currentFacts = ({ facts, trailerId, productId, ...ids }: Submission) =>
    factsFrom({
      vehicle: known(recordOf('vehicles', ids.vehicleId) ?? typedIn(facts?.vehicle)),
      trailer: trailerId ? known(recordOf('vehicles', trailerId) ?? typedIn(facts?.trailer)) : null,
      driver: hasNoDriver(ids)
        ? NO_DRIVER
        : known(recordOf('drivers', ids.driverId) ?? typedIn(facts?.driver)),
      carrier: known(recordOf('carriers', ids.carrierId)),
      depot: known(recordOf('depots', ids.depotId)),
      product: productId ? known(recordOf('products', productId)) : null,
      compartmentProducts: compartmentRecords({ ...ids, productId }, (id) => known(recordOf('products', id))),
      documentTypes: liveRecords('documentTypes'),
      ownFields: fieldsUsedBy(
        state.templateVersions.get(`${ids.templateId} ${ids.templateVersion}`)?.sections ?? [],
        liveRecords('ownFields'),
      ),
    });

  function defectsBefore({ branchId, submittedAt, vehicleId, trailerId, driverId }: Submission) {
    const earlier = [...inspections.values()].filter(
      (other) => other.branchId === branchId && other.effectiveAt < new Date(submittedAt),
    );
    return memoryDefects(state, earlier).filter(({ holderId }) =>
      [vehicleId, trailerId, driverId].includes(holderId),
    );
  }

  function carryRecords(subject: Submission, template: TemplateSnapshot) {
    const inBranch = [...inspections.values()].filter(({ branchId }) => branchId === subject.branchId);
    return {
      subject,
      template,
      sources: inBranch.map((source) => ({ ...source, isVoided: !!source.voided })),
      faults: inBranch.flatMap((other) => (other.voided ? [] : faultsOf(other, other.effectiveAt.getTime()))),
    };
  }

  function submit(caller: MemoryUser, { onBehalfOf, origin, ...submission }: Submission) {
    const branch = found(worksIn(caller, submission.branchId) && state.branches.get(submission.branchId));
    if (onBehalfOf && !MANAGERS.includes(caller.role)) throw apiError(403, 'forbidden');
    const author = state.users.get(onBehalfOf ?? '') ?? caller;
    const content = JSON.stringify([author.id, submission]);
    const earlier = inspections.get(submission.id);
    if (earlier && earlier.content !== content) throw apiError(409, 'inspectionConflict');
    if (earlier) return earlier;

    const template = hasNoTemplate(submission)
      ? { ...NO_TEMPLATE, branchIds: [], vehicleTypes: [] }
      : state.templateVersions.get(`${submission.templateId} ${submission.templateVersion}`);
    if (!template) throw apiError(422, 'unpublishedTemplate');
    const receivedAt = state.now();
    const judged = judgeSubmission(
      { ...submission, origin },
      {
        template,
        currentFacts: currentFacts(submission),
        lookalikes: { vehicles: liveRecords('vehicles'), drivers: liveRecords('drivers') },
        timezone: branch.timezone,
        language: author.language,
        receivedAt,
        standing: { ...submission, defects: defectsBefore(submission) },
        carry: carryRecords(submission, template),
      },
    );
    if (!judged.accepted) throw apiError(422, 'inspectionIncomplete');
    const { facts, findings } = judged;
    const inspection: MemoryInspection = {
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
      state.alerts.set(id, {
        ...inspection,
        id,
        inspectionId: inspection.id,
        kind: judged.alertKind,
        createdAt: inspection.receivedAt,
        recipients: recordOf('carriers', submission.carrierId)?.alertEmails ?? [],
        acknowledgedBy: null,
        acknowledgedByName: null,
        acknowledgedAt: null,
        voided: undefined,
      });
    }
    return inspection;
  }

  /** Stores all of them, or none. */
  async function storeFiles(
    caller: MemoryUser,
    inspectionId: string,
    uploads: PhotoUpload<Blob | undefined>[],
  ) {
    const { media } = readableInspection(state, caller, inspectionId);
    const received = new Map<string, MemoryFile>();
    for (const upload of uploads) {
      const listed = media.find(({ id }) => id === upload.id);
      if (!listed) throw apiError(422, 'photoNotListed');
      const hashes = { original: listed.sha256, annotated: listed.annotatedSha256 ?? undefined };
      for (const part of ['original', 'annotated'] as const) {
        const blob = upload[part];
        const file = blob && { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType: blob.type };
        if ((file && (await sha256Of(file.bytes))) !== hashes[part]) throw apiError(422, 'photoMismatch');
        if (file) received.set(filePath(inspectionId, upload.id, part), { ...file, inspectionId });
      }
    }
    for (const [path, file] of received) state.files.set(path, file);
  }

  return [
    serve(routes.inspections.submit, ({ caller, body }) => receiptOf(submit(caller, body))),
    serve(routes.inspections.missing, ({ body: { ids } }) => {
      const receipts = ids.flatMap((id) => inspections.get(id) ?? []).map(receiptOf);
      const incomplete = receipts.filter(({ missingMedia }) => missingMedia.length > 0);
      return {
        inspections: ids.filter((id) => !inspections.has(id)),
        files: Object.fromEntries(incomplete.map(({ id, missingMedia }) => [id, missingMedia])),
        restoredAt: null,
      };
    }),
    serve(routes.inspections.uploadPhoto, async ({ caller, fields: { id, inspectionId }, files }) => {
      await storeFiles(caller, inspectionId, [{ id, original: files.original, annotated: files.annotated }]);
      return { id };
    }),
    serve(routes.inspections.uploadPhotos, async ({ caller, fields: { ids, inspectionId }, files }) => {
      await storeFiles(caller, inspectionId, unpackPhotos(ids, files));
      return { ids };
    }),
    serve(routes.media.get, ({ caller, params }) => {
      const { bytes, mimeType, inspectionId } = found(state.files.get(params['*']));
      found(inspectionId ? readableInspection(state, caller, inspectionId) : caller.role !== 'carrier');
      return { bytes, mimeType };
    }),
  ];
}
