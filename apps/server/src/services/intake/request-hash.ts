import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { submissionSchema, type Submission } from '@loadgate/shared';
import type { z } from 'zod';
import { legacyRequestHash } from './legacy-request-hash';

/** Tells these hashes from those that releases 0.1 and 0.2 stored. */
const PREFIX = '2:';

type Definition = z.core.$ZodTypes['_zod']['def'];

function fieldOf(definition: Definition | undefined, name: string) {
  if (definition?.type === 'record') return definition.valueType;
  return definition?.type === 'object' ? definition.shape[name] : undefined;
}

/**
 * The value without the fields that equal their default, with keys in alphabetical order. A release that adds a field
 * with a default therefore leaves it unchanged.
 */
function withoutDefaults(schema: z.core.$ZodType | undefined, value: unknown): unknown {
  const definition = (schema as z.core.$ZodTypes | undefined)?._zod.def;
  switch (definition?.type) {
    case 'default':
      return isDeepStrictEqual(value, definition.defaultValue)
        ? undefined
        : withoutDefaults(definition.innerType, value);
    case 'optional':
      return withoutDefaults(definition.innerType, value) ?? undefined;
    case 'nullable':
      return withoutDefaults(definition.innerType, value);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item) =>
      withoutDefaults(definition?.type === 'array' ? definition.element : undefined, item),
    );
  const sorted: Record<string, unknown> = {};
  for (const name of Object.keys(value).sort()) {
    const field = withoutDefaults(fieldOf(definition, name), Reflect.get(value, name));
    if (field !== undefined) sorted[name] = field;
  }
  return sorted;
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
