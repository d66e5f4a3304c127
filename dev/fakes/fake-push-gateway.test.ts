import { expect, it, vi } from "vitest";
import { buildPlannedNotification } from "../builders";
import { createFakePushGateway } from "./fake-push-gateway";

const earlier = buildPlannedNotification({ id: "earlier", dueAt: 1000 });
const later = buildPlannedNotification({ id: "later", dueAt: 2000 });

it("keeps only the earliest requests beyond its capacity", async () => {
  const gateway = createFakePushGateway({ capacity: 1 });
  await gateway.schedule(later);
  await gateway.schedule(earlier);
  expect(gateway.getPending()).toEqual([earlier]);
});

it("delivers each due request once", async () => {
  const gateway = createFakePushGateway();
  await gateway.schedule(earlier);
  await gateway.schedule(later);
  gateway.deliverDue(1000);
  gateway.deliverDue(1500);
  expect(gateway.getDelivered()).toEqual([earlier]);
});

it("delivers nothing without permission", async () => {
  const gateway = createFakePushGateway({ permission: "denied" });
  await gateway.schedule(earlier);
  expect(gateway.deliverDue(1000)).toEqual([]);
});

it("reports a cold-start response to the first subscription only", () => {
  const gateway = createFakePushGateway();
  const listener = vi.fn();
  gateway.emitResponse(earlier, "called_today");
  gateway.subscribeToResponses(listener);
  gateway.subscribeToResponses(listener);
  expect(listener).toHaveBeenCalledOnce();
});
