import { translatorFor } from '../i18n/translator';
import type { Blocker, Check } from '../rules/evaluate';
import type { PointProblem } from '../rules/points/point-rules';
import { rulesOf } from '../rules/points/registry';
import type { Irregularity } from '../rules/receipt/irregularities';
import { localize } from '../rules/text';
import type { Language } from '../types/common.types';
import type { Finding, Instance } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { HazardClass } from '../types/master-data.types';
import type { AnyPoint } from '../types/template.types';
import { formatDay } from './formats';
import { besideRecord } from './known-wording';
import type { Reader } from './reader';
import { earlierDefectText } from './recheck-wording';

export type { Reader };

export function readerFor(language: Language, ...fallbacks: Language[]): Reader {
  return { t: translatorFor(language), language, languages: [language, ...fallbacks] };
}

/** "Trailer", "Compartment 3", "Axle 2, trailer". */
export function instanceText(
  { kind, unit = 'vehicle', number, namesUnit, itemLabel }: Instance,
  { t, languages }: Reader,
): string {
  if (kind === 'unit') return t(`holder.${unit}`);
  const name =
    kind === 'manual' ? localize(itemLabel, languages) || t('instance.item') : t(`instance.${kind}`);
  return namesUnit ? t(`instance.of.${unit}`, { name, number }) : `${name} ${number}`;
}

const withPlace = (label: string, place: string | undefined) => (place ? `${label} (${place})` : label);

export function checkTitle(
  { point, instance }: { point: Pick<AnyPoint, 'label'>; instance?: Instance },
  reader: Reader,
): string {
  return withPlace(localize(point.label, reader.languages), instance && instanceText(instance, reader));
}

export function findingTitle({ kind, label, repeat, holder }: Finding, reader: Reader): string {
  const owner = holder && kind !== 'licence' ? reader.t(`holder.${holder}`) : undefined;
  return withPlace(localize(label, reader.languages), repeat ? instanceText(repeat, reader) : owner);
}

/** The inspector's comment, a block's reason, what is wrong with a document, or why the server found it. */
export function findingDetail(finding: Finding, reader: Reader, timeZone?: string): string {
  const { comment, expiresOn, explanation, earlierDefect } = finding;
  const { t, language } = reader;
  if (explanation) return localize(explanation, [language]);
  if (earlierDefect)
    return [earlierDefectText(finding, reader, timeZone), comment].filter(Boolean).join(' · ');
  if (expiresOn === undefined) return comment;
  return expiresOn === null
    ? t('finding.missing')
    : t('finding.expiredOn', { date: formatDay(expiresOn, language) });
}

/** What a report shows beside the verdict: a quantity, a date, a signer's name. Empty where the verdict says it all. */
export function answerText(check: Check, reader: Reader): string {
  const { point, verdict, answer, calculation } = check;
  if (verdict === null || verdict === 'na') return '';
  return besideRecord(rulesOf(point).valueText(point, answer, reader, calculation), check, reader);
}

/** What an answer must be to pass: "At least 1.6 mm". Empty where anything does. */
export const requirementText = (point: AnyPoint, reader: Reader) =>
  rulesOf(point).requirementText(point, reader);

/** The same for a point as it was judged, whose calculated limits are then numbers. */
export const checkRequirementText = (check: Check, reader: Reader) =>
  rulesOf(check.point).requirementText(check.point, reader, check);

export const problemText = (problem: PointProblem, point: AnyPoint, reader: Reader): string =>
  rulesOf(point).problemText?.(point, problem, reader) ??
  reader.t(`blocker.${problem}`, { most: LIMITS.sectionRepeats });

/** The reason alone; `checkTitle` names its point. */
export function blockerText({ reason, check }: Blocker, reader: Reader): string {
  return check
    ? problemText(reason, check.point, reader)
    : reader.t(`blocker.${reason}`, {
        photos: LIMITS.inspectionPhotos,
        signatures: LIMITS.inspectionSignatures,
        answers: LIMITS.inspectionAnswers,
        characters: LIMITS.inspectionWording,
      });
}

// With repeats, a short request can lack 100,000 answers, which would take seconds to word.
const MOST_NAMED = LIMITS.templatePoints;

const FIELD_OF_LIMIT: Partial<Record<Blocker['reason'], string>> = {
  tooManyPhotos: 'media',
  tooManySignatures: 'media',
  tooManyAnswers: 'answers',
  tooMuchText: 'answers',
};

/** The `fields` of the 422 for an inspection that could not have passed Submit. */
export function rejectionFields(
  { blockers, irregularities }: { blockers: Blocker[]; irregularities: Irregularity[] },
  reader: Reader,
): Record<string, string> {
  const messages = new Map<string, Set<string>>();
  const add = (key: string, message: string) =>
    messages.set(key, (messages.get(key) ?? new Set<string>()).add(message));
  for (const blocker of blockers.slice(0, MOST_NAMED))
    add(blocker.check?.key ?? FIELD_OF_LIMIT[blocker.reason] ?? blocker.reason, blockerText(blocker, reader));
  for (const { key, reason } of irregularities.slice(0, MOST_NAMED)) add(key, reader.t(`blocker.${reason}`));
  return Object.fromEntries(
    [...messages].map(([key, texts]) => [key, [...texts].join(reader.t('answer.separator'))]),
  );
}

export const hazardClassText = (hazardClass: HazardClass, { t }: Pick<Reader, 't'>) =>
  hazardClass === 'none' ? t('hazardClass.none') : t('hazardClass.numbered', { number: hazardClass });
