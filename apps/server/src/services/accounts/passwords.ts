import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The same password may be typed in composed or decomposed letters, depending on the keyboard.
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(canonical(password));

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash as with one, so that timing does not tell which accounts exist. */
export async function isRightPassword(password: string, stored: string | undefined): Promise<boolean> {
  decoy ??= hashPassword(generatePassword());
  const matches = await verify(stored ?? (await decoy), canonical(password));
  return matches && stored !== undefined;
}

// No look-alikes (l and 1, o and 0), since these get typed from a screen into a tablet.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export function generatePassword(): string {
  const group = () => Array.from({ length: 5 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}
