import InfinityIcon from "lucide-react-native/icons/infinity";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { durations, sizes, spacing } from "../../constants/theme";
import { useFadeInStyle } from "../../hooks/motion";
import { formatJapaneseDate } from "../../utils/dateFormat";
import { closeScreen } from "../../utils/navigation";
import { getExpiryLabel } from "../account/expiryLabel";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";
import Mascot from "../common/Mascot";
import MessageText from "../common/MessageText";
import Screen from "../common/Screen";
import ScenePrint from "./ScenePrint";

const LEFT_SCENE = require("../../assets/scenes/new-year-shrine-torii.jpg");
const CENTER_SCENE = require("../../assets/scenes/hydrangea-in-rain.jpg");
const RIGHT_SCENE = require("../../assets/scenes/snowy-onsen.jpg");

const PRINT_TO_WINDOW_HEIGHT_RATIO = 0.11;
const MASCOT_TO_WINDOW_HEIGHT_RATIO = 0.25;

export default function PurchaseComplete({ account }) {
  const { height: windowHeight } = useWindowDimensions();
  const fadeInStyle = useFadeInStyle({ duration: durations.cardEnter, distance: spacing.lg });
  const width = windowHeight * PRINT_TO_WINDOW_HEIGHT_RATIO;

  const footer = (
    <View style={styles.footer}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {getExpiryLabel(account)}は {formatJapaneseDate(account.proExpiresAt)} です
      </AppText>
      <Button label="つづける" onPress={closeScreen} />
    </View>
  );

  return (
    <Screen hasGradient isScrollable footer={footer}>
      <Animated.View style={[styles.message, fadeInStyle]}>
        <View style={styles.prints}>
          <ScenePrint source={LEFT_SCENE} caption="1.1" width={width} rotation={-12} />
          <ScenePrint source={CENTER_SCENE} caption="6.14" width={width} style={styles.raised} />
          <ScenePrint source={RIGHT_SCENE} caption="12.22" width={width} rotation={12} />
        </View>
        <Mascot pose="celebrating" size={windowHeight * MASCOT_TO_WINDOW_HEIGHT_RATIO} />
        <AppText role="heading" variant="title1" align="center">
          プラスへようこそ
        </AppText>
        <MessageText>{"ありがとうございます。\n上限を気にせずのこせます。"}</MessageText>
        <ChipGroup isCentered style={styles.chips}>
          <Chip size="large" icon={InfinityIcon} label="AI検索" />
          <Chip size="large" icon={InfinityIcon} label="写真の保存" />
        </ChipGroup>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  prints: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.lg,
    marginBottom: -spacing.md
  },
  raised: { marginBottom: 44 },
  chips: { marginTop: spacing.sm, rowGap: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md }
});
