import {
  answerKey,
  beforeRepairOf,
  countPointOf,
  evaluateInspection,
  followsOthers,
  isBlank,
  judgeCondition,
  judgeValue,
  passesIn,
  type Answer,
  type Check,
  type Facts,
  type InspectionInput,
  type Instance,
  type Point,
  type Section,
} from '@loadgate/shared';

export type StrandedDefect = Pick<Check, 'key' | 'point' | 'instance' | 'answer'> & {
  /** A calculated NOK is withdrawn with the answers that it comes from. */
  inputKeys?: string[];
};

/** An axle, compartment, unit or item that is no longer there, read back from its key. */
function formerInstance({ repeat }: Section, { instance: key }: Answer): Instance | undefined {
  if (!repeat) return undefined;
  if (repeat.kind === 'manual')
    return { key, kind: repeat.kind, number: Number(key), itemLabel: repeat.itemLabel };
  const [name, number] = key.split('.');
  const unit = name === 'trailer' ? 'trailer' : 'vehicle';
  return repeat.kind === 'unit'
    ? { key, kind: repeat.kind, unit }
    : { key, kind: repeat.kind, unit, number: Number(number), namesUnit: true };
}

/** A formula, or a seal used twice, cannot be judged on its own, so there the NOK's comment is what tells. */
function wasNok(point: Point, answer: Answer, evaluatedOn: string): boolean {
  const { value, comment } = beforeRepairOf(answer);
  return (
    judgeValue(point, value, evaluatedOn).verdict === 'nok' || (followsOthers(point) && !isBlank(comment))
  );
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
 * The NOKs of the items beyond a lowered number. A calculated verdict needs its whole item, so the answers are judged
 * again as if no number of items were given.
 */
function noksOfDroppedItems(input: InspectionInput, passesOf: ReturnType<typeof passesIn>): StrandedDefect[] {
  const countPoints = new Set(input.template.sections.flatMap((section) => countPointOf(section) ?? []));
  if (countPoints.size === 0) return [];
  const answers = input.answers.filter(({ pointId }) => !countPoints.has(pointId));
  const given = new Set(answers.map(({ pointId, instance }) => answerKey(pointId, instance)));
  return evaluateInspection({ ...input, answers }).groups.flatMap(({ section, instance, checks }) => {
    const isDropped = countPointOf(section) && (instance?.number ?? 0) > passesOf(section).length;
    if (!isDropped || !checks.some(({ key }) => given.has(key))) return [];
    const others = checks.flatMap((check) =>
      check.verdict === 'nok' || check.answer.beforeRepair ? [] : check.key,
    );
    return checks
      .filter(({ verdict }) => verdict === 'nok')
      .map(({ key, point, answer }) => ({
        key,
        point,
        instance,
        answer,
        ...(point.type === 'calculated' && { inputKeys: others }),
      }));
  });
}

/**
 * The NOKs on points that other facts or a lower number have taken away since, such as compartment 6 of a tanker that
 * now has 4. The evaluation no longer sees them, so the truck would be cleared with a defect that somebody saw.
 */
export function strandedDefects({ template, facts, answers, evaluatedOn }: InspectionInput) {
  const input = { template, facts, answers, evaluatedOn };
  const passesOf = passesIn(input);
  const points = new Map(
    template.sections.flatMap((section) => {
      const instances = passesOf(section);
      return section.points.map((point) => [point.id, { section, point, instances }] as const);
    }),
  );
  const typed = answers.flatMap((answer): StrandedDefect[] => {
    const asked = points.get(answer.pointId);
    const key = answerKey(answer.pointId, answer.instance);
    if (!asked || !wasNok(asked.point, answer, evaluatedOn)) return [];
    const { section, point, instances } = asked;
    const present = instances.filter((instance) => (instance?.key ?? '') === answer.instance);
    if (present.some((instance) => factsAllow(section, point, instance, facts))) return [];
    const instance = present[0] ?? formerInstance(section, answer);
    return [{ key, point, instance, answer: beforeRepairOf(answer) }];
  });
  return [
    ...new Map(
      [...typed, ...noksOfDroppedItems(input, passesOf)].map((defect) => [defect.key, defect]),
    ).values(),
  ];
}

export const withoutDefect = (answers: readonly Answer[], { key, inputKeys = [] }: StrandedDefect) =>
  answers.filter(({ pointId, instance }) => ![key, ...inputKeys].includes(answerKey(pointId, instance)));
