import { buildContact, buildRecords } from "@dev/builders";
import { pickDate } from "./support/contact-steps";
import { expect, test } from "./support/fixtures";

function buildRecordsWithDueCall(fields = {}) {
  const contact = buildContact({
    phone: "+49 (0) 171 3920021",
    call_frequency_days: 14,
    last_called_at: "2026-04-04",
    ...fields,
  });
  return buildRecords({ contacts: [contact] });
}

async function callAndConfirm(page) {
  await page.getByRole("button", { name: "Call Anna Berger" }).click();
  await expect(page.getByText("tel:+491713920021")).toBeVisible();
  await page.getByRole("button", { name: "Return to Dearday" }).click();
  await page.getByRole("button", { name: "Yes, we talked" }).click();
}

test("acceptance check 5: Called today plans the next call 14 days later at the reminder time", async ({
  page,
  openApp,
}) => {
  // The server runs on the real date and would not store this reminder, so the test reads the upload.
  const schedules = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/reminders")) schedules.push(request.postDataJSON());
  });
  await openApp(buildRecordsWithDueCall());

  await page.getByRole("button", { name: "Called today" }).click();

  await expect
    .poll(() => schedules.at(-1)?.reminders[0])
    .toMatchObject({ type: "call", due_at: new Date("2026-05-04T09:00+02:00").toISOString() });
});

test("Called today moves the call on Today to its next date", async ({ page, openApp }) => {
  await openApp(buildRecordsWithDueCall());

  await page.getByRole("button", { name: "Called today" }).click();

  await expect(page.getByRole("button", { name: "Anna Berger Call 14 days 4 May" })).toBeVisible();
});

test("a call that is logged on return reaches a second client", async ({
  page,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(await openApp(buildRecordsWithDueCall()));

  await callAndConfirm(page);

  await expect(secondPage.getByRole("button", { name: "Call 14 days 4 May" })).toBeVisible();
});

test("a logged call on a birthday marks the birthday as done", async ({ page, openApp }) => {
  await openApp(
    buildRecordsWithDueCall({ call_frequency_days: null, birth_day: 20, birth_month: 4 }),
  );

  await callAndConfirm(page);

  await expect(page.getByRole("heading", { name: "Nothing in the next 30 days" })).toBeVisible();
});

test("Message on Contact detail opens the messaging app", async ({ page, openApp }) => {
  await openApp(buildRecordsWithDueCall());
  await page.getByRole("button", { name: /^Anna Berger/ }).click();
  await expect(page.getByRole("heading", { name: "Calls" })).toBeVisible();

  await page.getByRole("button", { name: "Message Anna Berger" }).click();

  await expect(page.getByText("sms:+491713920021")).toBeVisible();
});

test("a corrected call date reaches a second client", async ({
  page,
  t,
  openApp,
  openSecondClient,
}) => {
  const secondPage = await openSecondClient(await openApp(buildRecordsWithDueCall()));
  await page.getByRole("button", { name: /^Anna Berger/ }).click();

  await page.getByRole("button", { name: "Last called 4 April" }).click();
  await pickDate(page, t, "2026-04-18");

  await expect(secondPage.getByRole("button", { name: "Call 12 days 2 May" })).toBeVisible();
});
