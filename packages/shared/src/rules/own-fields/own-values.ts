import { z } from 'zod';
import { calendarDateSchema, nameSchema } from '../../types/common.types';
import type {
  FactHolder,
  OwnField,
  OwnFieldFact,
  OwnFieldKind,
  OwnValue,
  OwnValues,
} from '../../types/own-field.types';

/** Within it, a spreadsheet keeps a whole number's every digit. */
const LARGEST_OWN_NUMBER = 1e12;

/** `unit` is the vehicle or trailer that a repeat is about. */
export const kindOfHolder = (holder: FactHolder | 'unit'): OwnFieldKind =>
  holder === 'trailer' || holder === 'unit' ? 'vehicles' : `${holder}s`;

export const inFieldOrder = (fields: readonly OwnField[]) =>
  [...fields].sort((a, b) => a.position - b.position || (a.key < b.key ? -1 : 1));

/** One kind's fields in their order, retired ones aside. */
export const fieldsInUse = (fields: readonly OwnField[], kind: string) =>
  inFieldOrder(fields.filter((field) => field.kind === kind && !field.archived));

export const findOwnField = <Field extends Pick<OwnField, 'kind' | 'key'>>(
  fields: readonly Field[] | undefined,
  holder: FactHolder | 'unit',
  key: string,
) => fields?.find((field) => field.kind === kindOfHolder(holder) && field.key === key);

/** Undefined where it is unknown. */
export const ownValueOf = (record: { fields?: OwnValues } | null | undefined, key: string) =>
  (record?.fields && Object.hasOwn(record.fields, key) ? record.fields[key] : undefined) ?? undefined;

const VALUE_SCHEMAS = {
  text: nameSchema,
  number: z.number().min(-LARGEST_OWN_NUMBER).max(LARGEST_OWN_NUMBER),
  yesNo: z.boolean(),
  date: calendarDateSchema,
};

export const ownValueSchema = ({ type, choices }: OwnFieldFact): z.ZodType<OwnValue, OwnValue> =>
  type === 'choice' ? z.enum(choices.map(({ value }) => value)) : VALUE_SCHEMAS[type];

/** For a form. The values of other fields, such as retired ones, pass as they are. */
export const schemaOfOwnValues = (fields: readonly OwnFieldFact[]): z.ZodType<OwnValues, OwnValues> =>
  z
    .object(Object.fromEntries(fields.map((field) => [field.key, ownValueSchema(field).optional()])))
    .catchall(z.unknown()) as z.ZodType<OwnValues, OwnValues>;

/** The values as they are stored: `changes` over `values`, without those that were cleared. */
export const withOwnValues = (values: OwnValues | undefined, changes?: OwnValues): OwnValues =>
  Object.fromEntries(
    Object.entries({ ...values, ...changes }).flatMap(([key, given]) => {
      const value = typeof given === 'string' ? given.trim() : given;
      return value === null || value === '' ? [] : [[key, value]];
    }),
  );

/** Those of the values that belong to one of `fields`, and suit it. */
export const fittingValues = (fields: readonly OwnFieldFact[], record: { fields?: OwnValues }): OwnValues =>
  Object.fromEntries(
    fields.flatMap((field) => {
      const { data } = ownValueSchema(field).safeParse(ownValueOf(record, field.key));
      return data === undefined ? [] : [[field.key, data]];
    }),
  );

/** What a search looks through. Dates are left out, since their digits would match most numbers. */
export const searchedValues = ({ fields = {} }: { fields?: OwnValues }) =>
  Object.values(fields).flatMap((value) =>
    typeof value === 'number' || (typeof value === 'string' && !/^\d{4}-\d\d-\d\d$/.test(value))
      ? String(value)
      : [],
  );
