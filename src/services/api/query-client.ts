import { QueryClient } from "@tanstack/react-query";
import { ApiError } from "./api-error";

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // By default an offline mutation pauses and runs on reconnect, long after the user's tap.
      mutations: { networkMode: "always" },
    },
  });
}

export function isTransientError(error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.failure.kind !== "server" || error.failure.status >= 500;
}
