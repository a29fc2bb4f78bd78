import { useEffect, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";
import { useIsOnline } from "./network";

/** pendingMethod is the sign-in method in progress, or null. */
export function useSignIn() {
  const { signInMethods } = useServices();
  const { signIn } = useSession();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [pendingMethod, setPendingMethod] = useState(null);

  async function startSignIn(method) {
    if (pendingMethod) return;
    if (!isOnline) {
      showToast("オフラインです。つながってからサインインしてください", "error");
      return;
    }
    setPendingMethod(method);
    try {
      const session = await method.requestSession();
      if (session) await signIn(session);
    } catch {
      showToast("サインインできませんでした", "error");
    } finally {
      setPendingMethod(null);
    }
  }

  return { signInMethods, pendingMethod, startSignIn };
}

export function useExpiredSessionToast() {
  const { isSessionExpired } = useSession();
  const { showToast } = useToast();

  useEffect(() => {
    if (isSessionExpired) showToast("もう一度サインインしてください");
  }, [isSessionExpired, showToast]);
}
