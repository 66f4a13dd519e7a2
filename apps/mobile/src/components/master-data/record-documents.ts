import {
  documentState,
  requiredDocuments,
  type AnyFields,
  type DocumentState,
  type DocumentType,
  type HeldDocument,
  type RecordKind,
} from '@loadgate/shared';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export interface DocumentLine {
  typeId: string;
  held?: HeldDocument;
  state: DocumentState | 'notRequired';
  /** Whether it gives "Do not load" today. */
  refuses: boolean;
}

export const DOCUMENT_LOOKS: Record<DocumentLine['state'], { tone: Tone; icon: IconName }> = {
  valid: { tone: 'ok', icon: 'check-circle-outline' },
  expiring: { tone: 'warning', icon: 'clock-alert-outline' },
  expired: { tone: 'nok', icon: 'calendar-remove-outline' },
  missing: { tone: 'warning', icon: 'file-question-outline' },
  notRequired: { tone: 'neutral', icon: 'file-outline' },
};

/** The documents that a record must hold, then any other that it does. */
export function documentLinesOf(
  kind: RecordKind,
  { type, documents }: AnyFields,
  types: DocumentType[],
  today: string,
): DocumentLine[] {
  if (!documents) return [];
  const role = kind === 'drivers' ? 'driver' : kind === 'carriers' ? 'carrier' : type;
  const required = (role ? requiredDocuments(role, documents, types) : []).map((fact): DocumentLine => {
    const state = documentState(fact, today);
    const severity = state === 'missing' ? fact.whenMissing : state === 'expired' && fact.whenExpired;
    const held = documents.find(({ typeId }) => typeId === fact.typeId);
    if (fact.onlyWhereAsked)
      return { typeId: fact.typeId, held, state: held ? state : 'notRequired', refuses: false };
    return { typeId: fact.typeId, held, state, refuses: severity === 'refusal' };
  });
  const others = documents
    .filter((held) => !required.some(({ typeId }) => typeId === held.typeId))
    .map((held): DocumentLine => ({ typeId: held.typeId, held, state: 'notRequired', refuses: false }));
  return [...required, ...others];
}
