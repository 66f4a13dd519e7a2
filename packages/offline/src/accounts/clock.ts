import { CLOCK_TOLERANCE_MS } from '@loadgate/shared';

export const DAY_MS = 86_400_000;
const LONGEST_PAUSE_MS = 30 * DAY_MS;
const LONGEST_SILENCE_MS = 365 * DAY_MS;

/** What both clocks said when the server last answered. */
export interface Contact {
  serverTime: number;
  deviceTime: number;
}

/** The best guess at the true time, and never earlier than the last contact. */
export function trustedTime(deviceNow: number, contact: Contact | null): number {
  if (!contact) return deviceNow;
  // The device's clock may be as wrong as it was then, or may have been put right since.
  const corrected = contact.serverTime + (deviceNow - contact.deviceTime);
  // A small error is soon overtaken by time spent offline, so that alone does not show that the clock was corrected.
  const slowBy = contact.serverTime - contact.deviceTime;
  if (slowBy > 0 && slowBy < LONGEST_PAUSE_MS) return Math.max(corrected, contact.serverTime);
  const possible = [deviceNow, corrected].filter((time) => time >= contact.serverTime);
  return possible.length > 0 ? Math.min(...possible) : contact.serverTime;
}

export function isClockWrong(deviceNow: number, contact: Contact | null): boolean {
  if (!contact) return false;
  return (
    Math.abs(deviceNow - trustedTime(deviceNow, contact)) > CLOCK_TOLERANCE_MS ||
    deviceNow - contact.serverTime > LONGEST_SILENCE_MS
  );
}
