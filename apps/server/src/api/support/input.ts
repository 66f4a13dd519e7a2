import {
  fieldErrorMap,
  fieldMessages,
  TEMPLATE_FORMAT,
  TEMPLATE_FORMAT_HEADER,
  type Translate,
} from '@loadgate/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { RequestError } from '../../services/support/request-error';

// PostgreSQL can hold neither NUL nor half of a surrogate pair, as a cut-off emoji leaves. Both become U+FFFD:
// an error would block an inspection's upload over one invisible character.
const JSON_ESCAPE = /\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2}|\\(u0000|ud[89a-f][\da-f]{2})|\\\\/gi;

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
  // Others, such as `curl -d ''`, call an empty body a form.
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, text, done) =>
    done(text === '' ? null : new RequestError(415, 'wrongContentType')),
  );
}

export const bearerTokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

/** The newest template format that both the caller and this server know, if the caller names one. */
export function templateFormatOf({ headers }: FastifyRequest): number | undefined {
  const named = headers[TEMPLATE_FORMAT_HEADER];
  if (named === undefined) return undefined;
  if (!/^\d+$/.test(String(named))) throw new RequestError(400, 'malformedRequest');
  return Math.min(Number(named), TEMPLATE_FORMAT);
}

/** A parameter left empty, as in `?from=&to=`, is one not given. */
export function givenParameters(parameters: unknown): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries<unknown>({ ...(typeof parameters === 'object' && parameters) })
      .filter(([, value]) => value !== '')
      .map(([name, value]) => [name, typeof value === 'string' ? storableText(value) : value]),
  );
}

const isContainer = (value: unknown): value is Record<PropertyKey, unknown> =>
  typeof value === 'object' && value !== null;

/** Removes each null that failed validation, from `depth` levels down, and tells whether there was one. */
function dropNulls(input: unknown, issues: z.core.$ZodIssue[], depth: number): boolean {
  let dropped = false;
  for (const issue of issues) {
    const [key] = issue.path.slice(-1);
    const holder = issue.path.slice(0, -1).reduce((at, step) => (isContainer(at) ? at[step] : at), input);
    if (key === undefined || !isContainer(holder)) continue;
    if (holder[key] === null && typeof key === 'string' && issue.path.length >= depth)
      dropped = Reflect.deleteProperty(holder, key);
    else if (issue.code === 'invalid_union')
      dropped = dropNulls(holder[key], issue.errors.flat(), 1) || dropped;
  }
  return dropped;
}

/**
 * The parsed input, or a 400 with a message for each bad field. Many serialisers write null for an absent field,
 * so a null that the field cannot hold counts as left out. Not so in a patch, whose sender may mean to clear it.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  t: Translate,
  { isPatch = false } = {},
): z.output<Schema> {
  const parse = () => schema.safeParse(input, { error: fieldErrorMap(t) });
  let parsed = parse();
  if (!parsed.success && dropNulls(input, parsed.error.issues, isPatch ? 2 : 1)) parsed = parse();
  if (parsed.success) return parsed.data;
  throw new RequestError(400, 'invalidRequest', { fields: fieldMessages(parsed.error) });
}
