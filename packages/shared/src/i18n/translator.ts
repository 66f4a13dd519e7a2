import { createInstance, type i18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language, type LocalizedText } from '../types/common.types';
import { LANGUAGE_TABLE, type Texts } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type Translate = TFunction;

const resources = Object.fromEntries(
  LANGUAGES.map((language) => [language, { translation: LANGUAGE_TABLE[language].texts }]),
);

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

let sharedInstance: i18n | undefined;

/** For text outside the app's own screens: server messages, notifications, the PDF. */
export function translatorFor(language: Language): Translate {
  sharedInstance ??= createI18n('en');
  return sharedInstance.getFixedT(language);
}

export function inEveryLanguage(write: (t: Translate, language: Language) => string): LocalizedText {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, write(translatorFor(language), language)]),
  );
}
