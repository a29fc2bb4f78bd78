import { createContext, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useThemedStyles } from "./ThemeContext";

const OverlayContext = createContext(null);

/** Draws overlays above children, and hides children from screen readers while one is open. */
export function OverlayProvider({ children }) {
  const styles = useThemedStyles(createStyles);
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

export function useOverlayRegistration(isVisible) {
  const setOverlayCount = use(OverlayContext);

  useEffect(() => {
    if (!isVisible) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { flex: 1, backgroundColor: colors.background }
  });
