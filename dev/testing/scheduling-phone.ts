import { onTestFinished } from "vitest";
import { createScheduler, type Scheduler } from "@/stores/reminders/reminder-scheduler";
import { createFakePushGateway, type FakePushGateway } from "../fakes/fake-push-gateway";
import { waitForState } from "../support/wait-for-state";
import type { TestPhone } from "./test-phone";

export interface SchedulingPhone extends TestPhone {
  gateway: FakePushGateway;
  scheduler: Scheduler;
  /** Runs the requested scheduling at once, and resolves when the server has confirmed its result. */
  waitForReport(): Promise<void>;
  stopScheduler(): void;
}

/** Runs the real scheduler on `phone` until the test finishes. */
export function startScheduler(
  phone: TestPhone,
  gateway: FakePushGateway = createFakePushGateway(),
): SchedulingPhone {
  const scheduler = createScheduler(phone, { ...phone.services, pushGateway: gateway });
  const stopScheduler = scheduler.start();
  onTestFinished(stopScheduler);
  return {
    ...phone,
    gateway,
    scheduler,
    stopScheduler,
    async waitForReport() {
      await scheduler.flushRuns();
      await waitForState(scheduler.store, ({ status }) => status === "reported");
    },
  };
}
