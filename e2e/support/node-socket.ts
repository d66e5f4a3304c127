import { WebSocket } from "ws";
import type { Socket, SocketListeners } from "@/services/platform/socket";

/** Implements the app's `OpenSocket` for Node 20, which has no global WebSocket. */
export function openNodeSocket(url: string, listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url);
  webSocket.on("open", () => listeners.onOpen());
  webSocket.on("message", (message) => listeners.onMessage(String(message)));
  webSocket.on("close", (closeCode) => listeners.onClose(closeCode));
  // ws follows every error with a close event.
  webSocket.on("error", () => {});
  return webSocket;
}
