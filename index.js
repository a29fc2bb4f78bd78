import { registerRootComponent } from "expo";

import App from "./App";
import { createDeviceServices } from "./services";
import { getReleaseApiBaseUrl } from "./services/config";

const services = createDeviceServices(getReleaseApiBaseUrl());

registerRootComponent(function Root() {
  return <App services={services} />;
});
