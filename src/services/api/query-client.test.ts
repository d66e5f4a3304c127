import { expect, it, vi } from "vitest";
import { ApiError } from "./api-error";
import { createQueryClient } from "./query-client";

it.each([
  [{ kind: "unreachable" }, 3],
  [{ kind: "server", status: 500, body: { code: "internal_error" } }, 3],
  [{ kind: "server", status: 404, body: { code: "not_found" } }, 1],
  [{ kind: "timeout" }, 1],
])("gives a query that fails with %j %i attempts", async (failure, expected) => {
  const queryFn = vi.fn().mockRejectedValue(new ApiError(failure));

  await createQueryClient().prefetchQuery({ queryKey: ["product"], queryFn, retryDelay: 0 });

  expect(queryFn).toHaveBeenCalledTimes(expected);
});
