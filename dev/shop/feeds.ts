import { escapeMarkup } from "./escape-markup";
import type { Partner } from "./partner";
import { getCheckoutUrl, getImagePath, SHOP_PRODUCTS, type ShopProduct } from "./shop-products";

type FeedRow = Record<string, string>;

export interface ShopOrigins {
  /** The shop as the phone reaches it. */
  checkoutOrigin: string;
  /** The shop as the server reaches it. The server refuses images from private network addresses. */
  imageOrigin: string;
}

interface Feed {
  fileName: string;
  content: string;
}

export function buildFeed(partner: Partner, origins: ShopOrigins): Feed {
  const products = SHOP_PRODUCTS.filter((product) => product.partner === partner);
  const buildRow = partner.feedFormat === "awin-csv" ? buildAwinRow : buildGoogleRow;
  const rows = products.map((product) => buildRow(product, origins));
  switch (partner.feedFormat) {
    case "google-xml":
      return { fileName: `${partner.name}.xml`, content: formatRss(partner.name, rows) };
    case "google-tsv":
      return { fileName: `${partner.name}.tsv`, content: formatDelimited(rows, "\t") };
    case "awin-csv":
      return { fileName: `${partner.name}.csv`, content: formatDelimited(rows, ",") };
  }
}

export function buildGoogleRow(product: ShopProduct, origins: ShopOrigins): FeedRow {
  return {
    id: product.feedId,
    title: product.title,
    description: product.description,
    link: getCheckoutUrl(origins.checkoutOrigin, product),
    image_link: origins.imageOrigin + getImagePath(product),
    price: `${formatAmount(product.priceCents)} EUR`,
    availability: "in_stock",
    google_product_category: String(product.department.taxonomyId ?? ""),
    product_type: product.department.name,
  };
}

function buildAwinRow(product: ShopProduct, origins: ShopOrigins): FeedRow {
  return {
    merchant_product_id: product.feedId,
    product_name: product.title,
    description: product.description,
    merchant_deep_link: getCheckoutUrl(origins.checkoutOrigin, product),
    merchant_image_url: origins.imageOrigin + getImagePath(product),
    search_price: formatAmount(product.priceCents),
    currency: "EUR",
    in_stock: "1",
    merchant_category: product.department.name,
  };
}

function formatAmount(priceCents: number): string {
  return (priceCents / 100).toFixed(2);
}

function formatRss(channelTitle: string, rows: FeedRow[]): string {
  const items = rows.map((row) => {
    const elements = Object.entries(row).map(
      ([name, value]) => `<g:${name}>${escapeMarkup(value)}</g:${name}>`,
    );
    return `<item>${elements.join("")}</item>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0">
<channel>
<title>${escapeMarkup(channelTitle)}</title>
${items.join("\n")}
</channel>
</rss>
`;
}

export function formatDelimited(rows: FeedRow[], delimiter: string): string {
  const header = Object.keys(rows[0] ?? {});
  const quotedRows = rows.map((row) =>
    Object.values(row).map((value) => `"${value.replaceAll('"', '""')}"`),
  );
  return [header, ...quotedRows].map((fields) => `${fields.join(delimiter)}\n`).join("");
}
