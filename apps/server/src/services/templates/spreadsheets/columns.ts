import {
  LANGUAGES,
  POINT_TYPES,
  type PointType,
  rulesOf,
  type SettingColumnName,
  type Translate,
  translatorFor,
} from '@loadgate/shared';
import { headingKey } from '../../spreadsheets/cell-words';

export type Field = SettingColumnName;

const SETTING_FIELDS = new Set(
  POINT_TYPES.flatMap((type) => Object.keys(rulesOf({ type }).columns) as Field[]),
);

/** The types that have this column. None for a column that all points share. */
export const typesWith = (field: Field) => POINT_TYPES.filter((type) => field in rulesOf({ type }).columns);

/** How a column reads and writes a type's setting: as this type has it, or else as the first one that does. */
export function settingColumn(field: Field, type?: PointType) {
  const owner = type && field in rulesOf({ type }).columns ? type : typesWith(field)[0];
  return owner && rulesOf({ type: owner }).columns[field];
}

/** In the order written. `shownWhen` words for people what `sectionRules` and `rules` say exactly. */
// prettier-ignore
const FIELDS: Field[] = [
  'title', 'label', 'type', 'critical', 'naAllowed', 'photoRequired', 'goodForDay', 'hint', 'legalReference', 'nokComments', 'about',
  ...SETTING_FIELDS,
  'repeat', 'countFrom', 'itemLabel', 'shownWhen', 'sectionId', 'id', 'sheetId', 'sectionRules', 'rules', 'validMinutes',
];

const TRANSLATED: readonly Field[] = ['title', 'label', 'hint', 'nokComments', 'options', 'itemLabel'];

export interface Column {
  field: Field;
  /** Empty for a field that is not translated. */
  language: string;
}

export const columnsFor = (languages: readonly string[]): Column[] =>
  FIELDS.flatMap((field) =>
    (TRANSLATED.includes(field) ? languages : ['']).map((language) => ({ field, language })),
  );

export const headingOf = ({ field, language }: Column, t: Translate) =>
  t(`templates.column.${field}`) + (language && ` (${language})`);

/** Finds a value by its own name or by its wording in any of the app's languages, whatever the case or accents. */
export function lookupOf<Value extends string>(
  values: readonly Value[],
  wordings: (value: Value, t: Translate) => string[],
  aliases: Record<string, Value> = {},
): (text: string) => Value | undefined {
  const worded = values.flatMap((value) =>
    [value, ...LANGUAGES.flatMap((language) => wordings(value, translatorFor(language)))].map(
      (word) => [word, value] as const,
    ),
  );
  const known = new Map(
    [...Object.entries(aliases), ...worded].map(([word, value]) => [headingKey(word), value]),
  );
  return (text) => known.get(headingKey(text));
}

// prettier-ignore
const fieldNamed = lookupOf(FIELDS, (field, t) => [t(`templates.column.${field}`)], {
  'control point': 'label', point: 'label', question: 'label', check: 'label', item: 'label',
  'point de contrôle': 'label', category: 'title', group: 'title', catégorie: 'title', rubrique: 'title',
  reference: 'legalReference', choices: 'options', "answer type": "type", "type de réponse": "type", "section title": "title",
});

const languageNamed = lookupOf(LANGUAGES, (language) =>
  LANGUAGES.map((spoken) => new Intl.DisplayNames(spoken, { type: 'language' }).of(language) ?? language),
);

/** "Label (fr)", "label_fr" and "Libellé French" are one column. Without a language, it is in `defaultLanguage`. */
export function columnOf(heading: string, defaultLanguage: string): Column | undefined {
  const field = fieldNamed(heading);
  if (field) return { field, language: TRANSLATED.includes(field) ? defaultLanguage : '' };

  const [, name = '', suffix = ''] =
    /^(.+?)[\s_:.([-]+(\p{L}+(?:-[A-Za-z\d]{2,8})?)[)\]]?$/u.exec(heading.normalize('NFKC').slice(0, 200)) ??
    [];
  const translated = fieldNamed(name);
  const tag = /^[a-z]{2,3}(-|$)/i.test(suffix)
    ? suffix.replace(/^\w+/, (code) => code.toLowerCase())
    : undefined;
  const language = languageNamed(suffix) ?? tag;
  return translated && language && TRANSLATED.includes(translated)
    ? { field: translated, language }
    : undefined;
}
