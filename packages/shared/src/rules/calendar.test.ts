import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { formatDay } from '../wording/formats';
import { addDays, dayIn, daysBetween, effectiveTime, isCalendarDate, isTimeZone } from './calendar';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Bogota', 'Pacific/Tongatapu'])('31 March stays 31 March on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(formatDay('2027-03-31', 'en')).toBe('31 Mar 2027');
  expect(addDays('2027-03-30', 1)).toBe('2027-03-31');
});

test("the day is the branch's", () => {
  expect(dayIn('Pacific/Tongatapu', '2027-03-31T11:00:00Z')).toBe('2027-04-01');
  expect(dayIn('America/Bogota', '2027-04-01T04:59:59Z')).toBe('2027-03-31');
});

test('only named time zones are taken', () => {
  expect(['UTC', 'Europe/Paris', 'Mars/Olympus', '+01:00', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('an impossible device time gives way to the time of receipt', () => {
  const received = new Date('2027-01-06T08:00:00Z');
  const lastMonth = new Date('2026-12-06T08:00:00Z');
  expect(effectiveTime(lastMonth, received)).toBe(lastMonth);
  expect(effectiveTime(new Date('1980-01-06'), received)).toBe(received);
  expect(effectiveTime(new Date('2027-01-07'), received)).toBe(received);
});

test('adding days gives real dates that sort as text', () => {
  fc.assert(
    fc.property(fc.integer({ min: -50_000, max: 50_000 }), (days) => {
      const day = addDays('2027-01-06', days);
      return (
        isCalendarDate(day) && daysBetween('2027-01-06', day) === days && day > '2027-01-06' === days > 0
      );
    }),
    { seed: 3 },
  );
});

test('whatever passes as a date can be shown', () => {
  const nearDates = fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d$/);
  fc.assert(
    fc.property(
      fc.oneof(nearDates, fc.string()),
      (text) => !isCalendarDate(text) || formatDay(text, 'fr') !== '',
    ),
    { seed: 4, numRuns: 2000 },
  );
});
