import { buildContact, buildRecords } from "@dev/builders";
import { addContact, getButton } from "./support/contact-steps";
import { expect, test } from "./support/fixtures";

for (const [reminderName, expectedRowName] of [
  ["gift alert", "Anna Berger Look for a gift 8 days 28 Apr"],
  ["birthday", "Anna Berger Birthday · turns 36 22 days 12 May"],
]) {
  test(`acceptance check 3: Today lists a new contact's ${reminderName}`, async ({
    page,
    t,
    openApp,
  }) => {
    await openApp(buildRecords());

    await addContact(page, t, "Anna Berger", "1990-05-12");
    await getButton(page, "Back").click();

    await expect(page.getByRole("button", { name: expectedRowName })).toBeVisible();
  });
}

test("a missed birthday that is marked done disappears on a second client", async ({
  page,
  openApp,
  openSecondClient,
}) => {
  const contacts = [buildContact({ birth_day: 17, birth_month: 4 })];
  const secondPage = await openSecondClient(await openApp(buildRecords({ contacts })));
  const sectionHeading = secondPage.getByRole("heading", { name: "Not too late for wishes" });
  await expect(sectionHeading).toBeVisible();

  await page.getByRole("button", { name: "Done: Anna Berger" }).click();

  await expect(sectionHeading).toBeHidden();
});

test("a snoozed gift alert moves on a second client too", async ({
  page,
  openApp,
  openSecondClient,
}) => {
  const contacts = [buildContact({ birth_day: 25, birth_month: 4 })];
  const secondPage = await openSecondClient(await openApp(buildRecords({ contacts })));

  await page.getByRole("button", { name: "Snooze: Anna Berger" }).click();
  await page.getByRole("button", { name: /^3 days/ }).click();

  await expect(
    secondPage.getByRole("button", { name: "Look for a gift 3 days 23 Apr" }),
  ).toBeVisible();
});

test.describe("late on a birthday", () => {
  test.use({ timeOfDay: "23:55" });

  test("the birthday moves to the missed occasions at midnight", async ({ page, openApp }) => {
    await openApp(buildRecords({ contacts: [buildContact({ birth_day: 20, birth_month: 4 })] }));
    await expect(page.getByText("Today’s the day!")).toBeVisible();

    await page.clock.fastForward("05:00");

    await expect(
      page.getByRole("button", { name: "Anna Berger Birthday Yesterday" }),
    ).toBeVisible();
  });
});

for (const [reducedMotion, expected] of [
  ["no-preference", true],
  ["reduce", false],
]) {
  test(`with the motion setting ${reducedMotion}, the confetti moves: ${expected}`, async ({
    page,
    openApp,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(buildRecords({ contacts: [buildContact({ birth_day: 21, birth_month: 4 })] }));
    await expect(page.getByTestId("countdown-card")).toBeVisible();
    await page.clock.pauseAt("2026-04-21T00:00:30+02:00");
    const confetti = page.getByTestId("confetti");
    const initialMarkup = await confetti.innerHTML();

    await page.clock.runFor(1000);

    expect((await confetti.innerHTML()) !== initialMarkup).toBe(expected);
  });
}
