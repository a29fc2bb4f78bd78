import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayProvider } from "../../contexts/OverlayContext";
import { ThemeProvider } from "../../contexts/ThemeContext";
import { ToastProvider } from "../../contexts/ToastContext";
import AppLockGate from "../lock/AppLockGate";
import LibraryThemeProvider from "./LibraryThemeProvider";
import ToastHost from "./ToastHost";

/** The UI providers around the navigator. The router's root supplies the safe-area provider. */
export default function AppProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <LibraryThemeProvider>
          <ToastProvider>
            <AppLockGate>
              <ActionSheetProvider>
                <OverlayProvider>{children}</OverlayProvider>
              </ActionSheetProvider>
            </AppLockGate>
            <ToastHost />
          </ToastProvider>
        </LibraryThemeProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
