import { buildRecords } from "@dev/builders";
import {
  confirmImport,
  openAddressBook,
  openReview,
  selectGroup,
} from "./support/address-book-steps";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";

/** Takes five taps, and a sixth on a phone for the system's prompt. */
async function importEveryoneWithBirthday(page, t) {
  await openAddressBook(page, t);
  await selectGroup(page, t, "with_birthday");
  await openReview(page, t, 80);
  await confirmImport(page, t, 80);
}

test("eighty people are imported, with reminders planned, in under ten taps", async ({
  page,
  t,
  openApp,
}) => {
  let reminders = [];
  page.on("response", (response) => {
    if (response.ok() && response.url().endsWith("/reminders")) {
      reminders = response.request().postDataJSON().reminders;
    }
  });
  await openApp(buildRecords());

  await importEveryoneWithBirthday(page, t);

  await expect.poll(() => new Set(reminders.map((reminder) => reminder.contact_id)).size).toBe(80);
});

test("imported people appear in a second client", async ({
  page,
  t,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(await openApp(buildRecords()));
  await openDrawerEntry(secondPage, t, "contacts");

  await importEveryoneWithBirthday(page, t);

  await expect(secondPage.getByText("80 people")).toBeVisible();
});

test("a second import adds only the people who were left out", async ({ page, t, openApp }) => {
  await openApp(buildRecords());
  await openDrawerEntry(page, t, "contacts");
  await importEveryoneWithBirthday(page, t);
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Import from address book" }).click();
  await expect(page.getByRole("checkbox")).toHaveCount(9);
  await selectGroup(page, t, "without_birthday");
  await openReview(page, t, 9);
  await confirmImport(page, t, 9);
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("89 people")).toBeVisible();
});

test("access granted in the system settings shows the address book on return", async ({
  page,
  t,
  openApp,
}) => {
  await openApp(buildRecords(), { addressBookAccess: "denied" });
  await openAddressBook(page, t);

  await page.getByRole("button", { name: "Open settings" }).click();
  await page.getByRole("button", { name: "Return to Dearday" }).click();

  await expect(page.getByRole("checkbox", { name: "Agnes Lindner" })).toBeVisible();
});
