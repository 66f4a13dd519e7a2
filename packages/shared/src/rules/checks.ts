import type { LocalizedText } from '../types/common.types';
import type { Finding } from '../types/inspection.types';
import type { Point, Section, TemplateSnapshot } from '../types/template.types';
import { latinDigits } from './numbers';
import { foldText, isBlank } from './text';

/** A template, as far as its checks go. `checkIds` is given at publishing, so a draft has none. */
export type CheckedTemplate = Pick<TemplateSnapshot, 'checkIds'> & { sections: readonly Section[] };

/** A wording without its case, accents, spacing and punctuation. "1.6" and "1,6" stay apart from "16". */
export function wordingKey(text: string): string {
  const key = latinDigits(foldText(text)).replace(/(\d)[.,٫/](?=\d)|[\p{P}\p{Z}\p{C}ـ]/gu, (_all, digit) =>
    digit ? `${digit}.` : '',
  );
  return key || text.trim();
}

/** A label's wordings as `[language, key]`, in an order that does not depend on how it was stored. */
export const wordingsOf = (label: LocalizedText): [string, string][] =>
  Object.entries(label)
    .filter(([, text]) => !isBlank(text))
    .sort(([a], [b]) => Number(b === 'en') - Number(a === 'en') || (a < b ? -1 : 1))
    .map(([language, text]) => [language, wordingKey(text)]);

/** 64-bit FNV-1a. It only has to keep an organisation's few thousand wordings apart. */
function shortHash(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (const byte of new TextEncoder().encode(text))
    hash = BigInt.asUintN(64, (hash ^ BigInt(byte)) * 0x100000001b3n);
  return hash.toString(16).padStart(16, '0');
}

const wordingIds = new WeakMap<LocalizedText, string>();

/** The id that a new check takes. A tablet works it out for a template that it stored before checks had ids. */
export function wordingIdOf(label: LocalizedText): string {
  const id = wordingIds.get(label) ?? `check-${shortHash(wordingsOf(label)[0]?.[1] ?? '')}`;
  wordingIds.set(label, id);
  return id;
}

type Named = Pick<Point, 'id' | 'label'>;

const givenId = ({ checkIds }: CheckedTemplate, { id, label }: Named) =>
  (checkIds && Object.hasOwn(checkIds, id) && checkIds[id]) || wordingIdOf(label);

const repeatedIds = new WeakMap<CheckedTemplate['sections'], { given: unknown; ids: Set<string> }>();

function idsOfSeveralPoints(template: CheckedTemplate): Set<string> {
  const known = repeatedIds.get(template.sections);
  if (known && known.given === template.checkIds) return known.ids;
  const [seen, ids] = [new Set<string>(), new Set<string>()];
  for (const point of template.sections.flatMap(({ points }) => points)) {
    const id = givenId(template, point);
    (seen.has(id) ? ids : seen).add(id);
  }
  repeatedIds.set(template.sections, { given: template.checkIds, ids });
  return ids;
}

/**
 * What a point checks, whatever the template. Where one template asks the same check twice, such as "Lights" for the
 * tractor and again for the trailer, each point adds its own id, so that an OK on one never answers a NOK on the other.
 */
export function checkIdOf(template: CheckedTemplate, point: Named): string {
  const id = givenId(template, point);
  return idsOfSeveralPoints(template).has(id) ? `${id}|${point.id}` : id;
}

/** Gives their check to findings that were stored without one. `template` is the version that they were found with. */
export const withCheckIds = (template: CheckedTemplate, findings: readonly Finding[]): Finding[] =>
  findings.map((finding) =>
    finding.checkId || finding.kind !== 'answer' || finding.pointId.startsWith('@')
      ? finding
      : { ...finding, checkId: checkIdOf(template, { id: finding.pointId, label: finding.label }) },
  );

/**
 * What the top 10 and the filter count a finding under. A template's two points for one check count together. A finding
 * from records has no check, and counts under its reserved point id.
 */
export const countedCheckOf = ({ checkId, pointId }: Finding): string => checkId?.split('|')[0] ?? pointId;
