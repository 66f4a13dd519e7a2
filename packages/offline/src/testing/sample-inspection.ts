import { evaluateInspection, factsFrom, isRecheckAnswer } from '@loadgate/shared';
import { sampleAnswer, sampleImage, type SampleFleet } from '@loadgate/shared/testing';
import type { Device } from '../device';

/** What Step 1 would set. */
export function detailsOf({ vehicle, carrier, driver, depot, template }: SampleFleet) {
  return {
    plate: vehicle.plate,
    vehicleId: vehicle.id,
    carrierId: carrier.id,
    driverId: driver.id,
    depotId: depot.id,
    template,
    facts: factsFrom({ vehicle, carrier, driver, depot, trailer: null, product: null, documentTypes: [] }),
  };
}

/** Finds repaired every open defect that the answers leave, with a photo where one is asked for. */
export async function recheckAll({ drafts, today }: Device, id: string) {
  const draft = drafts.get(id);
  if (!draft?.template || !draft.facts || draft.defects.length === 0) return;
  const input = { ...draft, template: draft.template, facts: draft.facts, evaluatedOn: today() };
  const answers = evaluateInspection(input).checks.map(({ answer }) =>
    isRecheckAnswer(answer) ? { ...answer, value: 'ok' } : answer,
  );
  for (const [index, { problems }] of evaluateInspection({ ...input, answers }).checks.entries())
    if (problems.includes('repairPhotoRequired')) {
      const photoId = await drafts.addMedia(id, 'photo', sampleImage(`repair ${id} ${index}`));
      answers[index] = { ...answers[index], photoIds: [photoId] };
    }
  drafts.update(id, { answers });
}

/** A draft that is ready to submit. With `nok`, that point is NOK and carries the photos. */
export async function fillDraft(
  device: Device,
  fleet: SampleFleet,
  { nok = '', photos = nok ? 1 : 0, photoPadding = 0 } = {},
) {
  const { drafts } = device;
  const { id } = drafts.create(detailsOf(fleet));
  await device.defects.applyStored(id);
  const photoIds: string[] = [];
  for (let number = 1; number <= photos; number++)
    photoIds.push(await drafts.addMedia(id, 'photo', sampleImage(id + number, photoPadding)));
  drafts.update(id, {
    answers: fleet.template.sections
      .flatMap(({ points }) => points)
      .map((point) =>
        point.id === nok
          ? sampleAnswer(nok, 'nok', { comment: 'Cord showing', photoIds })
          : sampleAnswer(point.id, 'ok'),
      ),
  });
  await recheckAll(device, id);
  drafts.update(id, {
    inspectorSig: await drafts.addMedia(id, 'signature', sampleImage('inspector')),
    driverSig: await drafts.addMedia(id, 'signature', sampleImage('driver')),
  });
  await drafts.save(id);
  return id;
}

export async function submitInspection(
  device: Device,
  fleet: SampleFleet,
  options?: Parameters<typeof fillDraft>[2],
) {
  const id = await fillDraft(device, fleet, options);
  const { blockers } = await device.outbox.submit(id);
  if (blockers.length > 0)
    throw new Error(`Submit is blocked: ${blockers.map(({ reason }) => reason).join()}`);
  return id;
}
