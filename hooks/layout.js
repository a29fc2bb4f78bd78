import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 260;

/** The width of a window that holds as many characters per line at the default text size. */
function useEffectiveWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

/** Whether a small screen or a large text size leaves a row little room for text. */
export function useIsNarrow() {
  return useEffectiveWidth() < NARROW_WIDTH;
}

/** Whether the text size is so large that text needs the whole width of a row. */
export function useHasLargeText() {
  return useEffectiveWidth() < LARGE_TEXT_WIDTH;
}
