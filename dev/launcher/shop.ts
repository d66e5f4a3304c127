import { networkInterfaces } from "node:os";
import type { ShopOrigins } from "@dev/shop/feeds";
import { createShopServer } from "@dev/shop/shop-server";
import { LOOPBACK_HOST, startListening } from "@dev/support/http-server";

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|veth|virbr|vmnet|wg)/i;

/** Serves the demo shop on every interface until this process exits. */
export async function startShop(port: number): Promise<ShopOrigins> {
  await startListening(createShopServer(), { port });
  // Expo reads the same variable for the address in its QR code.
  const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
  return {
    checkoutOrigin: `http://${lanHost}:${port}`,
    imageOrigin: `http://${LOOPBACK_HOST}:${port}`,
  };
}

function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? LOOPBACK_HOST;
}
