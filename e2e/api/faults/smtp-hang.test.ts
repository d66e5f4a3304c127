import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { LOOPBACK_HOST, startListening } from "@dev/support/http-server";
import { describe, expect, onTestFinished } from "vitest";
import { getErrorBody } from "@/services/api/api-error";
import { allocateEmail } from "../../support/accounts";
import { POOL_SIZE } from "../../support/api-server";
import {
  editAndSync,
  readServerRecords,
  recordStatuses,
  revokeSession,
  signInPhone,
  startPhone,
} from "../../support/phones";
import { buildContactEdit, it, listTexts } from "./fixtures";

/** Starts an instance whose SMTP connections reach the mail sink or, during a hang, get no reply. */
async function startInstanceWithSmtpRelay(stack) {
  const hangingSockets = [];
  let isHanging = false;
  const relay = createServer((socket) => {
    if (isHanging) {
      hangingSockets.push(socket);
      return;
    }
    const sinkSocket = connect(Number(new URL(stack.mailSink.url).port), LOOPBACK_HOST);
    pipeline(socket, sinkSocket, socket, () => {});
  });
  const port = await startListening(relay);
  const server = await stack.startServerInstance({ SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}` });

  function stopHanging() {
    isHanging = false;
    for (const socket of hangingSockets) socket.destroy();
  }
  onTestFinished(async () => {
    stopHanging();
    relay.close();
    await server.kill();
  });

  return {
    apiUrl: server.url,
    startHanging() {
      isHanging = true;
    },
    stopHanging,
    async waitForHangingSockets(socketCount) {
      while (hangingSockets.length < socketCount) await once(relay, "connection");
    },
  };
}

describe("when the SMTP server accepts connections and never answers", () => {
  it("reports mail_unavailable before the app's own timeout", async ({ stack, account }) => {
    const smtp = await startInstanceWithSmtpRelay(stack);
    const phone = await startPhone(stack, account, { apiUrl: smtp.apiUrl });
    smtp.startHanging();

    const errorBody = await phone.api.requestCode({ email: account.email }).catch(getErrorBody);

    expect(errorBody).toMatchObject({ code: "mail_unavailable" });
  });

  it("keeps a signed-out phone's edits for its next sign-in", async ({ stack, account }) => {
    const smtp = await startInstanceWithSmtpRelay(stack);
    const phone = await startPhone(stack, account, { apiUrl: smtp.apiUrl });
    await revokeSession(phone);
    await editAndSync(phone, buildContactEdit("Ben"));
    smtp.startHanging();
    const failedSignIn = expect(signInPhone(stack, phone, account.email)).rejects.toThrow();
    await smtp.waitForHangingSockets(1);

    smtp.stopHanging();
    await failedSignIn;
    await signInPhone(stack, phone, account.email);

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben"]);
  });

  it("syncs while more mails hang than the pool has connections", async ({ stack, account }) => {
    const smtp = await startInstanceWithSmtpRelay(stack);
    const phone = await startPhone(stack, account, { apiUrl: smtp.apiUrl });
    const statuses = recordStatuses(phone);
    smtp.startHanging();
    const codeRequests = Array.from({ length: POOL_SIZE + 1 }, () =>
      phone.api.requestCode({ email: allocateEmail() }).catch(getErrorBody),
    );
    await smtp.waitForHangingSockets(codeRequests.length);

    await Promise.race([editAndSync(phone, buildContactEdit("Ben")), ...codeRequests]);

    expect(statuses).toEqual(["saved", "saving", "saved"]);
  });
});
