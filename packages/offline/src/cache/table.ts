import { searchKey } from '@loadgate/shared';

export interface SearchOptions<T> {
  limit?: number;
  where?: (record: T) => boolean;
}

export interface Table<T> {
  /** By plate or name, archived ones included. */
  all: readonly T[];
  get: (id: string | null | undefined) => T | undefined;
  /** By any part, whatever the case, accents, spaces or dashes. Whole matches come first, then beginnings. */
  search: (query: string, options?: SearchOptions<T>) => T[];
}

/** A record with its search text, which is made once, when the record arrives, and stored beside it. */
export interface Indexed<T> {
  value: T;
  text: string;
}

const wordsOf = (text: string) =>
  text
    .split(/[\s,'’-]+/)
    .map(searchKey)
    .filter(Boolean);

/** Terms lie between line breaks, so one `includes` tells a whole match from a beginning or a middle. */
export function searchText(codes: string[], names: string[] = []): string {
  const terms = [
    ...names.map(searchKey),
    ...codes.map(searchKey),
    ...names.flatMap((name) => wordsOf(name).slice(1)),
  ];
  return `\n${terms.filter(Boolean).join('\n')}\n`;
}

/** With `anyOrder`, "dupont jean" finds Jean Dupont. The parts of a plate keep their order. */
export function tableOf<T>(rows: ReadonlyMap<string, Indexed<T>>, anyOrder: boolean): Table<T> {
  const sorted = [...rows.values()].sort((a, b) => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0));

  function search(query: string, { limit = 30, where }: SearchOptions<T> = {}): T[] {
    const key = searchKey(query);
    const [beginning, whole] = [`\n${key}`, `\n${key}\n`];
    const words = anyOrder ? wordsOf(query) : [];
    const ranks: [T[], T[], T[], T[]] = [[], [], [], []];
    for (const { text, value } of sorted) {
      let rank: T[] | undefined;
      if (text.includes(key)) rank = ranks[text.includes(whole) ? 0 : text.includes(beginning) ? 1 : 2];
      else if (words.length > 1 && words.every((word) => text.includes(word))) rank = ranks[3];
      if (rank && rank.length < limit && (where?.(value) ?? true)) rank.push(value);
    }
    return ranks.flat().slice(0, limit);
  }

  return { all: sorted.map(({ value }) => value), get: (id) => rows.get(id ?? '')?.value, search };
}
