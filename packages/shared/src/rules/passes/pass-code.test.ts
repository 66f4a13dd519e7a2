import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleId } from '../../testing/samples';
import { parsePassCode, signatureProblem, signingKeyFrom, signPass, type PassClaims } from './pass-code';
import { passNumberOf, typedPassNumber } from './pass-terms';

const [key, stranger] = [1, 2].map((byte) => signingKeyFrom(new Uint8Array(32).fill(byte)));
const keys = [{ id: key.id, publicKey: key.publicKey, endedAt: null }];
const CLAIMS: PassClaims = {
  inspectionId: sampleId(1),
  branchId: sampleId(2),
  depotId: sampleId(3),
  productId: sampleId(4),
  plate: 'AB-123-CD',
  trailerPlate: 'EF-456-GH',
  issuedAt: '2027-01-06T08:00:00.000Z',
  validUntil: '2027-01-06T12:00:00.000Z',
  repairs: [],
};

function problemWith(code: string) {
  const parsed = parsePassCode(code);
  return parsed ? signatureProblem(parsed, keys) : 'unreadable';
}

test('a code gives back what was signed, with plates in any script', () => {
  const plate = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 });
  const varied = fc.record({
    inspectionId: fc.uuid(),
    productId: fc.option(fc.uuid({ version: 4 })),
    plate,
    trailerPlate: fc.option(plate),
  });
  fc.assert(
    fc.property(varied, (fields) => {
      const code = signPass({ ...CLAIMS, ...fields }, key);
      expect(parsePassCode(code).claims).toEqual({ ...CLAIMS, ...fields });
      expect(problemWith(code)).toBeNull();
    }),
    { seed: 16, numRuns: 25 },
  );
});

test('a usual code is short, and in the compact alphabet of QR codes', () => {
  expect(signPass(CLAIMS, key)).toMatch(/^[A-Z0-9]{200,320}$/);
});

test('no changed, cut or lengthened code is accepted', () => {
  const code = signPass(CLAIMS, key);
  const inserted = fc.string({ unit: fc.constantFrom(...'ABZ27a0 '), maxLength: 2 });
  fc.assert(
    fc.property(fc.nat(code.length), fc.nat(2), inserted, (start, removed, text) => {
      const changed = code.slice(0, start) + text + code.slice(start + removed);
      return changed === code || problemWith(changed) !== null;
    }),
    { seed: 16, numRuns: 300 },
  );
});

test("a stranger's code is not accepted, even under a known key's id", () => {
  expect(problemWith(signPass(CLAIMS, stranger))).toBe('unknownKey');
  expect(problemWith(signPass(CLAIMS, { ...stranger, id: key.id }))).toBe('altered');
});

test('a number is read however it is typed', () => {
  const number = passNumberOf(sampleId(1));
  const arabic = number.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
  for (const typed of [number, number.replace('-', ' '), arabic]) expect(typedPassNumber(typed)).toBe(number);
  expect(typedPassNumber('AB-123-CD')).toBeUndefined();
  expect(passNumberOf(sampleId(2))).not.toBe(number);
});
