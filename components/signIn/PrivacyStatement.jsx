import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import Card from "../common/Card";
import FeatureRow from "../common/FeatureRow";

const STATEMENTS = [
  { icon: Lock, title: "見られるのは、あなただけ", detail: "公開や共有の機能はありません" },
  { icon: ImageOff, title: "写真はAIに送りません", detail: "AIが読むのは、文字の記録だけです" },
  { icon: ShieldCheck, title: "暗号化して保存します", detail: "通信中も、保存したあとも守ります" }
];

export default function PrivacyStatement() {
  return (
    <Card style={styles.card}>
      {STATEMENTS.map((statement) => (
        <FeatureRow key={statement.title} {...statement} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl }
});
