import {
  type AnyPoint,
  type ChoiceOption,
  choiceOptions,
  type LocalizedText,
  nameKey,
  newLocalId,
  patched,
  withTranslation,
} from '@loadgate/shared';
import { matchEntries } from './match-entries';
import { CellError, type RowCell } from './row-cells';
import { NO_TRANSLATION, oneLine, wordingIn } from './write-cells';

/** A list is written with bars, or a line an entry. */
const entriesOf = ({ text }: RowCell) =>
  text
    .split(/(?<!\\)\||\n/)
    .map((entry) => oneLine(entry.replaceAll('\\|', '|')))
    .filter(Boolean);

const namesOf = (text: LocalizedText) => Object.values(text).map(nameKey).filter(Boolean);

/** The entries of a list across its language columns, each with the old entry that it continues. */
function readList<Old>(
  cells: RowCell[],
  olds: readonly Old[],
  textOf: (old: Old) => LocalizedText,
  mayReplace: (keptCount: number) => boolean,
) {
  const lists = cells.map((cell) => ({ cell, entries: entriesOf(cell) }));
  const first = lists.find(({ entries }) => entries.length > 0);
  const uneven = lists.find(({ entries }) => entries.length > 0 && entries.length !== first?.entries.length);
  if (uneven && first) throw new CellError(uneven.cell, 'unevenList', { other: first.cell.heading });
  if (first && first.entries.length > 200) throw new CellError(first.cell, 'longList');

  const hasAllLanguages = olds.every((old) =>
    Object.keys(textOf(old)).every((used) => cells.some(({ language }) => language === used)),
  );
  // A column left empty for a translator says nothing about the list itself.
  if (!first && !hasAllLanguages)
    return olds.map((old) => ({
      old,
      text: cells.reduce((text, { language }) => withTranslation(text, language, ''), textOf(old)),
    }));

  const wordings = (first?.entries ?? []).map((_, index) =>
    lists.map(({ cell, entries }) => {
      const entry = entries[index] ?? '';
      return { cell, wording: entry === NO_TRANSLATION ? '' : entry };
    }),
  );
  const places = matchEntries(wordings, olds.map(textOf), (kept) => hasAllLanguages && mayReplace(kept));
  return wordings.map((entry, index) => {
    const old = olds[places[index] ?? -1];
    const text = entry.reduce(
      (kept, { cell: { language }, wording }) =>
        wording === oneLine(wordingIn(kept, language)) ? kept : withTranslation(kept, language, wording),
      old === undefined ? {} : textOf(old),
    );
    return { old, text };
  });
}

export const readComments = (point: AnyPoint, cells: RowCell[]) =>
  readList(
    cells,
    point.nokComments ?? [],
    (comment) => comment,
    () => true,
  ).map(({ text }) => text);

export function readOptions(point: AnyPoint, cells: RowCell[], failing: RowCell | undefined): ChoiceOption[] {
  const olds = choiceOptions(point);
  // A wholly new list that says which of its options fail takes nothing over from the old one.
  const read = cells.some(({ changed }) => changed)
    ? readList(
        cells,
        olds,
        ({ label }) => label,
        (kept) => kept === 0 && failing !== undefined,
      )
    : olds.map((old) => ({ old, text: old.label }));
  const [only] = read;
  if (cells[0] && read.length === 1 && !only?.old && /[;,/]/.test(Object.values(only?.text ?? {}).join('')))
    throw new CellError(cells[0], 'oneOption');

  const options = read.map(({ old, text }) => ({ id: newLocalId(), ...old, label: text }));
  if (!failing) return options;
  const failingIds = entriesOf(failing).flatMap((entry) => {
    const isNamed = (text: LocalizedText = {}) => namesOf(text).includes(nameKey(entry));
    const named = options.filter(({ label }) => isNamed(label));
    const found = named.length > 0 ? named : options.filter((_, index) => isNamed(read[index]?.old?.label));
    if (found.length === 0) throw new CellError(failing, 'unknownOption', { value: entry });
    return found.map(({ id }) => id);
  });
  return options.map((option, index) => {
    if (Boolean(option.nok) === failingIds.includes(option.id)) return option;
    // With both new words and a new mark, it is more likely another option in the old one's place.
    const was = read[index]?.old?.label ?? {};
    const reworded = cells.find(({ language }) => {
      const [before, after] = [was, option.label].map((text) => nameKey(wordingIn(text, language)));
      return before && after && before !== after;
    });
    if (reworded)
      throw new CellError(reworded, 'unclearEntry', { value: wordingIn(option.label, reworded.language) });
    return patched(option, { nok: !option.nok || undefined });
  });
}
