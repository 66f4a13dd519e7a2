import { type ErrorBody, LANGUAGES, LIMITS, type Translate, translatorFor } from '@loadgate/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { faultCode, isDuplicate, isOutage, isUnstorable } from '../../database/database-faults';
import { RequestError, type Wording } from '../../services/support/request-error';

const RETRY_AFTER_SECONDS = 5;

export const inMegabytes = (bytes: number) => bytes / 1024 / 1024;

export const bodyTooLarge = (limitBytes: number) =>
  new RequestError(413, 'bodyTooLarge', {
    values: { megabytes: Number(inMegabytes(limitBytes).toFixed(2)) },
  });

/** The user's own language; before sign-in, the first in Accept-Language that the server speaks. */
export function translatorOf({ caller, headers }: FastifyRequest): Translate {
  const accepted = (headers['accept-language'] ?? '')
    .split(',')
    .map((tag) => tag.trim().slice(0, 2).toLowerCase());
  const spoken = accepted.flatMap((tag) => LANGUAGES.filter((language) => language === tag));
  return translatorFor(caller?.language ?? spoken[0] ?? 'en');
}

function asRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (['ENOSPC', 'EDQUOT', '53100'].includes(faultCode(error))) return new RequestError(503, 'diskFull');
  if (isOutage(error)) return new RequestError(503, 'unavailable');
  if (isUnstorable(error)) return new RequestError(400, 'invalidRequest');
  if (isDuplicate(error)) return new RequestError(409, 'alreadyExists');

  // Fastify and its plugins refuse some requests before any of our code runs.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return bodyTooLarge(LIMITS.jsonBytes);
  if (status === 415) return new RequestError(415, 'wrongContentType');
  if ([403, 404, 414].includes(status)) return new RequestError(404, 'notFound');
  return status < 500 ? new RequestError(400, 'malformedRequest') : new RequestError(500, 'internal');
}

/** Every error reply is written here, so none can show SQL or a stack. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, options } = asRequestError(error);
  if (status >= 500) request.log[status === 503 ? 'warn' : 'error']({ err: error }, 'request failed');

  const t = translatorOf(request);
  const write = (wording: Wording) => (typeof wording === 'string' ? wording : wording(t));
  const message = write(options.message ?? t(`errors.${code}`, { replace: options.values ?? {} }));
  const fields = Object.entries({ ...options.fields, ...(options.field && { [options.field]: message }) });
  const body: ErrorBody = {
    code,
    message,
    requestId: request.id,
    fields:
      fields.length > 0
        ? Object.fromEntries(fields.map(([name, wording]) => [name, write(wording)]))
        : undefined,
    details: options.details,
  };
  if (status === 503 || status === 429)
    reply.header('retry-after', options.retryAfterSeconds ?? RETRY_AFTER_SECONDS);
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send(body);
}
