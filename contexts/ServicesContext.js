import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect } from "react";
import { AppState } from "react-native";

const ServicesContext = createContext(null);

/** Provides the device adapters that the entry point hands in. */
export function ServicesProvider({ services, children }) {
  const { network, queryClient } = services;

  useEffect(
    () => network.subscribeToConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [network]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState !== "background")
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return use(ServicesContext);
}
