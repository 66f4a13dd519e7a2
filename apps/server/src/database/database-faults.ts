/** The driver's own error: Drizzle wraps it in one whose message holds the query and its values. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

function detail(error: unknown, name: 'code' | 'constraint'): string {
  const cause = rootCause(error);
  const value: unknown = cause instanceof Object ? Reflect.get(cause, name) : undefined;
  return typeof value === 'string' ? value : '';
}

/** PostgreSQL's SQLSTATE, or Node's code for a failed system call. */
export const faultCode = (error: unknown) => detail(error, 'code');

/** Whether a write broke a unique index: the named one, or any. */
export const isDuplicate = (error: unknown, index?: string) =>
  faultCode(error) === '23505' && (index === undefined || detail(error, 'constraint') === index);

/** A value that the database cannot hold: a number or date out of range, a key too long to index. */
export const isUnstorable = (error: unknown) => /^(22...|54000)$/.test(faultCode(error));

const OUTAGE_CODES =
  /^(08...|53...|57...|58...|40001|40P01|25006|55P03|ENOSPC|EDQUOT|EROFS|EIO|EMFILE|ECONN.*|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered|was closed))/;

/** A full disk, a database that is down or a lost race: the same request may well succeed later. */
export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    OUTAGE_CODES.test(faultCode(error)) || (cause instanceof Error && OUTAGE_MESSAGES.test(cause.message))
  );
}
