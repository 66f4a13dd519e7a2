import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { errorOf, plainImage, setUpGate, sha256, sharedTestServer, uploadFiles } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';

let org, gate, original;
beforeAll(async () => {
  org = await (await sharedTestServer()).createOrg();
  gate = await setUpGate(org);
  original = await plainImage('jpeg', 'blue');
});

/** The tyres were NOK, and are OK now. */
function repaired(at = gate) {
  const filled = at.fill({ nok: ['tyres'] });
  const id = randomUUID();
  const { pointId, ...beforeRepair } = filled.body.answers[0];
  filled.body.answers[0] = { pointId, value: 'ok', comment: 'Spare fitted', photoIds: [id], beforeRepair };
  filled.body.media.push({ id, kind: 'photo', sha256: sha256(original) });
  filled.files.push({ id, original });
  return filled;
}
const send = ({ body }) => org.inspector.api.inspections.submit({ body });

test('a repair on the spot clears the truck with a remark, counts in the top 10 and leaves nothing open', async () => {
  const { api } = org.admin;
  const filled = repaired();
  const receipt = await send(filled);
  expect(receipt.result).toBe('passWithRemarks');
  expect(receipt.missingMedia).toHaveLength(4);
  await uploadFiles(org.inspector, filled);
  const { text } = await pdfContents((await api.reports.pdf({ params: receipt })).bytes);
  expect(text).toMatch(
    /Remark Tyres Faulty tyres Fixed on the spot.*Spare fitted.*Before the repair.*After the repair/,
  );

  expect((await api.kpis.get({})).topNonConformities).toMatchObject([{ count: 1 }]);
  expect((await api.actions.list()).items).toMatchObject([
    { status: 'done', repair: { comment: 'Spare fitted' } },
  ]);
  const next = await gate.submit({
    answers: ['tyres', 'lights', 'horn'].map((pointId) => ({ pointId, value: 'na' })),
  });
  expect(next.result).toBe('pass');
});

test.each(['first', 'last'])(
  'a defect found again and fixed on the spot stays one action, when its first report arrives %s',
  async (order) => {
    const other = await (await sharedTestServer()).createOrg();
    const otherGate = await setUpGate(other);
    const { api } = other.manager;
    const [found, fixed] = [otherGate.fill({ nok: ['tyres'] }).body, repaired(otherGate).body];
    const anHourAgo = new Date(Date.now() - 3_600_000).toISOString();
    Object.assign(found, { startedAt: anHourAgo, submittedAt: anHourAgo });
    for (const body of order === 'first' ? [found, fixed] : [fixed, found])
      await api.inspections.submit({ body });

    for (const query of [{}, { inspectionId: found.id }, { inspectionId: fixed.id }])
      expect((await api.actions.list({ query })).items).toMatchObject([
        { inspectionId: found.id, status: 'done', repair: { comment: 'Spare fitted' } },
      ]);
  },
);

test.each([
  ['was no NOK', ({ answers }) => (answers[0].beforeRepair.value = 'ok')],
  ['does not pass', ({ answers }) => (answers[0].value = 'na')],
  ['has no photo after', ({ answers }) => (answers[0].photoIds = [])],
  ['cites a photo that is not listed', ({ answers }) => (answers[0].beforeRepair.photoIds = [randomUUID()])],
])('a repair that %s is refused, naming its point', async (_, spoil) => {
  const filled = repaired();
  spoil(filled.body);
  expect(await errorOf(send(filled))).toMatchObject({ status: 422, fields: { tyres: expect.any(String) } });
});
