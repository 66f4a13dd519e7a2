import { expect, it } from 'vitest';
import { isPlaceholder, saysNothing } from './placeholders';

it('takes what people and databases write for "none" as no identifier', () => {
  const written = [
    'N/A',
    ' n.a. ',
    '#N/A',
    '0',
    '00-000',
    '0.0',
    '٠٠٠',
    '-',
    '???',
    '',
    'None',
    'NULL',
    'xxx',
  ];
  const translated = ['Néant', 'NON RENSEIGNE', 'sans permis', 'لا يوجد', 'غير معروف', 'بدون'];
  expect([...written, ...translated].filter((text) => !isPlaceholder(text))).toEqual([]);
});

it('leaves real plates and licence numbers alone', () => {
  const real = ['001230', 'NA 1', 'N-1', 'XX-100-XX', 'X0', 'NONE 4U', '7305 سليماني', 'OO'];
  expect(real.filter(isPlaceholder)).toEqual([]);
});

it('keeps zero and a cross as answers in other fields', () => {
  expect(['0', 'x', 'N/A', '—'].map(saysNothing)).toEqual([false, false, true, true]);
});
