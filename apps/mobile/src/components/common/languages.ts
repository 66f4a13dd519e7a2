import { LANGUAGE_NAMES, LANGUAGES } from '@loadgate/shared';

export const languageOptions = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
