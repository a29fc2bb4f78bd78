import Bell from "lucide-react-native/icons/bell";
import { StyleSheet, View } from "react-native";
import { PERMISSION_DENIED_MESSAGE, SCHEDULING_FAILED_MESSAGE } from "../../constants/reminder";
import { spacing } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useReminder } from "../../hooks/reminder";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Decoration from "../common/Decoration";
import IconTile from "../common/IconTile";

export default function ReminderOfferCard({ onDismiss }) {
  const { showToast } = useToast();
  const { time, enableReminder } = useReminder();

  async function acceptOffer() {
    try {
      if (await enableReminder()) showToast(`毎日${time}にお知らせします`, "success");
      else showToast(PERMISSION_DENIED_MESSAGE);
      onDismiss();
    } catch {
      showToast(SCHEDULING_FAILED_MESSAGE, "error");
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Decoration>
          <IconTile icon={Bell} size={44} isRound />
        </Decoration>
        <View style={styles.text}>
          <AppText role="heading" variant="buttonSmall">
            毎日、お知らせしますか？
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {time}に、通知がとどきます。
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="text" label="今はしない" onPress={onDismiss} />
        <Button
          variant="tonal"
          size="small"
          label="受けとる"
          style={styles.accept}
          onPress={acceptOffer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", justifyContent: "center" },
  accept: { flexGrow: 1 }
});
