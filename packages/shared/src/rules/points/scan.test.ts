import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { codeFaultTexts } from '../../wording/code-wording';
import { readerFor } from '../../wording/inspection-wording';
import { judgeValue } from '../answers';
import { exampleCode } from '../code-patterns';
import { scopeOf } from '../defects/defect-scope';
import { evaluateInspection } from '../evaluate';
import { checkTemplate } from '../templates/publishing-checks';

const scan = (settings = {}) => samplePoint('seal', { type: 'scan', critical: true, ...settings });
const judge = (pattern, value) => judgeValue(scan({ pattern }), value, '2027-01-06');

test.each([
  ['AA-999999', 'KT-204817', 'ok', 'KT-204817'],
  ['aa-999999', ' kt–٢٠٤٨۱۷\u200f\n', 'ok', 'KT-204817'],
  ['AA-999999', 'ＫＴ－２０４８１７', 'ok', 'KT-204817'],
  ['AA-999999', 'KT-20481', 'nok', 'KT-20481'],
  ['AA-999999', 'KT-2048170', 'nok', 'KT-2048170'],
  ['AA-999999', 'KT-2O4817', 'nok', 'KT-2O4817'],
  ['AA-999999', 'KT204817', 'nok', 'KT204817'],
  ['SL.**', 'sl.x1', 'ok', 'SL.X1'],
  ['SL.**', 'SLXX1', 'nok', 'SLXX1'],
  ['\\A\\99', 'A97', 'ok', 'A97'],
  ['\\A\\99', 'B97', 'nok', 'B97'],
  ['999', 123, 'ok', '123'],
  [undefined, 'https://seals.example/aB3', 'ok', 'https://seals.example/aB3'],
  [undefined, 'na ', 'ok', 'NA'],
  [undefined, 'x'.repeat(2000), null, null],
  [undefined, '\u0000', null, null],
  [undefined, ['KT'], null, null],
])('with the pattern %s, case %# is judged and stored', (pattern, typed, verdict, value) => {
  expect(judge(pattern, typed)).toMatchObject({ verdict, value });
});

test('a pattern accepts its own example, and a stored code is judged as it was when typed', () => {
  const patterns = fc.array(fc.constantFrom('A', '9', '*', '-', 'S', '\\A', '.'), { minLength: 1 });
  const property = fc.property(patterns, fc.string({ unit: 'binary' }), (places, typed) => {
    const pattern = places.join('');
    expect(judge(pattern, exampleCode(pattern)).verdict).toBe('ok');
    for (const each of [pattern, undefined]) {
      const first = judge(each, typed);
      if (first.verdict) expect(judge(each, first.value)).toEqual(first);
    }
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
});

test.each([
  ['^[A-Z]{2}$', 'patternIsExpression'],
  ['\\d\\d9', 'patternIsExpression'],
  ['XX-000', 'emptyPattern'],
  ['99\\', 'emptyPattern'],
])('publishing refuses the pattern %s', (pattern, kind) => {
  expect(checkTemplate([sampleSection('s', [scan({ pattern })])])).toMatchObject([{ kind, blocking: true }]);
});

function sealed(first, second, settings = {}) {
  const sections = [sampleSection('tank', [scan(settings)], { repeat: { kind: 'compartment' } })];
  const answers = [first, second].map((answer, index) =>
    sampleAnswer('seal', null, { instance: `vehicle.${index + 1}`, ...answer }),
  );
  const input = { template: { sections }, facts: sampleFacts(), answers, evaluatedOn: '2027-01-06' };
  return evaluateInspection(input);
}

test('a seal used twice is NOK in any spelling, says where, and leaves the truck no defect', () => {
  const { result, checks } = sealed({ value: 'KT-204817' }, { value: 'kt ٢٠٤٨١٧' });
  expect(result).toBe('fail');
  expect(checks.map(({ problems }) => problems)).toEqual([[], ['commentRequired', 'photoRequired']]);
  expect(codeFaultTexts(checks[1], readerFor('en'))).toEqual(['Used twice: also on seal (Compartment 1)']);
  expect(scopeOf(checks[1], false).holders).toEqual([]);
});

test('NA is no seal, and a label may be allowed to repeat', () => {
  expect(sealed({ value: 'na' }, { value: 'na' }).result).toBe('pass');
  expect(sealed({ value: 'UN1203' }, { value: 'UN1203' }, { codeMayRepeat: true }).result).toBe('pass');
});

test('a seal used twice is put right on the spot only by another', () => {
  const beforeRepair = { value: 'A1', comment: 'Same number', photoIds: [crypto.randomUUID()] };
  const replacedBy = (value) =>
    sealed({ value: 'A1' }, { value, beforeRepair, photoIds: [crypto.randomUUID()] }).result;
  expect([replacedBy('A2'), replacedBy('a1')]).toEqual(['passWithRemarks', 'fail']);
});

test('the answer "nok" is a NOK, and not the name of a seal', () => {
  expect(judgeValue(samplePoint('seal', { type: 'scan' }), 'nok', '2027-01-06').verdict).toBe('nok');
});
