import { foldText, type OwnField, shareWording } from '@loadgate/shared';
import type { Db } from '../../../database/connection';
import type { Caller } from '../../access/policy';
import { createOwnField, updateOwnField } from '../../own-fields/edit-own-fields';
import { readOwnFields } from '../../own-fields/read-own-fields';
import { type StarterKey, starterText } from '../../support/starter-texts';

type StarterField = Pick<OwnField, 'kind' | 'type' | 'unit'> & { key: StarterKey<'fields'> };

export const STARTER_FIELDS: StarterField[] = [
  { kind: 'vehicles', key: 'tareKg', type: 'number', unit: 'kg' },
  { kind: 'products', key: 'maxFillPercent', type: 'number', unit: '%' },
  { kind: 'products', key: 'needsFl', type: 'yesNo', unit: '' },
];

/** A tare in tonnes would pass any payload, so the unit must agree. A key such as `tareKg` says it too. */
const fits = (field: OwnField, wanted: StarterField) =>
  field.type === wanted.type &&
  (foldText(field.unit) === wanted.unit || (field.unit === '' && field.key === wanted.key));

/**
 * Gives the key of the organisation's field with this key or label, or else adds one. Where those are taken by a field
 * of another type or unit, it tries "Tare 2", and so on.
 */
export async function installField(db: Db, caller: Caller, wanted: StarterField): Promise<string> {
  const fields = (await readOwnFields(db, caller.orgId)).filter(({ kind }) => kind === wanted.kind);
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '' : String(attempt);
    const key = wanted.key + suffix;
    const label = Object.fromEntries(
      Object.entries(starterText('fields', wanted.key)).map(([tag, text]) => [
        tag,
        `${text} ${suffix}`.trim(),
      ]),
    );
    const namesakes = fields.filter(
      (field) => field.key.toLowerCase() === key.toLowerCase() || shareWording(field.label, label),
    );
    if (namesakes.length === 0) {
      await createOwnField(db, caller, {
        ...wanted,
        key,
        label,
        choices: [],
        inList: false,
        archived: false,
      });
      return key;
    }
    const usable = namesakes.find((field) => fits(field, wanted));
    if (usable?.archived) await updateOwnField(db, caller, usable.id, { archived: false });
    if (usable) return usable.key;
  }
}
