import type { Translate } from '../i18n/translator';
import type { Language } from '../types/common.types';

/** Who a text is for: their language, then those that content falls back to. */
export interface Reader {
  t: Translate;
  language: Language;
  languages: readonly Language[];
}
