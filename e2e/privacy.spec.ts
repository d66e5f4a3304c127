import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";
import { waitForAssets } from "./support/screen-checks";
import { signInThroughScreens } from "./support/sign-in-steps";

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

test("a journey from sign-in to a product requests only the API until the gift is sent", async ({
  page,
  context,
  t,
  stack,
  previewUrl,
  mailSink,
  sampleRecords,
  openSignedOutApp,
}) => {
  const requestedHosts = new Set();
  context.on("request", (request) => requestedHosts.add(new URL(request.url()).host));
  page.on("websocket", (socket) => requestedHosts.add(new URL(socket.url()).host));
  // The preview server delivers the app and forwards its API requests.
  const apiHost = new URL(previewUrl).host;
  const { email } = await createAccount(stack, sampleRecords);
  await openSignedOutApp({ notificationPermission: "granted" });

  await signInThroughScreens(page, t, mailSink, email);
  await openDrawerEntry(page, t, "contacts");
  await page.getByRole("button", { name: /^Anna Berger/ }).click();
  await page.getByRole("button", { name: "Find gift" }).click();
  await page.getByRole("button", { name: /, €\d/ }).first().click();
  const sendButton = page.getByRole("button", { name: "Send to Anna" });
  await expect(sendButton).toBeVisible();
  await waitForAssets(page);
  expect([...requestedHosts]).toEqual([apiHost]);

  await sendButton.click();
  await expect.poll(() => [...requestedHosts]).toEqual([apiHost, new URL(stack.shopUrl).host]);
});
