import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useAccountQuery } from "../../hooks/account";
import { useEntries } from "../../hooks/entries";
import { usePhotoQuota } from "../../hooks/photoQuota";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import MessageText from "../common/MessageText";
import StatRow from "../common/StatRow";
import ManageSubscriptionButton from "./ManageSubscriptionButton";

const UNKNOWN_COUNT = "-";

export default function DeletionWarning() {
  const styles = useThemedStyles(createStyles);
  const { data: account } = useAccountQuery();
  const { entries } = useEntries();
  const photoQuota = usePhotoQuota();

  return (
    <View style={styles.warning}>
      <View style={styles.heading}>
        <Icon icon={TriangleAlert} size={20} color="danger" />
        <AppText role="heading" variant="headline" color="danger" style={styles.title}>
          この操作は取り消せません
        </AppText>
      </View>
      <AppText variant="footnote">サインアウトし、30日以内にすべて削除します。</AppText>
      <StatRow
        isCompact
        style={styles.counts}
        stats={[
          { label: "ひとこま", value: entries.length },
          { label: "写真", value: photoQuota.usedCount },
          { label: "質問の履歴", value: account?.searchQueryCount ?? UNKNOWN_COUNT }
        ]}
      />
      <MessageText variant="footnote" color="textPrimary" align="left">
        {"サブスクリプションは自動では解約されません。\nストアの設定から解約してください。"}
      </MessageText>
      {account?.plan === "pro" && <ManageSubscriptionButton variant="surface" />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    warning: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.large,
      backgroundColor: colors.dangerContainer
    },
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    title: { flex: 1 },
    counts: { padding: spacing.sm, borderRadius: radii.medium, backgroundColor: colors.surface }
  });
