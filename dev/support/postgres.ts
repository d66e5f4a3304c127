import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import path from "node:path";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";

const DEFAULT_DATABASE_URL = "postgres:///dearday_dev";
const MAINTENANCE_DATABASE_NAME = "postgres";
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/private/tmp", "/tmp"];
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Returns `DATABASE_URL` with an explicit host and user. Without them pgx uses the local socket and
 * the operating system's user, whereas pg uses TCP and `$USER`.
 */
export function getDatabaseUrl(): string {
  const configuredUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(configuredUrl)) {
    throw new Error("DATABASE_URL must have the form postgres://user:password@host:port/database.");
  }
  const url = new URL(configuredUrl);
  if (!url.hostname && !url.searchParams.has("host")) {
    const port = url.searchParams.get("port") ?? process.env.PGPORT ?? "5432";
    url.searchParams.set("host", process.env.PGHOST ?? findSocketDirectory(port) ?? "localhost");
  }
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

function findSocketDirectory(port: string): string | undefined {
  return SOCKET_DIRECTORIES.find((directory) =>
    existsSync(path.join(directory, `.s.PGSQL.${port}`)),
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own, so that callers have nothing to close. */
export async function queryDatabase<TRow extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<TRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const result = await client.query<TRow>(sql, parameters);
    return result.rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` on the server of `databaseUrl`, without connecting to that database. */
export async function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql);
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}
