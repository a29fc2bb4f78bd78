import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";
import Decoration from "./Decoration";
import Icon from "./Icon";
import IconTile from "./IconTile";
import PressableScale from "./PressableScale";

/**
 * A row of a ListSection. value is text at the end of the row and trailing is any element there.
 * With onPress the row is a button and, unless hasChevron is false, ends in a chevron.
 */
export default function ListRow({
  icon,
  label,
  description,
  value,
  trailing,
  isDestructive = false,
  hasChevron = true,
  style,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? PressableScale : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && (
        <Decoration>
          <IconTile icon={icon} tone={isDestructive ? "danger" : "tonal"} />
        </Decoration>
      )}
      <View style={styles.labels}>
        <AppText color={isDestructive ? "danger" : "textPrimary"}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isPressable && hasChevron && <Icon icon={ChevronRight} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  value: { maxWidth: "50%" }
});
