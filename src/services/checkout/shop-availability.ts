import type { AppServices } from "../app-services";

const REQUEST_TIMEOUT_MS = 5000;

/** Requests `url` before it is opened, because the in-app browser cannot report a failed load. */
export async function isShopAvailable(fetch: AppServices["fetch"], url: string): Promise<boolean> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    // GET, because some servers answer HEAD with 404 or 501 for a page that exists.
    const response = await fetch(
      new Request(url, { method: "GET", credentials: "omit", signal: controller.signal }),
    );
    return !isUnavailableStatus(response.status);
  } catch {
    return false;
  } finally {
    clearTimeout(timeoutId);
  }
}

// Other client errors, such as 403, 405 and 429, come from bot filters that a browser passes.
function isUnavailableStatus(status: number): boolean {
  return status === 404 || status === 410 || status >= 500;
}
