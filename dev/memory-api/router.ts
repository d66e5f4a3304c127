import {
  exportAccount,
  registerDeviceToken,
  renewCoverage,
  replaceSchedule,
  storeFeedback,
} from "./account-routes";
import { authenticateRequest, requestCode, verifyCode } from "./auth-routes";
import { HttpError } from "./http-error";
import type { MemoryState } from "./memory-state";
import { getProduct, suggestProducts } from "./product-routes";
import { pullChanges, pushChanges, saveGift } from "./sync-routes";

const PRODUCT_PATH = /^\/products\/([^/]+)$/;

/** Returns the method and the path template of openapi.yaml, for example `PUT /sync`. */
export function getRoute(request: Request): string {
  const path = new URL(request.url).pathname.replace(PRODUCT_PATH, "/products/{product_id}");
  return `${request.method} ${path}`;
}

/** Returns the response body, or undefined for 204. Throws an `HttpError` for other statuses. */
export function routeRequest(state: MemoryState, request: Request, bodyJson: string): unknown {
  const route = getRoute(request);
  if (route === "GET /health") return;
  if (route === "POST /auth/code") return requestCode(state, JSON.parse(bodyJson));
  if (route === "POST /auth/verify") return verifyCode(state, JSON.parse(bodyJson));

  const session = authenticateRequest(state, request);
  const { account } = session;
  const { pathname, searchParams } = new URL(request.url);
  const nowMs = state.clock.getTime();

  switch (route) {
    case "DELETE /auth/session":
      state.sessions.delete(session.token);
      return;
    case "PUT /device-token":
      return registerDeviceToken(account, JSON.parse(bodyJson));
    case "GET /sync":
      return pullChanges(session, searchParams);
    case "PUT /sync":
      return pushChanges(session, JSON.parse(bodyJson), nowMs);
    case "POST /gifts":
      return saveGift(account, JSON.parse(bodyJson), nowMs);
    case "PUT /reminders":
      return replaceSchedule(account, JSON.parse(bodyJson));
    case "PUT /reminders/coverage":
      return renewCoverage(account, JSON.parse(bodyJson));
    case "GET /products":
      return suggestProducts(state.products, account, searchParams);
    case "GET /products/{product_id}":
      return getProduct(state.products, decodeURIComponent(pathname.replace(PRODUCT_PATH, "$1")));
    case "POST /feedback":
      return storeFeedback(account, JSON.parse(bodyJson));
    case "DELETE /account":
      state.accounts.delete(account.email);
      return;
    case "GET /account/export":
      return exportAccount(account, nowMs);
    default:
      throw new HttpError(404, "not_found");
  }
}
