import { buildContact } from "@dev/builders";
import { expect, it } from "vitest";
import { MAX_FEEDBACK_LENGTH } from "@/logic/limits";
import { type ContractClient, readOutcome } from "./contract-client";

export function defineAccountTests({ signIn }: ContractClient): void {
  it("exports the account's records", async () => {
    const { api, email, pushChanges } = await signIn();
    await pushChanges({ type: "contact", record: buildContact({ name: "Anna Berger" }) });

    const { data } = await api.GET("/account/export");

    expect(data).toMatchObject({ format_version: 1, email, contacts: [{ name: "Anna Berger" }] });
  });

  it("stores a repeated device token once", async () => {
    const { api } = await signIn();
    const body = { token: "device-token", platform: "ios" } as const;

    await api.PUT("/device-token", { body });
    await api.PUT("/device-token", { body });

    expect((await api.GET("/account/export")).data?.device_tokens).toEqual([body]);
  });

  it("accepts feedback whose id is already stored", async () => {
    const { api } = await signIn();
    const body = { id: crypto.randomUUID(), body: "Please add name days." };
    await api.POST("/feedback", { body });

    expect(await readOutcome(api.POST("/feedback", { body }))).toEqual({ status: 204 });
  });

  it.each([0, MAX_FEEDBACK_LENGTH + 1])("rejects feedback of %i characters", async (length) => {
    const { api } = await signIn();

    const actual = await readOutcome(api.POST("/feedback", { body: { body: "a".repeat(length) } }));

    expect(actual).toMatchObject({ status: 400, code: "invalid_field", field: "body" });
  });

  it("tells another session that the account is deleted", async () => {
    const firstSession = await signIn();
    const secondSession = await signIn(firstSession.email);

    await firstSession.api.DELETE("/account");

    const actual = await readOutcome(secondSession.api.GET("/sync"));
    expect(actual).toMatchObject({ status: 401, code: "account_deleted" });
  });

  it("creates an empty account for the address of a deleted one", async () => {
    const { api, email, pushChanges } = await signIn();
    await pushChanges({ type: "contact", record: buildContact() });
    await api.DELETE("/account");

    const newSession = await signIn(email);

    expect(await newSession.pullChanges()).toMatchObject({ contacts: [], tombstones: [] });
  });
}
