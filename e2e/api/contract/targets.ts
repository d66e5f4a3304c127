import { FIXED_CODE } from "@dev/demo/demo-login";
import { createMemoryApi } from "@dev/memory-api/memory-api";
import { buildDemoProducts } from "@dev/shop/shop-products";
import { createRawApiClient, type RawApiClient } from "@dev/support/api-client";
import { systemClock } from "@/services/platform/clock";
import type { Socket, SocketListeners } from "@/services/platform/socket";
import { createTestClient } from "../../support/accounts";
import { openNodeSocket } from "../../support/node-socket";
import { startStack } from "../../support/stack";

/** An implementation of server/openapi.yaml that holds the demo shop's products. */
export interface Target {
  createApi(token?: string): RawApiClient;
  /** Returns the code of the latest `POST /auth/code` for `email`. */
  readCode(email: string): Promise<string>;
  openLiveSocket(listeners: SocketListeners): Socket;
  stop(): Promise<void>;
}

export async function startMemoryTarget(): Promise<Target> {
  const products = buildDemoProducts("https://shop.example");
  const { fetch, openSocket } = createMemoryApi({ clock: systemClock, products });
  return {
    createApi: (token) => createRawApiClient({ baseUrl: "https://api.example", fetch }, token),
    readCode: async () => FIXED_CODE,
    openLiveSocket: (listeners) => openSocket("wss://api.example/live", listeners),
    stop: async () => {},
  };
}

export async function startServerTarget(): Promise<Target> {
  const { server, mailSink, stop } = await startStack();
  return {
    createApi: (token) => createTestClient(server.url, token),
    readCode: mailSink.waitForCode,
    openLiveSocket: (listeners) => openNodeSocket(`${server.url}/live`, listeners),
    stop,
  };
}
