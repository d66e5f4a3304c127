import {
  buildContact,
  buildGift,
  buildNote,
  buildOccasion,
  buildRecords,
  buildSettings,
} from "@dev/builders";
import type { Page } from "@playwright/test";
import type { Contact } from "@/logic/records";
import {
  addContact,
  getButton,
  getContactRow,
  openContact,
  swipeLeft,
} from "./support/contact-steps";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";

const NAME = "Anna Berger";

async function renameOpenContact(page, name) {
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, "Save").click();
}

async function listTablesWithContact(database, contactId) {
  const rows = await database.query(
    `SELECT 'contacts' AS name FROM contacts WHERE id = $1
     UNION SELECT 'occasions' FROM occasions WHERE contact_id = $1
     UNION SELECT 'notes' FROM notes WHERE contact_id = $1
     UNION SELECT 'gifts' FROM gifts WHERE contact_id = $1
     UNION SELECT 'reminders' FROM reminders WHERE contact_id = $1
     ORDER BY name`,
    [contactId],
  );
  return rows.map(({ name }) => name);
}

test.describe("in January of a common year", () => {
  test.use({ today: "2026-01-10" });

  test("acceptance check 4: a birthday on 29 February falls on 28 February", async ({
    page,
    t,
    openApp,
  }) => {
    await openApp(buildRecords());

    await addContact(page, t, NAME, "1996-02-29");

    await expect(page.getByRole("button", { name: "Birthday, 28 February" })).toBeVisible();
  });

  test("a birth date on 29 February is shown unchanged", async ({ page, t, openApp }) => {
    await openApp(buildRecords());

    await addContact(page, t, NAME, "1996-02-29");

    await expect(page.getByText("Born 29 February 1996")).toBeVisible();
  });
});

test.describe("a contact that is renamed while offline", () => {
  let contact: Contact;

  function listStoredNames(database) {
    return database.query("SELECT name FROM contacts WHERE id = $1", [contact.id]);
  }

  test.beforeEach(async ({ page, context, t, openApp }) => {
    contact = buildContact();
    await openApp(buildRecords({ contacts: [contact] }));
    await openContact(page, t, NAME);
    await context.setOffline(true);
    await renameOpenContact(page, "Anna Sommer");
  });

  test("acceptance check 10: shows its new name at once", async ({ page }) => {
    await expect(page.getByRole("heading", { name: "Anna Sommer" })).toBeVisible();
  });

  test("keeps its old name on the server", async ({ page, database }) => {
    await page.getByRole("heading", { name: "Anna Sommer" }).waitFor();

    expect(await listStoredNames(database)).toEqual([{ name: NAME }]);
  });

  test("acceptance check 10: syncs after reconnecting", async ({ context, database }) => {
    await context.setOffline(false);

    await expect.poll(() => listStoredNames(database)).toEqual([{ name: "Anna Sommer" }]);
  });
});

test.describe("on the server's date", () => {
  // The server stores no reminder that is already in its past.
  test.use({ today: new Date().toISOString().slice(0, 10) });

  test("acceptance check 12: deleting a contact removes all its rows", async ({
    page,
    t,
    openApp,
    database,
  }) => {
    const contact = buildContact({ call_frequency_days: 7 });
    const child = { contact_id: contact.id };
    await openApp(
      buildRecords({
        contacts: [contact],
        occasions: [buildOccasion(child)],
        notes: [buildNote(child)],
        gifts: [buildGift(child)],
      }),
    );
    await expect
      .poll(() => listTablesWithContact(database, contact.id))
      .toEqual(["contacts", "gifts", "notes", "occasions", "reminders"]);
    await openDrawerEntry(page, t, "contacts");

    await swipeLeft(page, getContactRow(page, NAME));
    await getButton(page, "Delete").click();
    await getButton(page, "Delete contact").click();

    await expect.poll(() => listTablesWithContact(database, contact.id)).toEqual([]);
  });
});

test("swiping a row closes the row that was open", async ({ page, t, openApp }) => {
  await openApp();
  await openDrawerEntry(page, t, "contacts");
  const firstRow = getContactRow(page, NAME);
  await swipeLeft(page, firstRow);
  await expect(firstRow).not.toBeInViewport({ ratio: 0.9 });

  await swipeLeft(page, getContactRow(page, "Aylin Demir"));

  await expect(firstRow).toBeInViewport({ ratio: 0.99 });
});

test.describe("a second client on the same contact", () => {
  let secondPage: Page;

  test.beforeEach(async ({ page, t, openApp, openSecondClient }) => {
    const account = await openApp(buildRecords({ contacts: [buildContact()] }));
    secondPage = await openSecondClient(account);
    await openContact(secondPage, t, NAME);
    await openContact(page, t, NAME);
  });

  test("shows an edit without a reload", async ({ page }) => {
    await renameOpenContact(page, "Anna Sommer");

    await expect(secondPage.getByRole("heading", { name: "Anna Sommer" })).toBeVisible();
  });

  test("shows that reminders were paused", async ({ page }) => {
    await getButton(page, "Pause reminders").click();
    await getButton(page.getByRole("dialog"), "Pause reminders").click();

    await expect(getButton(secondPage, "Resume reminders")).toBeVisible();
  });
});

test.describe("in America/Bogota, a birthday on 12 May keeps its day", () => {
  test.use({ timezoneId: "America/Bogota" });

  test.beforeEach(async ({ page, t, openApp }) => {
    await openApp(buildRecords({ settings: buildSettings({ timezone: "America/Bogota" }) }));
    await addContact(page, t, NAME, "1990-05-12");
  });

  test("among the occasions of Contact detail", async ({ page }) => {
    await expect(page.getByRole("button", { name: "Birthday, 12 May" })).toBeVisible();
  });

  test("as the birth date on Contact detail", async ({ page }) => {
    await expect(page.getByText("Born 12 May 1990")).toBeVisible();
  });

  test("in the picker of Contact edit", async ({ page }) => {
    await getButton(page, "Edit").click();
    await getButton(page, "Birthday: 12 May").click();

    await expect(page.getByLabel("Preview date picker")).toHaveValue("1990-05-12");
  });

  test("on Today", async ({ page }) => {
    await getButton(page, "Back").click();

    await expect(page.getByRole("button", { name: /^Anna Berger.*12\sMay/ })).toBeVisible();
  });

  test("on The year ahead", async ({ page, t }) => {
    await getButton(page, "Back").click();
    await getButton(page, t("yearAhead.open")).click();

    await expect(page.getByRole("button", { name: /^12 May Anna Berger/ })).toBeVisible();
  });

  test("on Contacts", async ({ page, t }) => {
    await getButton(page, "Back").click();
    await openDrawerEntry(page, t, "contacts");

    await expect(getContactRow(page, NAME)).toContainText("Birthday 12 May");
  });
});
