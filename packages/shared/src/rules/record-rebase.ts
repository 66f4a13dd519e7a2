import { dequal } from 'dequal';
import type { AnyFields, RecordField, RecordKind } from '../types/record.types';
import type { Versions } from './joining/versions';
import { fieldNamesOf } from './records';

/** Whichever side changed it; where both did, `winner`. */
export function settleEdit<Value>({ base, mine, theirs }: Versions<Value>, winner: 'mine' | 'theirs'): Value {
  if (dequal(mine, base)) return theirs;
  return dequal(theirs, base) || winner === 'mine' ? mine : theirs;
}

/** Each item is settled alone, so that two people can change different ones. */
export function settleItems<Item>(
  lists: Versions<readonly Item[] | undefined>,
  keyOf: (item: Item) => string,
  winner: 'mine' | 'theirs',
): Item[] {
  const byKey = (items: readonly Item[] = []) => new Map(items.map((item) => [keyOf(item), item]));
  const [base, mine, theirs] = [byKey(lists.base), byKey(lists.mine), byKey(lists.theirs)];
  return [...new Set([...theirs.keys(), ...mine.keys()])].flatMap(
    (key) => settleEdit({ base: base.get(key), mine: mine.get(key), theirs: theirs.get(key) }, winner) ?? [],
  );
}

/** Carries unsaved edits over to a record that someone else has saved meanwhile. */
export function rebaseEdits(
  kind: RecordKind,
  { base, mine, theirs }: Versions<AnyFields>,
  winner: 'mine' | 'theirs',
): AnyFields {
  const settled = (field: RecordField) =>
    field === 'documents'
      ? settleItems(
          { base: base.documents, mine: mine.documents, theirs: theirs.documents },
          ({ typeId }) => typeId,
          winner,
        )
      : settleEdit({ base: base[field], mine: mine[field], theirs: theirs[field] }, winner);
  return Object.fromEntries(fieldNamesOf(kind).map((field) => [field, settled(field)]));
}
