import type { ErrorReply } from '@/shared/contract/fields';

/** Our server answered, and refused. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly params: ErrorReply['params'];
  /** Field name to English message. */
  readonly fields: Record<string, string>;
  readonly fieldCodes: Record<string, string>;
  /** With a 409: the record as it is now. */
  readonly current: unknown;

  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.params = reply.params;
    this.fields = reply.fields ?? {};
    this.fieldCodes = reply.field_codes ?? {};
    this.current = reply.current;
  }
}

/** No answer came from our server. A write may or may not have been applied. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(readonly timedOut = false) {
    super(timedOut ? 'The server did not answer in time' : 'No connection');
  }
}

/** Whether the server judged the request itself, so that sending it again as it is would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}
