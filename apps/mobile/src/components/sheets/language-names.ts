import { LANGUAGE_NAMES, languageSchema } from '@loadgate/shared';

/** A sheet may be written in a language that the app does not speak; that one goes by its tag. */
export function languageName(tag: string): string {
  const known = languageSchema.safeParse(tag);
  return known.success ? LANGUAGE_NAMES[known.data] : tag.toUpperCase();
}
