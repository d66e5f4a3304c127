import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { SERVER_BINARY_PATH } from "@dev/support/paths";
import { runProgram } from "@dev/support/processes";
import { buildFeed, type ShopOrigins } from "./feeds";
import { PARTNERS } from "./partners";

/** Loads every partner's feed through `dearday import-products`. */
export async function importDemoFeeds(databaseUrl: string, origins: ShopOrigins): Promise<void> {
  const feedDirectory = await mkdtemp(path.join(tmpdir(), "dearday-feeds-"));
  try {
    for (const partner of PARTNERS) {
      const feed = buildFeed(partner, origins);
      const feedPath = path.join(feedDirectory, feed.fileName);
      await writeFile(feedPath, feed.content);
      await runProgram(
        SERVER_BINARY_PATH,
        [
          "import-products",
          "--partner",
          partner.name,
          "--default-category",
          partner.defaultCategory,
          feedPath,
        ],
        { env: { ...process.env, DATABASE_URL: databaseUrl } },
      );
    }
  } finally {
    await rm(feedDirectory, { recursive: true });
  }
}
