import { dequal } from 'dequal';
import type { LocalizedText } from '../../types/common.types';
import type { CheckLink, Point, Section } from '../../types/template.types';
import { wordingIdOf, wordingKey, wordingsOf } from '../checks';
import { likeness } from '../near-matches';
import { templatePoints } from './outline';

/** A point as it was once published, with the check that it was given. */
export interface CheckedPoint {
  templateId: string;
  pointId: string;
  label: LocalizedText;
  checkId: string;
}

export interface CheckAssignment {
  checkIds: Record<string, string>;
  /** The points that are new to the template, reworded, or now another check. */
  changed: CheckedPoint[];
  /** Each point that is, or may be, a check known by other words. */
  links: CheckLink[];
}

/** Scripts in which one character is a word, so that changing it is no slip of the finger. */
const IDEOGRAPHS = /[\u2e80-\u9fff\uac00-\ud7af]/;

const wordsOf = (text: string) => text.split(/[\s'’-]+/).map(wordingKey);

/** One letter wrong, missing or swapped in a word. Never a number or a lone letter: "Valve A" is not "Valve B". */
function isTypo(one = '', other = ''): boolean {
  const [words, others] = [wordsOf(one.trim()), wordsOf(other.trim())];
  return (
    words.length === others.length &&
    words.every((word, index) => {
      const twin = others[index] ?? '';
      const both = word + twin;
      return (
        word === twin || (!/\d/.test(both) && !IDEOGRAPHS.test(both) && likeness(word, twin) !== undefined)
      );
    })
  );
}

/** The languages of `label`, by how its wording compares with `known`'s. */
function compare(label: LocalizedText, known: LocalizedText) {
  const keys = new Map(wordingsOf(known));
  const languages = {
    same: [] as string[],
    typo: [] as string[],
    other: [] as string[],
    added: [] as string[],
  };
  for (const [language, key] of wordingsOf(label)) {
    if (!keys.has(language)) languages.added.push(language);
    else if (keys.get(language) === key) languages.same.push(language);
    else languages[isTypo(label[language], known[language]) ? 'typo' : 'other'].push(language);
  }
  return languages;
}

/** `known` is the check that the point is taken for, or with `same` false, the one that it might have been. */
interface Reading {
  known?: CheckedPoint;
  same: boolean;
  doubtful?: boolean;
}

function addTo<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** All the checks of one organisation. It is given what was published, oldest first, and learns from each `assign`. */
export class CheckRegister {
  /** The first point of each check. */
  private readonly firsts = new Map<string, CheckedPoint>();
  /** By language and wording, one point for each check. */
  private readonly byWording = new Map<string, CheckedPoint[]>();
  /** By point id and template, the point as it was last published. */
  private readonly byPoint = new Map<string, Map<string, CheckedPoint>>();

  constructor(
    private readonly mainLanguage: string,
    published: Iterable<CheckedPoint> = [],
  ) {
    for (const point of published) this.learn(point);
  }

  private learn(point: CheckedPoint) {
    const { checkId, pointId, templateId, label } = point;
    if (!this.firsts.has(checkId)) this.firsts.set(checkId, point);
    this.byPoint.set(
      pointId,
      (this.byPoint.get(pointId) ?? new Map<string, CheckedPoint>()).set(templateId, point),
    );
    for (const wording of wordingsOf(label).map(String))
      if (!this.byWording.get(wording)?.some((known) => known.checkId === checkId))
        addTo(this.byWording, wording, point);
  }

  /** The point that is worded alike in most languages, looking in `languages` only. Of equals, the oldest. */
  private wordedAlike(label: LocalizedText, languages: readonly string[]) {
    const agreement = (known: CheckedPoint) => {
      const { same, other } = compare(label, known.label);
      return same.length - other.length / 100;
    };
    return wordingsOf(label)
      .filter(([language]) => languages.includes(language))
      .flatMap((wording) => this.byWording.get(String(wording)) ?? [])
      .sort((a, b) => agreement(b) - agreement(a))[0];
  }

  /** What the point was in this template. In a copy, which keeps its point ids, what it was in the original. */
  private formerSelf(templateId: string, { id, label }: Point) {
    const selves = this.byPoint.get(id);
    const distance = (known: CheckedPoint) => compare(label, known.label).other.length;
    return (
      selves?.get(templateId) ?? [...(selves?.values() ?? [])].sort((a, b) => distance(a) - distance(b))[0]
    );
  }

  private readNew(templateId: string, label: LocalizedText): Reading {
    const known = this.wordedAlike(label, Object.keys(label));
    if (!known) return { same: false };
    const { other } = compare(label, known.label);
    // A point that is copied within a template and then reworded keeps the translations of the first.
    const isCopy = known.templateId === templateId && other.includes(this.mainLanguage);
    return { known, same: !isCopy, doubtful: other.length > 0 };
  }

  private readEdited(label: LocalizedText, former: CheckedPoint): Reading {
    const { same, typo, other, added } = compare(label, former.label);
    // Only what was typed counts: the languages that were left alone may be translations of the old wording.
    const alike = this.wordedAlike(label, [...typo, ...other, ...added]);
    const isKept = other.length === 0 && same.length + typo.length > 0;
    if (!alike) {
      const isRetranslated = [...same, ...typo].includes(this.mainLanguage);
      return { known: former, same: isKept || isRetranslated, doubtful: !isKept };
    }
    // Two checks that were worded alike already are apart because a manager said so.
    const wasKeptApart = isKept && compare(former.label, alike.label).same.length > 0;
    if (wasKeptApart) return { known: former, same: true };
    return { known: alike, same: true, doubtful: compare(label, alike.label).other.length > 0 };
  }

  private read(templateId: string, point: Point): Reading {
    const former = this.formerSelf(templateId, point);
    return former ? this.readEdited(point.label, former) : this.readNew(templateId, point.label);
  }

  /** A check that this very point began, in these words, is its own already. */
  private ownCheck(last: CheckedPoint | undefined, label: LocalizedText) {
    const first = last && this.firsts.get(last.checkId);
    const isOwn = first?.templateId === last?.templateId && first?.pointId === last?.pointId;
    return isOwn && dequal(last?.label, label) ? first : undefined;
  }

  private newId(label: LocalizedText) {
    const plain = wordingIdOf(label);
    let id = plain;
    for (let number = 2; this.firsts.has(id); number++) id = `${plain}-${number}`;
    return id;
  }

  /**
   * Gives each point of a version its check. The manager's word stands. Without it, a point that was reworded beyond
   * a typo is another check: taking two checks for one would let an OK on one close a defect of the other.
   */
  assign(templateId: string, sections: readonly Section[]): CheckAssignment {
    const checkIds: [string, string][] = [];
    const [changed, links]: [CheckedPoint[], CheckLink[]] = [[], []];
    for (const point of templatePoints(sections)) {
      const { id: pointId, label, sameAs } = point;
      const { known, same, doubtful = false } = this.read(templateId, point);
      const last = this.byPoint.get(pointId)?.get(templateId);
      const guessed = same ? known : undefined;
      // A file from another organisation may name a check that is not ours.
      const chosen =
        sameAs?.checkId === null
          ? this.ownCheck(last, label)
          : (this.firsts.get(sameAs?.checkId ?? '') ?? guessed);
      const checkId = chosen?.checkId ?? this.newId(label);
      checkIds.push([pointId, checkId]);

      const first = chosen && this.firsts.get(checkId);
      if (known && doubtful)
        links.push({
          pointId,
          checkId: known.checkId,
          label: known.label,
          same: checkId === known.checkId,
          doubtful,
        });
      else if (first && compare(label, first.label).other.length > 0)
        links.push({ pointId, checkId, label: first.label, same: true, doubtful: false });

      const checked = { templateId, pointId, label, checkId };
      if (last?.checkId === checkId && dequal(last.label, label)) continue;
      changed.push(checked);
      this.learn(checked);
    }
    return { checkIds: Object.fromEntries(checkIds), changed, links };
  }
}
