import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { evaluateInspection } from '../evaluate';
import { checklistAnswers } from '../rechecks';
import { withOwnSettingsOnly } from '../templates/editing';
import { checkTemplate } from '../templates/publishing-checks';
import { isUnchecked } from '../turning-away';

const photoIds = [sampleId(1)];
const evaluate = (settings, answers, rest = {}) =>
  evaluateInspection({
    template: { sections: [sampleSection('s', [samplePoint('p', settings)])] },
    facts: sampleFacts(),
    answers,
    evaluatedOn: '2027-01-06',
    inspectorSig: sampleId(8),
    driverSig: sampleId(9),
    ...rest,
  });

test.each([
  [{ type: 'photo' }, null, {}, ['unanswered']],
  [{ type: 'photo' }, 'ok', {}, ['unanswered']],
  [{ type: 'photo' }, null, { photoIds }, []],
  [{ type: 'photo' }, 'na', {}, []],
  [{ type: 'photo', naAllowed: false }, 'na', {}, ['naNotAllowed']],
  [{ photoRequired: true }, 'ok', {}, ['photoNeeded']],
  [{ photoRequired: true }, 'ok', { photoIds }, []],
  [{ photoRequired: true }, 'na', {}, []],
  [{ photoRequired: true }, 'nok', { comment: 'Bent' }, ['photoNeeded']],
  [{ photoRequired: true, critical: true }, 'nok', { comment: 'Bent' }, ['photoRequired']],
  [{ photoRequired: true, type: 'number' }, 4, {}, ['photoNeeded']],
  [{ type: 'instruction', photoRequired: true }, null, {}, []],
])('%j answered %s with %j lacks %j', (settings, value, evidence, reasons) => {
  const { blockers } = evaluate(settings, [sampleAnswer('p', value, evidence)]);
  expect(blockers.map(({ reason }) => reason)).toEqual(reasons);
});

test('a truck is turned away without the photo of an OK, and an instruction is never "not checked"', () => {
  const stopped = { reason: 'driverRefused', note: '' };
  expect(evaluate({ photoRequired: true }, [sampleAnswer('p', 'ok')], { stopped }).blockers).toEqual([]);
  const { checks } = evaluate({ type: 'instruction' }, [], { stopped });
  expect([checks.some(isUnchecked), checklistAnswers(checks)]).toEqual([false, []]);
});

test.each(['photo', 'instruction'])('a %s worded like an open defect leaves it to be rechecked', (type) => {
  const [{ checkId }] = evaluate({}, []).checks;
  const defect = { inspectionId: sampleId(2), pointId: 'p', instance: '', checkId, position: '' };
  const defects = [{ ...defect, label: { en: 'p' }, critical: true, holders: ['vehicle'] }];
  const { blockers } = evaluate({ type }, [sampleAnswer('p', null, { photoIds })], { defects });
  expect(blockers).toMatchObject([{ reason: 'unanswered', check: { recheck: defect } }]);
});

test('an instruction is published without what it kept from another type, and is no checklist on its own', () => {
  const kept = { critical: true, naAllowed: false, photoRequired: true, goodForDay: true };
  const sections = [sampleSection('s', [samplePoint('p', { type: 'instruction', ...kept })])];
  expect(withOwnSettingsOnly(sections)[0].points).toEqual([samplePoint('p', { type: 'instruction' })]);
  expect(checkTemplate(sections)).toMatchObject([{ kind: 'noPoints' }]);
});
