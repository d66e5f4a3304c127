import { type ChildProcess, spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { LOOPBACK_HOST, probePort } from "@dev/support/http-server";
import { SERVER_BINARY_PATH } from "@dev/support/paths";
import { stopProcess, waitUntilHealthy } from "@dev/support/processes";

// Instances share the secret, so that each accepts the other's tokens.
export const JWT_SECRET = "end-to-end-test-secret-of-at-least-32-bytes";
// Parallel test stacks share one PostgreSQL server, which allows 100 connections by default.
export const POOL_SIZE = 4;

interface ApiServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  /** Overrides the server's environment variables. */
  environment?: Record<string, string>;
}

export interface ApiServer {
  url: string;
  /** Returns the standard output and standard error of every run so far. */
  getLog(): string;
  /** Shuts the process down with SIGTERM. */
  stop(): Promise<void>;
  /** Ends the process with SIGKILL. */
  kill(): Promise<void>;
  /** Starts a new process on the same port, after stopping a running one. */
  restart(): Promise<void>;
}

/** Runs the production binary on a free loopback port and resolves when it is healthy. */
export async function startApiServer(options: ApiServerOptions): Promise<ApiServer> {
  if (!existsSync(SERVER_BINARY_PATH)) {
    throw new Error(`${SERVER_BINARY_PATH} is missing. Run "npm run build:server".`);
  }
  const address = `${LOOPBACK_HOST}:${await probePort()}`;
  const url = `http://${address}`;
  let log = "";

  async function startProcess(): Promise<ChildProcess> {
    const child = spawn(SERVER_BINARY_PATH, ["serve"], { env: buildEnvironment(address, options) });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (chunk: string) => {
        log += chunk;
      });
    }
    try {
      await waitUntilHealthy(child, url);
    } catch (error) {
      await stopProcess(child, "SIGKILL");
      throw new Error(`"dearday serve" did not start:\n${log}`, { cause: error });
    }
    return child;
  }

  let serverProcess = await startProcess();
  return {
    url,
    getLog: () => log,
    stop: () => stopProcess(serverProcess),
    kill: () => stopProcess(serverProcess, "SIGKILL"),
    restart: async () => {
      await stopProcess(serverProcess);
      serverProcess = await startProcess();
    },
  };
}

export function buildEnvironment(address: string, options: ApiServerOptions): NodeJS.ProcessEnv {
  const databaseUrl = new URL(options.databaseUrl);
  databaseUrl.searchParams.set("pool_max_conns", String(POOL_SIZE));
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    HTTP_ADDRESS: address,
    PUBLIC_URL: `http://${address}`,
    JWT_SECRET,
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: "Dearday <hello@dearday.example>",
    TRUSTED_PROXIES: `${LOOPBACK_HOST}/32`,
    IMAGE_ALLOW_LOOPBACK: "true",
    ...options.environment,
  };
}
