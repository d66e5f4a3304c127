import { QueryClient } from "@tanstack/react-query";
import { ApiError } from "./api-error";

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  // Each retry of a timeout would keep the user waiting for another full timeout.
  if (error instanceof ApiError && error.failure.kind === "timeout") return false;
  return retryCount < MAX_RETRY_COUNT && isTransientError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetryQuery },
      // By default an offline mutation pauses and runs on reconnect, long after the user's tap.
      mutations: { networkMode: "always" },
    },
  });
}

export function isTransientError(error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.failure.kind !== "server" || error.failure.status >= 500;
}
