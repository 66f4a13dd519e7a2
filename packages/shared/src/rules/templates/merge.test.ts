import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentWith, editedTemplate, THREE_SECTIONS as base } from '../../testing/template-arbitraries';
import type { Point, Section, TemplateContent } from '../../types/template.types';
import { joinEdits, type Choices } from '../joining/join-edits';
import { diffTemplates } from './differences';
import { changePoint, findPoint, placePoint, removeSection, stepSection } from './editing';
import { templateRule } from './merge';
import { pointsById, templatePoints } from './outline';

const RUNS = { seed: 3, numRuns: 500 };
const changed = (id: string, patch: Partial<Point>) => contentWith(changePoint(base.sections, id, patch));
const join = (mine: TemplateContent, theirs: TemplateContent, choices?: Choices) =>
  joinEdits(templateRule, { base, mine, theirs }, choices);
const changesTo = (sections: Section[]) =>
  diffTemplates(base, contentWith(sections)).map(({ kind, section, point, fields, moved }) =>
    [moved ? 'moved' : kind, (point ?? section)?.id, ...fields].join(' '),
  );

test('the differences name what moved, and not what it moved past', () => {
  expect(changesTo(placePoint(base.sections, 'a1', 'a', 2))).toEqual(['moved a1']);
  expect(changesTo(placePoint(base.sections, 'a1', 'c', 0))).toEqual(['moved a1']);
  expect(changesTo(stepSection(stepSection(base.sections, 'c', -1), 'c', -1))).toEqual(['moved c']);
  expect(changesTo(removeSection(base.sections, 'b'))).toEqual([
    'removed b',
    'removed b1',
    'removed b2',
    'removed b3',
  ]);
});

test('a limit of zero is a change, and a default written out is not', () => {
  expect(changesTo(changed('a1', { min: 0, naAllowed: false }).sections)).toEqual([
    'changed a1 naAllowed min',
  ]);
  expect(
    changesTo(changed('a1', { min: null, naAllowed: true, hint: {}, multiple: false }).sections),
  ).toEqual([]);
});

test('there are differences exactly when the templates differ', () => {
  fc.assert(
    fc.property(editedTemplate, (edited) => {
      expect(diffTemplates(base, edited).length === 0).toBe(JSON.stringify(base) === JSON.stringify(edited));
    }),
    RUNS,
  );
});

test('two translators of one label do not clash; two authors do, and the choice is kept', () => {
  const french = changed('a1', { label: { en: 'a1', fr: 'Pneus' } });
  const { joined, clashes: none } = join(french, changed('a1', { label: { en: 'Tyres' } }));
  expect([none, findPoint(joined.sections, 'a1')?.label]).toEqual([[], { en: 'Tyres', fr: 'Pneus' }]);

  const [mine, theirs] = [changed('a1', { min: 1, unit: 'mm' }), changed('a1', { min: 2, critical: true })];
  const { clashes } = join(mine, theirs);
  expect(clashes).toMatchObject([{ path: ['points', 'a1', 'min'], mine: 1, theirs: 2 }]);
  const { joined: merged } = join(mine, theirs, { [clashes[0]!.key]: 'theirs' });
  expect(findPoint(merged.sections, 'a1')).toMatchObject({ min: 2, unit: 'mm', critical: true });
});

test('a point that one edited stays, in its section, when the other deleted the section', () => {
  const { joined: merged } = join(
    contentWith(removeSection(base.sections, 'b')),
    changed('b2', { critical: true }),
  );
  expect(merged.sections[1]).toMatchObject({ id: 'b', points: [{ id: 'b2', critical: true }] });
});

test('a point moved to another section keeps the other’s edit, even if they deleted that section', () => {
  const moved = contentWith(placePoint(base.sections, 'a1', 'c', 0));
  const edited = contentWith(removeSection(changed('a1', { about: 'driver' }).sections, 'c'));
  for (const { joined, clashes } of [join(moved, edited), join(edited, moved)]) {
    expect(clashes).toEqual([]);
    expect(joined.sections[2]).toMatchObject({ id: 'c', points: [{ id: 'a1', about: 'driver' }] });
  }
});

test('the answer that a point is a check of its own survives a colleague’s save', () => {
  const [own, other] = [changed('a1', { sameAs: { checkId: null } }), changed('a1', { critical: true })];
  for (const { joined } of [join(own, other), join(other, own)])
    expect(findPoint(joined.sections, 'a1')).toMatchObject({ sameAs: { checkId: null }, critical: true });
});

test('a number and a formula for the same limit clash, and only the chosen one stays', () => {
  const [mine, theirs] = [changed('a1', { min: 1, max: 8 }), changed('a1', { maxFormula: '2 * 5' })];
  expect(join(mine, theirs).clashes).toMatchObject([{ path: ['points', 'a1', 'max'] }]);
  const pointIf = (side: 'mine' | 'theirs') =>
    findPoint(join(mine, theirs, { 'points|a1|max': side }).joined.sections, 'a1');
  expect(pointIf('mine')).toEqual(findPoint(mine.sections, 'a1'));
  expect(pointIf('theirs')).toEqual({ ...findPoint(theirs.sections, 'a1'), min: 1 });
});

test('two people who each narrow a template’s loads do not offer it for every load', () => {
  const limited: TemplateContent = { ...base, hazardClasses: ['3'], productIds: ['diesel'] };
  const [mine, theirs] = [
    { ...limited, hazardClasses: [] },
    { ...limited, productIds: [] },
  ];
  expect(joinEdits(templateRule, { base: limited, mine, theirs })).toMatchObject({
    joined: mine,
    clashes: [{ path: ['hazardClasses'] }],
  });
});

test('merging with someone who did nothing, or the same, changes nothing', () => {
  fc.assert(
    fc.property(editedTemplate, (edited) => {
      for (const [mine, theirs] of [
        [edited, base],
        [base, edited],
        [edited, edited],
      ] as const)
        expect(join(mine, theirs)).toEqual({ joined: edited, clashes: [] });
    }),
    RUNS,
  );
});

test("a merge loses nobody's point or wording without a clash, and repeats no point", () => {
  const before = pointsById(base.sections);
  fc.assert(
    fc.property(editedTemplate, editedTemplate, (mine: TemplateContent, theirs: TemplateContent) => {
      const { joined: merged, clashes } = join(mine, theirs);
      const after = pointsById(merged.sections);
      expect(after.size).toBe(templatePoints(merged.sections).length);
      for (const { id, label, critical } of [mine, theirs].flatMap(({ sections }) =>
        templatePoints(sections),
      )) {
        if (findPoint(mine.sections, id) && findPoint(theirs.sections, id)) expect(after.has(id)).toBe(true);
        if (critical) expect(after.get(id)?.critical).toBe(true);
        if (clashes.some(({ path }) => path[1] === id)) continue;
        for (const [language, wording] of Object.entries(label))
          if (wording !== before.get(id)?.label[language])
            expect(after.get(id)?.label[language]).toBe(wording);
      }
    }),
    RUNS,
  );
});
