import { languageName, LANGUAGES } from '@loadgate/shared';

export const languageOptions = LANGUAGES.map((value) => ({ value, label: languageName(value) }));
