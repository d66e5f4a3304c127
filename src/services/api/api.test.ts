import { afterEach, describe, expect, it, vi } from "vitest";
import { createApi } from "./api";

const unauthorizedBody = { code: "unauthorized", message: "session is revoked" };

function createTestApi(respond, contextOverrides = {}) {
  const fetch = vi.fn(async (request) => respond(request));
  const onUnauthorized = vi.fn();
  const context = { isOnline: () => true, getToken: () => "token", onUnauthorized };
  const api = createApi({ apiUrl: "http://api.test", fetch }, { ...context, ...contextOverrides });
  return { api, fetch, onUnauthorized };
}

afterEach(() => {
  vi.useRealTimers();
});

describe("createApi", () => {
  it("sends the session token as a bearer token", async () => {
    const { api, fetch } = createTestApi(() => new Response(null, { status: 204 }));

    await api.sendFeedback({ body: "Hello" });

    expect(fetch.mock.calls[0][0].headers.get("Authorization")).toBe("Bearer token");
  });

  it("rejects with the server's error body", async () => {
    const body = { code: "rate_limited", message: "too many codes", retry_after_seconds: 42 };
    const { api } = createTestApi(() => Response.json(body, { status: 429 }));

    const request = api.requestCode({ email: "mara@example.com" });

    await expect(request).rejects.toMatchObject({ failure: { kind: "server", status: 429, body } });
  });

  it("rejects as offline without a connection", async () => {
    const { api } = createTestApi(() => Response.json({}), { isOnline: () => false });

    await expect(api.exportAccount()).rejects.toMatchObject({ failure: { kind: "offline" } });
  });

  describe.each(["exportAccount", "deleteAccount"])("%s", (operation) => {
    it.each([
      ["a network error", () => Promise.reject(new TypeError("Network request failed"))],
      ["status 200 with HTML", () => new Response("<html></html>")],
      ["status 200 without a body", () => new Response("")],
      ["a proxy's status 502", () => new Response("Bad Gateway", { status: 502 })],
    ])("rejects as unreachable after %s", async (_, respond) => {
      const { api } = createTestApi(respond);

      await expect(api[operation]()).rejects.toMatchObject({ failure: { kind: "unreachable" } });
    });
  });

  it.each([
    ["suggestProducts", 8000],
    ["getProduct", 8000],
    ["deleteAccount", 15_000],
  ])("rejects %s as a timeout after %i ms", async (operation, timeoutMs) => {
    vi.useFakeTimers();
    const { api } = createTestApi(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    );

    const request = api[operation]();
    vi.advanceTimersByTime(timeoutMs);

    await expect(request).rejects.toMatchObject({ failure: { kind: "timeout" } });
  });
});

describe("status 401", () => {
  const respondUnauthorized = () => Response.json(unauthorizedBody, { status: 401 });

  it("ends the session on an authenticated route", async () => {
    const { api, onUnauthorized } = createTestApi(respondUnauthorized);

    await api.suggestProducts({}).catch(() => {});

    expect(onUnauthorized).toHaveBeenCalledWith("unauthorized");
  });

  it("does not end the session when it answers a sign-in code", async () => {
    const { api, onUnauthorized } = createTestApi(respondUnauthorized);

    await api.verifyCode({ email: "mara@example.com", code: "000000" }).catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it("does not end the session when it comes from a proxy", async () => {
    const { api, onUnauthorized } = createTestApi(() => new Response("Log in", { status: 401 }));

    await api.suggestProducts({}).catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it("does not end a session that started after the request", async () => {
    const getToken = vi.fn(() => "current").mockReturnValueOnce("previous");
    const { api, onUnauthorized } = createTestApi(respondUnauthorized, { getToken });

    await api.suggestProducts({}).catch(() => {});

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
