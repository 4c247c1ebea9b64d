interface ApiErrorDetails {
  status: number | null;
  code: string;
  message: string;
  field?: string | null;
  retryAfterSec?: number | null;
}

/** A request that did not succeed. `message` is for developers, never for the screen. */
export class ApiError extends Error {
  /** Null when no usable answer arrived, in which case the server may still have acted. */
  readonly status: number | null;
  /** The server's stable code, or `network_error`, `timeout` or `invalid_response`. */
  readonly code: string;
  readonly field: string | null;
  readonly retryAfterSec: number | null;

  constructor({ status, code, message, field = null, retryAfterSec = null }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterSec = retryAfterSec;
  }
}

/** A `status` of null matches a request that got no answer. */
export function hasStatus(error: unknown, status: number | null): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
