import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32nopad, hex, utf8 } from '@scure/base';
import { z } from 'zod';
import type { PassKey } from '../../types/pass.types';

/** Names the layout. Capitals and digits fit a QR code's compact mode, and any scanner's keyboard layout. */
const PREFIX = 'LG1';
export const MAX_PASS_CODE_LENGTH = 1000;
const [KEY_ID_BYTES, ID_BYTES, SIGNATURE_BYTES] = [8, 16, 64];
const NO_PRODUCT = '00000000-0000-0000-0000-000000000000';

/** What a code says. It names no person, and holds no free text but the plates. */
export interface PassClaims {
  inspectionId: string;
  branchId: string;
  depotId: string;
  productId: string | null;
  plate: string;
  trailerPlate: string | null;
  issuedAt: string;
  validUntil: string;
  /** The `repairTag` of each inspection whose critical defects this one found repaired. */
  repairs: string[];
  /** The `productTag` of each further product. */
  productTags?: string[];
}

export interface SigningKey {
  id: string;
  publicKey: string;
  secretKey: string;
}

/** Follows the key's id and the four ids, as JSON. Times are in milliseconds. */
const tailSchema = z.tuple([
  z.int(),
  z.int(),
  z.string(),
  z.string().nullable(),
  z.array(z.string()),
  z.array(z.string()).optional(),
]);

const shortHash = (bytes: Uint8Array, length: number) => hex.encode(sha256(bytes).subarray(0, length));
export const keyIdOf = (publicKey: string) => shortHash(hex.decode(publicKey), KEY_ID_BYTES);
export const repairTag = (inspectionId: string) => shortHash(utf8.decode(inspectionId), 4);
export const productTag = (productId: string) => shortHash(utf8.decode(productId), 4);
/** Keeps a code short enough to scan. */
const MOST_PRODUCT_TAGS = 12;

/** `seed` is 32 secret random bytes. The first call also builds the tables that make signing quick. */
export function signingKeyFrom(seed: Uint8Array): SigningKey {
  const publicKey = hex.encode(ed25519.getPublicKey(seed));
  return { id: keyIdOf(publicKey), publicKey, secretKey: hex.encode(seed) };
}

export const restoreSigningKey = (secretKey: string) => signingKeyFrom(hex.decode(secretKey));

const idBytes = (id: string) => hex.decode(id.replaceAll('-', ''));
const idText = (bytes: Uint8Array) => hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
/** The prefix is signed too, so that a signature serves no other layout. */
const signedPart = (body: Uint8Array) => concatBytes(utf8.decode(PREFIX), body);

export function signPass(claims: PassClaims & { otherProductIds?: string[] }, key: SigningKey): string {
  const { inspectionId, branchId, depotId, productId, plate, trailerPlate, repairs } = claims;
  const issuedAt = Date.parse(claims.issuedAt);
  const tags = claims.otherProductIds?.slice(0, MOST_PRODUCT_TAGS).map(productTag);
  const tail = [
    issuedAt,
    Date.parse(claims.validUntil) - issuedAt,
    plate,
    trailerPlate,
    repairs,
    ...(tags?.length ? [tags] : []),
  ];
  const body = concatBytes(
    hex.decode(key.id),
    ...[inspectionId, branchId, depotId, productId ?? NO_PRODUCT].map(idBytes),
    utf8.decode(JSON.stringify(tail)),
  );
  const signature = ed25519.sign(signedPart(body), hex.decode(key.secretKey));
  return PREFIX + base32nopad.encode(concatBytes(body, signature));
}

function claimsIn(body: Uint8Array): PassClaims {
  const idAt = (index: number) =>
    idText(body.subarray(KEY_ID_BYTES + index * ID_BYTES).subarray(0, ID_BYTES));
  const tail: unknown = JSON.parse(utf8.encode(body.subarray(KEY_ID_BYTES + 4 * ID_BYTES)));
  const [issuedAt, duration, plate, trailerPlate, repairs, productTags] = tailSchema.parse(tail);
  return {
    inspectionId: idAt(0),
    branchId: idAt(1),
    depotId: idAt(2),
    productId: idAt(3) === NO_PRODUCT ? null : idAt(3),
    plate,
    trailerPlate,
    issuedAt: new Date(issuedAt).toISOString(),
    validUntil: new Date(issuedAt + duration).toISOString(),
    repairs,
    productTags,
  };
}

/** No plate is this long, so such a text is meant as a code. */
export const looksLikePassCode = (text: string) => text.startsWith(PREFIX) && text.length > 100;

export interface ParsedPassCode {
  keyId: string;
  /** Not to be trusted or shown until `signatureProblem` has found none. */
  claims: PassClaims;
  body: Uint8Array;
  signature: Uint8Array;
}

/** Null for any text that does not have the layout of a code. */
export function parsePassCode(code: string): ParsedPassCode | null {
  if (!looksLikePassCode(code) || code.length > MAX_PASS_CODE_LENGTH) return null;
  try {
    const bytes = base32nopad.decode(code.slice(PREFIX.length));
    const body = bytes.subarray(0, -SIGNATURE_BYTES);
    const keyId = hex.encode(body.subarray(0, KEY_ID_BYTES));
    return { keyId, claims: claimsIn(body), body, signature: bytes.subarray(-SIGNATURE_BYTES) };
  } catch {
    return null;
  }
}

export function signatureProblem({ keyId, body, signature }: ParsedPassCode, keys: readonly PassKey[]) {
  const key = keys.find(({ id }) => id === keyId);
  if (!key) return 'unknownKey';
  // The strict rules allow one signature for one text, and no weak keys.
  return ed25519.verify(signature, signedPart(body), hex.decode(key.publicKey), { zip215: false })
    ? null
    : 'altered';
}
