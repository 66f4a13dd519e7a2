import { z } from 'zod';
import type { Instance } from '../../types/answer.types';
import { idSchema } from '../../types/common.types';
import { HOLDERS, type Facts, type Holder } from '../../types/facts.types';

/** In place of a document type's id: the driver's licence. */
export const LICENCE = 'licence';

export const documentSettings = {
  documentTypeId: z.union([z.literal(LICENCE), idSchema]).optional(),
  /** Without it: whoever must hold the document. In a repeat, that is never the other unit. */
  documentOf: z.enum(HOLDERS).optional(),
};
type Tie = z.infer<z.ZodObject<typeof documentSettings>>;

/** What the records say of the document that a date point is tied to. */
export interface DocumentOnRecord {
  typeId: string;
  holder: Holder;
  /** Null where the holder must have it, and none is on record. */
  expiresOn: string | null;
  /** Whether the organisation refuses a truck when it has expired. */
  refusesExpired: boolean;
}

function heldBy(facts: Facts, holder: Holder, typeId: string): DocumentOnRecord[] {
  if (typeId === LICENCE)
    return holder === 'driver'
      ? [{ typeId, holder, expiresOn: facts.driver.licenceExpiry, refusesExpired: false }]
      : [];
  return (facts[holder]?.documents ?? [])
    .filter((document) => document.typeId === typeId)
    .map(({ expiresOn, whenExpired }) => ({
      typeId,
      holder,
      expiresOn,
      refusesExpired: whenExpired === 'refusal',
    }));
}

/** Of several holders, the worst: one with no date, or else the earliest. Undefined where nobody must hold it. */
export function documentOnRecord(
  { documentTypeId, documentOf }: Tie,
  facts: Facts | undefined,
  instance: Instance | undefined,
): DocumentOnRecord | undefined {
  if (!documentTypeId || !facts) return undefined;
  const otherUnit = instance?.unit && (instance.unit === 'vehicle' ? 'trailer' : 'vehicle');
  const named = documentTypeId === LICENCE ? 'driver' : documentOf;
  return (named ? [named] : HOLDERS.filter((holder) => holder !== otherUnit))
    .flatMap((holder) => heldBy(facts, holder, documentTypeId))
    .sort((one, other) => (one.expiresOn ?? '').localeCompare(other.expiresOn ?? ''))[0];
}
