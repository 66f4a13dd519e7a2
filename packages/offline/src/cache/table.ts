import { searchKey, sortKey } from '@loadgate/shared';
import { indexTexts } from './text-index';

export interface SearchOptions<T> {
  limit?: number;
  where?: (record: T) => boolean;
}

export interface Table<T> {
  /** By plate or name, archived ones included. */
  all: readonly T[];
  get: (id: string | null | undefined) => T | undefined;
  /** Tries every record by the `searchKey` of its plate or name, which is stored and so costs nothing to make. */
  withKey: (test: (key: string) => boolean) => T[];
  /** By any part, whatever the case, accents, spaces or dashes. Whole matches come first, then beginnings. */
  search: (query: string, options?: SearchOptions<T>) => T[];
  /** Every record with this whole plate, name or number. */
  withTerm: (term: string) => T[];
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
export function searchText(codes: string[], names: string[] = [], lesser: string[] = []): string {
  const terms = [
    ...names.map(searchKey),
    ...codes.map(searchKey),
    ...names.flatMap((name) => wordsOf(name).slice(1)),
  ];
  // No line break comes before these, so they are found last, and never taken for a plate or name.
  const rest = lesser.map((text) => ` ${searchKey(text)}`).join('');
  // Rows are sorted by this text, and search keys mix alphabets, so a name beyond ASCII starts with its sort key.
  const order = sortKey(names[0] ?? '');
  return `${/[^ -~]/.test(order) ? order : ''}\n${terms.filter(Boolean).join('\n')}\n${rest}`;
}

const FEW = 200;

/** The next `count` items. The iterator stays open. */
function take<T>(items: Iterator<T, void>, count: number): T[] {
  const taken: T[] = [];
  while (taken.length < count) {
    const next = items.next();
    if (next.done) break;
    taken.push(next.value);
  }
  return taken;
}

/** With `anyOrder`, "dupont jean" finds Jean Dupont. The parts of a plate keep their order. */
export function tableOf<T>(rows: ReadonlyMap<string, Indexed<T>>, anyOrder: boolean): Table<T> {
  const sorted = [...rows.values()].sort((a, b) => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0));
  let index: ReturnType<typeof indexTexts<Indexed<T>>> | undefined;

  /** Best matches first. A row may be yielded more than once. */
  function* matches(query: string) {
    const rowsWith = (index ??= indexTexts(sorted));
    const key = searchKey(query);
    const whole = `\n${key}\n`;
    const beginnings = rowsWith(`\n${key}`);
    const first = take(beginnings, FEW);
    // Where few rows begin with it, the whole matches are among them, which saves a scan of everything.
    yield* first.length < FEW ? first.filter(({ text }) => text.includes(whole)) : rowsWith(whole);
    yield* first;
    yield* beginnings;
    yield* rowsWith(key);
    const [longest, ...others] = anyOrder ? wordsOf(query).sort((a, b) => b.length - a.length) : [];
    if (!longest || others.length === 0) return;
    for (const row of rowsWith(longest)) if (others.every((word) => row.text.includes(word))) yield row;
  }

  function search(query: string, { limit = 30, where }: SearchOptions<T> = {}): T[] {
    const found = new Set<Indexed<T>>();
    for (const row of matches(query)) {
      if (where?.(row.value) ?? true) found.add(row);
      if (found.size >= limit) break;
    }
    return [...found].slice(0, limit).map(({ value }) => value);
  }

  const withTerm = (term: string) =>
    [...(index ??= indexTexts(sorted))(`\n${searchKey(term)}\n`)].map(({ value }) => value);

  let keys: string[] | undefined;
  function withKey(test: (key: string) => boolean): T[] {
    const known = (keys ??= sorted.map(({ text }) => text.split('\n', 2)[1] ?? ''));
    return sorted.filter((_, position) => test(known[position] ?? '')).map(({ value }) => value);
  }

  return {
    all: sorted.map(({ value }) => value),
    get: (id) => rows.get(id ?? '')?.value,
    search,
    withTerm,
    withKey,
  };
}
