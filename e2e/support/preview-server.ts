import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";
import type { Duplex } from "node:stream";
import {
  closeServer,
  createHttpServer,
  getRequestUrl,
  LOOPBACK_HOST,
  startListening,
} from "@dev/support/http-server";
import { BUILD_DIRECTORY } from "@dev/support/paths";
import { proxyRequest, proxyUpgrade } from "./api-proxy";

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, "preview");
const API_PREFIX = "/api";
const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".png": "image/png",
  ".ttf": "font/ttf",
};

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves build/preview on a free loopback port and proxies `/api` to `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} is missing. Run "npm run build:preview".`);
  }

  function getTargetUrl(request: IncomingMessage): URL {
    const { pathname, search } = getRequestUrl(request);
    return Object.assign(new URL(apiUrl), { pathname: pathname.slice(API_PREFIX.length), search });
  }

  const server = createHttpServer(async (request, response) => {
    const { pathname } = getRequestUrl(request);
    if (pathname.startsWith(`${API_PREFIX}/`)) {
      proxyRequest(request, response, getTargetUrl(request));
      return;
    }
    await sendFile(response, pathname === "/" ? "/index.html" : decodeURIComponent(pathname));
  });

  // `closeAllConnections` skips upgraded sockets.
  const upgradedSockets: Duplex[] = [];
  server.on("upgrade", (request, socket) => {
    upgradedSockets.push(socket);
    proxyUpgrade(request, socket, getTargetUrl(request));
  });

  return {
    url: `http://${LOOPBACK_HOST}:${await startListening(server)}`,
    stop: async () => {
      for (const socket of upgradedSockets) {
        socket.destroy();
      }
      await closeServer(server);
    },
  };
}

async function sendFile(response: ServerResponse, absolutePathname: string): Promise<void> {
  const filePath = path.join(PREVIEW_DIRECTORY, path.normalize(absolutePathname));
  if (!existsSync(filePath)) {
    response.writeHead(404).end();
    return;
  }
  const content = await readFile(filePath);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
  response.writeHead(200, { "Content-Type": contentType }).end(content);
}
