import { addDays, dayIn } from '@loadgate/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTestSite, submitInspection } from '../testing';
import { DAY_MS, isClockWrong, trustedTime } from './clock';

const NOON = Date.parse('2027-03-10T12:00:00Z');
const YEAR_MS = 365 * DAY_MS;

test('with the clock in 1980, a licence that expired last week counts as expired, and both times are kept', async () => {
  const { tablet, fleet, server, api } = await openTestSite();
  const driver = await api.drivers.update({
    params: { id: fleet.driver.id },
    body: { licenceExpiry: addDays(dayIn('UTC', Date.now()), -7) },
  });
  await tablet.device.master.refresh();
  await tablet.setOnline(false);
  tablet.clockOffset = Date.parse('1980-01-06') - Date.now();
  const device = await tablet.restart();
  expect(device.isClockWrong()).toBe(true);

  const id = await submitInspection(device, { ...fleet, driver });
  expect((await device.outbox.report(id)).findings).toMatchObject([{ kind: 'licence' }]);
  await tablet.setOnline(true);
  const { submittedAt, wrongDeviceTime, result } = server.state.inspections.get(id);
  expect([result, wrongDeviceTime.slice(0, 4)]).toEqual(['passWithRemarks', '1980']);
  expect(Date.parse(submittedAt)).toBeGreaterThan(Date.now() - DAY_MS);
  expect(device.isClockWrong()).toBe(true);
});

test.each([
  ['right', 0, 0, false],
  ['47 years slow', -47 * YEAR_MS, -47 * YEAR_MS, true],
  ['three days slow', -3 * DAY_MS, -3 * DAY_MS, true],
  ['an hour slow', -DAY_MS / 24, -DAY_MS / 24, true],
  ['three years fast', 3 * YEAR_MS, 3 * YEAR_MS, true],
  ['slow, then put right', -47 * YEAR_MS, 0, false],
  ['fast, then put right', 3 * YEAR_MS, 0, false],
])('a clock that is %s gives the true time a week later', (_, errorThen, errorNow, wrong) => {
  const contact = { serverTime: NOON, deviceTime: NOON + errorThen };
  const truth = NOON + 7 * DAY_MS;
  expect([trustedTime(truth + errorNow, contact), isClockWrong(truth + errorNow, contact)]).toEqual([
    truth,
    wrong,
  ]);
});

test('the time is never earlier than the last contact', () => {
  const time = fc.integer({ min: 0, max: 4e12 });
  fc.assert(
    fc.property(
      time,
      time,
      time,
      (now, serverTime, deviceTime) => trustedTime(now, { serverTime, deviceTime }) >= serverTime,
    ),
    { seed: 1 },
  );
});
