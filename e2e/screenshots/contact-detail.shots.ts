import { buildContact, buildOccasion, buildRecords } from "@dev/builders";
import { deleteContactRemotely, getButton, openContact } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";

test("contact", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  await openApp();
  await openContact(page, t, getSampleContact("Anna Berger").name);
  await captureScreen("contact-detail");

  await page.getByRole("button", { name: t("contactDetail.occasions.yearly") }).click();
  await captureScreen("contact-detail-birthday");
  await getButton(page, t("common.save")).click();

  await getButton(page, t("contacts.delete.confirm")).scrollIntoViewIfNeeded();
  await captureScreen("contact-detail-end");

  await getButton(page, t("contactDetail.pause.action")).click();
  await captureScreen("contact-detail-pause");
});

test("paused contact", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  await openApp();
  await openContact(page, t, getSampleContact("Nils Hoffmann").name);
  await captureScreen("contact-detail-paused");
});

test("several occasions", async ({
  page,
  t,
  openApp,
  sampleRecords,
  getSampleContact,
  captureScreen,
}) => {
  const contact = getSampleContact("Tom Vogel");
  const pastOccasion = buildOccasion({
    contact_id: contact.id,
    kind: "other",
    title: "Marathon",
    date: "2025-09-21",
    repeats_yearly: false,
  });
  await openApp({ ...sampleRecords, occasions: [...sampleRecords.occasions, pastOccasion] });
  await openContact(page, t, contact.name);
  await page.getByRole("button", { name: "Marathon" }).scrollIntoViewIfNeeded();
  await captureScreen("contact-detail-occasions");
});

test("contact without records", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords({ contacts: [buildContact({ name: "Karl Brandt" })] }));
  await openContact(page, t, "Karl Brandt");
  await captureScreen("contact-detail-empty");

  await getButton(page, t("contactDetail.notes.add")).click();
  await captureScreen("contact-detail-note");

  const noteInput = page.getByRole("dialog").getByRole("textbox");
  await noteInput.fill("Yoga, Tango, Jazz. ".repeat(106));
  await getButton(page, t("common.save")).click();
  await expect(page.getByText(t("validation.noteTooLong"))).toBeVisible();
  await captureScreen("contact-detail-note-too-long");
  await noteInput.fill("Yoga");
  await getButton(page, t("common.save")).click();

  await page.getByRole("button", { name: "Yoga" }).click();
  await getButton(page, t("common.delete")).click();
  await captureScreen("contact-detail-note-deleted");

  await getButton(page, t("contactDetail.occasions.add")).click();
  await page.getByRole("radio", { name: t("labels.occasionKind.other") }).click();
  await captureScreen("contact-detail-occasion");

  await getButton(page, t("common.save")).click();
  await expect(page.getByText(t("validation.occasionTitleRequired"))).toBeVisible();
  await captureScreen("contact-detail-occasion-errors");
});

test("contact that is deleted while a note is typed", async ({
  page,
  t,
  openApp,
  captureScreen,
}) => {
  const contact = buildContact();
  const account = await openApp(buildRecords({ contacts: [contact] }));
  await openContact(page, t, contact.name);
  await getButton(page, t("contactDetail.notes.add")).click();
  await page.getByRole("dialog").getByRole("textbox").fill("Yoga, Tango, Jazz");

  await deleteContactRemotely(account, contact.id);
  await expect(page.getByText(t("contacts.unsavedText.title"))).toBeVisible();
  await captureScreen("contact-detail-unsaved-text");
});
