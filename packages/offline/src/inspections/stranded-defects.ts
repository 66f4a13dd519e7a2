import {
  answerKey,
  beforeRepairOf,
  hasFormulas,
  instancesOf,
  isBlank,
  judgeCondition,
  judgeValue,
  type Answer,
  type Check,
  type Facts,
  type InspectionInput,
  type Instance,
  type Point,
  type Section,
} from '@loadgate/shared';

export type StrandedDefect = Pick<Check, 'key' | 'point' | 'instance' | 'answer'>;

/** An axle, compartment or unit that the facts no longer have, read back from its key. */
function formerInstance({ repeat }: Section, { instance: key }: Answer): Instance | undefined {
  if (!repeat || repeat.kind === 'manual') return undefined;
  const [name, number] = key.split('.');
  const unit = name === 'trailer' ? 'trailer' : 'vehicle';
  return repeat.kind === 'unit'
    ? { key, kind: repeat.kind, unit }
    : { key, kind: repeat.kind, unit, number: Number(number), namesUnit: true };
}

/** Formulas cannot be worked out without the facts that they had, so there the NOK's comment is what tells. */
function wasNok(point: Point, answer: Answer, evaluatedOn: string): boolean {
  const { value, comment } = beforeRepairOf(answer);
  return judgeValue(point, value, evaluatedOn).verdict === 'nok' || (hasFormulas(point) && !isBlank(comment));
}

/** Every NOK that was entered, whether or not its point applies now. */
export function typedNoks(
  template: InspectionInput['template'],
  answers: readonly Answer[],
  evaluatedOn: string,
) {
  const places = new Map(
    template.sections.flatMap((section) =>
      section.points.map((point) => [point.id, { section, point }] as const),
    ),
  );
  return answers.flatMap((answer): StrandedDefect[] => {
    const place = places.get(answer.pointId);
    if (!place || !wasNok(place.point, answer, evaluatedOn)) return [];
    const key = answerKey(answer.pointId, answer.instance);
    return [
      {
        key,
        point: place.point,
        instance: formerInstance(place.section, answer),
        answer: beforeRepairOf(answer),
      },
    ];
  });
}

/** Rules on answers are left undecided: a follow-up point hidden by the inspector's own answer is not stranded. */
function factsAllow(section: Section, point: Point, instance: Instance | undefined, facts: Facts) {
  const scope = { facts, unit: instance?.unit, judgeAnswerRule: () => [] };
  return [section, point].every(({ condition }) => judgeCondition(condition, scope) !== false);
}

/**
 * The NOKs on points that other facts have taken away since, such as compartment 6 of a tanker that now has 4.
 * The evaluation no longer sees them, so the truck would be cleared with a defect that somebody saw.
 */
export function strandedDefects({ template, facts, answers, evaluatedOn }: InspectionInput) {
  const points = new Map(
    template.sections.flatMap((section) => {
      const instances = instancesOf(section, facts, answers);
      return section.points.map((point) => [point.id, { section, point, instances }] as const);
    }),
  );
  return answers.flatMap((answer): StrandedDefect[] => {
    const asked = points.get(answer.pointId);
    if (!asked || !wasNok(asked.point, answer, evaluatedOn)) return [];
    const { section, point, instances } = asked;
    const present = instances.filter((instance) => (instance?.key ?? '') === answer.instance);
    if (present.some((instance) => factsAllow(section, point, instance, facts))) return [];
    const instance = present[0] ?? formerInstance(section, answer);
    return [{ key: answerKey(point.id, answer.instance), point, instance, answer: beforeRepairOf(answer) }];
  });
}
