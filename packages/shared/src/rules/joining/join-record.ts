import type { FieldDescriptor } from '../../types/field.types';
import type { HeldDocument } from '../../types/master-data.types';
import type { OwnField } from '../../types/own-field.types';
import type { AnyFields, RecordKind } from '../../types/record.types';
import { fieldsOf } from '../records';
import { localize } from '../text';
import { byField, byItem, byLanguage, type JoinRule } from './join-edits';
import { sameValue } from './versions';

/** Any other type of field is joined as a whole. So is one document, whose date and scan belong together. */
const RULES: { [Type in FieldDescriptor['type']]?: unknown } = {
  localizedText: byLanguage,
  documents: byItem<HeldDocument>(({ typeId }) => typeId),
  ownValues: byField(),
  emails: byItem<string>(String),
  choices: byItem<string>(String),
};

/** How two people's edits of a master-data record are joined. */
export const recordJoinRule = (kind: RecordKind): JoinRule<AnyFields> =>
  byField<AnyFields>(Object.fromEntries(fieldsOf(kind).map(({ key, type }) => [key, RULES[type]])));

type Choice = OwnField['choices'][number];

/** An own field's choices. A new one has no value until the server gives it one, so it is known by its label. */
export const ownChoicesRule: JoinRule<Choice[]> = (versions, place) => {
  const keyOf = ({ value, label }: Choice) =>
    value || (versions.theirs.find((stored) => sameValue(stored.label, label))?.value ?? localize(label, []));
  return byItem(keyOf, byField<Choice>({ label: byLanguage }))(versions, place);
};
