import { createTestAccount } from "@dev/testing/test-account";
import { describe, expect, it } from "vitest";
import { z } from "zod";

const draft = {
  name: "draft",
  scope: "account",
  schema: z.object({ body: z.string() }),
  defaultValue: { body: "" },
};

describe("local values", () => {
  it("survive a restart", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.localValues.setValue(draft, { body: "Hello" });

    const restartedPhone = await phone.restart();

    expect(restartedPhone.localValues.getValue(draft)).toEqual({ body: "Hello" });
  });

  it("keep their identity between reads", async () => {
    const { localValues } = await createTestAccount().signInPhone();

    localValues.setValue(draft, { body: "Hello" });

    expect(localValues.getValue(draft)).toBe(localValues.getValue(draft));
  });

  it("fall back to the default when the stored value does not match the schema", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.services.keyValueStorage.items.set("account/value/draft", '{"body":7}');

    const restartedPhone = await phone.restart();

    expect(restartedPhone.localValues.getValue(draft)).toBe(draft.defaultValue);
  });

  it.each([
    ["account", ""],
    ["device", "Hello"],
  ])("of scope %s are %j after sign-out", async (scope, expectedBody) => {
    const definition = { ...draft, scope };
    const phone = await createTestAccount().signInPhone();
    phone.localValues.setValue(definition, { body: "Hello" });

    await phone.session.getState().signOut();

    expect(phone.localValues.getValue(definition).body).toBe(expectedBody);
  });

  it("of scope account are not stored after sign-out", async () => {
    const phone = await createTestAccount().signInPhone();
    await phone.session.getState().signOut();

    phone.localValues.setValue(draft, { body: "Hello" });
    await phone.flushStorage();

    expect(phone.services.keyValueStorage.items.size).toBe(0);
  });
});
