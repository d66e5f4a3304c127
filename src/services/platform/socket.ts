export interface SocketListeners {
  onOpen(): void;
  onMessage(message: string): void;
  onClose(closeCode: number): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;

export function openNativeSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
}
