import { type RawApiClient, requireSuccess } from "@dev/support/api-client";
import type { Change } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import { allocateEmail } from "../../support/accounts";
import type { Target } from "./targets";

// The builders date each record 2026-01-01.
export const EARLIER_TIMESTAMP = "2025-12-01T10:00:00.000Z";
export const LATER_TIMESTAMP = "2026-01-02T10:00:00.000Z";
export const LATEST_TIMESTAMP = "2026-01-03T10:00:00.000Z";

type Session = Schemas["Session"] & {
  api: RawApiClient;
  pushChanges(...changes: Change[]): Promise<Schemas["PushResponse"]>;
  pullChanges(cursor?: number): Promise<Schemas["PullResponse"]>;
};

export interface ContractClient extends Pick<Target, "createApi" | "openLiveSocket"> {
  /** Requests a code for `email`, by default a new address. */
  requestCode(email?: string): Promise<{ email: string; code: string }>;
  /** Opens a session for `email`, by default a new address. */
  signIn(email?: string): Promise<Session>;
}

/** Takes a getter, because the tests are defined before their target starts. */
export function createContractClient(getTarget: () => Target): ContractClient {
  const client: ContractClient = {
    createApi: (token) => getTarget().createApi(token),
    openLiveSocket: (listeners) => getTarget().openLiveSocket(listeners),
    async requestCode(email = allocateEmail()) {
      await requireSuccess(client.createApi().POST("/auth/code", { body: { email } }));
      return { email, code: await getTarget().readCode(email) };
    },
    async signIn(email) {
      const body = await client.requestCode(email);
      const session = await requireSuccess(client.createApi().POST("/auth/verify", { body }));
      const api = client.createApi(session.token);
      return {
        ...session,
        api,
        pushChanges: (...changes) => requireSuccess(api.PUT("/sync", { body: { changes } })),
        pullChanges: (cursor) =>
          requireSuccess(api.GET("/sync", { params: { query: { cursor } } })),
      };
    },
  };
  return client;
}

/** Returns the response's status together with the fields of its error body, if any. */
export async function readOutcome(
  request: Promise<{ response: Response; error?: Schemas["ErrorBody"] }>,
): Promise<{ status: number } & Partial<Schemas["ErrorBody"]>> {
  const { response, error } = await request;
  return { status: response.status, ...error };
}
