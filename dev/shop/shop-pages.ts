import { FORMATS } from "@/i18n/formats";
import { escapeMarkup } from "./escape-markup";
import { getImagePath, type ShopProduct } from "./shop-products";

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { background: #f7f5f1; color: #23211d; font: 16px/1.5 system-ui, sans-serif; }
  header { background: var(--brand); color: #fff; font: 700 22px Georgia, serif; padding: 16px; text-align: center; }
  main, form { display: grid; gap: 12px; }
  main { gap: 20px; margin: 0 auto; max-width: 480px; padding: 24px 16px; }
  h1 { font: 700 26px/1.2 Georgia, serif; }
  h2, label { font-size: 16px; font-weight: 600; }
  section { background: #fff; border: 1px solid #e2ddd3; border-radius: 12px; display: grid; gap: 12px; padding: 16px; }
  img { border-radius: 8px; flex: none; }
  textarea { border: 1px solid #857f73; border-radius: 8px; font: inherit; padding: 12px; resize: vertical; width: 100%; }
  button { background: var(--brand); border: 0; border-radius: 8px; color: #fff; cursor: pointer; font: inherit; font-weight: 600; min-height: 52px; }
  button:active { opacity: 0.85; }
  .product { align-items: start; display: flex; gap: 16px; }
  .amount { display: flex; justify-content: space-between; }
  .total { border-top: 1px solid #e2ddd3; font-weight: 700; padding-top: 12px; }
  .secondary { color: #625d53; font-size: 14px; }
  .address { overflow-wrap: anywhere; white-space: pre-line; }
  .error { color: #b21d22; }
`;

export function renderCheckoutPage(product: ShopProduct, errorMessage?: string): string {
  const error = errorMessage
    ? `<p class="error" role="alert">${escapeMarkup(errorMessage)}</p>`
    : "";
  return renderPage(
    product,
    "Checkout",
    `<form method="post">
      <label for="address">Delivery address</label>
      <textarea id="address" name="address" rows="4" placeholder="Name, street, postcode and city" required></textarea>
      ${error}
      <button>Place order</button>
    </form>`,
  );
}

export function renderConfirmationPage(product: ShopProduct, address: string): string {
  return renderPage(
    product,
    "Thank you for your order",
    `<section>
      <h2>Arrives gift-wrapped in 2 to 3 days</h2>
      <p class="address">${escapeMarkup(address)}</p>
    </section>
    <p>You can close this page now.</p>`,
  );
}

function renderPage(product: ShopProduct, heading: string, content: string): string {
  const partnerName = escapeMarkup(product.partner.name);
  return `<!doctype html>
<html lang="en" style="--brand: ${product.partner.brandColor}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading} · ${partnerName}</title>
  <link rel="icon" href="${getImagePath(product)}">
  <style>${STYLES}</style>
</head>
<body>
  <header>${partnerName}</header>
  <main>
    <h1>${heading}</h1>
    <section>
      <div class="product">
        <img src="${getImagePath(product)}" alt="" width="96" height="96">
        <div>
          <h2>${escapeMarkup(product.title)}</h2>
          <p class="secondary">${escapeMarkup(product.description)}</p>
        </div>
      </div>
      <p class="amount"><span>Gift wrap and delivery</span><span>Free</span></p>
      <p class="amount total"><span>Total</span><span>${FORMATS.en.formatPrice(product.priceCents)}</span></p>
    </section>
    ${content}
    <p class="secondary">${partnerName} is an invented shop. Nothing is charged, stored or delivered.</p>
  </main>
</body>
</html>`;
}
