import { type AnyPoint, type ChoiceOption, LANGUAGES, LIMITS, translatorFor } from '@loadgate/shared';
import { memoize, uniqBy } from 'es-toolkit';
import { readCalculation } from './calculations';
import type { FormRow } from './form-sheets';
import { numberIn } from './logic';
import type { Scope } from './scope';

type Settings = Partial<AnyPoint> & Pick<AnyPoint, 'type'>;

const MAX_OPTIONS = 200;
export const OTHER = 'other';

const PLAIN_TYPES = new Map<string, Settings>(
  Object.entries({
    text: { type: 'text' },
    string: { type: 'text' },
    integer: { type: 'number', decimals: 0 },
    int: { type: 'number', decimals: 0 },
    decimal: { type: 'number' },
    date: { type: 'date' },
    datetime: { type: 'date' },
    note: { type: 'instruction' },
    image: { type: 'photo' },
    photo: { type: 'photo' },
    // A form takes the same code twice.
    barcode: { type: 'scan', codeMayRepeat: true },
    acknowledge: { type: 'okNokNa' },
    trigger: { type: 'okNokNa' },
  } satisfies Record<string, Settings>),
);
const TYPED_AS_TEXT = /^(time|email|rank .*)$/;
const SELECT =
  /^(select[ _]one|select1|select[ _]multiple|select all that apply)(?: from)? (\S+)( or[ _](?:specify )?other)?$/i;
const SELECT_FROM_FILE = /^select[ _](one|multiple)[ _](from[ _]file|external) /i;

/** The appearances that are settings here, and the type that each is for. */
const APPEARANCES = new Map<string, [AnyPoint['type'], Partial<AnyPoint>]>([
  ['multiline', ['text', { multiline: true }]],
  ['month-year', ['date', { monthOnly: true }]],
  ['signature', ['photo', { type: 'signature' }]],
]);

export const typeOf = (row: FormRow) => row.cell('type').replace(/\s+/g, ' ');
export const offersOther = (row: FormRow) => !!SELECT.exec(typeOf(row))?.[3];

/** The texts that "or_other" adds to a form. */
export const inEachLanguage = (key: 'otherOption' | 'otherText') =>
  Object.fromEntries(
    LANGUAGES.map((language) => [language, translatorFor(language)(`templates.import.${key}`)]),
  );

const hasUsableName = (row: FormRow) =>
  row.cell('name') !== '' && row.cell('name').length <= LIMITS.shortText;

export type ChoiceLists = (name: string) => ChoiceOption[];

/** A list is read when a question first uses it. One that cannot be used is empty. */
export function choiceLists(choices: FormRow[]): ChoiceLists {
  const lists = new Map<string, FormRow[]>();
  for (const row of choices)
    if (!lists.get(row.cell('listname'))?.push(row)) lists.set(row.cell('listname'), [row]);
  return memoize((name: string) => {
    const rows = lists.get(name) ?? [];
    const distinct = uniqBy(rows, (row) => row.cell('name'));
    if (distinct.length > MAX_OPTIONS || !rows.every(hasUsableName)) return [];
    if (distinct.length < rows.length) rows[0]?.note('repeatedChoice', 'name', name);
    return distinct.map((row) => ({ id: row.cell('name'), label: row.text('label') ?? row.nameAsText }));
  });
}

function selectSettings(row: FormRow, lists: ChoiceLists): Settings {
  const [, kind = '', list = ''] = SELECT.exec(typeOf(row)) ?? [];
  const listed = list ? lists(list) : [];
  const lacksOther = offersOther(row) && !listed.some(({ id }) => id === OTHER);
  const options = lacksOther ? [...listed, { id: OTHER, label: inEachLanguage('otherOption') }] : listed;
  if (listed.length > 0 && options.length <= MAX_OPTIONS)
    return { type: 'choice', options, multiple: /multiple|all/i.test(kind) || undefined };
  row.note('listUnusable', 'type');
  return { type: 'text' };
}

function rangeSettings(row: FormRow): Settings {
  const parameter = (name: string, usual: number) =>
    numberIn(new RegExp(`\\b${name}\\s*=\\s*([^\\s;,]+)`).exec(row.cell('parameters'))?.[1] ?? '') ?? usual;
  const [start, end, step] = [parameter('start', 1), parameter('end', 10), parameter('step', 1)];
  if (step !== 1) row.note('constraintLeftOut', 'parameters', `step=${step}`);
  row.note('constraintIsLimit', 'type');
  const decimals = [start, end, step].every(Number.isInteger) ? 0 : undefined;
  return { type: 'number', min: Math.min(start, end), max: Math.max(start, end), decimals };
}

function typeSettings(row: FormRow, lists: ChoiceLists, scope: Scope): Settings | undefined {
  const type = typeOf(row).toLowerCase();
  if (row.cell('calculation')) {
    // With a trigger, it only proposes an answer.
    const computes = !row.cell('trigger') && /^(calculate|hidden|integer|decimal|text|note)$/.test(type);
    const formula = computes && readCalculation(row.cell('calculation'), scope);
    if (formula) return { type: 'calculated', formula };
    row.note('calculationLeftOut', 'calculation');
    // Only what has a label or a hint is ever shown.
    if (type === 'calculate' || !row.isWorded) return undefined;
  }
  if (type === 'range') return rangeSettings(row);
  if (row.cell('parameters')) row.note('cellLeftOut', 'parameters');
  if (SELECT.test(type) || SELECT_FROM_FILE.test(type)) return selectSettings(row, lists);
  if (type === 'datetime') row.note('dateOnly', 'type');
  if (PLAIN_TYPES.has(type)) return PLAIN_TYPES.get(type);
  row.note(TYPED_AS_TEXT.test(type) ? 'asText' : 'typeLeftOut', 'type');
  return TYPED_AS_TEXT.test(type) ? { type: 'text' } : undefined;
}

/** The type of point that a question becomes, with its settings. Undefined for one that is left out. */
export function questionSettings(row: FormRow, lists: ChoiceLists, scope: Scope): Settings | undefined {
  let settings = typeSettings(row, lists, scope);
  if (!settings) return undefined;
  for (const word of row.cell('appearance').split(/\s+/).filter(Boolean)) {
    const [type, more] = APPEARANCES.get(word.toLowerCase()) ?? [];
    if (type === settings.type) settings = { ...settings, ...more };
    else row.note('cellLeftOut', 'appearance', word);
  }
  return settings;
}
