import NetInfo from "@react-native-community/netinfo";

export function createNetwork() {
  // The default reachability check sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls listener with the current state and each change. An unknown state counts as connected. */
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false))
  };
}
