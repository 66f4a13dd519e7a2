import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { submissionSchema, type Submission } from '@loadgate/shared';
import { z } from 'zod';
import { legacyRequestHash } from './legacy-request-hash';

/** Tells these hashes from those that releases 0.1 and 0.2 stored. */
const PREFIX = '2:';

const fieldOf = (schema: z.core.$ZodType | undefined, name: string) => {
  if (schema instanceof z.ZodRecord) return schema.valueType;
  return schema instanceof z.ZodObject ? (schema.shape as z.ZodRawShape)[name] : undefined;
};

/**
 * The value without the fields that equal their default, with keys in alphabetical order. A release that adds a field
 * with a default therefore leaves it unchanged.
 */
function withoutDefaults(schema: z.core.$ZodType | undefined, value: unknown): unknown {
  if (schema instanceof z.ZodDefault)
    return isDeepStrictEqual(value, schema.def.defaultValue)
      ? undefined
      : withoutDefaults(schema.unwrap(), value);
  if (schema instanceof z.ZodOptional) return withoutDefaults(schema.unwrap(), value) ?? undefined;
  if (schema instanceof z.ZodNullable) return withoutDefaults(schema.unwrap(), value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item) =>
      withoutDefaults(schema instanceof z.ZodArray ? schema.element : undefined, item),
    );
  return Object.fromEntries(
    Object.entries(value)
      .sort(([one], [other]) => (one < other ? -1 : 1))
      .map(([name, field]) => [name, withoutDefaults(fieldOf(schema, name), field)]),
  );
}

/** The same for the same content by the same author, whoever sends it and whichever release receives it. */
export function requestHashOf(
  submission: Submission,
  authorId: string,
  schema: z.ZodType = submissionSchema,
) {
  const content = withoutDefaults(schema, { ...submission, onBehalfOf: undefined, origin: undefined });
  return (
    PREFIX +
    createHash('sha256')
      .update(JSON.stringify([authorId, content]))
      .digest('hex')
  );
}

/** Whether the inspection that was stored with this hash is the one that has arrived. */
export const isSameRequest = (
  storedHash: string,
  { submission, authorId, requestHash }: { submission: Submission; authorId: string; requestHash: string },
) => storedHash === (storedHash.startsWith(PREFIX) ? requestHash : legacyRequestHash(submission, authorId));
