import { runMaintenanceStatement } from "@dev/support/postgres";
import { Client, escapeIdentifier } from "pg";
import { onTestFinished, vi } from "vitest";
import type { Stack } from "./stack";
import type { TestDatabase } from "./test-database";

const LOCK_HOLDER_NAME = "lock-holder";
const BLOCKED_WRITE_TIMEOUT_MS = 60_000;

interface TableLock {
  /** Resolves when a transaction is waiting for the lock. */
  waitForBlockedWrite(): Promise<void>;
  release(): Promise<void>;
}

/** Blocks writes to `tableName`, which holds a server transaction open at that statement. */
export async function lockTable(database: TestDatabase, tableName: string): Promise<TableLock> {
  const client = new Client({ connectionString: database.url, application_name: LOCK_HOLDER_NAME });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${escapeIdentifier(tableName)} IN SHARE MODE`);

  async function hasBlockedWrite(): Promise<boolean> {
    const { rowCount } = await client.query(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
    );
    return rowCount !== 0;
  }

  return {
    async waitForBlockedWrite() {
      await vi.waitUntil(hasBlockedWrite, BLOCKED_WRITE_TIMEOUT_MS);
    },
    async release() {
      await client.query("ROLLBACK");
    },
  };
}

/** Ends the server's connections to `database`, the listener's included, and waits for their exit. */
export async function terminateConnections(database: TestDatabase): Promise<void> {
  await database.query(
    `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid() AND application_name <> $1`,
    [LOCK_HOLDER_NAME],
  );
}

/** Copies the stack's database, and returns the function that replaces it with that copy. */
export async function createBackup({ database, server }: Stack): Promise<() => Promise<void>> {
  const name = new URL(database.url).pathname.slice(1);
  const databaseName = escapeIdentifier(name);
  const backupName = escapeIdentifier(`${name}_backup`);

  // Unlike pg_dump, a template copy needs no client programs, but it allows no open connection.
  await server.stop();
  await runMaintenanceStatement(
    database.url,
    `CREATE DATABASE ${backupName} TEMPLATE ${databaseName}`,
  );
  onTestFinished(() =>
    runMaintenanceStatement(database.url, `DROP DATABASE IF EXISTS ${backupName}`),
  );
  await server.restart();

  return async () => {
    await server.stop();
    await database.drop();
    await runMaintenanceStatement(
      database.url,
      `ALTER DATABASE ${backupName} RENAME TO ${databaseName}`,
    );
    await server.restart();
  };
}
