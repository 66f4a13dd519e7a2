import type { Translate } from '../i18n/translator';
import { RECORD_USERS, type RecordUses } from '../types/record.types';

/** "3 inspections, 1 vehicle". */
export const usesText = (uses: RecordUses, t: Translate) =>
  RECORD_USERS.flatMap((user) => (uses[user] ? t(`records.uses.${user}`, { count: uses[user] }) : [])).join(
    t('answer.separator'),
  );
