import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

/** Calls onShown when the keyboard has opened and the layout above it has its final size. */
export function useKeyboardShown(onShown) {
  const handleShown = useEffectEvent(onShown);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleShown());
    return () => subscription.remove();
  }, []);
}
