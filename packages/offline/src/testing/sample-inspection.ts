import { factsFrom } from '@loadgate/shared';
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

/** A draft that is ready to submit. With `nok`, that point is NOK and carries the photos. */
export async function fillDraft(
  { drafts }: Device,
  fleet: SampleFleet,
  { nok = '', photos = nok ? 1 : 0, photoPadding = 0 } = {},
) {
  const { id } = drafts.create(detailsOf(fleet));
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
