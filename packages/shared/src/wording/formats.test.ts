import { afterEach, expect, test, vi } from 'vitest';
import { dayIn } from '../rules/calendar';
import { formatDay, formatNumber, formatTime } from './formats';

afterEach(() => vi.restoreAllMocks());

test('Arabic keeps Latin digits where the system gives its own, as iOS does', () => {
  for (const name of ['DateTimeFormat', 'NumberFormat']) {
    const Real = Intl[name];
    vi.spyOn(Intl, name).mockImplementation(function (locale, options) {
      return new Real(locale.replace('-nu-latn', '-nu-arab'), options);
    });
  }
  expect(formatNumber(1_234_567.5, 'ar')).toBe('1,234,567.5');
  expect(formatDay('2027-01-06', 'ar')).toBe('6 يناير 2027');
  expect(formatTime('2027-01-06T08:05:00Z', 'ar', 'UTC')).toBe('08:05');
});

test("a time zone that the device's system does not know gives way to the device's own", () => {
  const lateEvening = new Date(2027, 0, 6, 23, 59);
  expect(dayIn('Europe/Not_Yet_Named', lateEvening)).toBe('2027-01-06');
  expect(formatTime(lateEvening.getTime(), 'fr', 'Europe/Not_Yet_Named')).toBe('23:59');
});
