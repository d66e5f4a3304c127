import { buildContact } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { startScheduler } from "@dev/testing/scheduling-phone";
import { createTestAccount } from "@dev/testing/test-account";
import { describe, expect, it, vi } from "vitest";

const deviceToken = { token: "apns-token", platform: "ios" };

describe("the device token", () => {
  it("is sent to the server on start", async () => {
    const account = createTestAccount();

    startScheduler(await account.signInPhone(), createFakePushGateway({ deviceToken }));

    await expect.poll(() => account.getStored().deviceTokens).toEqual([deviceToken]);
  });

  it("is sent again when another address signs in", async () => {
    const { server, signInPhone } = createTestAccount();
    const phone = startScheduler(await signInPhone(), createFakePushGateway({ deviceToken }));
    await phone.waitForReport();

    await phone.signIn("otto@example.com");

    await expect
      .poll(() => server.getAccount("otto@example.com").deviceTokens)
      .toEqual([deviceToken]);
  });

  it("does not delay the reminders when the platform never returns it", async () => {
    const account = createTestAccount({
      contacts: [buildContact({ birth_day: 12, birth_month: 5 })],
    });
    const gateway = createFakePushGateway();
    vi.spyOn(gateway, "getDeviceToken").mockReturnValue(new Promise(() => {}));

    await startScheduler(await account.signInPhone(), gateway).waitForReport();

    expect(gateway.getPending()[0].date).toBe("2026-04-28");
  });
});
