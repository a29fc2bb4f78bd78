import { createLinks } from "../../services/links";
import { showSystemDialog } from "./systemUi";

function showDestination(title) {
  return showSystemDialog({
    title,
    message: "端末では、この画面がひらきます。",
    choices: [{ outcome: "closed", label: "とじる" }]
  });
}

export function createBrowserLinks() {
  return {
    ...createLinks(),
    openSystemSettings: () => showDestination("端末の設定"),
    openSubscriptionManagement: () => showDestination("ストアのサブスクリプション")
  };
}
