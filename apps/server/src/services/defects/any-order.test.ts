import { defectKey, evaluateInspection, observe, openDefectsAfter } from '@loadgate/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sharedTestServer } from '../../testing';
import { setUpDefectGate } from '../../testing/defect-gate';

const server = await sharedTestServer();

const visit = fc.record({
  minute: fc.nat(8),
  tractor: fc.nat(1),
  trailer: fc.nat(2),
  nok: fc.subarray(['tyres', 'lights', 'horn']),
  hornOnly: fc.boolean(),
  about: fc.constantFrom(undefined, undefined, 'vehicle', 'trailer', 'driver', 'load'),
  /** Sent at the same moment as the next one. */
  together: fc.boolean(),
  /** Voided once this many more have been sent. */
  voidedAfter: fc.option(fc.nat(3), { freq: 2 }),
});

const summary = (defects) =>
  defects
    .map((defect) =>
      [defectKey(defect), defect.foundAt, defect.lastSeenAt, defect.finding.critical].join(' '),
    )
    .sort();

it('any order of arrival, with voids, leaves the open defects that the shared rule gives', async () => {
  const org = await server.createOrg();
  const gate = await setUpDefectGate(org);
  const { api } = org.manager;
  let plates = 0;

  const property = fc.asyncProperty(fc.array(visit, { minLength: 4, maxLength: 9 }), async (visits) => {
    const unit = async (type) => (await gate.addUnit(`U-${plates++}`, type)).id;
    const tractors = [await unit('rigid'), await unit('rigid')];
    const trailers = [null, await unit('trailer'), await unit('trailer')];
    const { id: driverId } = await api.drivers.create({
      body: {
        carrierId: gate.carrier.id,
        fullName: `D ${plates}`,
        licenceNo: `L${plates}`,
        licenceExpiry: '2099-12-31',
      },
    });

    const bodies = visits.map(({ minute, tractor, trailer, nok, hornOnly, about }) => {
      const time = gate.timeOf(minute);
      const who = { vehicleId: tractors[tractor], trailerId: trailers[trailer], driverId };
      const { body } = gate.fill({ ...who, nok, startedAt: time, submittedAt: time });
      const answers = body.answers.map((answer) => ({ ...answer, about }));
      return hornOnly ? { ...body, ...gate.hornOnly, answers: answers.slice(2) } : { ...body, answers };
    });
    const voided = new Set();
    const underWay = [];
    for (const [index, body] of bodies.entries()) {
      underWay.push(org.inspector.api.inspections.submit({ body }));
      if (visits[index].together && index < bodies.length - 1) continue;
      await Promise.all(underWay);
      for (const [earlier, { id }] of bodies.entries()) {
        if (earlier + (visits[earlier].voidedAfter ?? Infinity) > index || voided.has(id)) continue;
        await gate.voidReport(id);
        voided.add(id);
      }
    }

    const reports = await Promise.all(
      bodies.filter(({ id }) => !voided.has(id)).map(({ id }) => api.reports.get({ params: { id } })),
    );
    const expected = openDefectsAfter(
      [],
      reports.map((report) => observe({ ...report, ...evaluateInspection(report), at: report.submittedAt })),
    );
    const holders = [...tractors, ...trailers, driverId];
    const stored = (await gate.openDefects()).filter(({ holderId }) => holders.includes(holderId));
    expect(summary(stored)).toEqual(summary(expected));

    // Each open defect has an unfinished action under the report that last saw it, and no repaired one is left open.
    const unfinished = async (inspectionId) =>
      (await api.actions.list({ query: { inspectionId, unfinished: true } })).items;
    for (const { inspectionId, checkId } of stored)
      expect((await unfinished(inspectionId)).map(({ finding }) => finding.checkId)).toContain(checkId);
    for (const { id } of reports)
      for (const { finding } of await unfinished(id))
        if (finding.about !== 'load') expect(stored.map(({ checkId }) => checkId)).toContain(finding.checkId);
  });
  await fc.assert(property, { seed: 16, numRuns: 15 });
});
