import type { LoadgateApi } from '../api/routes';
import { samplePoint } from './samples';

export type SampleFleet = Awaited<ReturnType<typeof addSampleFleet>>;

/** All that one inspection needs, made through the API, so it suits the real server as well. */
export async function addSampleFleet(
  api: LoadgateApi,
  branchId: string,
  points = [
    samplePoint('tyres', { label: { en: 'Tyres' }, critical: true }),
    samplePoint('lights', { label: { en: 'Lights' } }),
  ],
) {
  const carrier = await api.carriers.create({ body: { name: 'Sample Haulage' } });
  const carrierId = carrier.id;
  const depot = await api.depots.create({ body: { branchId, name: 'Sample Depot' } });
  const vehicle = await api.vehicles.create({
    body: {
      carrierId,
      plate: 'AB-123-CD',
      type: 'tanker',
      permittedMassKg: 26_000,
      axles: 3,
      compartments: 2,
    },
  });
  const driver = await api.drivers.create({
    body: { carrierId, fullName: 'Sample Driver', licenceNo: '001230', licenceExpiry: '2099-12-31' },
  });
  const { id } = await api.templates.create({
    body: { name: 'Sample Check', sections: [{ id: 'vehicle', title: { en: 'Vehicle' }, points }] },
  });
  const template = await api.templates.publish({ params: { id } });
  return { branchId, carrier, depot, vehicle, driver, template };
}

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A valid PNG whose bytes differ for each `mark`, since decoders ignore what follows the image. */
export function sampleImage(mark: string | number = '', padding = 0) {
  const start = Uint8Array.from(atob(ONE_PIXEL) + mark, (character) => character.charCodeAt(0));
  const bytes = new Uint8Array(start.length + padding);
  bytes.set(start);
  return { bytes, mimeType: 'image/png' };
}
