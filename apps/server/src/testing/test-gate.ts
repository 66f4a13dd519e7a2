import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { signingKeyFrom, type submissionSchema } from '@loadgate/shared';
import sharp from 'sharp';
import type { z } from 'zod';
import type { TestOrganisation, TestUser } from './test-organisation';

export type SubmissionBody = z.input<typeof submissionSchema>;
type Point = 'tyres' | 'lights' | 'horn';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const plainImage = (
  format: 'jpeg' | 'png' | 'webp' | 'gif',
  background = 'grey',
  width = 64,
  height = 48,
) =>
  sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();

export interface Filled {
  body: SubmissionBody;
  files: { id: string; original: Buffer; annotated?: Buffer }[];
}

export type FillOptions = Partial<SubmissionBody> & { nok?: Point[] };

const POINTS = [
  { id: 'tyres', label: { en: 'Tyres', fr: 'Pneus' }, type: 'okNokNa', critical: true },
  { id: 'lights', label: { en: 'Lights', fr: 'Feux' }, type: 'okNokNa' },
  { id: 'horn', label: { en: 'Horn' }, type: 'okNokNa' },
] as const;

export const registerTablet = ({ api }: TestUser, branchId: string) =>
  api.tabletKeys.register({
    body: { id: randomUUID(), branchId, publicKey: signingKeyFrom(randomBytes(32)).publicKey },
  });

export async function uploadFiles(sender: TestUser, { body, files }: Filled) {
  for (const { id, original, annotated } of files) {
    await sender.api.inspections.uploadPhoto({
      fields: { id, inspectionId: body.id },
      files: { original: new Blob([original]), annotated: annotated && new Blob([annotated]) },
    });
  }
}

/**
 * All that an inspection needs, made through the API: a depot, a carrier with a vehicle and a driver,
 * and a published template with the points tyres (critical), lights and horn.
 */
export async function setUpGate(
  org: TestOrganisation,
  { branchId = org.branchId, plate = 'AB-123-CD' } = {},
) {
  const { api } = org.admin;
  const carrier = await api.carriers.create({
    body: { name: `Carrier of ${plate}`, alertEmails: ['dispatch@carrier.example'] },
  });
  const carrierId = carrier.id;
  const vehicle = await api.vehicles.create({ body: { carrierId, plate, type: 'rigid' } });
  const driver = await api.drivers.create({
    body: { carrierId, fullName: `Driver of ${plate}`, licenceNo: plate, licenceExpiry: '2099-12-31' },
  });
  const depot = await api.depots.create({ body: { branchId, name: `Depot of ${plate}` } });
  const draft = await api.templates.create({
    body: {
      name: `Checklist of ${plate}`,
      sections: [{ id: 'outside', title: { en: 'Outside' }, points: [...POINTS] }],
    },
  });
  const template = await api.templates.publish({ params: { id: draft.id } });
  const [signature, original, annotated] = await Promise.all([
    plainImage('png', 'white'),
    plainImage('jpeg'),
    plainImage('jpeg', 'red'),
  ]);

  /** A complete inspection, all OK but for `nok`. A NOK on tyres comes with an annotated photo. */
  function fill({ nok = [], ...overrides }: FillOptions = {}): Filled {
    const [inspectorSig, driverSig, photoId] = [randomUUID(), randomUUID(), randomUUID()];
    const files: Filled['files'] = [inspectorSig, driverSig].map((id) => ({ id, original: signature }));
    if (nok.includes('tyres')) files.push({ id: photoId, original, annotated });
    const now = new Date().toISOString();
    const body: SubmissionBody = {
      id: randomUUID(),
      branchId,
      depotId: depot.id,
      vehicleId: vehicle.id,
      carrierId,
      driverId: driver.id,
      templateId: template.id,
      templateVersion: template.version,
      startedAt: now,
      submittedAt: now,
      inspectorSig,
      driverSig,
      answers: POINTS.map(({ id }) =>
        nok.includes(id)
          ? { pointId: id, value: 'nok', comment: `Faulty ${id}`, photoIds: id === 'tyres' ? [photoId] : [] }
          : { pointId: id, value: 'ok' },
      ),
      media: files.map((file) => ({
        id: file.id,
        kind: file.id === photoId ? 'photo' : 'signature',
        sha256: sha256(file.original),
        annotatedSha256: file.annotated && sha256(file.annotated),
      })),
      ...overrides,
    };
    return { body, files };
  }

  /** Sends the record only; `uploadFiles` sends the rest. */
  async function submit(options?: FillOptions, sender = org.inspector) {
    const filled = fill(options);
    return { ...filled, ...(await sender.api.inspections.submit({ body: filled.body })) };
  }

  return { carrier, vehicle, driver, depot, template, fill, submit };
}

export type TestGate = Awaited<ReturnType<typeof setUpGate>>;
