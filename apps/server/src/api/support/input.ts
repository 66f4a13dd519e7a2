import { fieldErrorMap, fieldMessages, type Translate } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { Refusal } from '../../services/refusal';

// PostgreSQL can hold neither NUL nor half of a surrogate pair, as a cut-off emoji leaves. Both become U+FFFD:
// a refusal would strand an inspection over one invisible character.
const JSON_ESCAPE = /\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2}|\\(u0000|ud[89a-f][\da-f]{2})|\\./gi;

export const storableText = (text: string) => text.replaceAll('\0', '\ufffd');
export const storableJson = (json: string) =>
  json.replace(JSON_ESCAPE, (escape, unstorable: string | undefined) => (unstorable ? '\\ufffd' : escape));

export function acceptJsonBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients send the header with no body, as when acknowledging an alert.
    if (text === '') done(null, undefined);
    else void parseJson(request, storableJson(text), done);
  });
}

/** A parameter left empty, as in `?from=&to=`, is one not given. */
export function givenParameters(parameters: unknown): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries<unknown>({ ...(typeof parameters === 'object' && parameters) })
      .filter(([, value]) => value !== '')
      .map(([name, value]) => [name, typeof value === 'string' ? storableText(value) : value]),
  );
}

/** The parsed input, or a 400 with a message for each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  t: Translate,
): z.output<Schema> {
  const parsed = schema.safeParse(input, { error: fieldErrorMap(t) });
  if (parsed.success) return parsed.data;
  throw new Refusal(400, 'invalidRequest', { fields: fieldMessages(parsed.error) });
}
