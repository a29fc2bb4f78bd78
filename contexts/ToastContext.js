import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { durations } from "../constants/theme";

const ToastActionsContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hasFloatingButton, setHasFloatingButton] = useState(false);
  const actions = {
    setHasFloatingButton,
    showToast: (message, kind = "info") =>
      setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, kind }))
  };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), durations.toastVisible);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={{ toast, hasFloatingButton }}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/**
 * Returns `{ showToast(message, kind) }`, where kind is "info" (default), "success" or "error".
 * A new toast replaces the current one, and screen readers announce it.
 */
export function useToast() {
  return use(ToastActionsContext);
}

/** Keeps the toast on Timeline clear of the calling floating button while that is mounted. */
export function useFloatingButtonRegistration() {
  const { setHasFloatingButton } = use(ToastActionsContext);

  useEffect(() => {
    setHasFloatingButton(true);
    return () => setHasFloatingButton(false);
  }, [setHasFloatingButton]);
}

/** Returns `{ toast, hasFloatingButton }`. */
export function useCurrentToast() {
  return use(CurrentToastContext);
}
