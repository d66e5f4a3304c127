import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

export interface ListenAddress {
  /** Omit it to listen on every interface. */
  host?: string;
  port: number;
}

const FREE_LOOPBACK_ADDRESS: ListenAddress = { host: LOOPBACK_HOST, port: 0 };

/** Creates a server that logs a failure of `handleRequest` and answers it with status 500. */
export function createHttpServer(
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
): Server {
  return createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(error);
      response.statusCode = 500;
      response.end();
    });
  });
}

export function getRequestUrl(request: IncomingMessage): URL {
  return new URL(request.url ?? "/", `http://${request.headers.host}`);
}

/** Resolves with the bound port. */
export async function startListening(
  server: Server,
  address: ListenAddress = FREE_LOOPBACK_ADDRESS,
): Promise<number> {
  server.listen(address);
  await once(server, "listening");
  return (server.address() as AddressInfo).port;
}

export async function closeServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, "close");
}

/** Binds and releases `address`, and resolves with its port. Rejects when the port is in use. */
export async function probePort(address: ListenAddress = FREE_LOOPBACK_ADDRESS): Promise<number> {
  const server = createServer();
  const port = await startListening(server, address);
  await closeServer(server);
  return port;
}
