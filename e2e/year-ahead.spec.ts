import { readFile } from "node:fs/promises";
import { buildContact, buildRecords } from "@dev/builders";
import ICAL from "ical.js";
import { expect, test } from "./support/fixtures";

test("Add to my calendar shares a file that follows the leap-day rule", async ({
  page,
  openApp,
}) => {
  const contacts = [buildContact({ birth_day: 29, birth_month: 2, birth_year: 2016 })];
  await openApp(buildRecords({ contacts }));
  await page.getByRole("button", { name: "Open the year ahead" }).click();

  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Add to my calendar" }).click();
  const download = await downloadPromise;

  const calendar = ICAL.Component.fromString(await readFile(await download.path(), "utf8"));
  const dates = new ICAL.Event(calendar.getFirstSubcomponent("vevent")).iterator();
  expect([dates.next().toString(), dates.next().toString()]).toEqual(["2027-02-28", "2028-02-29"]);
});

test("a corrected birth year becomes a milestone on a second client", async ({
  page,
  openApp,
  openSecondClient,
}) => {
  const contacts = [buildContact({ birth_day: 12, birth_month: 7, birth_year: 1990 })];
  const secondPage = await openSecondClient(await openApp(buildRecords({ contacts })));
  await secondPage.getByRole("button", { name: /^The year ahead/ }).click();

  await page.getByRole("button", { name: "Anna turns 36" }).click();
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByRole("textbox", { name: "Year (optional)" }).fill("1986");
  await page.getByRole("button", { name: "Save", exact: true }).click();

  await expect(
    secondPage.getByRole("button", { name: "12 Jul Anna Berger Birthday · turns 40 Milestone" }),
  ).toBeVisible();
});
