import X from "lucide-react-native/icons/x";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../constants/theme";
import { closeScreen } from "../../utils/navigation";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";
import RoundButton from "../common/RoundButton";
import Screen from "../common/Screen";
import BenefitList from "./BenefitList";
import PurchasePanel from "./PurchasePanel";
import ScenePrint from "./ScenePrint";
import UsageCard from "./UsageCard";

const LEFT_SCENE = require("../../assets/scenes/mount-fuji-at-dawn.jpg");
const RIGHT_SCENE = require("../../assets/scenes/cherry-blossoms.jpg");
// In a shorter window, the illustration and the usage would push the purchase button off screen.
const MIN_FULL_LAYOUT_HEIGHT = 720;

/** See openPaywall for reason and draftPhotoCount. */
export default function SubscriptionOffer({ reason, draftPhotoCount }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const top = useSafeAreaInsets().top + spacing.xs;
  const closeButton = (
    <RoundButton
      icon={X}
      label="とじる"
      style={[styles.closeButton, { top }]}
      onPress={closeScreen}
    />
  );

  return (
    <Screen hasGradient isScrollable header={closeButton} contentStyle={styles.content}>
      <View style={isCompact && styles.belowCloseButton}>
        {!isCompact && (
          <View style={styles.illustration}>
            <ScenePrint source={LEFT_SCENE} caption="9.23" width={66} rotation={-12} />
            <Mascot pose="default" size={128} />
            <ScenePrint source={RIGHT_SCENE} caption="4.2" width={66} rotation={12} />
          </View>
        )}
        <AppText role="heading" variant="title1" align="center">
          ひとこま プラス
        </AppText>
        <AppText color="textSecondary" align="center">
          思い出を、数えずにのこそう。
        </AppText>
      </View>
      {!isCompact && <UsageCard draftPhotoCount={draftPhotoCount} />}
      <BenefitList firstBenefit={reason} />
      <Divider bold />
      <PurchasePanel />
      {isCompact && <UsageCard draftPhotoCount={draftPhotoCount} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", left: sizes.screenMargin, zIndex: 1 },
  content: { paddingTop: 28 },
  belowCloseButton: { marginTop: spacing.xl },
  illustration: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    marginBottom: spacing.sm
  }
});
