import { buildRecords } from "@dev/builders";
import { deleteContactRemotely, getButton, openContact, pickDate } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";

test("new contact", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords());
  await getButton(page, t("common.noContacts.add")).click();
  await expect(page.getByRole("heading", { name: t("contactEdit.newTitle") })).toBeVisible();
  await captureScreen("contact-edit-new");

  await page.getByRole("button", { name: t("contactEdit.relation") }).click();
  await captureScreen("contact-edit-relation");
  await page.getByRole("radio", { name: t("labels.relation.sibling") }).click();

  await page.getByRole("button", { name: t("contactEdit.birthday") }).click();
  await pickDate(page, t, "1990-09-30");
  await page.getByRole("textbox", { name: t("contactEdit.date.optionalYear") }).fill("2090");
  await getButton(page, t("common.save")).click();
  await expect(page.getByText(t("validation.birthDateInFuture"))).toBeVisible();
  await captureScreen("contact-edit-errors");

  await getButton(page, t("common.close")).click();
  await captureScreen("contact-edit-discard");
});

test("existing contact", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  const contact = getSampleContact("Anna Berger");
  const account = await openApp();
  await openContact(page, t, contact.name);
  await getButton(page, t("common.edit")).click();
  await captureScreen("contact-edit");

  await page.getByRole("button", { name: t("contactEdit.phone.title") }).click();
  await captureScreen("contact-edit-phone");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: t("contactEdit.address.title") }).click();
  await captureScreen("contact-edit-address");
  await getButton(page, t("common.done")).click();
  await captureScreen("contact-edit-end");

  await deleteContactRemotely(account, contact.id);
  await expect(page.getByText(t("contactEdit.deleted.title"))).toBeInViewport({ ratio: 1 });
  await captureScreen("contact-edit-deleted");

  await getButton(page, t("common.close")).click();
  await expect(page.getByText(t("contacts.deleted.message"))).toBeVisible();
  await captureScreen("contact-detail-deleted");
});
