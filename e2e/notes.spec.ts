import { buildContact, buildRecords } from "@dev/builders";
import { getButton, openContact } from "./support/contact-steps";
import { expect, test } from "./support/fixtures";

const NAME = "Anna Berger";

function getNoteRows(page) {
  return page.getByRole("button", { name: "yoga mat" });
}

async function saveNote(page, body) {
  await page.getByRole("textbox", { name: "Note" }).fill(body);
  await getButton(page, "Save").click();
}

async function addNote(page) {
  await getButton(page, "Add note").click();
  await saveNote(page, "wants a yoga mat");
}

async function addAndEditNote(page) {
  await addNote(page);
  await getNoteRows(page).click();
  await saveNote(page, "wants a cork yoga mat");
}

async function addEditAndDeleteNote(page) {
  await addAndEditNote(page);
  await getNoteRows(page).click();
  await getButton(page, "Delete").click();
}

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp(buildRecords({ contacts: [buildContact()] }));
  await openContact(page, t, NAME);
});

for (const [change, applyChange, expectedTexts] of [
  ["adding", addNote, [/^wants a yoga mat/]],
  ["editing", addAndEditNote, [/^wants a cork yoga mat/]],
  ["deleting", addEditAndDeleteNote, []],
]) {
  test(`acceptance check 6: ${change} a note updates the list`, async ({ page }) => {
    await applyChange(page);

    await expect(getNoteRows(page)).toHaveText(expectedTexts);
  });

  test(`acceptance check 6: ${change} a note survives a restart`, async ({ page, t }) => {
    await applyChange(page);
    await page.getByRole("dialog").waitFor({ state: "hidden" });

    await page.reload();
    await openContact(page, t, NAME);

    await expect(getNoteRows(page)).toHaveText(expectedTexts);
  });
}
