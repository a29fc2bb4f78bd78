import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Mascot from "../common/Mascot";
import PhotoFan from "../photo/PhotoFan";

// On a shorter screen the prints would push the privacy statement out of view.
const MIN_HEIGHT_FOR_PRINTS = 760;

const PRINTS = [
  { caption: "8.10", source: require("../../assets/scenes/shaved-ice-by-the-sea.jpg") },
  { caption: "4.2", source: require("../../assets/scenes/cherry-blossoms.jpg") },
  { caption: "11.23", source: require("../../assets/scenes/autumn-leaves-at-temple.jpg") }
].map(({ caption, source }) => ({
  key: caption,
  caption,
  picture: <Image source={source} style={StyleSheet.absoluteFill} />
}));

export default function SignInHeader() {
  const { height } = useWindowDimensions();

  return (
    <View>
      {height >= MIN_HEIGHT_FOR_PRINTS && <PhotoFan prints={PRINTS} />}
      <View style={styles.logo}>
        <Mascot pose="waving" size={88} />
        <AppText variant="display" role="heading" allowFontScaling={false} style={styles.name}>
          ひとこま
        </AppText>
      </View>
      <AppText color="textSecondary" align="center">
        写真とひとことで、今日をのこそう。
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginTop: spacing.md
  },
  name: { letterSpacing: 2 }
});
