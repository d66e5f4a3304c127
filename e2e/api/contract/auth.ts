import { expect, it } from "vitest";
import { SETTINGS_ID } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import { getWrongCode } from "../../support/accounts";
import { type ContractClient, readOutcome } from "./contract-client";

export function defineAuthTests({ createApi, requestCode, signIn }: ContractClient): void {
  function verifyCode(body: Schemas["VerifyRequest"]) {
    return createApi().POST("/auth/verify", { body });
  }

  it("answers the health check without a token", async () => {
    expect(await readOutcome(createApi().GET("/health"))).toEqual({ status: 204 });
  });

  it("creates an account with the default settings and the phone's locale and time zone", async () => {
    const credentials = await requestCode();

    const { data } = await verifyCode({ ...credentials, locale: "de", timezone: "Europe/Vienna" });

    expect(data?.settings).toMatchObject({
      id: SETTINGS_ID,
      display_name: "",
      reminder_time: "09:00",
      default_lead_days: 14,
      timezone: "Europe/Vienna",
      locale: "de",
      email_reminders: "when_inactive",
      onboarding_completed: false,
    });
  });

  it("dates a new account's settings at the Unix epoch", async () => {
    const { settings } = await signIn();

    expect(Date.parse(settings.updated_at)).toBe(0);
  });

  it("trims and lower-cases the address", async () => {
    const { email, code } = await requestCode();

    const { data } = await verifyCode({ email: ` ${email.toUpperCase()} `, code });

    expect(data?.email).toBe(email);
  });

  it.each([" ", "-"])("ignores %j inside a code", async (separator) => {
    const { email, code } = await requestCode();

    const actual = await readOutcome(
      verifyCode({ email, code: code.slice(0, 3) + separator + code.slice(3) }),
    );

    expect(actual).toEqual({ status: 200 });
  });

  it("rejects a malformed address", async () => {
    const actual = await readOutcome(
      createApi().POST("/auth/code", { body: { email: "mara.example.com" } }),
    );

    expect(actual).toMatchObject({ status: 400, code: "invalid_field", field: "email" });
  });

  it("refuses a second code within 60 seconds", async () => {
    const { email } = await requestCode();

    const actual = await readOutcome(createApi().POST("/auth/code", { body: { email } }));

    expect(actual).toMatchObject({
      status: 429,
      code: "rate_limited",
      retry_after_seconds: expect.any(Number),
    });
  });

  it("reports the remaining attempts for a wrong code", async () => {
    const { email, code } = await requestCode();

    const actual = await readOutcome(verifyCode({ email, code: getWrongCode(code) }));

    expect(actual).toMatchObject({ status: 401, code: "code_invalid", attempts_remaining: 4 });
  });

  it("refuses the right code after five wrong ones", async () => {
    const { email, code } = await requestCode();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await verifyCode({ email, code: getWrongCode(code) });
    }

    const actual = await readOutcome(verifyCode({ email, code }));

    expect(actual).toMatchObject({ status: 401, code: "code_expired" });
  });

  it("accepts a code only once", async () => {
    const credentials = await requestCode();
    await verifyCode(credentials);

    const actual = await readOutcome(verifyCode(credentials));

    expect(actual).toMatchObject({ status: 401, code: "code_expired" });
  });

  it.each([undefined, "unknown-token"])("refuses a request with token %s", async (token) => {
    const actual = await readOutcome(createApi(token).GET("/sync"));

    expect(actual).toMatchObject({ status: 401, code: "unauthorized" });
  });

  it("refuses a revoked session", async () => {
    const { api } = await signIn();

    await api.DELETE("/auth/session");

    expect(await readOutcome(api.GET("/sync"))).toMatchObject({
      status: 401,
      code: "unauthorized",
    });
  });

  it("keeps the account's other sessions when one is revoked", async () => {
    const firstSession = await signIn();
    const secondSession = await signIn(firstSession.email);

    await firstSession.api.DELETE("/auth/session");

    expect(await readOutcome(secondSession.api.GET("/sync"))).toEqual({ status: 200 });
  });
}
