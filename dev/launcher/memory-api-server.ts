import type { IncomingMessage, Server, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { createMemoryApi, type MemoryApi } from "@dev/memory-api/memory-api";
import { buildDemoProducts, getCatalogId, SHOP_PRODUCTS } from "@dev/shop/shop-products";
import { sendProductImage } from "@dev/shop/shop-server";
import { createHttpServer, getRequestUrl } from "@dev/support/http-server";
import { type WebSocket, WebSocketServer } from "ws";
import { systemClock } from "@/services/platform/clock";

const CORS_HEADERS = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Methods", "*"],
  // The wildcard does not cover Authorization.
  ["Access-Control-Allow-Headers", "Authorization, *"],
]);

/** Serves a new in-memory API, holding the demo shop's products, over HTTP and WebSocket. */
export function createMemoryApiServer(shopUrl: string): Server {
  const memoryApi = createMemoryApi({ clock: systemClock, products: buildDemoProducts(shopUrl) });
  const server = createHttpServer((request, response) =>
    handleRequest(memoryApi, request, response),
  );
  new WebSocketServer({ server, path: "/live" }).on("connection", (webSocket, request) => {
    relaySocket(memoryApi, webSocket, getRequestUrl(request));
  });
  return server;
}

async function handleRequest(
  memoryApi: MemoryApi,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.setHeaders(CORS_HEADERS);
  if (request.method === "OPTIONS") {
    response.writeHead(204).end();
    return;
  }

  const url = getRequestUrl(request);
  const pathname = decodeURIComponent(url.pathname);
  const imageProduct = SHOP_PRODUCTS.find(
    (product) => pathname === `/products/${getCatalogId(product)}/image`,
  );
  if (imageProduct) {
    await sendProductImage(response, imageProduct);
    return;
  }

  const apiResponse = await memoryApi.fetch(
    new Request(url, {
      method: request.method,
      headers: request.headers as Record<string, string>,
      body: (await text(request)) || undefined,
    }),
  );
  response.writeHead(apiResponse.status, Object.fromEntries(apiResponse.headers));
  response.end(await apiResponse.text());
}

function relaySocket(memoryApi: MemoryApi, webSocket: WebSocket, url: URL): void {
  const apiSocket = memoryApi.openSocket(url.href, {
    onOpen: () => {},
    onMessage: (message) => webSocket.send(message),
    onClose: (closeCode) => webSocket.close(closeCode),
  });
  webSocket.on("message", (message) => apiSocket.send(String(message)));
  webSocket.on("close", () => apiSocket.close());
  webSocket.on("error", console.error);
}
