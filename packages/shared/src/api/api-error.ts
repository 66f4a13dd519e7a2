import type { Texts } from '../i18n/languages';
import type { ErrorBody } from '../types/common.types';

/** Stable for programs; each is also the key of its message under `errors`. */
export type ErrorCode = keyof Texts['errors'];

/** The server answered, and said no. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: Omit<ErrorBody, 'requestId'>,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }

  is(code: ErrorCode): boolean {
    return this.code === code;
  }
}

/** No answer from our server: no network, a timeout, or someone else's page such as a Wi-Fi portal. */
export class NetworkError extends Error {
  override readonly name: string = 'NetworkError';
}

/** Our server answered, in a shape that this version of the app does not know. What it did is as unknown as with no answer. */
export class UnreadableReply extends NetworkError {
  override readonly name = 'UnreadableReply';
}

/** Whether a call failed without our server being heard from. */
export const wentUnanswered = (error: unknown) =>
  error instanceof NetworkError && !(error instanceof UnreadableReply);
