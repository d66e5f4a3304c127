import type { Socket, SocketListeners } from "@/services/platform/socket";
import { UNAUTHORIZED_CLOSE_CODE } from "@/services/sync/live-updates";
import { isAccountDeleted, type MemoryState } from "./memory-state";

/** Implements `GET /live`. Events arrive asynchronously, as on a real socket. */
export function openLiveSocket(state: MemoryState, listeners: SocketListeners): Socket {
  let token = "";
  let announcedRevision: number | null = null;

  function announceChange(): void {
    const session = state.sessions.get(token);
    if (!session || isAccountDeleted(state, session.account)) {
      state.changeListeners.delete(announceChange);
      emitEvent(() => listeners.onClose(UNAUTHORIZED_CLOSE_CODE));
      return;
    }
    const { revision } = session.account;
    if (revision === announcedRevision) return;
    announcedRevision = revision;
    emitEvent(() => listeners.onMessage(JSON.stringify({ revision })));
  }

  emitEvent(listeners.onOpen);
  return {
    send(message) {
      token = JSON.parse(message).token;
      state.changeListeners.add(announceChange);
      announceChange();
    },
    close() {
      state.changeListeners.delete(announceChange);
    },
  };
}

function emitEvent(listener: () => void): void {
  // Unlike queueMicrotask, a promise is not replaced by Jest's fake timers.
  void Promise.resolve().then(listener);
}
