import type { Change, Product, Records } from "@/logic/records";
import type { ErrorBody } from "@/services/api/api-error";
import type { AppServices } from "@/services/app-services";
import type { Clock } from "@/services/platform/clock";
import { convertToChanges } from "../support/convert-to-changes";
import { HttpError } from "./http-error";
import { openLiveSocket } from "./live-socket";
import {
  createSession,
  findOrCreateAccount,
  getStoredRecords,
  listChanges,
  type MemoryAccount,
  type MemoryState,
  notifyChangeListeners,
  type StoredRecords,
  storeChange,
} from "./memory-state";
import { getRoute, routeRequest } from "./router";

type Failure =
  | "network_error"
  /** The request takes effect, and then fails like `network_error`. */
  | "lost_response"
  /** Status 200 with an HTML page. */
  | "captive_portal"
  | ({ status: number } & Omit<ErrorBody, "message">);

interface LoggedRequest {
  /** For example `PUT /sync` or `GET /products/{product_id}`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

/** An in-memory stand-in for the Go server. */
export interface MemoryApi extends Pick<AppServices, "fetch" | "openSocket"> {
  /** Every request so far, failed ones included. */
  requests: LoggedRequest[];
  /** Stores `records` unvalidated, creating the account if needed, and opens a new session. */
  seedAccount(
    email: string,
    records?: Partial<Records>,
  ): { email: string; token: string; changes: Change[] };
  /** Returns what is stored now, or undefined when the account does not exist. */
  getAccount(email: string): (MemoryAccount & StoredRecords) | undefined;
  revokeSessions(email: string): void;
  /** Fails every request, or those to `route`, until the returned function is called. */
  failRequests(failure: Failure, route?: string): () => void;
}

export function createMemoryApi(options: {
  clock: Clock;
  products?: readonly Product[];
}): MemoryApi {
  const state: MemoryState = {
    clock: options.clock,
    products: options.products ?? [],
    accounts: new Map(),
    sessions: new Map(),
    codes: new Map(),
    changeListeners: new Set(),
  };
  const requests: LoggedRequest[] = [];
  const failureRules = new Set<{ failure: Failure; route?: string }>();

  function handleRequest(request: Request, bodyJson: string): Response {
    try {
      const body = routeRequest(state, request, bodyJson);
      notifyChangeListeners(state);
      return body === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(200, body);
    } catch (error) {
      if (error instanceof HttpError) return createJsonResponse(error.status, error.body);
      throw error;
    }
  }

  return {
    requests,
    async fetch(request) {
      const route = getRoute(request);
      const bodyJson = await request.text();
      const query = new URL(request.url).searchParams;
      requests.push({ route, query, body: bodyJson ? JSON.parse(bodyJson) : undefined });

      const failure = [...failureRules].find((rule) => (rule.route ?? route) === route)?.failure;
      if (failure === undefined) return handleRequest(request, bodyJson);
      if (failure === "lost_response") handleRequest(request, bodyJson);
      return simulateFailure(failure);
    },
    openSocket: (_url, listeners) => openLiveSocket(state, listeners),
    seedAccount(email, records = {}) {
      const account = findOrCreateAccount(state, email);
      for (const change of convertToChanges(records)) storeChange(account, change);
      notifyChangeListeners(state);
      return { email, token: createSession(state, account).token, changes: listChanges(account) };
    },
    getAccount(email) {
      const account = state.accounts.get(email);
      return account && { ...account, ...getStoredRecords(account) };
    },
    revokeSessions(email) {
      for (const [token, session] of state.sessions) {
        if (session.account.email === email) state.sessions.delete(token);
      }
      notifyChangeListeners(state);
    },
    failRequests(failure, route) {
      const rule = { failure, route };
      failureRules.add(rule);
      return () => {
        failureRules.delete(rule);
      };
    },
  };
}

function simulateFailure(failure: Failure): Response {
  if (failure === "captive_portal") {
    return new Response("<html>Wi-Fi login</html>", { headers: { "Content-Type": "text/html" } });
  }
  if (typeof failure === "string") throw new TypeError("Network request failed");
  const { status, ...body } = failure;
  return createJsonResponse(status, { message: "simulated failure", ...body });
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}
