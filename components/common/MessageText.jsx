import { useWindowDimensions } from "react-native";
import { sizes, typography } from "../../constants/theme";
import { useMaxFontScale } from "../../contexts/FontScaleContext";
import { useIsNarrow } from "../../hooks/layout";
import AppText from "./AppText";

// The screen margin and a card's padding, on both sides.
const HORIZONTAL_INSET = 4 * sizes.screenMargin;

/**
 * Centered copy with line breaks at phrase boundaries. The breaks are dropped where a phrase does
 * not fit on one line, since each would then leave a line of a few characters.
 */
export default function MessageText({ variant = "body", children, ...textProps }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const maxFontScale = useMaxFontScale(variant);
  const characterWidth = typography[variant].fontSize * Math.min(fontScale, maxFontScale);
  const maxLineLength = (width - HORIZONTAL_INSET) / characterWidth;
  const lines = children.split("\n");
  const shouldJoinLines = isNarrow && lines.some((line) => line.length > maxLineLength);

  return (
    <AppText variant={variant} color="textSecondary" align="center" {...textProps}>
      {shouldJoinLines ? lines.join("") : children}
    </AppText>
  );
}
