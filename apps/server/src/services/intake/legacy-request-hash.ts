import { createHash } from 'node:crypto';
import type { Submission } from '@loadgate/shared';
import { z } from 'zod';

// The fields that releases 0.1 and 0.2 knew, in their order. Never add one: stored hashes depend on these lists.

/** Keeps the named fields and drops all others. */
const only = (names: string, nested: z.ZodRawShape = {}) =>
  z.object(
    Object.fromEntries(names.split(' ').map((name) => [name, z.optional(nested[name] ?? z.unknown())])),
  );

const documents = z.array(only('typeId name expiresOn warningDays whenExpired whenMissing'));
const unit = only(
  'plate type fleetNumber capacityLitres permittedMassKg axles compartments documents blockedReason provisional',
  { documents },
);
const legacyFacts = only('vehicle trailer carrier driver depot product', {
  vehicle: unit,
  trailer: unit.nullable(),
  carrier: only('name ownFleet phone documents', { documents }),
  driver: only('fullName licenceNo licenceExpiry documents blockedReason provisional', { documents }),
  depot: only('name lat lng'),
  product: only('name unNumber hazardClass').nullable(),
}).optional();
const legacyRecord = only(
  'id branchId depotId vehicleId trailerId carrierId driverId productId templateId templateVersion startedAt ' +
    'submittedAt lat lng comment inspectorSig driverSig answers media result evaluatedOn follows',
  {
    answers: z.array(only('pointId instance value comment photoIds signerName')),
    media: z.array(only('id kind sha256 annotatedSha256')),
    follows: only('kind inspectionId').nullable(),
  },
);

const withSortedKeys = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The hash that those releases stored for this submission. They dropped any field that they did not know. */
export function legacyRequestHash(submission: Submission, authorId: string): string {
  const maps = [authorId, legacyFacts.parse(submission.facts), submission.sheetRevisions];
  return createHash('sha256')
    .update(JSON.stringify(legacyRecord.parse(submission)))
    .update(JSON.stringify(maps, withSortedKeys))
    .digest('hex');
}
