import Coffee from "lucide-react-native/icons/coffee";
import Plus from "lucide-react-native/icons/plus";
import Sun from "lucide-react-native/icons/sun";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/layout";
import { openCompose } from "../../utils/navigation";
import Button from "../common/Button";
import Decoration from "../common/Decoration";
import Icon from "../common/Icon";
import MascotCircle from "../common/MascotCircle";
import MessageText from "../common/MessageText";
import PhotoFrame from "../photo/PhotoFrame";
import PhotoImportButton from "../photoImport/PhotoImportButton";
import SyncRefreshControl from "./SyncRefreshControl";

export default function EmptyTimeline() {
  const isNarrow = useIsNarrow();

  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      <Decoration>
        <Illustration size={isNarrow ? 120 : 232} />
      </Decoration>
      <View style={styles.text}>
        <MessageText role="heading" variant={isNarrow ? "title2" : "title1"} color="textPrimary">
          {"最初のひとこまを\nのこしましょう"}
        </MessageText>
        <MessageText variant={isNarrow ? "caption" : "body"}>
          {"写真1枚でも、ひとことだけでも。\n今日のことが、いつかの宝ものになります。"}
        </MessageText>
      </View>
      <View style={[styles.actions, isNarrow && styles.narrowActions]}>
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
  narrowActions: { paddingHorizontal: spacing.xs },
  leftFrame: { position: "absolute", top: "27%", left: "-18%" },
  rightFrame: { position: "absolute", top: "36%", right: "-18%" }
});
