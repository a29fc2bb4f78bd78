import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

/**
 * Calls scrollToField when the keyboard has opened. Returns the scroll view's onLayout handler,
 * which calls it again: Android reports the keyboard before the scroll view has shrunk.
 */
export function useKeyboardScroll(scrollToField) {
  const handleShown = useEffectEvent(scrollToField);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleShown());
    return () => subscription.remove();
  }, []);

  return () => {
    if (Keyboard.isVisible()) scrollToField();
  };
}
