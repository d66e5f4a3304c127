import { DeviceEventEmitter, NativeModules } from "react-native";
import ReactNativeWebSocket from "react-native/Libraries/WebSocket/WebSocket";
import { openNativeSocket } from "./socket";

const { WebSocketModule } = NativeModules;

function openSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = openNativeSocket("wss://api.dearday.example/events", listeners);
  const id = WebSocketModule.connect.mock.lastCall.at(-1);
  DeviceEventEmitter.emit("websocketOpen", { id });
  return { socket, id, listeners };
}

beforeAll(() => {
  globalThis.WebSocket = ReactNativeWebSocket;
});

it("reports an opened connection", () => {
  expect(openSocket().listeners.onOpen).toHaveBeenCalled();
});

it("sends text to the native module", () => {
  const { socket, id } = openSocket();

  socket.send("token-1");

  expect(WebSocketModule.send).toHaveBeenCalledWith("token-1", id);
});

it("reports received text", () => {
  const { id, listeners } = openSocket();

  DeviceEventEmitter.emit("websocketMessage", { id, type: "text", data: '{"revision":4}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"revision":4}');
});

it("reports the server's close code", () => {
  const { id, listeners } = openSocket();

  DeviceEventEmitter.emit("websocketClosed", { id, code: 4401, reason: "" });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it("reports a failed connection as an abnormal closure", () => {
  const { id, listeners } = openSocket();

  DeviceEventEmitter.emit("websocketFailed", { id, message: "Connection reset" });

  expect(listeners.onClose).toHaveBeenCalledWith(1006);
});
