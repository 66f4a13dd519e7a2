import { answerSchema, factsSchema, submissionSchema, vehicleFactsSchema } from '@loadgate/shared';
import { sampleFacts, sampleId } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { isSameRequest, requestHashOf } from './request-hash';

const AUTHOR = sampleId(1);
const documents = [{ typeId: sampleId(2), name: { fr: 'Visite', en: 'Test' }, expiresOn: '2027-05-01' }];
/** Uses every field that release 0.2.0 knew. */
const BODY = {
  ...Object.fromEntries(
    'id branchId depotId vehicleId trailerId carrierId driverId productId templateId inspectorSig driverSig onBehalfOf'
      .split(' ')
      .map((name, index) => [name, sampleId(10 + index)]),
  ),
  templateVersion: 2,
  startedAt: '2027-01-06T08:00:00Z',
  submittedAt: '2027-01-06T08:06:00Z',
  lat: 48.5,
  lng: 2.5,
  comment: 'Seen',
  answers: [
    { pointId: 'tyres', instance: 'trailer.1', value: 'nok', comment: 'Cord', photoIds: [sampleId(3)] },
    { pointId: 'sign', value: sampleId(4), signerName: 'Sam' },
  ],
  media: [{ id: sampleId(3), kind: 'photo', sha256: 'a'.repeat(64), annotatedSha256: 'b'.repeat(64) }],
  result: 'fail',
  evaluatedOn: '2027-01-06',
  facts: sampleFacts({
    vehicle: { documents },
    trailer: { plate: 'TR-1', type: 'trailer', documents },
    carrier: { documents },
    driver: { documents },
    product: { name: 'Diesel', hazardClass: '3' },
  }),
  follows: { kind: 'repeat', inspectionId: sampleId(5) },
  sheetRevisions: { [sampleId(7)]: 1, [sampleId(6)]: 2 },
};

const laterSchema = submissionSchema.extend({
  purpose: z.string().default('loading'),
  answers: z.array(answerSchema.extend({ repaired: z.boolean().default(false) })),
  facts: factsSchema
    .extend({ vehicle: vehicleFactsSchema.extend({ seals: z.array(z.string()).default([]) }) })
    .optional(),
});

function matches(storedHash, body, schema = submissionSchema, authorId = AUTHOR) {
  const submission = schema.parse(body);
  return isSameRequest(storedHash, {
    submission,
    authorId,
    requestHash: requestHashOf(submission, authorId, schema),
  });
}

const STORED = {
  'release 0.2.0': '45b9fe012b41ac85187a879e83a96c0114d7667990014bd0db38a98573289176',
  'the release after it': '2:bf4591b467ceb2b0f7412cb4b164d2d5d4f6776993110925c005719ba80ed2c0',
};

test.each(Object.entries(STORED))(
  'what %s stored matches its resend, also once fields are added',
  (_, hash) => {
    expect(matches(hash, BODY)).toBe(true);
    expect(matches(hash, BODY, laterSchema)).toBe(true);
    expect(matches(hash, laterSchema.parse(BODY), laterSchema)).toBe(true);
    expect(matches(hash, { ...BODY, onBehalfOf: undefined })).toBe(true);
  },
);

test.each(Object.entries(STORED))('what %s stored matches no other content or author', (_, hash) => {
  const [first, second] = BODY.answers;
  for (const change of [
    { comment: '' },
    { lat: null },
    { answers: [{ ...first, value: 'ok' }, second] },
    { facts: { ...BODY.facts, product: null } },
    { facts: { ...BODY.facts, driver: { ...BODY.facts.driver, documents: [] } } },
    { sheetRevisions: {} },
  ])
    expect(matches(hash, { ...BODY, ...change })).toBe(false);
  expect(matches(hash, BODY, submissionSchema, sampleId(99))).toBe(false);
});

test('an added field counts as content once it says something', () => {
  const hash = STORED['the release after it'];
  expect(matches(hash, { ...BODY, purpose: 'unloading' }, laterSchema)).toBe(false);
  expect(matches(hash, { ...BODY, corrections: [{ subject: 'vehicle', was: 'AB-1' }] })).toBe(false);
});
