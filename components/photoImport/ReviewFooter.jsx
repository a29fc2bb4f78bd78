import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/announcement";
import { countIncludedPhotos, getIncludedDays } from "../../utils/photoImport";
import AppText from "../common/AppText";
import Button from "../common/Button";
import PhotoUpgradeButton from "../paywall/PhotoUpgradeButton";

function describeLimit(photoCount, { photoLimit, remainingCount }) {
  return remainingCount > 0
    ? `無料プランの写真は${photoLimit}枚までです。あと${photoCount - remainingCount}枚へらしてください。`
    : `写真が、無料プランの上限（${photoLimit}枚）になっています。`;
}

function describeSelection(photoCount, undatedCount, { photoLimit, usedCount }) {
  const usage = photoLimit === null ? "" : `（保存後 ${usedCount + photoCount}/${photoLimit}枚）`;
  const omission = undatedCount > 0 ? `\n日付のわからない${undatedCount}枚は、ふくまれません` : "";
  return `写真${photoCount}枚を追加します${usage}${omission}`;
}

export default function ReviewFooter({ draft, quota, onSave }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dayCount = getIncludedDays(draft).length;
  const photoCount = countIncludedPhotos(draft);
  const isOverLimit = Math.max(photoCount, 1) > quota.remainingCount;
  useAnnouncement(isOverLimit && describeLimit(photoCount, quota));

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {(isOverLimit || dayCount > 0) && (
        <AppText variant="caption" color={isOverLimit ? "danger" : "textSecondary"} align="center">
          {isOverLimit
            ? describeLimit(photoCount, quota)
            : describeSelection(photoCount, draft.undatedPhotos.length, quota)}
        </AppText>
      )}
      {isOverLimit ? (
        <PhotoUpgradeButton draftPhotoCount={photoCount} />
      ) : (
        <Button
          label={dayCount > 0 ? `${dayCount}日分をのこす` : "のこす日をえらんでください"}
          disabled={dayCount === 0}
          onPress={onSave}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingTop: 10,
      paddingHorizontal: sizes.screenMargin,
      borderTopLeftRadius: radii.large,
      borderTopRightRadius: radii.large,
      backgroundColor: colors.surface,
      boxShadow: `0px -1px 0px ${colors.border}`
    }
  });
