import { beforeAll, describe } from "vitest";
import { defineAccountTests } from "./contract/account";
import { defineAuthTests } from "./contract/auth";
import { createContractClient } from "./contract/contract-client";
import { defineDeletionTests } from "./contract/deletions";
import { defineLiveUpdateTests } from "./contract/live-updates";
import { defineProductTests } from "./contract/products";
import { defineRejectionTests } from "./contract/rejections";
import { defineReminderTests } from "./contract/reminders";
import { defineSyncTests } from "./contract/sync";
import { startMemoryTarget, startServerTarget, type Target } from "./contract/targets";

describe.each([
  { name: "in-memory API", startTarget: startMemoryTarget },
  { name: "Go server", startTarget: startServerTarget },
])("$name", ({ startTarget }) => {
  let target: Target;
  beforeAll(async () => {
    target = await startTarget();
    return target.stop;
  });

  const client = createContractClient(() => target);
  describe("sign-in", () => defineAuthTests(client));
  describe("sync", () => defineSyncTests(client));
  describe("deletions", () => defineDeletionTests(client));
  describe("rejected changes", () => defineRejectionTests(client));
  describe("live updates", () => defineLiveUpdateTests(client));
  describe("reminders", () => defineReminderTests(client));
  describe("products", () => defineProductTests(client));
  describe("account", () => defineAccountTests(client));
});
