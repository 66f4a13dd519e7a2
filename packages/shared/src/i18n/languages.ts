import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';

export type Texts = typeof en;

interface LanguageSettings {
  /** Its own name, as language menus show it. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** For dates and numbers. Digits are Latin in every language, as on plates and gauges. */
  locale: string;
  /** The gap between the PDF's lines, in em. */
  lineGap: number;
}

/** Every language that the app speaks, in the order of its menus. */
export const LANGUAGE_TABLE = {
  en: { name: 'English', direction: 'ltr', locale: 'en-GB', lineGap: 0.65, texts: en },
  fr: { name: 'Français', direction: 'ltr', locale: 'fr', lineGap: 0.65, texts: fr },
  ar: { name: 'العربية', direction: 'rtl', locale: 'ar-u-nu-latn', lineGap: 0.95, texts: ar },
} satisfies Record<string, LanguageSettings & { texts: object }>;

const SETTINGS = new Map<string, LanguageSettings>(Object.entries(LANGUAGE_TABLE));
const RIGHT_TO_LEFT_TAG = /^(ar|fa|he|ur)\b/;

/** Templates and sheets may be written in any language, so a tag outside the table gets defaults. */
export const languageSettings = (tag: string): LanguageSettings =>
  SETTINGS.get(tag) ?? {
    name: tag.toUpperCase(),
    direction: RIGHT_TO_LEFT_TAG.test(tag) ? 'rtl' : 'ltr',
    locale: tag,
    lineGap: 0.65,
  };

export const languageName = (tag: string) => languageSettings(tag).name;
export const isRightToLeft = (tag: string) => languageSettings(tag).direction === 'rtl';
