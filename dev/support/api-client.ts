import createClient, { type Client, type ClientOptions } from "openapi-fetch";
import { MAX_CHANGES_PER_REQUEST } from "@/logic/limits";
import type { Records } from "@/logic/records";
import type { paths } from "@/services/api/schema.gen";
import { convertToChanges } from "./convert-to-changes";

/** A typed client that returns each response as it is, without the app's error mapping. */
export type RawApiClient = Client<paths>;

interface RawResult<TData> {
  data?: TData;
  error?: unknown;
  response: Response;
}

export function createRawApiClient(options: ClientOptions, token?: string): RawApiClient {
  const authorization = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return createClient<paths>({ ...options, headers: { ...options.headers, ...authorization } });
}

/** Returns the body of a successful response and throws for any other. */
export async function requireSuccess<TData>(request: Promise<RawResult<TData>>): Promise<TData> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as TData;
}

/** Stores `records` through `PUT /sync` and throws if the server rejects one. */
export async function uploadRecords(api: RawApiClient, records: Records): Promise<void> {
  const allChanges = convertToChanges(records);
  for (let offset = 0; offset < allChanges.length; offset += MAX_CHANGES_PER_REQUEST) {
    const changes = allChanges.slice(offset, offset + MAX_CHANGES_PER_REQUEST);
    const { results } = await requireSuccess(api.PUT("/sync", { body: { changes } }));
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) {
      throw new Error(`PUT /sync rejected a change: ${JSON.stringify(rejection.error)}`);
    }
  }
}
