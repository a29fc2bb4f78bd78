import { io } from "socket.io-client";

const REFUSED_RECONNECT_DELAY_MS = 15_000;

export function createLiveUpdates(apiBaseUrl) {
  return {
    /** Listens for the account's change events and returns the function that disconnects. */
    openConnection(token, { onEntriesChanged, onAccountChanged }) {
      const socket = io(apiBaseUrl, { transports: ["websocket"], auth: { token }, forceNew: true });
      let reconnectTimer;

      // Socket.IO reconnects by itself unless the server refused or closed the connection.
      function reconnectIfRefused() {
        if (socket.active) return;
        // The cause can be a revoked session, which the account request reports as a 401.
        onAccountChanged();
        reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
      }

      socket.on("entries_changed", () => onEntriesChanged());
      socket.on("account_changed", () => onAccountChanged());
      // Events sent while the socket was disconnected are not delivered later.
      socket.on("connect", () => {
        onEntriesChanged();
        onAccountChanged();
      });
      socket.on("connect_error", reconnectIfRefused);
      socket.on("disconnect", reconnectIfRefused);

      return () => {
        clearTimeout(reconnectTimer);
        socket.off();
        socket.disconnect();
      };
    }
  };
}
