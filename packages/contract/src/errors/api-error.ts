export interface ErrorBody {
  code: string;
  /** Localized; displayed to the user unchanged. */
  message: string;
  field?: string;
}

/** An error response produced by the Vilacopa API. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.field = body.field;
  }
}

/** No valid API response arrived: a connection failure, a timeout, or a proxy's own response. */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}
