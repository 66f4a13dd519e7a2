import { createHash } from 'node:crypto';
import { type DocumentType, foldText, RECORD_FIELDS } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import type { Resources } from '../../../context';
import { documentTypes } from '../../../models/master-data.table';
import type { Caller } from '../../access/policy';
import { createRecord } from '../../master-data/edit-records';
import { liveIn, selectRecords } from '../../master-data/record-store';
import { type StarterKey, starterText } from '../../support/starter-texts';

type DocumentKey = StarterKey<'documents'>;

const HELD_BY: Record<DocumentKey, DocumentType['appliesTo']> = {
  'driver-certificate': ['driver'],
  induction: ['driver'],
  approval: ['tractor', 'tanker'],
  'tank-test': ['tanker'],
};

/** Always the same UUID in one organisation, so that the type is found again after it is renamed. */
function stableId(orgId: string, key: DocumentKey) {
  const hash = createHash('sha256').update(`${orgId} ${key}`).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

const lettersOf = (name: string) => foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

/** Gives the id of the organisation's own type for this document, which is left as it is, or else adds one. */
export async function installDocumentType(ctx: Resources, caller: Caller, key: DocumentKey): Promise<string> {
  const id = stableId(caller.orgId, key);
  const name = starterText('documents', key);
  const aliases = Object.values(starterText('documentAliases', key)).flatMap((list) => list.split('|'));
  const names = new Set([...Object.values(name), ...aliases].map(lettersOf));
  const isSame = (type: DocumentType) =>
    type.appliesTo.some((holder) => HELD_BY[key].includes(holder)) &&
    Object.values(type.name).some((text) => names.has(lettersOf(text)));

  const types = await selectRecords(ctx.db, 'documentTypes', liveIn('documentTypes', caller.orgId));
  const matching = types.filter((type) => type.id === id || isSame(type));
  const existing = matching.find(({ archived }) => !archived) ?? matching[0];
  if (existing) return existing.id;

  // Installing a starter must change no other template's verdict, so only the starter's own points judge these.
  const fields = RECORD_FIELDS.documentTypes.parse({
    name,
    appliesTo: HELD_BY[key],
    whenExpired: 'remark',
    whenMissing: 'remark',
    onlyWhereAsked: true,
  });
  const wasDeleted = (await ctx.db.$count(documentTypes, eq(documentTypes.id, id))) > 0;
  return (await createRecord(ctx, caller, 'documentTypes', { ...fields, id: wasDeleted ? undefined : id }))
    .id;
}
