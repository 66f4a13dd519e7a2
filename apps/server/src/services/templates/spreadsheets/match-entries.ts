import { type LocalizedText, nameKey, searchKey } from '@loadgate/shared';
import { CellError, type RowCell } from './row-cells';
import { wordingIn } from './write-cells';

/** One entry of a list, in one of its language columns. */
export interface Wording {
  cell: RowCell;
  wording: string;
}

const cellError = ({ cell, wording }: Wording, reason: CellError['reason'], other = '') =>
  new CellError(cell, reason, { value: wording.slice(0, 80), other });

/** Finds the old entries that a wording names: in its own language, else in any. */
function finderAmong(olds: readonly LocalizedText[]) {
  const places = new Map<string, Set<number>>();
  olds.forEach((text, place) => {
    for (const [language, wording] of Object.entries(text))
      for (const key of [`${language}|${nameKey(wording)}`, `|${nameKey(wording)}`])
        places.set(key, (places.get(key) ?? new Set<number>()).add(place));
  });
  return ({ cell, wording }: Wording) => [
    ...(places.get(`${cell.language}|${nameKey(wording)}`) ?? places.get(`|${nameKey(wording)}`) ?? []),
  ];
}

function letterPairs(text: string) {
  const key = ` ${searchKey(text.slice(0, 200))} `;
  return new Set(Array.from({ length: key.length - 1 }, (_, at) => key.slice(at, at + 2)));
}

/** From 0, with no two letters in common, to 1. */
const likeness = (a: Set<string>, b: Set<string>) =>
  (2 * [...a].filter((pair) => b.has(pair)).length) / (a.size + b.size);

/** Two entries that were reworded and swapped look like two that were only reworded, but for their words. */
function refuseSwaps(reworded: { wording: Wording; old: LocalizedText }[]) {
  const compared = reworded.map(({ wording, old }) => ({
    wording,
    now: letterPairs(wording.wording),
    before: letterPairs(wordingIn(old, wording.cell.language)),
  }));
  for (const one of compared)
    for (const other of compared) {
      const crossed = likeness(one.now, other.before);
      if (
        crossed > 0.5 &&
        crossed > likeness(one.now, one.before) &&
        crossed > likeness(other.now, other.before)
      )
        throw cellError(one.wording, 'unclearEntry');
    }
}

/**
 * For each entry, the place of the old one that it continues, if any. All its languages must name the same one. An
 * entry that names none was reworded if nothing else moved. If not, it is refused where it may stand for an old entry
 * that is gone, unless `mayReplace` says that nothing would be lost.
 */
export function matchEntries(
  entries: Wording[][],
  olds: readonly LocalizedText[],
  mayReplace: (keptCount: number) => boolean,
): (number | undefined)[] {
  const placesOf = finderAmong(olds);
  const sameLength = entries.length === olds.length;
  const taken = new Set<number>();

  const named = entries.map((entry, index) => {
    const known = entry
      .filter(({ wording }) => wording !== '')
      .map((wording) => ({ ...wording, places: placesOf(wording) }))
      .filter(({ places }) => places.length > 0)
      // The fault is shown in a column that was edited.
      .sort((a, b) => Number(b.cell.changed) - Number(a.cell.changed));
    const [first] = known;
    if (!first) return undefined;
    let { places } = first;
    for (const other of known) {
      places = places.filter((place) => other.places.includes(place));
      if (places.length === 0) throw cellError(first, 'listOutOfStep', other.cell.heading);
    }
    const place = places.length === 1 ? places[0] : places.find((each) => sameLength && each === index);
    if (place === undefined || taken.has(place)) throw cellError(first, 'unclearEntry');
    taken.add(place);
    return place;
  });

  const inPlace = sameLength && named.every((place, index) => (place ?? index) === index);
  const stranger = entries.find((_, index) => named[index] === undefined);
  const shown = stranger?.find(({ wording }) => wording) ?? stranger?.[0];
  if (!inPlace && shown && taken.size < olds.length && !mayReplace(taken.size))
    throw cellError(shown, 'unclearEntry');

  const matched = inPlace ? entries.map((_, index) => index) : named;
  entries[0]?.forEach((_, column) => {
    refuseSwaps(
      entries.flatMap((entry, index) => {
        const [wording, old] = [entry[column], olds[matched[index] ?? -1]];
        return wording?.wording && old && placesOf(wording).length === 0 ? { wording, old } : [];
      }),
    );
  });
  return matched;
}
