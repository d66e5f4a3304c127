import { buildContact } from "@dev/builders";
import { createFakeClock } from "@dev/fakes/fake-clock";
import { createFakeKeyValueStorage } from "@dev/fakes/fake-key-value-storage";
import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";
import { createFakeTokenStorage } from "@dev/fakes/fake-token-storage";
import { createMemoryApi } from "@dev/memory-api/memory-api";
import { storeSession } from "@dev/support/seed-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { createAppStores } from "@/stores/app-stores";
import { useAppearance } from "./use-appearance";
import { useApplyEdits, useContact } from "./use-records";
import { StoresContext } from "./use-stores";
import { useSyncStatus } from "./use-sync-status";

const EMAIL = "mara@example.com";
const contact = buildContact();

async function renderSignedInHook(hook) {
  const clock = createFakeClock("2026-04-20T08:00:00Z");
  const server = createMemoryApi({ clock });
  const services = {
    apiUrl: "http://api.test",
    fetch: server.fetch,
    openSocket: server.openSocket,
    clock,
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    device: { getLocale: () => "en", getTimeZone: () => "UTC" },
    crashReporter: { reportError: console.error },
  };
  await storeSession(services, server.seedAccount(EMAIL));
  const stores = createAppStores(services);

  function StoresProvider({ children }) {
    useEffect(() => stores.start(), []);
    return <StoresContext value={stores}>{children}</StoresContext>;
  }
  const { result } = renderHook(hook, { wrapper: StoresProvider });
  await waitFor(() => expect(stores.sync.getState().status).toBe("saved"));
  return { result, server };
}

describe("store hooks", () => {
  it("useContact re-renders when the server announces the contact", async () => {
    const { result, server } = await renderSignedInHook(() => useContact(contact.id));

    server.seedAccount(EMAIL, { contacts: [contact] });

    await waitFor(() => expect(result.current).toEqual(contact));
  });

  it("useApplyEdits uploads its edits", async () => {
    const { result, server } = await renderSignedInHook(useApplyEdits);

    result.current([{ type: "contact", record: contact }]);

    await waitFor(() => expect(server.getAccount(EMAIL).contacts).toHaveLength(1));
  });

  it("useSyncStatus re-renders after a failed attempt", async () => {
    const { result, server } = await renderSignedInHook(useSyncStatus);
    server.failRequests("captive_portal");

    await act(result.current.syncNow);

    expect(result.current.status).toBe("failed");
  });

  it("useAppearance re-renders with the value that was set", async () => {
    const { result } = await renderSignedInHook(useAppearance);
    const [, setAppearance] = result.current;

    act(() => setAppearance("dark"));

    expect(result.current[0]).toBe("dark");
  });
});
