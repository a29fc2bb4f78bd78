import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { darkTheme, lightTheme } from "../constants/theme";

const ThemeContext = createContext(null);
const styleSheetsByTheme = new WeakMap();

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/** Follows the system's color scheme and Reduce Motion setting. */
export function ThemeProvider({ children }) {
  const baseTheme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const isMotionReduced = useIsMotionReduced();
  const theme = { ...baseTheme, isMotionReduced };

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ colors, shadows, isDark, isMotionReduced }`. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme. Define createStyles at module level. */
export function useThemedStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}

function getStyleSheet(theme, createStyles) {
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new WeakMap());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, createStyles(theme));
  return styleSheets.get(createStyles);
}
