import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { evaluateInspection } from '../evaluate';
import { lapsedAnswerFindings } from '../receipt/lapsed-answers';
import { checkTemplate } from '../templates/publishing-checks';
import { carriedAnswers } from './carry-over';
import { dayAnswers } from './day-answers';

const timezone = 'Asia/Dubai';
/** An hour of one day at the branch. Hour 24 is midnight there, and 20:00 in UTC. */
const at = (hour: number) => new Date(Date.parse('2026-05-04T00:00:00+04:00') + hour * 3_600_000);
const daily = (id: string, settings = {}) =>
  samplePoint(id, { critical: true, goodForDay: true, ...settings });
const afterLift = { match: 'all', rules: [{ kind: 'verdict', pointId: 'lift', verdicts: ['ok'] }] };
const points = [
  daily('horn', { about: 'vehicle' }),
  daily('helmet', { about: 'driver' }),
  samplePoint('lift'),
  daily('liftLock', { condition: afterLift }),
];
const template = { id: sampleId(1), version: 1, name: 'Gate', sections: [sampleSection('s', points)] };
const subject = { vehicleId: 'truck', trailerId: null, carrierId: 'c', driverId: 'ali', productId: null };

function visit(hour: number, given = [], rest = {}) {
  const answers = points.map(
    ({ id }) => given.find(({ pointId, value }) => pointId === id && value) ?? sampleAnswer(id, 'ok'),
  );
  const input = { template, facts: sampleFacts(), evaluatedOn: '2026-05-04', answers, ...rest };
  const time = at(hour).toISOString();
  const times = { startedAt: time, submittedAt: time, effectiveAt: at(hour), timezone };
  const heading = { id: sampleId(hour), inspectorName: 'Sam' };
  return { ...subject, ...input, ...times, ...heading, ...evaluateInspection(input) };
}
const offered = (reports, hour: number, changes = {}) =>
  dayAnswers(reports, { ...subject, template, ...changes }, at(hour).getTime());
const carried = (answers) => answers.flatMap(({ pointId, carriedFrom }) => (carriedFrom ? pointId : []));

test('only marked points carry, to the end of the branch’s day, unless they depend on a point that is asked', () => {
  expect(carried(offered([visit(1)], 23))).toEqual(['horn', 'helmet']);
  expect(offered([visit(23)], 25)).toEqual([]);
});

test.each([
  ['another driver', { driverId: 'omar' }, ['horn']],
  ['another truck', { vehicleId: 'other' }, []],
  ['another trailer', { trailerId: 'other' }, []],
  ['another template', { template: { ...template, id: sampleId(2) } }, []],
])('with %s, what no longer speaks of this visit is asked', (_, changes, expected) => {
  expect(carried(offered([visit(6)], 15, changes))).toEqual(expected);
});

test('a point is asked when it depends on one that another driver has to answer', () => {
  const condition = { match: 'all', rules: [{ ...afterLift.rules[0], pointId: 'helmet' }] };
  const [horn, helmet] = points;
  const dependent = { ...template, sections: [sampleSection('s', [helmet, { ...horn, condition }])] };
  const first = visit(6, [], { template: dependent });
  expect(offered([first], 15, { template: dependent, driverId: 'omar' })).toEqual([]);
});

test('the latest visit decides, a voided one does not count, and an OK keeps its first source', () => {
  for (const value of ['nok', 'na'])
    expect(carried(offered([visit(9, [sampleAnswer('horn', value)]), visit(6)], 15))).toEqual(['helmet']);
  expect(offered([visit(6, [], { voided: {} })], 15)).toEqual([]);
  const second = visit(12, offered([visit(6)], 12));
  expect(offered([second], 18)[0].carriedFrom?.inspectionId).toBe(sampleId(6));
});

test('inspecting again after four hours still carries what is good for the day', () => {
  expect(carried(carriedAnswers(visit(6), at(15).getTime()))).toEqual(['horn', 'helmet']);
});

test('the server accepts an OK all day, but not the day after, nor an NA', () => {
  function lapses(source, hour: number, answers) {
    const later = visit(hour, answers);
    const records = { subject, template, sources: [source], faults: [] };
    return lapsedAnswerFindings(later.groups, records, later).map(({ pointId }) => pointId);
  }
  const [horn] = offered([visit(1)], 2);
  expect(lapses(visit(1), 23, [horn])).toEqual([]);
  expect(lapses(visit(1), 25, [horn])).toEqual(['horn']);
  expect(lapses(visit(1, [sampleAnswer('horn', 'na')]), 9, [{ ...horn, value: 'na' }])).toEqual(['horn']);
});

test.each([
  [{ about: 'load' }, undefined, 'loadForDay'],
  [{}, { kind: 'compartment' }, 'loadForDay'],
  [{ type: 'scan' }, undefined, 'typeNotForDay'],
  [{ type: 'signature' }, undefined, 'typeNotForDay'],
  [{ type: 'photo' }, undefined, 'typeNotForDay'],
  [{ type: 'calculated', formula: '1' }, undefined, 'typeNotForDay'],
  [{ photoRequired: true }, undefined, 'typeNotForDay'],
])('publishing refuses it on %j in the repeat %j', (settings, repeat, kind) => {
  const section = sampleSection('s', [daily('p', { ...settings, critical: false })], { repeat });
  expect(checkTemplate([section])).toMatchObject([{ kind, blocking: true }]);
});
