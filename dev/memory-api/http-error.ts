import type { ErrorBody, ErrorCode } from "@/services/api/api-error";

/** Thrown by a route to answer with an `ErrorBody`. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: ErrorCode, details: Partial<ErrorBody> = {}) {
    super(`${status} ${code}`);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}
