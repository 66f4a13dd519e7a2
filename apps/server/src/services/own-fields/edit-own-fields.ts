import { randomUUID } from 'node:crypto';
import {
  freeKeyFor,
  labelIn,
  LIMITS,
  ownFieldProblems,
  settledChoices,
  type OwnField,
  type OwnFieldRequest,
  type Translate,
} from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { ownFields } from '../../models/master-data.table';
import type { Caller } from '../access/policy';
import { withChange } from '../support/change-number';
import { found, RequestError, requireRevision } from '../support/request-error';
import { alreadyHas, repeatedCreation } from '../support/retries';
import { requireHarmless, requireUnused } from './field-uses';
import { readOwnFields } from './read-own-fields';

type Content = Omit<OwnField, 'id' | 'orgId' | 'revision' | 'updatedAt'>;

export const readOwnField = async (db: Db, { orgId }: Caller, id: string) =>
  found((await readOwnFields(db, orgId)).find((field) => field.id === id));

/** What a request says, as it would be stored. The settings of other types are dropped. */
function settled(sent: Omit<OwnFieldRequest, 'key' | 'position'>, { language }: Caller, before?: OwnField) {
  const { kind, type, inList, archived } = sent;
  const label = { ...(typeof sent.label === 'string' && before?.label), ...labelIn(sent.label, language) };
  const choices = type === 'choice' ? settledChoices(sent.choices, before?.choices ?? [], language) : [];
  return { kind, type, inList, archived, label, choices, unit: type === 'number' ? sent.unit : '' };
}

function requireSound(field: Content, others: readonly OwnField[]) {
  const [problem] = ownFieldProblems(field, others);
  if (!problem) return;
  const fields = { [problem.path.join('.')]: (t: Translate) => t(`field.custom.${problem.key}`) };
  throw problem.key === 'fieldKeyTaken'
    ? new RequestError(409, 'fieldKeyTaken', { fields })
    : new RequestError(422, 'invalidRequest', { fields });
}

export function createOwnField(db: Db, caller: Caller, sent: OwnFieldRequest & { id?: string }) {
  const { orgId } = caller;
  const id = sent.id ?? randomUUID();
  return withChange(db, orgId, async (tx, changeNumber) => {
    const all = await readOwnFields(tx, orgId);
    const content = settled(sent, caller);
    const earlier = all.find((field) => field.id === id);
    if (earlier) return repeatedCreation(earlier, { ...content, key: sent.key });

    const others = all.filter(({ kind }) => kind === sent.kind);
    if (others.length >= LIMITS.ownFields)
      throw new RequestError(422, 'tooManyFields', { values: { most: LIMITS.ownFields } });
    const key = sent.key ?? freeKeyFor(content, others);
    const field = { ...content, key, position: sent.position ?? (others.at(-1)?.position ?? 0) + 1 };
    requireSound(field, others);
    await tx.insert(ownFields).values({ ...field, id, orgId, changeNumber });
    return readOwnField(tx, caller, id);
  });
}

export function updateOwnField(
  db: Db,
  caller: Caller,
  id: string,
  { revision, ...patch }: Partial<OwnFieldRequest> & { revision?: number },
) {
  return withChange(db, caller.orgId, async (tx, changeNumber) => {
    const all = await readOwnFields(tx, caller.orgId);
    const before = found(all.find((field) => field.id === id));
    for (const fixed of ['kind', 'key'] as const) {
      if ((patch[fixed] ?? before[fixed]) !== before[fixed])
        throw new RequestError(422, 'fieldKeyFixed', { field: fixed });
    }
    const position = patch.position ?? before.position;
    const after = { ...settled({ ...before, ...patch }, caller, before), key: before.key, position };
    if (alreadyHas(before, after)) return before;
    requireRevision(before, revision);
    requireSound(
      after,
      all.filter((field) => field !== before),
    );
    await requireHarmless(tx, before, after);
    const stamp = { changeNumber, revision: before.revision + 1, updatedAt: new Date() };
    await tx
      .update(ownFields)
      .set({ ...after, ...stamp })
      .where(eq(ownFields.id, id));
    return readOwnField(tx, caller, id);
  });
}

/** Only for a field that nothing holds or reads. Any other is retired. */
export function removeOwnField(db: Db, caller: Caller, id: string) {
  return withChange(db, caller.orgId, async (tx, changeNumber) => {
    const field = await readOwnField(tx, caller, id);
    await requireUnused(tx, field);
    await tx.update(ownFields).set({ changeNumber, deletedAt: new Date() }).where(eq(ownFields.id, id));
    return field;
  });
}
