import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleId } from '../../testing/samples';
import type { PassKnowledge, PassVisit } from '../../types/pass.types';
import { judgePasses } from './pass-standing';
import { passPeriod } from './pass-terms';

const START = Date.parse('2027-01-06T08:00:00Z');
const at = (minute: number) => new Date(START + minute * 60_000).toISOString();
const NOW = START + 100 * 60_000;
const RUNS = { seed: 16, numRuns: 300 };
const NOTHING: PassKnowledge = {
  visits: [],
  loadings: [],
  blocks: [],
  defects: [],
  keys: [],
  restoredAt: null,
};

/** Each spelling has its own id, as when two offline tablets type a truck in. */
const PLATES = ['AB-1', 'ab 1', 'CD-2', 'EF-3'];
const truckOf = (plate: string) => plate.toUpperCase().replace(/\W/, '');

function visitOf(number: number, plate: string, minute: number, refused = false, driver = number): PassVisit {
  const period = passPeriod({ submittedAt: at(minute) }, undefined);
  return {
    inspectionId: sampleId(number),
    branchId: sampleId(900),
    depotId: sampleId(901),
    productId: null,
    plate,
    trailerPlate: null,
    unitIds: [sampleId(800 + PLATES.indexOf(plate))],
    driverId: sampleId(700 + driver),
    at: at(minute),
    receivedAt: null,
    refused,
    voidedAt: null,
    pass: refused ? null : { ...period, productName: null, orderNumber: null, keyId: 'k', overruled: false },
  };
}

const happening = fc.record({
  kind: fc.constantFrom('cleared', 'cleared', 'cleared', 'refused', 'loaded', 'blocked', 'voided', 'defect'),
  plate: fc.constantFrom(...PLATES),
  minute: fc.nat(100),
  driver: fc.nat(5),
  target: fc.nat(10),
});
const histories = fc.array(happening, { maxLength: 12, size: 'max' });

function knowledgeOf(history): PassKnowledge {
  const known = structuredClone(NOTHING);
  history.forEach(({ kind, plate, minute, driver, target }, index) => {
    const visit = known.visits[target % known.visits.length];
    const holder = { holderId: sampleId(600), plate };
    if (kind === 'cleared' || kind === 'refused')
      known.visits.push(visitOf(index, plate, minute, kind === 'refused', driver));
    else if (kind === 'blocked') known.blocks.push({ ...holder, at: at(minute) });
    else if (kind === 'defect')
      known.defects.push({ ...holder, inspectionId: sampleId(index), foundAt: at(minute) });
    else if (visit && kind === 'voided') visit.voidedAt = at(minute);
    else if (visit) known.loadings.push({ ...visit, id: sampleId(index), loadedAt: at(minute) });
  });
  return known;
}

function goodPasses(known: PassKnowledge, now = NOW) {
  const judge = judgePasses(known);
  return known.visits.filter((visit) => judge.problemWith(visit, now) === null);
}
const idsOf = (visits: PassVisit[]) => visits.map(({ inspectionId }) => inspectionId).sort();

test('nothing that is learnt later revives a pass', () => {
  fc.assert(
    fc.property(histories, fc.nat(12), (history, count) => {
      const before = knowledgeOf(history.slice(0, count));
      const ended = idsOf(before.visits).filter((id) => !idsOf(goodPasses(before)).includes(id));
      return !idsOf(goodPasses(knowledgeOf(history))).some((id) => ended.includes(id));
    }),
    RUNS,
  );
});

test('the order of arrival changes no answer', () => {
  fc.assert(
    fc.property(histories, (history) => {
      const known = knowledgeOf(history);
      const reversed = {
        ...known,
        visits: [...known.visits].reverse(),
        loadings: [...known.loadings].reverse(),
      };
      expect(idsOf(goodPasses(reversed))).toEqual(idsOf(goodPasses(known)));
      for (const loading of known.loadings)
        expect(judgePasses(reversed).problemOfLoading(loading)).toBe(
          judgePasses(known).problemOfLoading(loading),
        );
    }),
    RUNS,
  );
});

test('a truck has at most one good pass, and none with a critical defect or after a later refusal', () => {
  let seenGood = 0;
  fc.assert(
    fc.property(histories, (history) => {
      const known = knowledgeOf(history);
      const good = goodPasses(known);
      seenGood += good.length;
      expect(new Set(good.map(({ plate }) => truckOf(plate))).size).toBe(good.length);
      for (const pass of good) {
        const isSameTruck = ({ plate }) => truckOf(plate) === truckOf(pass.plate);
        const refusals = known.visits.filter((visit) => visit.refused && visit.at >= pass.at);
        expect(known.defects.some(isSameTruck)).toBe(false);
        expect(refusals.some((visit) => isSameTruck(visit) || visit.driverId === pass.driverId)).toBe(false);
      }
    }),
    RUNS,
  );
  expect(seenGood).toBeGreaterThan(50);
});

test('a pass is good through its last moment, and not before its time', () => {
  const visit = visitOf(1, 'AB-1', 0);
  const problemAt = (ms: number) =>
    judgePasses({ ...NOTHING, visits: [visit] }).problemWith(visit, START + ms);
  expect([-3_600_000, 0, 240 * 60_000, 240 * 60_000 + 1].map(problemAt)).toEqual([
    'clockWrong',
    null,
    null,
    'expired',
  ]);
});

test('a refusal ends a pass whose tablet was ahead of it', () => {
  const ahead = visitOf(1, 'AB-1', 9);
  const period = passPeriod({ submittedAt: at(9), receivedAt: at(0) }, undefined);
  const visit = { ...ahead, receivedAt: at(0), pass: { ...ahead.pass, ...period } };
  const visits = [visit, visitOf(2, 'ab 1', 2, true)];
  expect(judgePasses({ ...NOTHING, visits }).problemWith(visit, NOW)).toBe('refused');
});
