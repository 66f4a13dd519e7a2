import { z } from 'zod';
import { localizedTextSchema, shortTextSchema } from '../../types/common.types';
import { LIMITS } from '../../types/limits';
import type { Reader } from '../../wording/reader';

// Parts that the settings of several types of point are made of.

/** Text that was typed in place of a number. A draft keeps it, and cannot be published until it is corrected. */
export const unreadableSchema = shortTextSchema.optional();

export const optionIdSchema = z.string().min(1).max(LIMITS.shortText);

export const choiceOptionSchema = z.object({
  id: optionIdSchema,
  label: localizedTextSchema,
  nok: z.boolean().optional(),
});
export type ChoiceOption = z.infer<typeof choiceOptionSchema>;

export const yesNoText = (flag: boolean | undefined, { t }: Reader) =>
  t(flag ? 'templates.value.yes' : 'templates.value.no');

interface CellOf<Settings, Kind, Value> {
  kind: Kind;
  get(point: Settings): Value | null | undefined;
  /** The value is undefined for a blank cell, and for "no". */
  set(point: Settings, value: Value | undefined): Partial<Settings>;
}

/** A spreadsheet column, by what its cells hold. The two that list options are read together. */
export type SettingColumn<Settings> =
  | CellOf<Settings, 'flag', boolean>
  | CellOf<Settings, 'number', number>
  | CellOf<Settings, 'text', string>
  | { kind: 'options' }
  | { kind: 'failingOptions' };

/** A column that holds one yes-or-no setting. */
export const flagColumn = <Name extends string>(name: Name) => ({
  kind: 'flag' as const,
  get: (point: Partial<Record<Name, boolean>>) => point[name],
  set: (_point: unknown, flag: boolean | undefined) => ({ [name]: flag }),
});
