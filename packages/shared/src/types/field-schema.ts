import { z } from 'zod';
import { plateKey } from '../rules/plates';
import {
  calendarDateSchema,
  emailSchema,
  idSchema,
  localizedTextSchema,
  mediaPathSchema,
  shortTextSchema,
} from './common.types';
import type { FieldChoice, FieldDescriptor } from './field.types';
import { LIMITS } from './limits';
import { ownValuesSchema } from './own-field.types';

export const heldDocumentSchema = z.object({
  typeId: idSchema,
  expiresOn: calendarDateSchema,
  reference: shortTextSchema.default(''),
  scanPath: mediaPathSchema.nullable().default(null),
});

const FIXED_SCHEMAS = {
  yesNo: z.boolean(),
  date: calendarDateSchema,
  link: idSchema,
  branch: idSchema,
  emails: z.array(emailSchema).max(50),
  /** Litres, from the first compartment to the last. */
  capacities: z
    .array(z.number().positive().max(100_000))
    .min(1)
    .max(LIMITS.sectionRepeats / 2),
  localizedText: localizedTextSchema,
  documents: z.array(heldDocumentSchema).max(100),
  ownValues: ownValuesSchema.optional(),
};

function valueSchema(field: FieldDescriptor): z.ZodType {
  switch (field.type) {
    case 'text': {
      const trimmed = z.string().trim();
      const text = (field.default === '' ? trimmed : trimmed.min(1)).max(field.maxLength ?? LIMITS.shortText);
      return field.format === 'plate' ? text.refine((plate) => plateKey(plate) !== '') : text;
    }
    case 'number': {
      const number = field.whole ? z.int() : z.number();
      return (field.aboveMin ? number.gt(field.min) : number.min(field.min)).max(field.max);
    }
    case 'choice':
    case 'choices': {
      const choice = z.enum(field.choices.map(({ value }) => value));
      return field.type === 'choice' ? choice : z.array(choice).min(1);
    }
    default:
      return FIXED_SCHEMAS[field.type];
  }
}

function fieldSchema(field: FieldDescriptor): z.ZodType {
  const value = valueSchema(field);
  if (field.default === undefined) return value;
  return (field.default === null ? value.nullable() : value).default(field.default);
}

// The same two steps for the compiler.
type Chosen<Field> = Field extends { choices: readonly FieldChoice[] }
  ? Field['choices'][number]['value']
  : never;
type ValueSchema<Field extends FieldDescriptor> = (typeof FIXED_SCHEMAS & {
  text: z.ZodString;
  number: z.ZodNumber;
  choice: z.ZodType<Chosen<Field>, Chosen<Field>>;
  choices: z.ZodType<Chosen<Field>[], Chosen<Field>[]>;
})[Field['type']];
type FieldSchema<Field extends FieldDescriptor> = Field extends { default: infer Default }
  ? z.ZodDefault<Default extends null ? z.ZodNullable<ValueSchema<Field>> : ValueSchema<Field>>
  : ValueSchema<Field>;

/** The schema that forms, requests and imports check these fields with. */
export function schemaOfFields<Field extends FieldDescriptor>(fields: readonly Field[]) {
  const shape = Object.fromEntries(fields.map((field) => [field.key, fieldSchema(field)]));
  // fromEntries forgets which key holds which schema.
  return z.object(shape as { [Each in Field as Each['key']]: FieldSchema<Each> });
}

/** The same fields with no default, so that each may be left out. */
export function optionalFields<Field extends FieldDescriptor>(fields: readonly Field[]) {
  const shape = Object.fromEntries(fields.map((field) => [field.key, valueSchema(field).nullish()]));
  return shape as { [Each in Field as Each['key']]: z.ZodOptional<z.ZodNullable<ValueSchema<Each>>> };
}
