import { storedShape, type Language, type LocalizedText } from '../../types/common.types';
import type { OwnField, OwnFieldFact, OwnFieldKind, OwnFieldRequest } from '../../types/own-field.types';
import { fieldNamesOf, fieldsOf } from '../records';
import { foldText, hasNoText, localize } from '../text';
import { inEveryLanguage } from '../../i18n/translator';
import { fieldLabel } from '../../wording/record-wording';

/** Taken whatever the case. Every object in JavaScript has the names of the last group. */
const isKeyTaken = (kind: OwnFieldKind, key: string, others: readonly OwnFieldFact[]) =>
  [
    ...fieldNamesOf(kind),
    ...Object.keys(storedShape),
    ...others.filter((field) => field.kind === kind).map((field) => field.key),
    ...Object.getOwnPropertyNames(Object.prototype),
  ].some((name) => name.toLowerCase() === key.toLowerCase());

/** "Tare" in kg gives `tareKg`. A label with no Latin letters gives `field`, and a key that is taken gets a number. */
export function freeKeyFor(
  { kind, label, unit }: Pick<OwnField, 'kind' | 'label' | 'unit'>,
  others: readonly OwnFieldFact[],
): string {
  const wordsOf = (text: string) => foldText(text).match(/[a-z0-9]+/g) ?? [];
  const named = wordsOf(localize(label, ['en', 'fr']));
  const words = new Set([...(/^[a-z]/.test(named[0] ?? '') ? [] : ['field']), ...named, ...wordsOf(unit)]);
  const stem = [...words]
    .map((word, index) => (index === 0 ? word : word.charAt(0).toUpperCase() + word.slice(1)))
    .join('')
    .slice(0, 36);
  let key = stem;
  for (let number = 2; isKeyTaken(kind, key, others); number++) key = `${stem}${number}`;
  return key;
}

export const labelIn = (label: LocalizedText | string, language: Language): LocalizedText =>
  typeof label === 'string' ? { [language]: label } : label;

/** A choice that comes without a value keeps the one that it had under that label, or else takes its label as one. */
export function settledChoices(
  sent: OwnFieldRequest['choices'],
  before: OwnField['choices'],
  language: Language,
): OwnField['choices'] {
  const taken = new Set(sent.map((choice) => (typeof choice === 'string' ? undefined : choice.value)));
  return sent.map((choice) => {
    const given = typeof choice === 'string' ? { value: undefined, label: choice } : choice;
    const label = labelIn(given.label, language);
    if (given.value) return { value: given.value, label };
    const text = localize(label, [language]).slice(0, 190);
    const known = before.find((old) => !taken.has(old.value) && localize(old.label, [language]) === text);
    const isFree = (value: string) => !taken.has(value) && !before.some((old) => old.value === value);
    let value = known?.value ?? text;
    for (let number = 2; !known && !isFree(value); number++) value = `${text} ${number}`;
    taken.add(value);
    return { value, label: { ...known?.label, ...label } };
  });
}

/** `key` names a text under `field.custom`. */
interface OwnFieldProblem {
  path: (string | number)[];
  key: 'nameInOneLanguage' | 'fieldKeyTaken' | 'labelTwice' | 'noChoices';
}

const wordings = (label: LocalizedText) =>
  Object.values(label).flatMap((text) => foldText(text.trim()) || []);
export const shareWording = (a: LocalizedText, b: LocalizedText) =>
  wordings(a).some((text) => wordings(b).includes(text));

/** Labels must differ, or an import could not tell which column or choice is meant. The form and the server both ask. */
export function ownFieldProblems(field: OwnFieldFact, others: readonly OwnFieldFact[]): OwnFieldProblem[] {
  const { kind, key, label, type, choices } = field;
  const problems: OwnFieldProblem[] = [];
  if (hasNoText(label)) problems.push({ path: ['label'], key: 'nameInOneLanguage' });
  if (isKeyTaken(kind, key, others)) problems.push({ path: ['key'], key: 'fieldKeyTaken' });
  const builtIn = fieldsOf(kind).map((each) => inEveryLanguage((t) => fieldLabel(each, t)));
  const labels = [...builtIn, ...others.filter((other) => other.kind === kind).map((other) => other.label)];
  if (labels.some((other) => shareWording(other, label)))
    problems.push({ path: ['label'], key: 'labelTwice' });
  if (type !== 'choice') return problems;
  if (choices.length === 0) problems.push({ path: ['choices'], key: 'noChoices' });
  choices.forEach((choice, index) => {
    const path = ['choices', index, 'label'];
    const isTwin = (other: typeof choice) =>
      (choice.value !== '' && other.value === choice.value) || shareWording(other.label, choice.label);
    if (hasNoText(choice.label)) problems.push({ path, key: 'nameInOneLanguage' });
    else if (choices.slice(0, index).some(isTwin)) problems.push({ path, key: 'labelTwice' });
  });
  return problems;
}
