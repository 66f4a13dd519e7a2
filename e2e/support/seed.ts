import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RequestOf, Routes } from '@loadgate/shared';
import type { Account, Org } from './organisation';

type TemplateBody = RequestOf<Routes['templates']['create']>['body'];
type PointInput = NonNullable<TemplateBody['sections']>[number]['points'][number];
export type Fleet = Awaited<ReturnType<typeof seedFleet>>;

const POINTS: PointInput[] = [
  { id: 'tyres', label: { en: 'Tyres', fr: 'Pneus' }, type: 'okNokNa', critical: true },
  { id: 'lights', label: { en: 'Lights' }, type: 'okNokNa' },
];

export async function publishTemplate({ manager: { api } }: Org, body: TemplateBody) {
  const { id } = await api.templates.create({ body });
  return api.templates.publish({ params: { id } });
}

/** A carrier with one rigid truck and one driver. */
export async function addCarrier({ manager: { api } }: Org, name: string, plate: string, fullName: string) {
  const carrier = await api.carriers.create({ body: { name } });
  const vehicle = await api.vehicles.create({ body: { carrierId: carrier.id, plate, type: 'rigid' } });
  const driver = await api.drivers.create({
    body: { carrierId: carrier.id, fullName, licenceNo: `L-${plate}`, licenceExpiry: '2099-12-31' },
  });
  return { carrier, vehicle, driver };
}

/** All that an inspection needs. The template has `points`, by default Tyres (critical) and Lights. */
export async function seedFleet(org: Org, points = POINTS) {
  const { api } = org.manager;
  return {
    ...(await addCarrier(org, 'North Haulage', 'AB-123-CD', 'Dan Driver')),
    depot: await api.depots.create({
      body: { branchId: org.branchId, name: 'Harbour depot', lat: 49.4762, lng: 0.1839 },
    }),
    product: await api.products.create({ body: { name: 'Diesel', unNumber: '1202', hazardClass: '3' } }),
    template: await publishTemplate(org, {
      name: 'Walk-around',
      sections: [{ id: 'vehicle', title: { en: 'Vehicle', fr: 'Véhicule' }, points }],
    }),
  };
}

const image = readFileSync(`${import.meta.dirname}/../../apps/mobile/public/icon.png`);
const sha256 = createHash('sha256').update(image).digest('hex');

/** Hands in a whole inspection through the API: every point OK but those in `nok`. */
export async function submitInspection(
  { api }: Account,
  fleet: Fleet,
  { nok = [] as string[], submittedAt = new Date().toISOString() } = {},
) {
  const media: { id: string; kind: 'photo' | 'signature'; sha256: string }[] = [];
  const file = (kind: 'photo' | 'signature') => media[media.push({ id: randomUUID(), kind, sha256 }) - 1]!.id;
  const answers = fleet.template.sections
    .flatMap(({ points }) => points)
    .map(({ id }) =>
      nok.includes(id)
        ? { pointId: id, value: 'nok', comment: 'Worn through', photoIds: [file('photo')] }
        : { pointId: id, value: 'ok' },
    );
  const receipt = await api.inspections.submit({
    body: {
      id: randomUUID(),
      branchId: fleet.depot.branchId,
      depotId: fleet.depot.id,
      vehicleId: fleet.vehicle.id,
      carrierId: fleet.carrier.id,
      driverId: fleet.driver.id,
      templateId: fleet.template.id,
      templateVersion: fleet.template.version,
      startedAt: submittedAt,
      submittedAt,
      inspectorSig: file('signature'),
      driverSig: file('signature'),
      answers,
      media,
    },
  });
  await Promise.all(
    media.map(({ id }) =>
      api.inspections.uploadPhoto({
        fields: { id, inspectionId: receipt.id },
        files: { original: new Blob([image]) },
      }),
    ),
  );
  return receipt;
}
