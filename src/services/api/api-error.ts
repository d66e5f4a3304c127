import type { components } from "./schema.gen";

export type ErrorBody = components["schemas"]["ErrorBody"];
export type ErrorCode = components["schemas"]["ErrorCode"];

type ApiFailure =
  /** The phone has no network connection, so no request was sent. */
  | { kind: "offline" }
  | { kind: "timeout" }
  /** A network error, or a response that is not the API's (proxy, captive portal). */
  | { kind: "unreachable" }
  | { kind: "server"; status: number; body: ErrorBody };

/** The only error that an `Api` function rejects with. */
export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, options?: ErrorOptions) {
    const reason =
      failure.kind === "server" ? `${failure.status} ${failure.body.code}` : failure.kind;
    super(`API request failed: ${reason}`, options);
    this.name = "ApiError";
    this.failure = failure;
  }
}

/** Returns true when the phone is offline, or the server is unreachable or timed out. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind !== "server";
}

/** Returns the server's error, or null when `error` is not a response of the server. */
export function getErrorBody(error: unknown): ErrorBody | null {
  return error instanceof ApiError && error.failure.kind === "server" ? error.failure.body : null;
}
