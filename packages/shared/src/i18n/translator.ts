import { createInstance, type i18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language, type LocalizedText } from '../types/common.types';
import { resources, type Texts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type Translate = TFunction;

/** Each language under its own name, as language menus show it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', ar: 'العربية' };

export const isRightToLeft = (language: string) => /^(ar|fa|he|ur)\b/.test(language);

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Nothing that shows these texts reads them as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

let everyLanguage: i18n | undefined;

/** For text outside the app's own screens: server messages, notifications, the PDF. */
export function translatorFor(language: Language): Translate {
  everyLanguage ??= createI18n('en');
  return everyLanguage.getFixedT(language);
}

export function inEveryLanguage(write: (t: Translate) => string): LocalizedText {
  return Object.fromEntries(LANGUAGES.map((language) => [language, write(translatorFor(language))]));
}
