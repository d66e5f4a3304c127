import createClient from "openapi-fetch";
import type { AppServices } from "../app-services";
import { createRequestSender, type RequestContext } from "./request-sender";
import type { components, operations, paths } from "./schema.gen";

export type Schemas = components["schemas"];
type ProductQuery = NonNullable<operations["suggestProducts"]["parameters"]["query"]>;
type PullQuery = NonNullable<operations["pullChanges"]["parameters"]["query"]>;

/** For requests and responses that can reach megabytes. */
const BULK_TIMEOUT_MS = 60_000;
/** The gift screens show only a skeleton until the response arrives. */
const PRODUCT_TIMEOUT_MS = 8000;

/** One function per JSON route, named by its `operationId`. Each rejects with an `ApiError`. */
export interface Api {
  requestCode(body: Schemas["CodeRequest"]): Promise<void>;
  verifyCode(body: Schemas["VerifyRequest"]): Promise<Schemas["Session"]>;
  revokeSession(): Promise<void>;
  registerDeviceToken(body: Schemas["DeviceToken"]): Promise<void>;
  pullChanges(query: PullQuery, signal?: AbortSignal): Promise<Schemas["PullResponse"]>;
  pushChanges(body: Schemas["PushRequest"], signal?: AbortSignal): Promise<Schemas["PushResponse"]>;
  saveGift(body: Schemas["Gift"]): Promise<void>;
  replaceSchedule(body: Schemas["Schedule"], signal?: AbortSignal): Promise<void>;
  renewCoverage(body: Schemas["Coverage"], signal?: AbortSignal): Promise<void>;
  suggestProducts(query: ProductQuery, signal?: AbortSignal): Promise<Schemas["ProductPage"]>;
  getProduct(productId: string, signal?: AbortSignal): Promise<Schemas["Product"]>;
  sendFeedback(body: Schemas["FeedbackRequest"]): Promise<void>;
  deleteAccount(): Promise<void>;
  exportAccount(): Promise<Schemas["AccountExport"]>;
}

export function createApi(
  services: Pick<AppServices, "apiUrl" | "fetch">,
  context: RequestContext,
): Api {
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: (request) => services.fetch(request),
  });
  const { requestJson, requestNoContent } = createRequestSender(context);

  return {
    requestCode: (body) =>
      requestNoContent((init) => client.POST("/auth/code", { ...init, body }), { isPublic: true }),
    verifyCode: (body) =>
      requestJson((init) => client.POST("/auth/verify", { ...init, body }), { isPublic: true }),
    revokeSession: () => requestNoContent((init) => client.DELETE("/auth/session", init)),
    registerDeviceToken: (body) =>
      requestNoContent((init) => client.PUT("/device-token", { ...init, body })),
    pullChanges: (query, signal) =>
      requestJson((init) => client.GET("/sync", { ...init, params: { query } }), {
        signal,
        timeoutMs: BULK_TIMEOUT_MS,
      }),
    pushChanges: (body, signal) =>
      requestJson((init) => client.PUT("/sync", { ...init, body }), {
        signal,
        timeoutMs: BULK_TIMEOUT_MS,
      }),
    saveGift: (body) => requestNoContent((init) => client.POST("/gifts", { ...init, body })),
    replaceSchedule: (body, signal) =>
      requestNoContent((init) => client.PUT("/reminders", { ...init, body }), {
        signal,
        timeoutMs: BULK_TIMEOUT_MS,
      }),
    renewCoverage: (body, signal) =>
      requestNoContent((init) => client.PUT("/reminders/coverage", { ...init, body }), { signal }),
    suggestProducts: (query, signal) =>
      requestJson((init) => client.GET("/products", { ...init, params: { query } }), {
        signal,
        timeoutMs: PRODUCT_TIMEOUT_MS,
      }),
    getProduct: (productId, signal) => {
      const params = { path: { product_id: productId } };
      return requestJson((init) => client.GET("/products/{product_id}", { ...init, params }), {
        signal,
        timeoutMs: PRODUCT_TIMEOUT_MS,
      });
    },
    sendFeedback: (body) => requestNoContent((init) => client.POST("/feedback", { ...init, body })),
    deleteAccount: () => requestNoContent((init) => client.DELETE("/account", init)),
    exportAccount: () =>
      requestJson((init) => client.GET("/account/export", init), { timeoutMs: BULK_TIMEOUT_MS }),
  };
}
