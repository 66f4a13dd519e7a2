import Fraction from 'fraction.js';
import type { Instance } from '../../types/answer.types';
import type { Facts } from '../../types/facts.types';
import { concerns } from '../concerns';
import type { Checklist } from '../points/point-rules';
import type { Repeating, Worked } from './calculation.types';
import { exactOf, exactText, readExact, rounded } from './exact';
import { fieldTerm, partsOfTruck } from './formula-fields';
import type { Formula } from './formula.types';
import { type Call, directReferences, isAggregate, repeatingOf, spreadOf } from './passes';
import { readFormula } from './read-formula';
import { combined, failed, firstFailure, type Term, valued, ZERO } from './terms';

interface Pass {
  section: Repeating;
  instance: Instance | undefined;
}

interface Run extends Checklist {
  facts: Facts;
  stepsLeft: number;
}

/** Aggregates inside aggregates multiply the work. */
const MOST_STEPS = 10_000;
/** An aggregate of more terms shows as its result alone. */
const MOST_TERMS_SHOWN = 24;
/** Nobody would read more, and a report keeps to its size. */
const LONGEST_WORKING = 2000;
const LARGEST_RESULT = 10n ** 15n;
const ONE = new Fraction(1n);

/** `counted` asks only whether there is an answer, of whatever type. */
function answerTerm(pointId: string, { section, instance }: Pass, run: Run, counted = false): Term {
  const home = run.homes.get(pointId);
  if (!home) return failed({ reason: 'unreadable' });
  const { label } = home.point;
  const [judged, another] = run
    .judgedOf(pointId)
    .filter((each) => concerns(each.instance, instance, home.section.id === section.id));
  if (!judged) return failed({ reason: 'notAsked', label }, 'wholly');
  if (another) return failed({ reason: 'unreadable' });

  const { verdict, value, problem, calculation } = judged.judgement;
  const { exact, failure } = calculation?.value ?? {};
  if (failure) return failed(failure);
  if (exact) return valued(readExact(exact), true);
  if (verdict === 'na') return failed({ reason: 'notApplicable', label, instance: judged.instance });
  if (problem) return failed({ reason: 'waiting', label, instance: judged.instance });
  if (counted) return valued(ONE, true);
  return typeof value === 'number' ? valued(exactOf(value), true) : failed({ reason: 'unreadable' });
}

/** The passes in which one of the argument's points is asked. With fields alone, every compartment or unit. */
function passesOf(argument: Formula, spread: Repeating, run: Run): Instance[] | Term {
  const kind = spread.repeat?.kind;
  const pointIds = directReferences(argument).flatMap((reference) =>
    reference.kind === 'point' && repeatingOf(reference, run.homes)?.repeat?.kind === kind
      ? reference.pointId
      : [],
  );
  if (pointIds.length === 0) return partsOfTruck(kind === 'unit' ? 'unit' : 'compartment', run.facts);
  const instances = pointIds.flatMap((pointId) =>
    run.judgedOf(pointId).flatMap((each) => each.instance ?? []),
  );
  return [...new Map(instances.map((instance) => [instance.key, instance])).values()];
}

function termsOf(call: Call, pass: Pass, run: Run): Term[] {
  const termAt = (argument: Formula, at: Pass) =>
    call.name === 'count' && argument.kind === 'point'
      ? answerTerm(argument.pointId, at, run, true)
      : termOf(argument, at, run);

  return call.args.flatMap((argument) => {
    const section = spreadOf(call, argument, pass.section, run.homes);
    if (!section) return termAt(argument, pass);
    const instances = passesOf(argument, section, run);
    if (!Array.isArray(instances)) return instances;
    run.stepsLeft -= instances.length;
    // In a section about one unit, the axles and compartments are that unit's.
    const unit = pass.instance?.kind === 'unit' && section.repeat?.kind !== 'unit' && pass.instance.unit;
    return instances
      .filter((instance) => !unit || !instance.unit || instance.unit === unit)
      .map((instance) => termAt(argument, { section, instance }));
  });
}

