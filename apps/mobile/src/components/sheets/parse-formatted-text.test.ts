import fc from 'fast-check';

import { applyFormat } from './editor/apply-format';
import { parseFormattedText } from './parse-formatted-text';

const shownText = (source: string) =>
  parseFormattedText(source)
    .map(({ runs }) => runs.map(({ text }) => text).join(''))
    .join('\n');

test('headings, lists and bold are read, with Windows line ends too', () => {
  const blocks = parseFormattedText(
    '## Check\r\nAt **least** 1 mm\r\nall round\r\n\r\n3. Front\r\n   - inner\r\n4. Rear',
  );
  expect(
    blocks.map(({ heading, depth, marker, runs }) => [
      heading,
      depth,
      marker,
      runs.map(({ text, bold }) => (bold ? `<${text}>` : text)).join(''),
    ]),
  ).toEqual([
    [true, 0, undefined, 'Check'],
    [false, 0, undefined, 'At <least> 1 mm\nall round'],
    [false, 1, '3.', 'Front'],
    [false, 2, '•', 'inner'],
    [false, 1, '4.', 'Rear'],
  ]);
});

test.each([
  '<script>alert(1)</script>',
  '<img src="https://example.invalid/a.png" onerror="x()">',
  '![tyre](https://example.invalid/a.png)',
  '[rules](javascript:alert(1))',
  'depth < 1 mm & width > 25 mm &amp; 2 * 3 * 4',
  '> 7.5 t',
  '2*6 kg or 3*4 kg, code TYRE_FRONT_LEFT',
])('%s is shown as it was typed', (source) => {
  expect(shownText(source)).toBe(source);
});

test('no word is lost, whatever marks surround it', () => {
  const pieces = fc.array(
    fc.constantFrom('word', ' ', '\n', '\n\n', '# ', '- ', '1. ', '**', '*', '_', '  ', '<', '[', '`'),
    { maxLength: 40 },
  );
  fc.assert(
    fc.property(pieces, (parts) => {
      expect(shownText(parts.join('')).split('word')).toHaveLength(parts.join('').split('word').length);
    }),
    { seed: 4 },
  );
});

test('the toolbar formats the selection, and a second press takes the format off', () => {
  const text = 'Check the tread\nfront\nrear';
  expect(applyFormat(text, { start: 12, end: 12 }, 'bold')).toBe('Check the **tread**\nfront\nrear');
  expect(applyFormat('a **b** c', { start: 4, end: 5 }, 'bold')).toBe('a b c');
  expect(applyFormat(text, { start: 0, end: 0 }, 'heading')).toBe('## Check the tread\nfront\nrear');
  expect(applyFormat(text, { start: 17, end: text.length }, 'numbers')).toBe(
    'Check the tread\n1. front\n2. rear',
  );
  expect(applyFormat('1. front\n2. rear', { start: 0, end: 12 }, 'bullets')).toBe('- front\n- rear');
  expect(applyFormat('- front', { start: 3, end: 3 }, 'bullets')).toBe('front');
  expect(applyFormat('', { start: 0, end: 0 }, 'bullets')).toBe('- ');
});
