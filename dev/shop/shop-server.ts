import type { IncomingMessage, Server, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { createHttpServer, getRequestUrl } from "@dev/support/http-server";
import { getProductImage, IMAGE_CONTENT_TYPE } from "./product-images";
import { renderCheckoutPage, renderConfirmationPage } from "./shop-pages";
import { SHOP_PRODUCTS, type ShopProduct } from "./shop-products";

const ROUTE_PATTERN = /^\/(images|checkout)\/([^/]+)$/;

/** Serves `/images/<feed id>` and `/checkout/<feed id>` for every partner. */
export function createShopServer(): Server {
  return createHttpServer(handleRequest);
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // The browser preview requests a checkout link from another origin before it opens the link.
  response.setHeader("Access-Control-Allow-Origin", "*");
  const [, resource, feedId] = ROUTE_PATTERN.exec(getRequestUrl(request).pathname) ?? [];
  const product = SHOP_PRODUCTS.find((candidate) => candidate.feedId === feedId);
  if (!product) {
    response.writeHead(404, { "Content-Type": "text/plain" }).end("This page does not exist.");
  } else if (resource === "images") {
    await sendProductImage(response, product);
  } else if (request.method === "POST") {
    await placeOrder(request, response, product);
  } else {
    sendPage(response, 200, renderCheckoutPage(product));
  }
}

export async function sendProductImage(
  response: ServerResponse,
  product: ShopProduct,
): Promise<void> {
  const image = await getProductImage(product);
  response.writeHead(200, { "Content-Type": IMAGE_CONTENT_TYPE, "Cache-Control": "max-age=86400" });
  response.end(image);
}

async function placeOrder(
  request: IncomingMessage,
  response: ServerResponse,
  product: ShopProduct,
): Promise<void> {
  const address = new URLSearchParams(await text(request)).get("address")?.trim();
  if (!address) {
    sendPage(response, 422, renderCheckoutPage(product, "Enter a delivery address."));
    return;
  }
  sendPage(response, 200, renderConfirmationPage(product, address));
}

function sendPage(response: ServerResponse, status: number, html: string): void {
  response.writeHead(status, { "Content-Type": "text/html; charset=utf-8" }).end(html);
}
