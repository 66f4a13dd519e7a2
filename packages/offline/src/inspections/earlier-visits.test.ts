import { samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { detailsOf, submitInspection } from '../testing/sample-inspection';
import { openTestSite } from '../testing/test-site';
import { createTestTablet } from '../testing/test-tablet';

const points = [
  samplePoint('horn', { goodForDay: true }),
  samplePoint('lights', { goodForDay: true }),
  samplePoint('hoses'),
];

/** Goes through Step 1, and lists the points that Step 2 does not ask. */
async function nextVisit(tablet, fleet) {
  const { drafts, earlierVisits } = tablet.device;
  const { facts, ...chosen } = detailsOf(fleet);
  const { id } = drafts.create(chosen);
  await tablet.settle();
  drafts.update(id, { facts });
  earlierVisits.carry(id);
  await tablet.settle();
  return drafts.get(id).answers.flatMap(({ pointId, carriedFrom }) => (carriedFrom ? pointId : []));
}

test('offline and after a restart, a later visit carries the OKs that are good for the day', async () => {
  const { tablet, fleet } = await openTestSite({ points });
  await tablet.setOnline(false);
  expect(await nextVisit(tablet, fleet)).toEqual([]);
  await submitInspection(tablet.device, fleet, { nok: 'lights' });
  await tablet.restart();
  expect(await nextVisit(tablet, fleet)).toEqual(['horn']);
});

test('a visit on another tablet counts with a network; without one, its faults keep everything asked', async () => {
  const site = await openTestSite({ points });
  const { tablet, fleet } = site;
  await submitInspection(tablet.device, fleet);
  await tablet.runTimers(60_000);
  const other = createTestTablet(site.server.transport);
  await other.open();
  await other.signIn(site.user);
  await other.runTimers(120_000);
  await submitInspection(other.device, fleet, { nok: 'lights' });
  await other.settle();
  await tablet.runTimers(120_000);
  expect(await nextVisit(tablet, fleet)).toEqual(['horn']);
  await tablet.setOnline(false);
  expect(await nextVisit(tablet, fleet)).toEqual([]);
});
