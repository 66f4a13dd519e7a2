import { isDeepStrictEqual } from 'node:util';
import { RequestError } from './request-error';

/** Whether the stored record has every value that was sent, as it has when a save is retried after a lost reply. */
export const alreadyHas = (stored: object, sent: object) =>
  Object.entries(sent).every(
    ([field, value]) => value === undefined || isDeepStrictEqual(Reflect.get(stored, field), value),
  );

/** Answers a creation whose id is taken: with the record if this is a retry, and otherwise with a conflict. */
export function repeatedCreation<Stored extends object>(stored: Stored, sent: object): Stored {
  if (!alreadyHas(stored, sent)) throw new RequestError(409, 'alreadyExists');
  return stored;
}
