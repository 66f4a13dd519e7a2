import { randomUUID } from 'node:crypto';
import { carriedAnswers } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { setUpGate, sharedTestServer, uploadFiles, type TestServer } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

const at = (minutesAgo: number) => {
  const time = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return { startedAt: time, submittedAt: time };
};

/** A first inspection with faulty lights, and a second that carries the tyres (critical) and the horn from it. */
async function inspectedOnce(minutesAgo = 60) {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.manager;
  const first = await gate.submit({ nok: ['lights'], ...at(minutesAgo) });
  const report = await api.reports.get({ params: first });
  const carried = carriedAnswers(report, Date.parse(report.submittedAt));
  const answers = carried.map((answer) => ({ ...answer, value: 'ok' }));
  async function again(overrides = {}) {
    const sent = await gate.submit({ answers, ...overrides });
    return { sent, ...(await api.reports.get({ params: sent })) };
  }
  const citing = (changes) =>
    answers.map((answer) => ({
      ...answer,
      carriedFrom: answer.carriedFrom && { ...answer.carriedFrom, ...changes },
    }));
  return { org, gate, api, first, answers, again, citing };
}

test('carried answers clear the truck, and the report and its PDF say when and by whom they were given', async () => {
  const { org, api, first, again } = await inspectedOnce();
  const { sent, result, answers } = await again();
  const carriedFrom = { inspectionId: first.id, answeredAt: first.body.startedAt };
  expect(result).toBe('pass');
  expect(answers).toMatchObject([{ carriedFrom }, { pointId: 'lights' }, { carriedFrom }]);

  await uploadFiles(org.inspector, sent);
  const { text } = await pdfContents((await api.reports.pdf({ params: sent })).bytes);
  expect(text).toContain('Answers carried over from an earlier inspection: 2');
  expect(text.match(/Carried over ·/g)).toHaveLength(2);

  await api.reports.void({ params: first, body: { reason: 'Wrong truck' } });
  expect((await api.reports.get({ params: sent })).voidedSourceIds).toEqual([first.id]);
});

const FAILURES = {
  'an unknown source': [
    'does not have',
    ({ citing }) => ({ answers: citing({ inspectionId: randomUUID() }) }),
  ],
  "another organisation's report": [
    'does not have',
    async () => ({ answers: (await inspectedOnce()).answers }),
  ],
  "another branch's report": [
    'does not have',
    async ({ org, gate, citing }) => {
      const { id: branchId } = await org.admin.api.branches.create({ body: { name: 'South' } });
      const depot = await org.admin.api.depots.create({ body: { branchId, name: 'South' } });
      const { id, body } = await gate.submit({ branchId, depotId: depot.id, ...at(5) }, org.admin);
      return { answers: citing({ inspectionId: id, answeredAt: body.startedAt }) };
    },
  ],
  'a voided source': [
    'voided',
    async ({ api, first }) =>
      void (await api.reports.void({ params: first, body: { reason: 'Wrong truck' } })),
  ],
  'another product': [
    'another truck',
    async ({ api }) => ({ productId: (await api.products.create({ body: { name: 'Petrol' } })).id }),
  ],
  'another truck': [
    'another truck',
    async ({ api, gate }) => ({
      vehicleId: (
        await api.vehicles.create({ body: { carrierId: gate.carrier.id, plate: 'ZZ-9', type: 'rigid' } })
      ).id,
    }),
  ],
  'another value': [
    'does not hold',
    ({ answers }) => ({ answers: answers.map((one) => ({ ...one, value: 'na' })) }),
  ],
  'a later time than the true one': [
    'does not hold',
    ({ citing }) => ({ answers: citing({ answeredAt: at(1).startedAt }) }),
  ],
  'a point that has changed since': [
    'does not hold',
    async ({ api, gate: { template } }) => {
      const [section] = template.sections;
      const points = section.points.map((point) => ({ ...point, hint: { en: 'Look closer' } }));
      await api.templates.update({ params: template, body: { sections: [{ ...section, points }] } });
      return { templateVersion: (await api.templates.publish({ params: template })).version };
    },
  ],
  'a later NOK': [
    'later inspection',
    async ({ gate }) => void (await gate.submit({ nok: ['tyres'], ...at(30) })),
  ],
  'an answer of five hours ago': ['too old', () => ({}), 300],
};

test.each(Object.entries(FAILURES))(
  '%s is accepted, and refuses the truck',
  async (_, [why, arrange, minutesAgo]) => {
    const visit = await inspectedOnce(minutesAgo);
    const { result, findings } = await visit.again(await arrange(visit));
    expect(result).toBe('fail');
    expect(findings).toContainEqual(
      expect.objectContaining({
        pointId: 'tyres',
        critical: true,
        foundOnReceipt: true,
        comment: expect.stringContaining(why),
      }),
    );
  },
);

test('lesser answers that lapse make one remark, which is not in the top 10', async () => {
  const { api, again, citing } = await inspectedOnce();
  const [, ...lesser] = citing({ inspectionId: randomUUID() });
  const report = await again({ answers: [{ pointId: 'tyres', value: 'ok' }, ...lesser] });
  expect(report).toMatchObject({ result: 'passWithRemarks', findings: [{ pointId: '@carried' }] });
  expect((await api.kpis.get()).topNonConformities).toMatchObject([{ pointId: 'lights', count: 1 }]);
});

test('a carried OK closes no defect, even one that arrives after it', async () => {
  const { org, api, gate, again } = await inspectedOnce();
  expect((await again()).result).toBe('pass');
  await gate.submit({ nok: ['tyres'], ...at(30) });
  const { items } = await api.sync.defects({ query: { branchId: org.branchId } });
  expect(items.flatMap(({ defects }) => defects)).toMatchObject([{ finding: { pointId: 'tyres' } }]);
  expect(await api.passes.clearance({ query: { plate: gate.vehicle.plate } })).toMatchObject({
    cleared: false,
  });
});

test('a later NOK that was voided contradicts nothing', async () => {
  const { api, gate, again } = await inspectedOnce();
  await api.reports.void({
    params: await gate.submit({ nok: ['tyres'], ...at(30) }),
    body: { reason: 'Wrong truck' },
  });
  expect((await again()).result).toBe('pass');
});

// It is the same to the pass whether the voiding lands before, during or after the check of its answers.
test('an inspection that carries answers from a voided report has no good pass, even if they are lesser ones', async () => {
  const { gate, api, first, answers, again } = await inspectedOnce();
  await api.reports.void({ params: first, body: { reason: 'Wrong truck' } });
  const { result } = await again({ answers: [{ pointId: 'tyres', value: 'ok' }, ...answers.slice(1)] });
  expect(result).toBe('passWithRemarks');
  expect((await api.passes.clearance({ query: { plate: gate.vehicle.plate } })).reason).toBe('voided');
});
