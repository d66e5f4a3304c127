import NetInfo from "@react-native-community/netinfo";
import { createNativeNetworkMonitor } from "./network-monitor";

const API_URL = "https://api.dearday.example";

it("points the reachability check at the API", () => {
  createNativeNetworkMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/health` });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNativeNetworkMonitor(API_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
