import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";

const BORDER_RATIO = 0.06;

/**
 * A decorative white print with a handwritten caption, rotated by rotation degrees.
 * children fill a picture area of width by height: give them `StyleSheet.absoluteFill`.
 */
export default function PhotoFrame({
  width,
  height = width,
  caption,
  rotation = 0,
  style,
  children
}) {
  const styles = useThemedStyles(createStyles);
  const border = Math.round(width * BORDER_RATIO);
  const shape = {
    padding: border,
    paddingBottom: 0,
    borderRadius: border + 4,
    transform: [{ rotate: `${rotation}deg` }]
  };

  return (
    <View aria-hidden style={[styles.frame, shape, style]}>
      <View style={[styles.picture, { width, height, borderRadius: border }]}>{children}</View>
      <View style={[styles.margin, { minHeight: caption ? 32 : border * 3 }]}>
        {caption && (
          <AppText variant="numeralS" color="onPhotoFrame" allowFontScaling={false}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    frame: { backgroundColor: colors.photoFrame, ...shadows.print },
    picture: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: colors.surfaceMuted
    },
    margin: { alignItems: "center", justifyContent: "center" }
  });
