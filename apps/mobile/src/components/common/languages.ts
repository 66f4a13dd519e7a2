/** Each language in its own words, so that anyone can find theirs. */
export const languageNames = { en: 'English', fr: 'Français', ar: 'العربية' } as const;

export const languageOptions = (['en', 'fr', 'ar'] as const).map((value) => ({
  value,
  label: languageNames[value],
}));
