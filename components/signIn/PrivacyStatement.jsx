import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Decoration from "../common/Decoration";
import IconTile from "../common/IconTile";

const STATEMENTS = [
  { icon: Lock, title: "見られるのは、あなただけ", detail: "公開や共有の機能はありません" },
  { icon: ImageOff, title: "写真はAIに送りません", detail: "AIが読むのは、文字の記録だけです" },
  { icon: ShieldCheck, title: "暗号化して保存します", detail: "通信中も、保存したあとも守ります" }
];

export default function PrivacyStatement() {
  return (
    <Card style={styles.card}>
      {STATEMENTS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.row}>
          <Decoration>
            <IconTile icon={icon} size={44} isRound />
          </Decoration>
          <View style={styles.text}>
            <AppText variant="buttonSmall">{title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 }
});
