import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import { useTheme } from "../../contexts/ThemeContext";

const mergeColors = (theme, colors) => ({ ...theme, colors: { ...theme.colors, ...colors } });

/** Applies the app's colors to Paper, the navigators and the status bar. */
export default function LibraryThemeProvider({ children }) {
  const { colors, isDark } = useTheme();
  const paperColors = { ...colors, outlineVariant: colors.border };
  const paperTheme = mergeColors(isDark ? MD3DarkTheme : MD3LightTheme, paperColors);
  const navigationTheme = mergeColors(isDark ? DarkTheme : DefaultTheme, colors);

  return (
    <PaperProvider theme={paperTheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
