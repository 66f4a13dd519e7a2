import {
  type AnyPoint,
  type Condition,
  type LocalizedText,
  newPoint,
  patched,
  type Point,
  type Section,
  TEMPLATE_TEXT_LENGTH,
} from '@loadgate/shared';
import { readConstraint } from './constraints';
import type { Form, FormRow } from './form-sheets';
import { nameIn } from './logic';
import {
  type ChoiceLists,
  choiceLists,
  inEachLanguage,
  offersOther,
  OTHER,
  questionSettings,
  typeOf,
} from './questions';
import { joinConditions, readRelevance } from './relevance';
import type { EarlierQuestion, Position, Scope } from './scope';

const MAX_DEPTH = 20;
const GROUP_EDGE = /^(begin|end)[ _](group|repeat|lgroup|looped group|loop)\b/i;
const YES = /^(yes|true|true\(\)|1)$/i;
const NO = /^(no|false|false\(\)|0|)$/i;

/** What the open groups hand down to the questions in them. */
interface Group extends Position {
  /** Groups that add nothing to the section share their parent's. */
  section: Omit<Section, 'points'>;
  /** The conditions that the section could not take. */
  pointCondition?: Condition;
  /** A condition was left out, so the inspector must be able to answer NA. */
  mayNotApply?: boolean;
  opening?: { row: FormRow; kind: string };
}

export class UnmatchedGroup extends Error {
  constructor(readonly row: number) {
    super('unmatchedGroup');
  }
}

/** Ids from the form's names, so that a second import finds the same points. */
function idMaker() {
  const counts = new Map<string, number>();
  return (name: string) => {
    const id = name.replace(/[^\p{L}\p{N}_-]/gu, '_').slice(0, 56) || '_';
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    return count === 1 ? id : `${id}~${count}`;
  };
}

const joinTitles = (outer: LocalizedText, inner: LocalizedText) =>
  Object.fromEntries(
    Object.entries(inner).map(([language, title]) => [
      language,
      (outer[language] ? `${outer[language]} › ${title}` : title).slice(-TEMPLATE_TEXT_LENGTH),
    ]),
  );

const both = (outer: Condition | undefined, inner: Condition) =>
  outer ? joinConditions('all', [outer, inner]) : inner;

/** Turns a form's rows into sections. Sections do not nest, so a group's questions after an inner group start another. */
export class SurveyReader {
  readonly sections: Section[] = [];
  /** The row that each point came from. */
  readonly rows = new Map<string, FormRow>();
  private readonly earlier = new Map<string, EarlierQuestion>();
  private readonly outerGroups: Group[] = [];
  private readonly lists: ChoiceLists;
  private readonly pointId = idMaker();
  private readonly sectionId = idMaker();
  private group: Group;
  private lastSection: Group['section'] | undefined;

  constructor(private readonly form: Form) {
    this.lists = choiceLists(form.choices);
    this.group = { section: { id: 'form', title: form.title }, guards: [] };
  }

  /** Gives the points that the row added. */
  read(row: FormRow): Point[] {
    const [, edge, kind = ''] = GROUP_EDGE.exec(typeOf(row).toLowerCase()) ?? [];
    if (YES.test(row.cell('disabled'))) row.note('cellLeftOut', 'disabled', row.cell('name'));
    else if (edge === 'begin') this.open(row, kind);
    else if (edge === 'end') this.close(row, kind);
    else if (typeOf(row)) return this.addQuestion(row);
    else if (row.cell('name') || row.isWorded)
      row.note('cellLeftOut', 'type', row.cell('name') || row.cell('label'));
    return [];
  }

  finish() {
    if (this.group.opening) throw new UnmatchedGroup(this.group.opening.row.number);
  }

  private scopeIn({ repeatId, guards }: Group): Scope {
    return { repeatId, guards, earlier: this.earlier };
  }

