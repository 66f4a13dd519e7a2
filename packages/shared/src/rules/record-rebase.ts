import { dequal } from 'dequal';
import type { HeldDocument } from '../types/master-data.types';
import type { AnyFields, RecordField, RecordKind } from '../types/record.types';
import { fieldNamesOf } from './records';

export interface Versions<Value> {
  /** What the form was opened with. */
  base: Value;
  mine: Value;
  theirs: Value;
}

/** Whichever side changed it; where both did, `winner`. */
export function settleEdit<Value>({ base, mine, theirs }: Versions<Value>, winner: 'mine' | 'theirs'): Value {
  if (dequal(mine, base)) return theirs;
  return dequal(theirs, base) || winner === 'mine' ? mine : theirs;
}

/** Each document is settled alone, so that two people can renew different ones. */
function settleDocuments(
  { base, mine, theirs }: Versions<AnyFields>,
  winner: 'mine' | 'theirs',
): HeldDocument[] {
  const typeIds = new Set(
    [...(theirs.documents ?? []), ...(mine.documents ?? [])].map(({ typeId }) => typeId),
  );
  return [...typeIds].flatMap((id) => {
    const of = ({ documents }: AnyFields) => documents?.find(({ typeId }) => typeId === id);
    return settleEdit({ base: of(base), mine: of(mine), theirs: of(theirs) }, winner) ?? [];
  });
}

/** Carries unsaved edits over to a record that someone else has saved meanwhile. */
export function rebaseEdits(
  kind: RecordKind,
  versions: Versions<AnyFields>,
  winner: 'mine' | 'theirs',
): AnyFields {
  const { base, mine, theirs } = versions;
  const settled = (field: RecordField) =>
    field === 'documents'
      ? settleDocuments(versions, winner)
      : settleEdit({ base: base[field], mine: mine[field], theirs: theirs[field] }, winner);
  return Object.fromEntries(fieldNamesOf(kind).map((field) => [field, settled(field)]));
}
