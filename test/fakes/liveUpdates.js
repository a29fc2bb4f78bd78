export function createFakeLiveUpdates() {
  const connections = new Set();
  return {
    connections,
    openConnection(token, listeners) {
      connections.add(listeners);
      return () => connections.delete(listeners);
    },
    emitEntriesChanged: () => connections.forEach((listeners) => listeners.onEntriesChanged()),
    emitAccountChanged: () => connections.forEach((listeners) => listeners.onAccountChanged())
  };
}
