import { LANGUAGES } from '@loadgate/shared';
import { once } from 'es-toolkit';
import { headingKey } from '../../spreadsheets/cell-words';

const EVERYDAY_NAMES = Object.entries({ عربي: 'ar', عربية: 'ar', Farsi: 'fa', Bengali: 'bn' });

/** Every language that has a two-letter code, by its own name and by its name in the app's languages. */
const tagsByName = once(() => {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const namesIn = (spoken: string) => new Intl.DisplayNames(spoken, { type: 'language', fallback: 'none' });
  const namers = LANGUAGES.map(namesIn);
  const codes = letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((code) => namers[0]?.of(code) && Intl.getCanonicalLocales(code)[0] === code);
  const names = codes.flatMap((code) =>
    [...namers, namesIn(code)].map((namer) => [namer.of(code) ?? code, code] as const),
  );
  return new Map([...names, ...EVERYDAY_NAMES].map(([name, code]) => [headingKey(name), code]));
});

/** "French (fr)", "Français" and "fr" all give "fr". */
export function languageTag(name: string): string | undefined {
  const [, code, region = ''] = /(?:^|\()([a-z]{2,3})(-[a-z\d]{2,8})?\)?$/i.exec(name.trim()) ?? [];
  return tagsByName().get(headingKey(name)) ?? (code && code.toLowerCase() + region);
}
