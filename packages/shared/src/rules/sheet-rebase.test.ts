import { expect, test } from 'vitest';
import { sheetContentSchema } from '../types/sheet.types';
import { rebaseSheet } from './sheet-rebase';

const base = sheetContentSchema.parse({
  title: { en: 'Tyres' },
  body: { en: 'Look', fr: 'Voir' },
  tags: ['wheels'],
});

test('edits of different parts, or of different languages, are joined', () => {
  const mine = { ...base, title: { en: 'Tyres', ar: 'الإطارات' }, body: { en: 'Look closely', fr: 'Voir' } };
  const theirs = {
    ...base,
    title: { en: 'Tyres', fr: 'Pneus' },
    body: { en: 'Look' },
    tags: [],
    mediaPaths: ['a.pdf'],
  };
  expect(rebaseSheet({ base, mine, theirs })).toEqual({
    content: {
      ...theirs,
      title: { en: 'Tyres', fr: 'Pneus', ar: 'الإطارات' },
      body: { en: 'Look closely', fr: '' },
    },
    clashes: [],
  });
});

test('a part that both changed, each in their own way, is named and stays mine', () => {
  const mine = { ...base, title: { en: 'Tread' }, regulation: 'R54' };
  const theirs = { ...base, title: { en: 'Wheels' }, regulation: 'R54' };
  expect(rebaseSheet({ base, mine, theirs })).toEqual({ content: mine, clashes: ['title'] });
});
