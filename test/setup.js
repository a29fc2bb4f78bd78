import { Headers, Request, Response } from "whatwg-fetch";

// Without this, the router's testing library mocks Reanimated as an empty object.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The classes that React Native installs. Node's own read their bodies on timers that tests fake.
Object.assign(globalThis, { Headers, Request, Response });

// react-native-modal calls this deprecated API whenever an overlay opens. Other warnings are printed.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (String(message).startsWith("InteractionManager has been deprecated")) return;
  printWarning(message, ...values);
};
