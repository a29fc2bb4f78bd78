import { ExpoRoot } from "expo-router";

import { ServicesProvider } from "./contexts/ServicesContext";
import { SessionProvider } from "./contexts/SessionContext";

const routes = require.context("./app");

export default function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <SessionProvider>
        <ExpoRoot context={routes} />
      </SessionProvider>
    </ServicesProvider>
  );
}
