import { StyleSheet, View } from "react-native";
import { iconSizes, radii, sizes, spacing, tones } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/announcement";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "./AppText";
import Decoration from "./Decoration";
import Icon from "./Icon";
import Mascot from "./Mascot";
import PressableScale from "./PressableScale";

/**
 * An inline notice that starts with an icon or, in a larger form, with the mascot in pose.
 * tone is a key of `tones`. With onPress the whole banner is a button.
 * isAnnounced has screen readers speak it when it appears.
 */
export default function Banner({
  title,
  message,
  tone = "warning",
  icon,
  pose,
  trailingIcon,
  isAnnounced = tone !== "neutral",
  style,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { fill, content } = tones[tone];
  const Container = containerProps.onPress ? PressableScale : View;
  useAnnouncement(isAnnounced && (title ?? message));

  return (
    <Container
      accessible
      style={[styles.banner, pose && styles.large, { backgroundColor: colors[fill] }, style]}
      {...containerProps}
    >
      {icon && (
        <Decoration>
          <Icon icon={icon} size={iconSizes.bar} color={content} />
        </Decoration>
      )}
      {pose && (
        <Decoration>
          <Mascot pose={pose} size={72} />
        </Decoration>
      )}
      <View style={styles.text}>
        {title && (
          <AppText variant={pose ? "buttonSmall" : "label"} color={content}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant={pose ? "footnote" : "caption"} color={content}>
            {isNarrow ? message.replaceAll("\n", "") : message}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color={content} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.medium
  },
  large: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.large
  },
  text: { flex: 1 }
});
