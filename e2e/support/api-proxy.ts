import {
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
  request as sendRequest,
} from "node:http";
import { connect, type Socket } from "node:net";
import { type Duplex, pipeline } from "node:stream";
import { allocateClientAddress } from "./client-address";

const clientAddresses = new WeakMap<Socket, string>();

function buildForwardedHeaders(request: IncomingMessage): IncomingHttpHeaders {
  const clientAddress = clientAddresses.get(request.socket) ?? allocateClientAddress();
  clientAddresses.set(request.socket, clientAddress);
  return { ...request.headers, "x-forwarded-for": clientAddress };
}

/** Forwards one request. When the API is down, the client sees a failed connection, as a phone would. */
export function proxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
  targetUrl: URL,
): void {
  // Without an agent no connection is reused, so none is stale after a server restart.
  const options = { method: request.method, headers: buildForwardedHeaders(request), agent: false };
  const upstreamRequest = sendRequest(targetUrl, options, (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
    pipeline(upstreamResponse, response, () => upstreamRequest.destroy());
  });
  upstreamRequest.on("error", () => response.destroy());
  request.pipe(upstreamRequest);
}

/** Replays a WebSocket handshake to `targetUrl`, then relays bytes in both directions. */
export function proxyUpgrade(request: IncomingMessage, clientSocket: Duplex, targetUrl: URL): void {
  const headerLines = Object.entries(buildForwardedHeaders(request)).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  const upstreamSocket = connect(Number(targetUrl.port), targetUrl.hostname);
  upstreamSocket.write(`GET ${targetUrl.pathname} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
  pipeline(clientSocket, upstreamSocket, clientSocket, () => {
    clientSocket.destroy();
    upstreamSocket.destroy();
  });
}
