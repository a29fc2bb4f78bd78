import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;

/** Whether a small screen or a large text size leaves a row little room for text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < NARROW_WIDTH;
}
