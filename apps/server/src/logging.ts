import { type DestinationStream, pino } from 'pino';
import { faultCode, rootCause } from './database/database-faults';

const isSqlState = (code: string) => /^\d[0-9A-Z]{4}$|^(P0|XX|F0|HV)\w{3}$/.test(code);

/**
 * What may be logged of an error. Drizzle's messages hold the query with its values, and PostgreSQL's quote
 * values, so a database error is reduced to its SQLSTATE and the place that it came from.
 */
function describeError(error: unknown) {
  const cause = rootCause(error);
  const code = faultCode(error);
  const stack = error instanceof Error ? (error.stack?.replace(error.message, '') ?? '') : '';
  return {
    type: cause instanceof Error ? cause.constructor.name : typeof cause,
    code,
    message: isSqlState(code) ? `SQLSTATE ${code}` : cause instanceof Error ? cause.message : '',
    stack: stack
      .split('\n')
      .filter((line) => /^\s+at /.test(line))
      .join('\n'),
  };
}

/** One JSON line an event. Headers, bodies and query strings are never passed to it. */
export const createLogger = (level: string, destination?: DestinationStream) =>
  pino(
    { level, serializers: { err: describeError, req: () => undefined, res: () => undefined } },
    destination,
  );
