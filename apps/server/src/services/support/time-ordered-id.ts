import { randomUUID } from 'node:crypto';

/** A version 7 UUID. Ids that rise with time go at the end of their index, not on a cold page of a large one. */
export function timeOrderedId(at: Date) {
  const time = at.getTime().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
