import NetInfo from "@react-native-community/netinfo";
import { createNativeNetworkMonitor } from "./network-monitor";

it("turns off the reachability requests", () => {
  createNativeNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
