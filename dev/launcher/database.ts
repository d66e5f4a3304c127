import { DEMO_EMAIL } from "@dev/demo/demo-login";
import { PARTNERS } from "@dev/shop/partners";
import { createDatabase, queryDatabase } from "@dev/support/postgres";

const UNKNOWN_DATABASE_CODE = "3D000";

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await hasDatabase(databaseUrl))) {
      await createDatabase(databaseUrl);
    }
  } catch (error) {
    // A refusal on both IPv4 and IPv6 is an AggregateError, which has a code but no message.
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${formatAddress(databaseUrl)} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await queryDatabase(databaseUrl, "SELECT 1");
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === UNKNOWN_DATABASE_CODE) {
      return false;
    }
    throw error;
  }
}

function formatAddress(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = "";
  url.searchParams.delete("password");
  return decodeURIComponent(url.href);
}

export async function hasDemoAccount(databaseUrl: string): Promise<boolean> {
  const rows = await queryDatabase(
    databaseUrl,
    "SELECT 1 FROM users JOIN settings ON user_id = id WHERE email = $1 AND onboarding_completed",
    [DEMO_EMAIL],
  );
  return rows.length > 0;
}

/** Becomes false again when this computer's network address, and so `checkoutOrigin`, changes. */
export async function hasDemoProducts(
  databaseUrl: string,
  checkoutOrigin: string,
): Promise<boolean> {
  const partnerRows = await queryDatabase(
    databaseUrl,
    "SELECT DISTINCT partner FROM products WHERE starts_with(deeplink_url, $1)",
    [`${checkoutOrigin}/`],
  );
  return partnerRows.length >= PARTNERS.length;
}
