import {
  type QueryClient,
  QueryObserver,
  type QueryObserverOptions,
  type QueryObserverResult,
} from "@tanstack/react-query";

/**
 * Runs a query outside React until it has succeeded once. react-query retries it, and refetches a
 * failed one on foreground and reconnect. The returned function aborts it and discards its result.
 */
export function startBackgroundQuery(
  queryClient: QueryClient,
  options: Pick<QueryObserverOptions<null>, "queryKey" | "queryFn" | "retry">,
  onResult: (result: QueryObserverResult<null>) => void = () => {},
): () => void {
  const observer = new QueryObserver(queryClient, { ...options, staleTime: Infinity, gcTime: 0 });
  const unsubscribe = observer.subscribe(onResult);
  return () => {
    unsubscribe();
    queryClient.removeQueries({ queryKey: options.queryKey, exact: true });
  };
}
