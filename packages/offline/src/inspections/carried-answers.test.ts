import { carriedAnswers, routes } from '@loadgate/shared';
import { apiError, sampleAnswer, sampleImage, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { detailsOf, submitInspection } from '../testing/sample-inspection';
import { openTestSite } from '../testing/test-site';

const points = [
  samplePoint('tyres', { critical: true, about: 'vehicle' }),
  samplePoint('brakes', { critical: true, about: 'vehicle' }),
  samplePoint('helmet', { critical: true, about: 'driver' }),
  samplePoint('papers'),
];

/** A truck that was refused for its tyres, and the draft that inspects it again. */
async function inspectingAgain({ online = true } = {}) {
  const site = await openTestSite({ points });
  const { tablet, fleet } = site;
  await tablet.setOnline(online);
  const refusalId = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const answers = carriedAnswers(await tablet.device.outbox.report(refusalId), tablet.device.now());
  const { id } = tablet.device.drafts.create({ ...detailsOf(fleet), answers });
  await tablet.settle();

  const carried = () =>
    tablet.device.drafts.get(id).answers.flatMap(({ pointId, carriedFrom }) => (carriedFrom ? pointId : []));
  async function submit() {
    const { drafts, outbox } = tablet.device;
    const photoIds = [await drafts.addMedia(id, 'photo', sampleImage('new tyre'))];
    const inspectorSig = await drafts.addMedia(id, 'signature', sampleImage('inspector'));
    const driverSig = await drafts.addMedia(id, 'signature', sampleImage('driver'));
    drafts.update(id, (draft) => ({
      answers: [sampleAnswer('tyres', 'ok', { photoIds }), ...draft.answers.slice(1)],
      inspectorSig,
      driverSig,
    }));
    return (await outbox.submit(id)).blockers.map(({ check }) => check?.key);
  }
  return { ...site, id, refusalId, carried, submit };
}

test('offline, carried answers survive a restart and clear the truck; their source is sent first', async () => {
  const { server, api, tablet, id, refusalId, carried, submit } = await inspectingAgain({ online: false });
  await tablet.restart();
  expect(carried()).toEqual(['brakes', 'helmet', 'papers']);
  expect(await submit()).toEqual([]);

  server.fail(apiError(500, 'internal'), { route: routes.inspections.submit, times: 1 });
  await tablet.setOnline(true);
  expect((await api.reports.list()).items).toEqual([]);
  await tablet.runTimers(10_000);
  expect((await api.reports.list()).items).toMatchObject([{ id, result: 'pass' }, { id: refusalId }]);
});

test('another driver keeps only what is known to be about the truck, and another product nothing', async () => {
  const { tablet, id, carried } = await inspectingAgain();
  tablet.device.drafts.update(id, { driverId: crypto.randomUUID() });
  expect(carried()).toEqual(['brakes']);
  tablet.device.drafts.update(id, { productId: crypto.randomUUID() });
  expect(carried()).toEqual([]);
});

test('a newer version of the template asks the points that it changed', async () => {
  const { tablet, fleet, id, carried } = await inspectingAgain();
  const [section] = fleet.template.sections;
  const changed = section.points.map((point) =>
    point.id === 'papers' ? { ...point, critical: true } : point,
  );
  tablet.device.drafts.update(id, {
    template: { ...fleet.template, version: 2, sections: [{ ...section, points: changed }] },
  });
  expect(carried()).toEqual(['brakes', 'helmet']);
});

test('a draft that lies open past four hours cannot be submitted with its carried answers', async () => {
  const { tablet, submit } = await inspectingAgain({ online: false });
  tablet.clockOffset += 4 * 3_600_000 + 1000;
  expect(await submit()).toEqual(['brakes', 'helmet', 'papers']);
});

test('a later NOK on this tablet ends the carried answer that it contradicts', async () => {
  const { tablet, fleet, carried } = await inspectingAgain({ online: false });
  tablet.clockOffset += 60_000;
  const { drafts, outbox } = tablet.device;
  const other = drafts.create(detailsOf(fleet));
  const photoIds = [await drafts.addMedia(other.id, 'photo', sampleImage('brakes'))];
  await tablet.settle();
  drafts.update(other.id, {
    answers: points.map(({ id }) =>
      sampleAnswer(id, ['tyres', 'brakes'].includes(id) ? 'nok' : 'ok', { comment: 'Worn', photoIds }),
    ),
    inspectorSig: await drafts.addMedia(other.id, 'signature', sampleImage('inspector')),
    driverSig: await drafts.addMedia(other.id, 'signature', sampleImage('driver')),
  });
  expect(await outbox.submit(other.id)).toEqual({ blockers: [] });
  await tablet.settle();
  expect(carried()).toEqual(['helmet', 'papers']);
});

test("voiding the source ends its answers, marks the tablet's own copy, and takes it out of the history", async () => {
  const { api, tablet, fleet, refusalId, carried } = await inspectingAgain();
  const lastResult = () => tablet.device.master.history.getState().get(fleet.vehicle.id)?.result;
  await tablet.setOnline(true);
  expect(lastResult()).toBe('fail');

  await api.reports.void({ params: { id: refusalId }, body: { reason: 'Wrong truck' } });
  await tablet.setOnline(true);
  expect(carried()).toEqual([]);
  await tablet.setOnline(false);
  await tablet.restart();
  expect(lastResult()).toBeUndefined();
  expect((await tablet.device.outbox.report(refusalId)).voided).toMatchObject({ reason: 'Wrong truck' });
});
