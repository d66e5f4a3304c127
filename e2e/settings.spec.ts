import { json } from "node:stream/consumers";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";

function clickSheetButton(page, name) {
  return page.getByRole("dialog").getByRole("button", { name }).click();
}

/** Returns the app's storage keys, without those that simulate the phone's settings. */
function listStoredKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => !key.startsWith("dearday-preview.")),
  );
}

test("a language change applies at once on every phone", async ({
  page,
  t,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(await openApp());
  await openDrawerEntry(page, t, "settings");

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();

  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  await expect(secondPage.getByText("Montag, 20. April")).toBeVisible();
});

test("the export holds every contact and the latest change", async ({
  page,
  t,
  openApp,
  sampleRecords,
}) => {
  const { email } = await openApp();
  await openDrawerEntry(page, t, "settings");
  await page.getByRole("button", { name: email }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Mara Sommer");
  await clickSheetButton(page, "Save");
  const downloadEvent = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export my data" }).click();
  await clickSheetButton(page, "Save or share file");

  const download = await downloadEvent;
  const actual = await json(await download.createReadStream());
  expect(actual).toMatchObject({
    email,
    settings: { display_name: "Mara Sommer" },
    unsent_changes: [],
  });
  expect(actual.contacts).toHaveLength(sampleRecords.contacts.length);
});

test.describe("signing out", () => {
  async function signOut(page, t) {
    await openDrawerEntry(page, t, "settings");
    await page.getByRole("button", { name: "Sign out" }).click();
    await clickSheetButton(page, "Sign out");
    await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  }

  test("leaves nothing in storage", async ({ page, t, openApp }) => {
    await openApp();

    await signOut(page, t);

    await expect.poll(() => listStoredKeys(page)).toEqual([]);
  });

  test("revokes the session", async ({ page, t, openApp }) => {
    const syncRequest = page.waitForRequest(/\/sync/);
    const { api } = await openApp();
    const headers = { Authorization: await (await syncRequest).headerValue("Authorization") };

    await signOut(page, t);

    await expect.poll(async () => (await api.GET("/sync", { headers })).response.status).toBe(401);
  });
});

test.describe("a second phone", () => {
  async function deleteAccount(page, t) {
    await openDrawerEntry(page, t, "settings");
    await page.getByRole("button", { name: "Delete account" }).click();
    await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
    await clickSheetButton(page, "Delete account");
    await expect(page.getByText("Your account is deleted")).toBeVisible();
  }

  test("is cleared when the account is deleted", async ({ page, t, openApp, openSecondClient }) => {
    const secondPage = await openSecondClient(await openApp());

    await deleteAccount(page, t);

    await expect(secondPage.getByText("Your account is deleted")).toBeVisible();
    await expect.poll(() => listStoredKeys(secondPage)).toEqual([]);
  });

  test("that was offline during the deletion is cleared on reconnect", async ({
    page,
    t,
    openApp,
    openSecondClient,
  }) => {
    const secondPage = await openSecondClient(await openApp());
    await expect(secondPage.getByRole("heading", { name: "Today" })).toBeVisible();
    await secondPage.context().setOffline(true);
    await deleteAccount(page, t);

    await secondPage.context().setOffline(false);

    await expect.poll(() => listStoredKeys(secondPage)).toEqual([]);
  });

  test("keeps its records when its session has only expired", async ({
    page,
    openApp,
    database,
    getSampleContact,
  }) => {
    const { email } = await openApp();

    await database.query(
      "DELETE FROM sessions USING users WHERE users.id = user_id AND email = $1",
      [email],
    );
    await page.reload();

    await expect(page.getByText("Please sign in again")).toBeVisible();
    expect(await listStoredKeys(page)).toContainEqual(
      expect.stringContaining(getSampleContact("Anna Berger").id),
    );
  });
});
