import { createHmac } from "node:crypto";
import { describe, expect } from "vitest";
import { JWT_SECRET } from "../../support/api-server";
import {
  editAndSync,
  editOffline,
  readServerRecords,
  reconnectPhone,
  revokeSession,
  signInPhone,
  startPhone,
} from "../../support/phones";
import { buildContactWithNote, it, listTexts } from "./fixtures";

const SECONDS_PER_DAY = 86_400;

async function readClaims(phone) {
  const [, payload] = (await phone.services.tokenStorage.readToken()).split(".");
  return JSON.parse(Buffer.from(payload, "base64url").toString());
}

function signToken(claims) {
  const content = [{ alg: "HS256", typ: "JWT" }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  return `${content}.${createHmac("sha256", JWT_SECRET).update(content).digest("base64url")}`;
}

/** The production binary has no adjustable clock, so the token is signed again with earlier times. */
async function restartWithOlderToken(phone, ageDays) {
  const claims = await readClaims(phone);
  const ageSeconds = ageDays * SECONDS_PER_DAY;
  const token = signToken({
    ...claims,
    iat: claims.iat - ageSeconds,
    exp: claims.exp - ageSeconds,
  });
  await phone.services.tokenStorage.writeToken(token);
  return phone.restart();
}

async function restartWithRevokedToken(phone) {
  await revokeSession(phone);
  return phone.restart();
}

describe("a token that is 399 days old", () => {
  it("is replaced in storage by one with the full lifetime", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const { exp: fullExpiry } = await readClaims(phone);
    const restartedPhone = await restartWithOlderToken(phone, 399);

    await restartedPhone.syncNow();

    expect((await readClaims(restartedPhone)).exp).toBeGreaterThanOrEqual(fullExpiry);
  });

  it("is replaced by one that the server accepts", async ({ stack, account }) => {
    const phone = await restartWithOlderToken(await startPhone(stack, account), 399);
    await phone.syncNow();

    await editAndSync(phone, ...buildContactWithNote("Ben", "Tea"));

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben", "Tea"]);
  });
});

describe.each([
  { state: "revoked", endSession: restartWithRevokedToken },
  { state: "expired", endSession: (phone) => restartWithOlderToken(phone, 401) },
])("when the session is $state with changes queued", ({ endSession }) => {
  async function startPhoneWithEndedSession(stack, account) {
    const phone = await startPhone(stack, account);
    editOffline(phone, ...buildContactWithNote("Ben", "Tea"));
    return endSession(phone);
  }

  it("returns to sign-in with the changes still pending", async ({ stack, account }) => {
    const phone = await startPhoneWithEndedSession(stack, account);

    await reconnectPhone(phone);

    expect(phone.session.getState()).toMatchObject({ status: "signed_out", endReason: "expired" });
    expect(phone.sync.getState().pendingCount).toBe(2);
  });

  it("uploads every change when the same user signs in", async ({ stack, account }) => {
    const phone = await startPhoneWithEndedSession(stack, account);
    await reconnectPhone(phone);

    await signInPhone(stack, phone, account.email);

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben", "Tea"]);
  });
});
