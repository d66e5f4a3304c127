import { z } from "zod";
import type { AppServices } from "../app-services";
import { getBackoffDelayMs } from "../backoff";
import { parseJson } from "../parse-json";
import type { Socket } from "../platform/socket";

export const UNAUTHORIZED_CLOSE_CODE = 4401;

const messageSchema = z.object({ revision: z.number() });

interface LiveUpdateOptions {
  getToken(): string | null;
  onRevision(revision: number): void;
  /** Called when the server answers again after the connection was lost. */
  onReconnected(): void;
  onUnauthorized(): void;
}

/** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
export function startLiveUpdates(
  services: Pick<AppServices, "apiUrl" | "openSocket">,
  options: LiveUpdateOptions,
): () => void {
  const url = `${services.apiUrl.replace(/^http/, "ws")}/live`;
  let socket: Socket;
  let retryCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function connectSocket(): void {
    socket = services.openSocket(url, {
      onOpen() {
        if (!isStopped) socket.send(JSON.stringify({ token: options.getToken() }));
      },
      onMessage(json) {
        const message = parseJson(json, messageSchema);
        if (isStopped || !message) return;
        if (retryCount > 0) options.onReconnected();
        retryCount = 0;
        options.onRevision(message.revision);
      },
      onClose(closeCode) {
        if (isStopped) return;
        // Jitter spreads the reconnects of all phones after a server restart.
        const delayMs = getBackoffDelayMs(retryCount) * (0.5 + Math.random() / 2);
        retryCount += 1;
        reconnectTimer = setTimeout(connectSocket, delayMs);
        if (closeCode === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
      },
    });
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
