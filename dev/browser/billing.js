import { STORE_DIALOG, createFakeBilling } from "../fakeBilling";
import { showSystemDialog } from "./systemUi";

/** The fake store with a DOM dialog, because Alert.alert does nothing in a browser. */
export function createBrowserBilling() {
  return createFakeBilling(() => showSystemDialog(STORE_DIALOG));
}
