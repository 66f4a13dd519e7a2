import type { LocalizedText } from '../types/common.types';
import type { SheetContent } from '../types/sheet.types';
import { foldText, isBlank } from './text';

const SHEET_PARTS = ['title', 'body', 'refuseWhen', 'captions'] as const;
export type SheetPart = (typeof SHEET_PARTS)[number];

export const isPdfPath = (path: string): boolean => path.endsWith('.pdf');

function textsByPart(sheet: SheetContent): Record<SheetPart, LocalizedText[]> {
  return {
    title: [sheet.title],
    body: [sheet.body],
    refuseWhen: sheet.refuseWhen,
    captions: Object.values(sheet.mediaNotes).map(({ caption }) => caption),
  };
}

const languagesOf = (text: LocalizedText) => Object.keys(text).filter((language) => !isBlank(text[language]));

/** The languages in which any part of the sheet is written. */
export function sheetLanguages(sheet: SheetContent): string[] {
  return [...new Set(Object.values(textsByPart(sheet)).flat().flatMap(languagesOf))];
}

/** The parts that are written in some language, but are missing, empty or only spaces in this one. */
export function untranslatedParts(sheet: SheetContent, language: string): SheetPart[] {
  const texts = textsByPart(sheet);
  return SHEET_PARTS.filter((part) =>
    texts[part].some((text) => isBlank(text[language]) && languagesOf(text).length > 0),
  );
}

interface SheetFiles {
  /** Each acceptable example beside a not acceptable one, in the author's order. */
  comparisons: string[][];
  images: string[];
  pdfs: string[];
}

export function arrangeSheetFiles({ mediaPaths, mediaNotes }: SheetContent): SheetFiles {
  const images = mediaPaths.filter((path) => !isPdfPath(path));
  const marked = (example: string | null) =>
    images.filter((path) => (mediaNotes[path]?.example ?? null) === example);
  const good = marked('acceptable');
  const bad = marked('notAcceptable');
  return {
    comparisons: Array.from({ length: Math.max(good.length, bad.length) }, (_, row) =>
      [good[row], bad[row]].filter((path) => path !== undefined),
    ),
    images: marked(null),
    pdfs: mediaPaths.filter(isPdfPath),
  };
}

// A cached sheet is replaced whole when it changes, so each is folded once.
const searchable = new WeakMap<SheetContent, { heading: string; everything: string }>();

// A keyboard gives a straight apostrophe where a word processor gives a curly one.
const foldForSearch = (text: string) => foldText(text).replaceAll('’', "'").replaceAll('œ', 'oe');

export function searchableSheetText(sheet: SheetContent) {
  let found = searchable.get(sheet);
  if (!found) {
    const heading = foldForSearch(
      [...Object.values(sheet.title), ...sheet.tags, sheet.regulation].join('\n'),
    );
    const texts = Object.values(textsByPart(sheet))
      .flat()
      .flatMap((text) => Object.values(text));
    found = { heading, everything: `${heading}\n${foldForSearch(texts.join('\n'))}` };
    searchable.set(sheet, found);
  }
  return found;
}

/** The sheets that hold every word, in any language, ignoring case and accents. Matches in a title come first. */
export function searchSheets<Found extends SheetContent>(
  sheets: readonly Found[],
  query: string,
): readonly Found[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return sheets;
  const inHeading: Found[] = [];
  const elsewhere: Found[] = [];
  for (const sheet of sheets) {
    const { heading, everything } = searchableSheetText(sheet);
    if (words.every((word) => heading.includes(word))) inHeading.push(sheet);
    else if (words.every((word) => everything.includes(word))) elsewhere.push(sheet);
  }
  return [...inHeading, ...elsewhere];
}
