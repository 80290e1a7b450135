const TRANSIENT_CODES = ['unauthorized', 'rate_limited'];

/** A failed request. `status` is undefined if no response arrived. */
export class ApiError extends Error {
  constructor({ code, message = code, details = {}, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return !this.status || this.status >= 500 || TRANSIENT_CODES.includes(this.code);
  }
}
