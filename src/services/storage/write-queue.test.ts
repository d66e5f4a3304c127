import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createWriteQueue } from "./write-queue";

const createWrite = () => vi.fn().mockResolvedValue(undefined);
const createFailingWrite = () => vi.fn().mockRejectedValue(new Error("disk is full"));

function startQueue() {
  const queue = createWriteQueue({ onBlocked() {}, onRecovered() {} });
  return { queue, stopRetrying: queue.startRetrying() };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe("createWriteQueue", () => {
  it("holds back the writes behind a failed one", async () => {
    const { queue } = startQueue();
    const laterWrite = createWrite();

    queue.enqueue(createFailingWrite());
    queue.enqueue(laterWrite);
    await queue.flush();

    expect(laterWrite).not.toHaveBeenCalled();
  });

  it("continues after a retry has succeeded", async () => {
    const { queue } = startQueue();
    const laterWrite = createWrite();
    queue.enqueue(createWrite().mockRejectedValueOnce(new Error("disk is full")));
    queue.enqueue(laterWrite);

    await vi.advanceTimersByTimeAsync(1000);

    expect(laterWrite).toHaveBeenCalledOnce();
  });

  it("runs new writes after the blocked ones are dropped", async () => {
    const { queue } = startQueue();
    const laterWrite = createWrite();
    queue.enqueue(createFailingWrite());
    await queue.flush();

    queue.dropBlockedWrites();
    queue.enqueue(laterWrite);
    await queue.flush();

    expect(laterWrite).toHaveBeenCalledOnce();
  });

  it("leaves no timer after retrying is stopped", async () => {
    const { queue, stopRetrying } = startQueue();
    queue.enqueue(createFailingWrite());
    await queue.flush();

    stopRetrying();

    expect(vi.getTimerCount()).toBe(0);
  });
});
