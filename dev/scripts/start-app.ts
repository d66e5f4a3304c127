import { runExpo } from "@dev/launcher/expo";
import { createMemoryApiServer } from "@dev/launcher/memory-api-server";
import { readPorts } from "@dev/launcher/ports";
import { runLauncher } from "@dev/launcher/run-launcher";
import { seedDemoAccount } from "@dev/launcher/seed-demo-account";
import { startShop } from "@dev/launcher/shop";
import { LOOPBACK_HOST, startListening } from "@dev/support/http-server";

void runLauncher(async (addCleanup) => {
  const ports = await readPorts();
  const { checkoutOrigin } = await startShop(ports.shop);
  await startListening(createMemoryApiServer(checkoutOrigin), { port: ports.api });
  await seedDemoAccount(`http://${LOOPBACK_HOST}:${ports.api}`);
  await runExpo(ports, addCleanup);
});
