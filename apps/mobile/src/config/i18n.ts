import { createI18n, LANGUAGES, type Language } from '@loadgate/shared';
import { getLocales } from 'expo-localization';

function deviceLanguage(): Language | undefined {
  return getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean);
}

/** Starts in the device's language, and follows the user's once someone signs in. */
export const i18n = createI18n(deviceLanguage() ?? 'en');
