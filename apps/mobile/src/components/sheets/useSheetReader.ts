import {
  isRightToLeft,
  languageSchema,
  LANGUAGES,
  localize,
  sheetLanguages,
  translatorFor,
  type LocalizedText,
  type SheetContent,
  type Translate,
} from '@loadgate/shared';
import { useState } from 'react';

import { useReader } from '../../hooks/useReader';

export interface SheetReader {
  language: string;
  /** Those that the sheet is written in. */
  languages: string[];
  choose: (language: string) => void;
  rtl: boolean;
  /** The sheet's own headings, in the language shown. */
  t: Translate;
  read: (text: LocalizedText | undefined) => string;
}

/** The language that one sheet is shown in. Choosing another, for the driver, leaves the app's alone. */
export function useSheetReader(sheet: SheetContent): SheetReader {
  const reader = useReader();
  const [chosen, choose] = useState<string>(reader.language);
  const written = sheetLanguages(sheet);
  const languages = [...new Set([...LANGUAGES, ...written])].filter((language) => written.includes(language));
  const language =
    [chosen, ...reader.languages, ...languages].find((tag) => written.includes(tag)) ?? reader.language;
  const spoken = languageSchema.safeParse(language);
  return {
    language,
    languages,
    choose,
    rtl: isRightToLeft(language),
    t: spoken.success ? translatorFor(spoken.data) : reader.t,
    read: (text) => localize(text, [language, ...reader.languages]),
  };
}
