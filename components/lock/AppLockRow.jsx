import Lock from "lucide-react-native/icons/lock";
import { useToast } from "../../contexts/ToastContext";
import { useAppLockPreference, useAuthenticationMutation } from "../../hooks/appLock";
import SwitchRow from "../common/SwitchRow";

/** The lock turns on only after one successful authentication, which proves that it can open. */
export default function AppLockRow() {
  const { showToast } = useToast();
  const { value: isEnabled, setValue: setEnabled } = useAppLockPreference();
  const showFailure = () => showToast("アプリロックを変更できませんでした", "error");

  const authentication = useAuthenticationMutation(async (outcome) => {
    if (outcome === "succeeded") await setEnabled(true);
    if (outcome === "failed") showFailure();
    if (outcome === "unavailable") showToast("先に、端末のパスコードを設定してください");
  });

  function changeEnabled(shouldEnable) {
    if (authentication.isPending) return;
    if (shouldEnable) authentication.mutate({ isPasscodeAllowed: true }, { onError: showFailure });
    else setEnabled(false).catch(showFailure);
  }

  return (
    <SwitchRow icon={Lock} label="アプリロック" value={isEnabled} onValueChange={changeEnabled} />
  );
}
