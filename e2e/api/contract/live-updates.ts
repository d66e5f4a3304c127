import { buildContact } from "@dev/builders";
import { expect, it, onTestFinished, vi } from "vitest";
import type { ContractClient } from "./contract-client";

const WAIT_OPTIONS = { timeout: 15_000 };

interface LiveEvents {
  revisions: number[];
  closeCode?: number;
}

export function defineLiveUpdateTests({ openLiveSocket, signIn }: ContractClient): void {
  /** Resolves after the server's first answer. The result keeps recording later events. */
  async function recordLiveEvents(token: string): Promise<LiveEvents> {
    const events: LiveEvents = { revisions: [] };
    const socket = openLiveSocket({
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (message) => events.revisions.push(JSON.parse(message).revision),
      onClose: (closeCode) => {
        events.closeCode = closeCode;
      },
    });
    onTestFinished(() => socket.close());
    await vi.waitUntil(() => events.revisions.length > 0 || events.closeCode, WAIT_OPTIONS);
    return events;
  }

  it("announces the current revision after authentication", async () => {
    const session = await signIn();
    const { revision } = await session.pullChanges();

    const events = await recordLiveEvents(session.token);

    expect(events.revisions).toEqual([revision]);
  });

  it("announces the revision of another session's change", async () => {
    const firstSession = await signIn();
    const secondSession = await signIn(firstSession.email);
    const events = await recordLiveEvents(firstSession.token);

    const { revision } = await secondSession.pushChanges({
      type: "contact",
      record: buildContact(),
    });

    await expect.poll(() => events.revisions.at(-1), WAIT_OPTIONS).toBe(revision);
  });

  it("closes with 4401 for an unknown token", async () => {
    expect(await recordLiveEvents("unknown-token")).toEqual({ revisions: [], closeCode: 4401 });
  });

  it.each(["/auth/session", "/account"] as const)(
    "closes with 4401 after DELETE %s",
    async (path) => {
      const session = await signIn();
      const events = await recordLiveEvents(session.token);

      await session.api.DELETE(path);

      await expect.poll(() => events.closeCode, WAIT_OPTIONS).toBe(4401);
    },
  );
}
