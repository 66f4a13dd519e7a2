import type { ErrorCode, Translate } from '@loadgate/shared';

/** A text, or how to write it in the reader's language. */
export type Wording = string | ((t: Translate) => string);

interface RequestErrorOptions {
  /** Fills the `{{placeholders}}` of the code's message. */
  values?: Record<string, string | number>;
  /** In place of the code's own message. */
  message?: Wording;
  /** The one field that the message is about. */
  field?: string;
  fields?: Record<string, Wording>;
  details?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** Thrown to answer with an error. Its message is the text `errors.<code>`, in the caller's language. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly options: RequestErrorOptions = {},
  ) {
    super(code);
  }
}

/** Absent, or not the caller's to see: the reply is the same. */
export const notFound = (field?: string) => new RequestError(404, 'notFound', { field });

/** For a caller who could see the record before it was deleted or merged into another. */
export function removed(mergedInto?: { id: string; name: string }) {
  return new RequestError(404, 'notFound', {
    message: (t) =>
      mergedInto ? t('records.gone.merged', { name: mergedInto.name }) : t('records.gone.deleted'),
    details: mergedInto ? { mergedInto } : { deleted: true },
  });
}

/** A body cites a record that is absent or another organisation's. */
export const unknownReference = (field: string) => new RequestError(422, 'unknownReference', { field });

export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}

/** Refuses a change made from an older copy than the stored one, so that nobody overwrites silently. */
export function requireRevision(stored: { revision: number }, sent: number | undefined) {
  if (sent !== undefined && sent !== stored.revision) {
    throw new RequestError(409, 'staleRevision', { details: { revision: stored.revision } });
  }
}