const callWorking = (name: string, terms: readonly Term[]) =>
  `${name}(${terms.map(({ working }) => working).join('; ')})`;

function aggregateTerm(call: Call, pass: Pass, run: Run): Term {
  const all = termsOf(call, pass, run);
  const terms = all.filter(({ absent }) => absent !== 'wholly');
  if (terms.length === 0) {
    if (call.name === 'sum' || call.name === 'count') return valued(ZERO);
    return all[0] ?? failed(nothingAsked(call, run), 'wholly');
  }

  let result: Term;
  const failure = firstFailure(terms);
  if (call.name === 'sum') result = terms.reduce((total, term) => combined(total, '+', term));
  else if (failure) result = failed(failure);
  else if (call.name === 'count') result = valued(exactOf(terms.length), true);
  else {
    const wanted = call.name === 'min' ? -1 : 1;
    const best = terms.reduce((a, b) => (b.value?.compare(a.value ?? ZERO) === wanted ? b : a));
    const answered = terms.some((term) => term.answered);
    result = { value: best.value, answered, working: callWorking(call.name, terms) };
  }
  if (terms.length <= MOST_TERMS_SHOWN) return result;
  return result.value ? valued(result.value, result.answered) : { ...result, working: '?' };
}

function nothingAsked({ args }: Call, { homes }: Run) {
  const [pointId = ''] = args
    .flatMap(directReferences)
    .flatMap((each) => ('pointId' in each ? each.pointId : []));
  return { reason: 'notAsked', label: homes.get(pointId)?.point.label ?? {} } as const;
}

function callTerm(call: Call, pass: Pass, run: Run): Term {
  if (isAggregate(call)) return aggregateTerm(call, pass, run);
  const terms = call.args.map((argument) => termOf(argument, pass, run));
  const [first = failed({ reason: 'unreadable' }), decimals] = terms;
  // It skips what is not there, and never what is unknown or NA.
  if (call.name === 'coalesce') return terms.find(({ absent }) => !absent) ?? first;
  const value =
    call.name === 'abs'
      ? first.value?.abs()
      : first.value && rounded(first.value, Number(decimals?.value ?? 0));
  return { ...first, value, working: callWorking(call.name, terms), operator: undefined };
}

function termOf(formula: Formula, pass: Pass, run: Run): Term {
  if (run.stepsLeft-- <= 0) return failed({ reason: 'tooLarge' });
  switch (formula.kind) {
    case 'number':
      return valued(new Fraction(formula.digits));
    case 'point':
      return answerTerm(formula.pointId, pass, run);
    case 'field':
      return fieldTerm(formula, pass.instance, run.facts);
    case 'negate': {
      const term = termOf(formula.operand, pass, run);
      const working = term.operator ? `−(${term.working})` : `−${term.working}`;
      return { ...term, value: term.value?.neg(), working, operator: undefined };
    }
    case 'operation':
      return combined(termOf(formula.left, pass, run), formula.operator, termOf(formula.right, pass, run));
    case 'call':
      return callTerm(formula, pass, run);
  }
}

export type FormulaScope = Partial<Pass> & { facts?: Facts; checklist?: Checklist };

/** Works a formula out exactly, in one pass through its section. Outside an inspection it waits. */
export function calculate(text: string, { section, instance, facts, checklist }: FormulaScope): Worked {
  if (!section || !facts || !checklist) return { failure: { reason: 'waiting', label: {} }, working: '?' };
  const { tree } = readFormula(text);
  if (!tree) return { failure: { reason: 'unreadable' }, working: '?' };
  const run = { ...checklist, facts, stepsLeft: MOST_STEPS };
  const { value, failure, working } = termOf(tree, { section, instance }, run);
  if (run.stepsLeft < 0 || value?.abs().gte(LARGEST_RESULT))
    return { failure: { reason: 'tooLarge' }, working: '?' };
  const shown = working.length > LONGEST_WORKING ? '?' : working;
  return value ? { exact: exactText(value), working: shown } : { failure, working: shown };
}
