import { createServer } from "node:http";
import { closeServer, LOOPBACK_HOST, startListening } from "@dev/support/http-server";
import { describe, expect, onTestFinished } from "vitest";
import { editAndSync, readServerRecords, sendRequest, startPhone } from "../../support/phones";
import { buildContactEdit, it, listTexts } from "./fixtures";

const LOGIN_PAGE = { contentType: "text/html", body: "<!doctype html><h1>Hotel Wi-Fi</h1>" };

/** Sends every request of `phone` to a server that gives one fixed response. */
async function connectToPortal(phone, { status, contentType, body }) {
  const portal = createServer((_request, response) => {
    response.writeHead(status, { "Content-Type": contentType }).end(body);
  });
  const portalUrl = `http://${LOOPBACK_HOST}:${await startListening(portal)}`;
  onTestFinished(() => closeServer(portal));
  phone.services.fetch = (request) => fetch(new Request(portalUrl, request));
}

describe.each([
  { status: 200, ...LOGIN_PAGE },
  { status: 401, ...LOGIN_PAGE },
  { status: 200, contentType: "text/plain", body: "" },
  { status: 200, contentType: "application/json", body: '{"captive":true}' },
])("when a captive portal answers $status with $contentType", (portalResponse) => {
  it("uploads the edit once the portal is passed", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    await connectToPortal(phone, portalResponse);
    await editAndSync(phone, buildContactEdit("Ben"));

    phone.services.fetch = sendRequest;
    await phone.syncNow();

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben"]);
  });

  it("reports failed, with the edit pending", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    await connectToPortal(phone, portalResponse);

    await editAndSync(phone, buildContactEdit("Ben"));

    expect(phone.sync.getState()).toMatchObject({ status: "failed", pendingCount: 1 });
  });

  it("keeps the records after a pull", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    await connectToPortal(phone, portalResponse);

    await phone.syncNow();

    expect(listTexts(phone.getRecords())).toEqual(["Anna"]);
  });
});

it("does not take a portal's 200 as a deleted account", async ({ stack, account }) => {
  const phone = await startPhone(stack, account);
  await connectToPortal(phone, { status: 200, ...LOGIN_PAGE });

  const deletion = phone.session.getState().deleteAccount();

  await expect(deletion).rejects.toMatchObject({ failure: { kind: "unreachable" } });
});
