import { randomBytes } from "node:crypto";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from "@dev/support/postgres";
import type { QueryResultRow } from "pg";

export interface TestDatabase {
  url: string;
  query<TRow extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<TRow[]>;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = replaceDatabaseName(
    getDatabaseUrl(),
    `dearday_e2e_${randomBytes(6).toString("hex")}`,
  );
  await createDatabase(url);
  return {
    url,
    query: (sql, parameters) => queryDatabase(url, sql, parameters),
    drop: () => dropDatabase(url),
  };
}
