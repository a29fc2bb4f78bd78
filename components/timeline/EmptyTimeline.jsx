import Coffee from "lucide-react-native/icons/coffee";
import Plus from "lucide-react-native/icons/plus";
import Sun from "lucide-react-native/icons/sun";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { openCompose } from "../../utils/navigation";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Icon from "../common/Icon";
import MascotCircle from "../common/MascotCircle";
import PhotoFrame from "../common/PhotoFrame";
import PhotoImportButton from "./PhotoImportButton";
import SyncRefreshControl from "./SyncRefreshControl";

export default function EmptyTimeline() {
  const isNarrow = useIsNarrow();

  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      <Illustration size={isNarrow ? 120 : 232} />
      <View style={styles.text}>
        <AppText role="heading" variant="title1" align="center">
          {"最初のひとこまを\nのこしましょう"}
        </AppText>
        <AppText variant={isNarrow ? "footnote" : "body"} color="textSecondary" align="center">
          {"写真1枚でも、ひとことだけでも。\n今日のことが、いつかの宝ものになります。"}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button label="ひとこまをのこす" icon={Plus} onPress={() => openCompose()} />
        <PhotoImportButton />
      </View>
    </ScrollView>
  );
}

function Illustration({ size }) {
  const frameSize = { width: size * 0.39, height: size * 0.4 };

  return (
    <MascotCircle pose="waving" size={size}>
      <PhotoFrame {...frameSize} rotation={-13} style={styles.leftFrame}>
        <Icon icon={Coffee} size={size / 8} color="accent" />
      </PhotoFrame>
      <PhotoFrame {...frameSize} rotation={12} style={styles.rightFrame}>
        <Icon icon={Sun} size={size / 8} color="accent" />
      </PhotoFrame>
    </MascotCircle>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xxl, padding: spacing.lg },
  narrowContent: { gap: spacing.md },
  text: { gap: spacing.sm },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  leftFrame: { position: "absolute", top: "27%", left: "-18%" },
  rightFrame: { position: "absolute", top: "36%", right: "-18%" }
});
