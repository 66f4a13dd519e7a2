import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { LocalizedText } from '@loadgate/shared';
import type english from '../../../assets/starters/en.json';
import { paths } from '../../paths';

type StarterTexts = typeof english;
export type StarterKey<Group extends keyof StarterTexts> = keyof StarterTexts[Group] & string;

const folder = paths.asset('starters');
/** One file a language, named by its tag. Only the English one has to hold every text. */
const files = readdirSync(folder)
  .filter((name) => name.endsWith('.json'))
  .map((name) => ({
    language: basename(name, '.json'),
    texts: JSON.parse(readFileSync(join(folder, name), 'utf8')) as Partial<StarterTexts>,
  }));

/** One text of the starter templates or sheets, in each language that has it. */
function translations(pick: (texts: Partial<StarterTexts>) => string | undefined): LocalizedText {
  return Object.fromEntries(
    files.flatMap(({ language, texts }) => {
      const text = pick(texts);
      return text ? [[language, text]] : [];
    }),
  );
}

export const starterText = <Group extends Exclude<keyof StarterTexts, 'sheets'>>(
  group: Group,
  key: StarterKey<Group>,
) => translations((texts: Partial<Record<Group, Record<string, string>>>) => texts[group]?.[key]);

/** The criteria are matched across languages by their position. */
export function starterSheetTexts(key: StarterKey<'sheets'>) {
  const criteria = files.find(({ language }) => language === 'en')?.texts.sheets?.[key]?.refuseWhen ?? [];
  return {
    title: translations(({ sheets }) => sheets?.[key]?.title),
    body: translations(({ sheets }) => sheets?.[key]?.body),
    refuseWhen: criteria.map((_, index) => translations(({ sheets }) => sheets?.[key]?.refuseWhen[index])),
  };
}
