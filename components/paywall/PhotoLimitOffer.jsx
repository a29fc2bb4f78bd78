import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { usePaywallOffer } from "../../hooks/sync";
import { openPaywall } from "../../utils/navigation";

/** Opens the paywall once after the photo limit blocks an upload, when no other screen is on top. */
export default function PhotoLimitOffer() {
  const { shouldOfferPaywall, dismissPaywallOffer } = usePaywallOffer();

  useFocusEffect(
    useCallback(() => {
      if (!shouldOfferPaywall) return;
      dismissPaywallOffer();
      openPaywall("photos");
    }, [shouldOfferPaywall, dismissPaywallOffer])
  );

  return null;
}
