import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { startLiveUpdates } from "./live-updates";

const ABNORMAL_CLOSE_CODE = 1006;

function startWithFakeSockets() {
  const sockets = [];
  function openSocket(url, listeners) {
    const socket = { url, ...listeners, send: vi.fn(), close: vi.fn() };
    sockets.push(socket);
    return socket;
  }
  const options = {
    getToken: () => "token",
    onRevision: vi.fn(),
    onReconnected: vi.fn(),
    onUnauthorized: vi.fn(),
  };
  const stop = startLiveUpdates({ apiUrl: "https://api.test", openSocket }, options);
  return { sockets, stop, ...options };
}

function measureReconnectDelayMs(socket) {
  const closedAtMs = Date.now();
  socket.onClose(ABNORMAL_CLOSE_CODE);
  vi.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe("startLiveUpdates", () => {
  it("connects to /live with no token in the URL", () => {
    const { sockets } = startWithFakeSockets();

    expect(sockets[0].url).toBe("wss://api.test/live");
  });

  it("authenticates with the first message", () => {
    const { sockets } = startWithFakeSockets();

    sockets[0].onOpen();

    expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token"}');
  });

  it("ignores a message without a revision", () => {
    const { sockets, onRevision } = startWithFakeSockets();

    sockets[0].onMessage("<html>");

    expect(onRevision).not.toHaveBeenCalled();
  });

  it("doubles the reconnect delay up to 30 seconds", () => {
    const { sockets } = startWithFakeSockets();

    const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(sockets.at(-1)));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it("resets the reconnect delay after a message", () => {
    const { sockets } = startWithFakeSockets();
    measureReconnectDelayMs(sockets[0]);

    sockets[1].onMessage('{"revision":1}');

    expect(measureReconnectDelayMs(sockets[1])).toBe(1000);
  });

  it("reports a reconnection once, and not the first connection", () => {
    const { sockets, onReconnected } = startWithFakeSockets();
    sockets[0].onMessage('{"revision":1}');
    measureReconnectDelayMs(sockets[0]);

    sockets[1].onMessage('{"revision":1}');
    sockets[1].onMessage('{"revision":2}');

    expect(onReconnected).toHaveBeenCalledOnce();
  });

  it("does not reconnect after it is stopped", () => {
    const { sockets, stop } = startWithFakeSockets();

    stop();
    sockets[0].onClose(ABNORMAL_CLOSE_CODE);
    vi.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
