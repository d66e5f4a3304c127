import { allocateEmail } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getProductCards, pressButton } from "./support/gift-steps";
import { openDrawerEntry } from "./support/navigation";
import { waitForAssets } from "./support/screen-checks";
import { finishOnboarding, signInThroughScreens } from "./support/sign-in-steps";

const MESSAGE = "Please add name days for Austria.";

async function sendFeedback(page) {
  await page.getByRole("button", { name: "Send feedback" }).click();
  await page.getByRole("textbox", { name: "Your message" }).fill(MESSAGE);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

test("acceptance check 11: the privacy promise shows offline, and feedback is stored with a confirmation", async ({
  page,
  context,
  t,
  openApp,
  database,
}) => {
  const { email } = await openApp();
  await openDrawerEntry(page, t, "settings");
  await context.setOffline(true);

  await page.getByRole("button", { name: "Privacy promise" }).click();
  await expect(page.getByText("We use your data only to run Dearday for you.")).toBeVisible();
  await expect(page.getByText("What remains afterwards")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await context.setOffline(false);
  await sendFeedback(page);

  await expect(page.getByText("Your feedback has reached us.")).toBeVisible();
  const rows = await database.query(
    "SELECT body, diagnostics FROM feedback JOIN users ON users.id = user_id WHERE email = $1",
    [email],
  );
  expect(rows).toEqual([{ body: MESSAGE, diagnostics: null }]);
});

test("the sixth feedback within an hour is kept as a draft", async ({ page, t, openApp }) => {
  const { api } = await openApp();
  await Promise.all(
    Array.from({ length: 5 }, () => api.POST("/feedback", { body: { body: "Earlier feedback" } })),
  );
  await openDrawerEntry(page, t, "settings");

  await sendFeedback(page);

  await expect(page.getByText(/You can send it in \d+ minutes/)).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Your message" })).toHaveValue(MESSAGE);
});

test("a full journey requests no host but our API until Send to Anna", async ({
  page,
  context,
  t,
  openSignedOutApp,
  mailSink,
  stack,
  previewUrl,
}) => {
  const hosts = new Set();
  context.on("request", (request) => hosts.add(new URL(request.url()).host));
  page.on("websocket", (socket) => hosts.add(new URL(socket.url()).host));
  // The preview server serves the app and proxies the API.
  const apiHost = new URL(previewUrl).host;

  await openSignedOutApp();
  await signInThroughScreens(page, t, mailSink, allocateEmail());
  await finishOnboarding(page, t, "contactEdit");
  await page.getByRole("textbox", { name: "Name" }).fill("Anna Berger");
  await pressButton(page, "Save");
  await pressButton(page, "Find gift");
  await getProductCards(page).first().click();
  await page.getByRole("button", { name: "Send to Anna" }).waitFor();
  await waitForAssets(page);
  expect([...hosts]).toEqual([apiHost]);

  await pressButton(page, "Send to Anna");
  await pressButton(page, "Continue without an address");
  await pressButton(page, "Return to Dearday");
  const giftResponse = page.waitForResponse("**/api/gifts");
  await pressButton(page, "Yes, I ordered it");
  await giftResponse;
  expect([...hosts]).toEqual([apiHost, new URL(stack.shopUrl).host]);
});
