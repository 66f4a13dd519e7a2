import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplePoint } from '../../testing/samples';
import {
  contentWith,
  editedTemplate,
  sampleSection,
  THREE_SECTIONS,
} from '../../testing/template-arbitraries';
import { readerFor } from '../../wording/inspection-wording';
import { localize } from '../text';
import { copyOfSection, stepPoint, withUniqueIds } from './editing';
import { pointsById } from './outline';
import { readPastedLines } from './pasted-lines';
import { readTemplateFile, writeTemplateFile } from './template-file';
import { changeTemplateText, currentTemplateText, lacksTranslation, templateTexts } from './translations';

const reader = readerFor('en');

test('a point steps over the edge of its section, and stops at the ends of the template', () => {
  const idsAfter = (id: string, step: -1 | 1) =>
    stepPoint(THREE_SECTIONS.sections, id, step).map(({ points }) =>
      points.map((point) => point.id).join(' '),
    );
  expect(idsAfter('a3', 1)).toEqual(['a1 a2', 'a3 b1 b2 b3', 'c1 c2 c3']);
  expect(idsAfter('b1', -1)).toEqual(['a1 a2 a3 b1', 'b2 b3', 'c1 c2 c3']);
  expect(idsAfter('a1', -1)).toEqual(idsAfter('c3', 1));
});

test("a copied section's conditions read its own copies, and still read points outside it", () => {
  const rules = ['inside', 'outside'].map((pointId) => ({ kind: 'verdict', pointId, verdicts: ['nok'] }));
  const { points } = copyOfSection(
    sampleSection('a', [samplePoint('inside'), samplePoint('next', { condition: { match: 'all', rules } })]),
  );
  expect(points[0]?.id).not.toBe('inside');
  expect(points[1]?.condition?.rules).toMatchObject([{ pointId: points[0]?.id }, { pointId: 'outside' }]);
});

test('repeated ids are told apart, and the first keeps its own', () => {
  const twice = sampleSection('a', [samplePoint('x')]);
  const sections = withUniqueIds([twice, twice]);
  expect([sections[0], sections[1]?.id === 'a', pointsById(sections).size]).toEqual([twice, false, 2]);
});

test('pasted lines lose their bullets and numbering, and keep a number that belongs to the label', () => {
  const pasted = readPastedLines(
    '• Horn\r\n\r\n-----\nFreins :\n 2.1) Frein de parc !\n# Tyres\n- [ ] 1.6 mm of tread\nb. 2\tchocks',
    'fr',
  );
  const shown = ({ label, critical }: { label: Record<string, string>; critical: boolean }) =>
    label.fr + (critical ? '*' : '');
  expect(pasted.points.map(shown)).toEqual(['Horn']);
  expect(pasted.sections.map(({ title, points }) => [title.fr, ...points.map(shown)])).toEqual([
    ['Freins', 'Frein de parc*'],
    ['Tyres', '1.6 mm of tread', '2 chocks'],
  ]);
  expect(readPastedLines(`Horn\n${'x'.repeat(1001)}`, 'en').overlongLine).toBe(2);
});

test('a pasted line that starts with # and a number is a point', () => {
  const { sections } = readPastedLines(
    '#Hoses\n#1 hose coupling\n# 2 hose coupling\n## 3 Valves\n# 4. Tank',
    'en',
  );
  expect(sections.map(({ title, points }) => [title.en, ...points.map(({ label }) => label.en)])).toEqual([
    ['Hoses', '#1 hose coupling', '# 2 hose coupling'],
    ['3 Valves'],
    ['4. Tank'],
  ]);
});

test("a French text that is missing, empty or only spaces shows the organisation's, and is listed as a gap", () => {
  const options = [
    { id: 'wet', label: { en: 'Wet', fr: '' } },
    { id: 'dry', label: { en: 'Dry', fr: 'Sec' } },
    'FL',
  ];
  const sections = [
    sampleSection('Hold', [
      samplePoint('load', { type: 'choice', label: { ar: 'حمولة', en: 'Load', fr: '  ' }, options }),
    ]),
  ];
  const gaps = templateTexts(sections).filter(({ text }) => lacksTranslation(text, 'fr'));
  expect(gaps.map(({ text }) => localize(text, ['fr', 'en']))).toEqual(['Hold', 'Load', 'Wet']);

  const filled = gaps.reduce(
    (all, gap) => changeTemplateText(all, gap, { ...gap.text, fr: gap.role }),
    sections,
  );
  expect(gaps.map((gap) => currentTemplateText(filled, gap)?.fr)).toEqual(['title', 'label', 'options']);
});

test('a template comes back from its JSON file unchanged', () => {
  fc.assert(
    fc.property(editedTemplate, (content) => {
      expect(readTemplateFile(writeTemplateFile(content), reader)).toEqual({ content });
    }),
    { seed: 3 },
  );
});

test('a faulty JSON file gets errors that name the point', () => {
  const errorsOf = (...points: object[]) =>
    readTemplateFile(
      JSON.stringify({ ...contentWith([]), sections: [{ ...sampleSection('Cab', []), points }] }),
      reader,
    ).errors;
  expect(errorsOf({ ...samplePoint('Horn'), min: 'low' })).toEqual([
    'Cab › Horn (sections.0.points.0.min): Enter a number, such as 1.6',
  ]);
  expect(errorsOf(samplePoint('Horn'), samplePoint('Horn'))).toEqual([
    expect.stringMatching(/^Cab › Horn: Its id is already used/),
  ]);
  expect(readTemplateFile('{"name": "Cut', reader).errors).toEqual([
    expect.stringContaining('not valid JSON'),
  ]);
  expect(readTemplateFile('[]', reader).errors).toEqual([expect.stringContaining('not a template')]);
});
