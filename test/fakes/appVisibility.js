export function createFakeAppVisibility() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setSnapshotBlocked: jest.fn(async () => {}),

    emitVisibility: (visibility) => listeners.forEach((listener) => listener(visibility))
  };
}
