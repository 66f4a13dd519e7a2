import type { Translate } from '../i18n/translator';
import type { FieldChoice, FieldDescriptor } from '../types/field.types';
import { RECORD_USERS, type RecordUses } from '../types/record.types';

export const fieldLabel = ({ key }: FieldDescriptor, t: Translate) => t(`records.field.${key}`);

/** A numbered choice, such as "Class 3", has its value in its label. */
export const labelledChoices = (choices: readonly FieldChoice[], t: Translate) =>
  choices.map(({ value, label }) => ({ value, label: t(label, { number: value }) }));

/** "3 inspections, 1 vehicle". */
export const usesText = (uses: RecordUses, t: Translate) =>
  RECORD_USERS.flatMap((user) => (uses[user] ? t(`records.uses.${user}`, { count: uses[user] }) : [])).join(
    t('answer.separator'),
  );
