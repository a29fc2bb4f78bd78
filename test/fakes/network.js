export function createFakeNetwork(isInitiallyConnected = true) {
  const listeners = new Set();
  const network = {
    isConnected: isInitiallyConnected,

    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(network.isConnected);
      return () => listeners.delete(listener);
    },

    setConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    }
  };
  return network;
}
