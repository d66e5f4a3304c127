import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { BUILD_DIRECTORY } from "@dev/support/paths";
import sharp from "sharp";
import type { ShopProduct } from "./shop-products";

export const IMAGE_CONTENT_TYPE = "image/png";

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, "shop-images");
const IMAGE_SIZE_PX = 720;
// Icons are 32 units wide. The margin keeps them whole when the app crops the square to 3:2.
const VIEW_BOX = "-12 -12 56 56";

interface IconSet {
  icons: Record<string, { body: string }>;
}

let iconSetPromise: Promise<IconSet> | undefined;

// The icon set is 100 MB of JSON, so it is read on the first cache miss instead of imported.
function loadIconSet(): Promise<IconSet> {
  iconSetPromise ??= readFile(
    require.resolve("@iconify-json/fluent-emoji/icons.json"),
    "utf8",
  ).then(JSON.parse);
  return iconSetPromise;
}

async function renderImage({ emoji, backgroundColor }: ShopProduct): Promise<Buffer> {
  const icon = (await loadIconSet()).icons[emoji];
  if (!icon) {
    throw new Error(`emoji must name an icon of @iconify-json/fluent-emoji, received "${emoji}"`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="${VIEW_BOX}">${icon.body}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: backgroundColor }).png().toBuffer();
}

/** Returns the product's picture from the disk cache, rendering it on first use. */
export async function getProductImage(product: ShopProduct): Promise<Buffer> {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    `${product.emoji}-${product.backgroundColor.slice(1)}.png`,
  );
  if (existsSync(cachePath)) {
    return readFile(cachePath);
  }
  const image = await renderImage(product);
  // Test workers share the cache; renaming keeps them from reading a partly written file.
  const temporaryPath = `${cachePath}.${crypto.randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, image);
  await rename(temporaryPath, cachePath);
  return image;
}
