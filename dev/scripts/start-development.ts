import { createDatabaseIfMissing, hasDemoAccount, hasDemoProducts } from "@dev/launcher/database";
import { runExpo } from "@dev/launcher/expo";
import { buildGoBinary, startGoServer } from "@dev/launcher/go-server";
import { readPorts } from "@dev/launcher/ports";
import { runLauncher } from "@dev/launcher/run-launcher";
import { seedDemoAccount } from "@dev/launcher/seed-demo-account";
import { startShop } from "@dev/launcher/shop";
import { importDemoFeeds } from "@dev/shop/import-feeds";
import { SERVER_BINARY_PATH } from "@dev/support/paths";
import { getDatabaseUrl } from "@dev/support/postgres";

void runLauncher(async (addCleanup) => {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const ports = await readPorts();
  const shopOrigins = await startShop(ports.shop);

  console.log("Building the server…");
  const apiUrl = await startGoServer(databaseUrl, ports.api, addCleanup);

  if (!(await hasDemoProducts(databaseUrl, shopOrigins.checkoutOrigin))) {
    console.log("Importing the demo shop's feeds…");
    await buildGoBinary("./cmd/dearday", SERVER_BINARY_PATH);
    await importDemoFeeds(databaseUrl, shopOrigins);
  }
  if (!(await hasDemoAccount(databaseUrl))) {
    console.log("Creating the demo account…");
    await seedDemoAccount(apiUrl);
  }

  await runExpo(ports, addCleanup);
});
