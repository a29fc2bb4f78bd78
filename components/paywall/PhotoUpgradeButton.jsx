import { openPaywall } from "../../utils/navigation";
import Button from "../common/Button";

/** Opens the paywall for the photo limit. onBeforeOpen closes a sheet that would cover it. */
export default function PhotoUpgradeButton({ draftPhotoCount, onBeforeOpen }) {
  function offerPaidPlan() {
    onBeforeOpen?.();
    openPaywall("photos", draftPhotoCount);
  }

  return <Button label="ひとこま プラスを見る" onPress={offerPaidPlan} />;
}
