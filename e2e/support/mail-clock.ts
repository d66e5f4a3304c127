import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { LOOPBACK_HOST, probePort } from "@dev/support/http-server";
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from "@dev/support/paths";
import { runProgram, stopProcess } from "@dev/support/processes";
import type { Clock } from "@/services/platform/clock";
import { buildEnvironment } from "./api-server";

const BINARY_PATH = path.join(BUILD_DIRECTORY, "mailclock");

/** The server of server/dev/mailclock. A phone can share its clock. */
export interface MailClockServer extends Clock {
  url: string;
  /** Sets the clock to `epochMs`, and resolves when every job has run. */
  setTime(epochMs: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startMailClockServer(
  urls: { databaseUrl: string; smtpUrl: string },
  startTime: number,
): Promise<MailClockServer> {
  await runProgram("go", ["build", "-o", BINARY_PATH, "./dev/mailclock"], {
    cwd: SERVER_DIRECTORY,
  });
  const address = `${LOOPBACK_HOST}:${await probePort()}`;
  const child = spawn(BINARY_PATH, {
    env: buildEnvironment(address, {
      ...urls,
      environment: { LOG_LEVEL: "warn" },
    }),
    stdio: ["pipe", "pipe", "inherit"],
  });
  const output = createInterface(child.stdout);
  const exitController = new AbortController();
  let time = startTime;

  child.on("exit", (exitCode) => exitController.abort(`mailclock exited with ${exitCode}`));

  async function setTime(epochMs: number): Promise<void> {
    time = epochMs;
    child.stdin.write(`${new Date(epochMs).toISOString()}\n`);
    await once(output, "line", { signal: exitController.signal });
  }

  await setTime(startTime);
  return {
    url: `http://${address}`,
    getTime: () => time,
    setTime,
    stop: () => stopProcess(child),
  };
}
