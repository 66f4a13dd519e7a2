import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sheetContentSchema } from '../types/sheet.types';
import { arrangeSheetFiles, searchSheets, sheetLanguages, untranslatedParts } from './sheets';

const sheet = (fields: object) => sheetContentSchema.parse({ title: { en: 'Sheet' }, ...fields });

test('search ignores case, accents and word order, reads every language, and puts titles first', () => {
  const inBody = sheet({ body: { fr: 'Vérifiez l’extincteur et le rince-œil' } });
  const inTitle = sheet({ title: { fr: 'Extincteur vérifié', ar: 'مِطْفَأة' }, tags: ['Sécurité'] });
  const inCriteria = sheet({ refuseWhen: [{ en: 'Cords show' }], regulation: 'ADR 8.1.4' });
  const search = (query: string) => searchSheets([inBody, inTitle, inCriteria], query);

  expect(search('VERIFI  extincteur')).toEqual([inTitle, inBody]);
  expect(search("l'extincteur oeil")).toEqual([inBody]);
  expect(search('securite مطفأة')).toEqual([inTitle]);
  expect(search('cords 8.1.4')).toEqual([inCriteria]);
  expect(search('cords extincteur')).toEqual([]);
  expect(search(' ')).toHaveLength(3);
});

test('blank translations are gaps, and parts written in no language are not', () => {
  const partly = sheet({
    title: { en: 'Tyres', fr: 'Pneus', ar: ' ' },
    mediaNotes: { 'a.jpg': { caption: { en: 'Worn', fr: '' } }, 'b.jpg': {} },
  });
  expect(sheetLanguages(partly)).toEqual(['en', 'fr']);
  expect(['en', 'fr', 'ar'].map((language) => untranslatedParts(partly, language))).toEqual([
    [],
    ['captions'],
    ['title', 'captions'],
  ]);
});

test('every file is shown once, and an acceptable image stands before a not acceptable one', () => {
  const files = fc.array(
    fc.record({
      extension: fc.constantFrom('jpg', 'pdf'),
      example: fc.constantFrom('acceptable', 'notAcceptable', null),
    }),
  );
  fc.assert(
    fc.property(files, (chosen) => {
      const mediaNotes = Object.fromEntries(
        chosen.map(({ extension, example }, index) => [`f${index}.${extension}`, { example }]),
      );
      const mediaPaths = Object.keys(mediaNotes);
      const { comparisons, images, pdfs } = arrangeSheetFiles(sheet({ mediaPaths, mediaNotes }));
      expect([...comparisons.flat(), ...images, ...pdfs].sort()).toEqual([...mediaPaths].sort());
      for (const pair of comparisons.filter((row) => row.length === 2)) {
        expect(pair.map((path) => mediaNotes[path]?.example)).toEqual(['acceptable', 'notAcceptable']);
      }
    }),
    { seed: 4 },
  );
});
