import {
  buildContact,
  buildGift,
  buildNote,
  buildOccasion,
  buildRecords,
  buildSettings,
} from "@dev/builders";
import {
  getButton,
  getContactRow,
  openContact,
  pickDate,
  swipeLeft,
} from "./support/contact-steps";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";

const NAME = "Anna Berger";

async function addContact(page, t, birthDate) {
  await getButton(page, "Add contact").click();
  await page.getByRole("textbox", { name: "Name" }).fill(NAME);
  await page.getByRole("button", { name: "Birthday" }).click();
  await pickDate(page, t, birthDate);
  await getButton(page, "Save").click();
}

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

    await addContact(page, t, "1996-02-29");

    await expect(page.getByRole("button", { name: "Birthday, 28 February" })).toBeVisible();
    await expect(page.getByText("Born 29 February 1996")).toBeVisible();
  });
});

test("acceptance check 6: each change to a note shows and survives a restart", async ({
  page,
  t,
  openApp,
}) => {
  await openApp(buildRecords({ contacts: [buildContact()] }));
  await openContact(page, t, NAME);

  async function expectNotesAcrossRestart(expectedTexts) {
    const noteRows = page.getByRole("button", { name: "yoga mat" });
    await expect(noteRows).toHaveText(expectedTexts);
    await page.reload();
    await openContact(page, t, NAME);
    await expect(noteRows).toHaveText(expectedTexts);
  }

  await test.step("add", async () => {
    await getButton(page, "Add note").click();
    await page.getByRole("textbox", { name: "Note" }).fill("wants a yoga mat");
    await getButton(page, "Save").click();
    await expectNotesAcrossRestart([/^wants a yoga mat/]);
  });

  await test.step("edit", async () => {
    await page.getByRole("button", { name: "yoga mat" }).click();
    await page.getByRole("textbox", { name: "Note" }).fill("wants a cork yoga mat");
    await getButton(page, "Save").click();
    await expectNotesAcrossRestart([/^wants a cork yoga mat/]);
  });

  await test.step("delete", async () => {
    await page.getByRole("button", { name: "yoga mat" }).click();
    await getButton(page, "Delete").click();
    await expectNotesAcrossRestart([]);
  });
});

test("acceptance check 10: an offline edit shows at once and syncs after reconnecting", async ({
  page,
  context,
  t,
  openApp,
  database,
}) => {
  const contact = buildContact();
  const getStoredNames = () =>
    database.query("SELECT name FROM contacts WHERE id = $1", [contact.id]);
  await openApp(buildRecords({ contacts: [contact] }));
  await openContact(page, t, NAME);

  await context.setOffline(true);
  await renameOpenContact(page, "Anna Sommer");
  await expect(page.getByRole("heading", { name: "Anna Sommer" })).toBeVisible();
  expect(await getStoredNames()).toEqual([{ name: NAME }]);

  await context.setOffline(false);
  await expect.poll(getStoredNames).toEqual([{ name: "Anna Sommer" }]);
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

test("an edit appears in a second client without a reload", async ({
  page,
  t,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(
    await openApp(buildRecords({ contacts: [buildContact()] })),
  );
  await openContact(secondPage, t, NAME);
  await openContact(page, t, NAME);

  await renameOpenContact(page, "Anna Sommer");

  await expect(secondPage.getByRole("heading", { name: "Anna Sommer" })).toBeVisible();
});

test("pausing reminders syncs to a second client", async ({
  page,
  t,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(
    await openApp(buildRecords({ contacts: [buildContact()] })),
  );
  await openContact(secondPage, t, NAME);
  await openContact(page, t, NAME);

  await getButton(page, "Pause reminders").click();
  await getButton(page.getByRole("dialog"), "Pause reminders").click();

  await expect(getButton(secondPage, "Resume reminders")).toBeVisible();
});

test.describe("in America/Bogota", () => {
  test.use({ timezoneId: "America/Bogota" });

  test("a birthday on 12 May keeps its day on every screen", async ({ page, t, openApp }) => {
    await openApp(buildRecords({ settings: buildSettings({ timezone: "America/Bogota" }) }));

    await addContact(page, t, "1990-05-12");

    await test.step("Contact detail", async () => {
      await expect(page.getByRole("button", { name: "Birthday, 12 May" })).toBeVisible();
      await expect(page.getByText("Born 12 May 1990")).toBeVisible();
    });
    await test.step("Contact edit and its picker", async () => {
      await getButton(page, "Edit").click();
      await getButton(page, "Birthday: 12 May").click();
      await expect(page.getByLabel("Preview date picker")).toHaveValue("1990-05-12");
      await getButton(page, "Done").click();
      await getButton(page, "Save").click();
    });
    await test.step("Today", async () => {
      await getButton(page, "Back").click();
      await expect(page.getByRole("button", { name: /^Anna Berger.*12 May/ })).toBeVisible();
    });
    await test.step("The year ahead", async () => {
      await getButton(page, t("yearAhead.open")).click();
      await expect(page.getByRole("heading", { name: t("yearAhead.title") })).toBeVisible();
      await expect(page.getByRole("button", { name: /12 May/ })).toBeVisible();
    });
    await test.step("Contacts", async () => {
      await getButton(page, "Back").click();
      await openDrawerEntry(page, t, "contacts");
      await expect(getContactRow(page, NAME)).toContainText("Birthday 12 May");
    });
  });
});
