import { importDemoFeeds } from "@dev/shop/import-feeds";
import { createShopServer } from "@dev/shop/shop-server";
import { type CleanupStack, createCleanupStack } from "@dev/support/cleanup-stack";
import { closeServer, LOOPBACK_HOST, startListening } from "@dev/support/http-server";
import { type ApiServer, startApiServer } from "./api-server";
import { type MailSink, startMailSink } from "./mail-sink";
import { createTestDatabase, type TestDatabase } from "./test-database";

export interface Stack {
  database: TestDatabase;
  mailSink: MailSink;
  shopUrl: string;
  server: ApiServer;
  /** Starts another server instance on the same database. `stop` ends it too. */
  startServerInstance(environment?: Record<string, string>): Promise<ApiServer>;
  /** Ends every process and drops the database. */
  stop(): Promise<void>;
}

interface StackOptions {
  /** False skips the import of the demo shop, which is most of the startup time. */
  hasCatalog: boolean;
}

/** Starts the production server with its own database, a mail sink and the imported demo shop. */
export async function startStack(options: StackOptions = { hasCatalog: true }): Promise<Stack> {
  const cleanupStack = createCleanupStack();
  try {
    return await startServices(cleanupStack, options);
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
}

async function startServices(
  { addCleanup, runCleanups }: CleanupStack,
  { hasCatalog }: StackOptions,
): Promise<Stack> {
  const database = await createTestDatabase();
  addCleanup(database.drop);

  const mailSink = await startMailSink();
  addCleanup(mailSink.stop);

  const shopServer = createShopServer();
  const shopUrl = `http://${LOOPBACK_HOST}:${await startListening(shopServer)}`;
  addCleanup(() => closeServer(shopServer));

  async function startServerInstance(environment?: Record<string, string>): Promise<ApiServer> {
    const instance = await startApiServer({
      databaseUrl: database.url,
      smtpUrl: mailSink.url,
      environment,
    });
    addCleanup(instance.kill);
    return instance;
  }

  // Importing first puts the whole catalogue into the snapshot that the server loads at startup.
  if (hasCatalog) {
    await importDemoFeeds(database.url, { checkoutOrigin: shopUrl, imageOrigin: shopUrl });
  }
  const server = await startServerInstance();
  return { database, mailSink, shopUrl, server, startServerInstance, stop: runCleanups };
}