  /** The group, narrowed by the row's own condition. `startsSection` lets the section take it. */
  private narrowed(group: Group, row: FormRow, startsSection: boolean): Group {
    const text = row.cell('relevant');
    if (text === '' || YES.test(text)) return group;
    const { condition: own, widened } = readRelevance(text, this.scopeIn(group));
    const guards = [...group.guards, text];
    const condition = own && startsSection && both(group.section.condition, own);
    const pointCondition = own && both(group.pointCondition, own);
    if (widened && (condition || pointCondition)) row.note('conditionWidened', 'relevant');
    if (condition) return { ...group, guards, section: { ...group.section, condition } };
    if (pointCondition) return { ...group, guards, pointCondition };
    row.note('conditionLeftOut', 'relevant');
    return { ...group, mayNotApply: true };
  }

  private repeatOf(row: FormRow, itemLabel: LocalizedText | undefined): Section['repeat'] {
    const source = this.earlier.get(nameIn(row.cell('repeatcount')) ?? '');
    const countFrom = source?.point.type === 'number' && !source.repeatId ? source.point.id : undefined;
    if (row.cell('repeatcount') && !countFrom) row.note('countLeftOut', 'repeatcount');
    return { kind: 'manual', ...(itemLabel && { itemLabel }), ...(countFrom && { countFrom }) };
  }

  private open(row: FormRow, kind: string) {
    const outer = this.group;
    if (this.outerGroups.push(outer) > MAX_DEPTH) throw new UnmatchedGroup(row.number);
    const label = row.text('label');
    const repeats = kind !== 'group';
    if (kind === 'loop') row.note('countLeftOut', 'type');
    for (const column of ['appearance', 'hint'] as const)
      if (row.cell(column)) row.note('cellLeftOut', column);
    if (outer.repeatId && repeats) row.note('innerRepeat', 'type');
    if (outer.repeatId && label) row.note('innerTitle', 'label', Object.values(label)[0]);

    const startsSection = !outer.repeatId && (repeats || !!label || row.cell('relevant') !== '');
    let group = outer;
    if (startsSection) {
      const { title: outerTitle } = outer.section;
      const title = label ? joinTitles(outerTitle === this.form.title ? {} : outerTitle, label) : outerTitle;
      const section = { ...outer.section, id: row.cell('name'), title };
      group = repeats
        ? {
            ...outer,
            section: { ...section, repeat: this.repeatOf(row, label) },
            repeatId: String(row.number),
          }
        : { ...outer, section };
    }
    this.group = { ...this.narrowed(group, row, startsSection), opening: { row, kind } };
  }

  private close(row: FormRow, kind: string) {
    const outer = this.outerGroups.pop();
    if (!outer || this.group.opening?.kind !== kind) throw new UnmatchedGroup(row.number);
    this.group = outer;
  }

  private addQuestion(row: FormRow): Point[] {
    const settings = questionSettings(row, this.lists, this.scopeIn(this.group));
    if (!settings) return [];
    const group = this.narrowed(this.group, row, false);
    const required = !NO.test(row.cell('required'));
    if (required && !YES.test(row.cell('required'))) row.note('alwaysRequired', 'required');
    const [label, hint] = [row.text('label'), row.text('hint')];
    const name = row.cell('name');
    const question: AnyPoint = patched<AnyPoint>(newPoint(), {
      ...settings,
      id: this.pointId(name),
      label: label ?? hint ?? row.nameAsText,
      hint: label && hint,
      naAllowed: required && !group.mayNotApply ? false : undefined,
      condition: group.pointCondition,
    });
    const point = newPoint({ ...question, ...readConstraint(row, question, this.scopeIn(group)) });
    if (name) this.earlier.set(name, { point, repeatId: group.repeatId, guards: group.guards });

    const points = point.type === 'choice' && offersOther(row) ? [point, this.otherText(point)] : [point];
    if (this.lastSection !== group.section)
      this.sections.push({ ...group.section, id: this.sectionId(group.section.id), points: [] });
    this.lastSection = group.section;
    this.sections.at(-1)?.points.push(...points);
    for (const { id } of points) this.rows.set(id, row);
    return points;
  }

  private otherText({ id }: Point): Point {
    return newPoint({
      id: this.pointId(`${id}_${OTHER}`),
      type: 'text',
      label: inEachLanguage('otherText'),
      condition: { match: 'all', rules: [{ kind: 'option', pointId: id, optionIds: [OTHER] }] },
    });
  }
}
