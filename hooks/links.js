import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

/** Returns functions that open a page outside the app and report a failure in a toast. */
export function useLinks() {
  const { config, links } = useServices();
  const { showToast } = useToast();
  const showFailure = () => showToast("ページをひらけませんでした", "error");

  return {
    openLegalPage: ({ path }) => links.openWebPage(config.apiBaseUrl + path).catch(showFailure),
    openSystemSettings: () => links.openSystemSettings().catch(showFailure),
    openSubscriptionManagement: () => links.openSubscriptionManagement().catch(showFailure)
  };
}
