import { createContext, use } from "react";
import { fontFamilies, maxFontScales, typography } from "../constants/theme";

const IsCompactContext = createContext(false);

/** Limits the text size in an area that does not scroll, which large text would otherwise fill. */
export function CompactTextProvider({ children }) {
  return <IsCompactContext value>{children}</IsCompactContext>;
}

/** Returns the maxFontSizeMultiplier for text in a `typography` variant. */
export function useMaxFontScale(variant) {
  const { fontFamily, fontSize } = typography[variant];
  if (use(IsCompactContext) || fontFamily === fontFamilies.numeral) return maxFontScales.compact;
  return fontSize >= typography.title2.fontSize ? maxFontScales.title : maxFontScales.text;
}
