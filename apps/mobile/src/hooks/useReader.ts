import { LANGUAGES, readerFor, type Reader } from '@loadgate/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../stores';

/** Who texts are for: the user's language, then the organisation's for content that lacks it. */
export function useReader(): Reader {
  const { language: shown } = useTranslation().i18n;
  const fallback = useSession((session) => session.organisation?.defaultLanguage);
  return useMemo(() => {
    const language = LANGUAGES.find((known) => known === shown) ?? 'en';
    return readerFor(language, fallback ?? language);
  }, [shown, fallback]);
}
