import { inEveryLanguage } from '../i18n/translator';
import type { Count } from '../rules/counts';
import { productsOf } from '../rules/loads';
import type { DecidingFact } from '../rules/receipt/recorded-facts';
import type { LocalizedText } from '../types/common.types';
import type { Facts } from '../types/facts.types';
import type { InspectionResult } from '../types/inspection.types';
import type { VehicleType } from '../types/master-data.types';
import { formatDay } from './formats';
import { hazardClassText, readerFor } from './inspection-wording';
import { ownFactName, ownValueText } from './own-field-wording';
import type { Reader } from './reader';
import { ownValueOf } from '../rules/own-fields/own-values';

// These texts are stored with the finding in every language, so a reader of any release needs no rule to word them.

/** Keeps an explanation within the length of a stored text. */
const MOST_CAUSES = 4;
const LONGEST_NAME = 50;

/** Lets a plate or reason read in its own direction, whatever the sentence's. */
const isolated = (text: string) => `\u2068${text}\u2069`;

function factName(fact: DecidingFact, reader: Reader): string {
  if (fact.name === 'own') return ownFactName(fact.own, reader).slice(0, LONGEST_NAME);
  const [{ name, unit }, { t }] = [fact, reader];
  if (!unit) return t(name === 'ownFleet' ? 'holder.carrier' : 'reportText.product');
  return `${t(name === 'type' ? 'finding.notAsked.type' : `attribute.${name}`)} · ${t(`holder.${unit}`)}`;
}

function factValue(fact: DecidingFact, facts: Facts, reader: Reader): string {
  const { t } = reader;
  const unknown = t('finding.notAsked.unknown');
  if (fact.name === 'own') {
    const { holder, field } = fact.own;
    return (
      ownValueText(field, ownValueOf(facts[holder], field.key), reader).slice(0, LONGEST_NAME) || unknown
    );
  }
  const { name, unit } = fact;
  if (name === 'ownFleet') return t(`finding.notAsked.${facts.carrier.ownFleet ? 'ownFleet' : 'partner'}`);
  if (!unit) {
    const classes = productsOf(facts).map(({ hazardClass }) =>
      hazardClass ? hazardClassText(hazardClass, { t }) : unknown,
    );
    return [...new Set(classes)].join(' + ') || unknown;
  }
  const value = facts[unit]?.[name] ?? null;
  return value === null ? unknown : typeof value === 'number' ? String(value) : t(`vehicleType.${value}`);
}

/** Why a point applies although it was not asked. Where no fact differs, a date answer has run out. */
export const notAskedText = (causes: readonly DecidingFact[], shown: Facts, recorded: Facts): LocalizedText =>
  inEveryLanguage((t, language) =>
    [
      t(causes.length > 0 ? 'finding.notAsked.byRecords' : 'finding.notAsked.byDate'),
      ...causes.slice(0, MOST_CAUSES).map((fact) =>
        t('finding.notAsked.difference', {
          fact: factName(fact, readerFor(language)),
          recorded: factValue(fact, recorded, readerFor(language)),
          shown: factValue(fact, shown, readerFor(language)),
        }),
      ),
    ].join(' '),
  );

export const manyNotAskedWording = (total: number) => ({
  label: inEveryLanguage((t) => t('finding.manyNotAsked')),
  explanation: inEveryLanguage((t) => t('finding.manyNotAskedWhy', { total })),
});

export const notRecheckedText = (foundOn: string) =>
  inEveryLanguage((t, language) => t('recheck.notRecheckedSince', { date: formatDay(foundOn, language) }));

export const futureDateText = () => inEveryLanguage((t) => t('blocker.futureDate'));

export const plateBlockText = (plate: string, reason: string) =>
  inEveryLanguage((t) => t('finding.blockOn.plate', { name: isolated(plate), reason: isolated(reason) }));

export const driverBlockText = (reason: string) =>
  inEveryLanguage((t) => t('finding.blockOn.driver', { reason: isolated(reason) }));

export const otherPlateWording = (shown: string, recorded: string) => ({
  label: inEveryLanguage((t) => t('finding.plate.label')),
  explanation: inEveryLanguage((t) =>
    t('finding.plate.why', { shown: isolated(shown), recorded: isolated(recorded) }),
  ),
});

export const unknownCountWording = (attribute: Count['attribute']) => ({
  label: inEveryLanguage((t) => t(`finding.count.${attribute}`)),
  explanation: inEveryLanguage((t) => t('finding.count.why')),
});

export const wrongTemplateWording = (notFor: 'branch' | readonly VehicleType[]) => ({
  label: inEveryLanguage((t) => t('finding.template.label')),
  explanation: inEveryLanguage((t) =>
    notFor === 'branch'
      ? t('finding.template.branch')
      : t('finding.template.type', {
          types: notFor.map((type) => t(`vehicleType.${type}`)).join(t('answer.separator')),
        }),
  ),
});

export const wrongProductWording = (product: string) => ({
  label: inEveryLanguage((t) => t('finding.template.label')),
  explanation: inEveryLanguage((t) => t('finding.template.product', { product })),
});

export const gateResultWording = (result: InspectionResult) => ({
  label: inEveryLanguage((t) => t('finding.gateResult.label')),
  explanation: inEveryLanguage((t) => t('finding.gateResult.why', { result: t(`result.${result}`) })),
});
