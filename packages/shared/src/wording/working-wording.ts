import { isRightToLeft } from '../i18n/languages';
import { inEveryLanguage } from '../i18n/translator';
import type { Check } from '../rules/check.types';
import type { Failure } from '../rules/formulas/calculation.types';
import { failuresOf } from '../rules/formulas/limits';
import { hasNoText, localize } from '../rules/text';
import { isolateLeftToRight } from './bidi';
import { equationText } from './calculation-wording';
import { codeFaultTexts } from './code-wording';
import { answerText, checkRequirementText, checkTitle, readerFor, type Reader } from './inspection-wording';

type Missing = Pick<Extract<Failure, { reason: 'unknown' }>, 'builtIn' | 'own' | 'compartment'>;

export function missingName({ builtIn, own, compartment }: Missing, { t, languages }: Reader): string {
  if (compartment) return t('calculation.capacity', { number: compartment });
  if (builtIn === 'densityKgPerLitre') return t('calculation.density');
  if (builtIn === 'capacityLitres') return t('calculation.wholeCapacity');
  return builtIn ? t(`attribute.${builtIn}`) : localize(own, languages);
}

function failureText(failure: Failure, reader: Reader): string {
  const { t } = reader;
  if ('holder' in failure) {
    const name = missingName(failure, reader);
    const { holder } = failure;
    return name
      ? t('calculation.unknown.named', {
          name,
          holder: t(holder === 'product' ? 'reportText.product' : `holder.${holder}`),
        })
      : t(`calculation.unknown.${holder}`);
  }
  if (!('label' in failure)) return t(`calculation.failure.${failure.reason}`);
  if (hasNoText(failure.label)) return t('calculation.noResult');
  const point = checkTitle({ point: failure, instance: failure.instance }, reader);
  return t(`calculation.failure.${failure.reason}`, { point });
}

/** Why a check's formulas have no result. Empty where they all have one. */
export const failureTexts = ({ calculation = {} }: Check, reader: Reader): string[] => [
  ...new Set(failuresOf(calculation).map((failure) => failureText(failure, reader))),
];

/** How the value and each calculated limit came about, a line for each. */
export function equationTexts({ point, calculation, answer }: Check, reader: Reader): string[] {
  if (!calculation || !(point.type === 'number' || point.type === 'calculated')) return [];
  return (['value', 'min', 'max'] as const).flatMap((part) => {
    const equation = equationText(point, calculation, part, reader, answer.value);
    if (!equation) return [];
    const working = isRightToLeft(reader.language) ? isolateLeftToRight(equation) : equation;
    return part === 'value' ? working : reader.t(`calculation.${part}`, { working });
  });
}

/** The working as a report shows it. */
export const workingTexts = (check: Check, reader: Reader): string[] =>
  check.verdict === null
    ? []
    : [...equationTexts(check, reader), ...failureTexts(check, reader), ...codeFaultTexts(check, reader)];

/** The value, the limit and the working that stand beside the finding of a formula or a seal. */
export function failedWorkingTexts(check: Check | undefined, reader: Reader): string[] {
  const working = check?.verdict === 'nok' ? workingTexts(check, reader) : [];
  if (!check || working.length === 0) return [];
  const measured = [answerText(check, reader), checkRequirementText(check, reader)];
  return [measured.filter(Boolean).join(' · '), ...working];
}

/** Explains a NOK that only the server's records give, since the report's own working shows the tablet's numbers. */
export const byRecordsText = (check: Check) =>
  inEveryLanguage((t, language) => {
    const reader = readerFor(language);
    const parts = [
      answerText(check, reader),
      checkRequirementText(check, reader),
      ...workingTexts(check, reader),
    ];
    return t('calculation.byRecords', { working: parts.filter(Boolean).join(' · ') });
  });
