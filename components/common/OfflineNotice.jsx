import WifiOff from "lucide-react-native/icons/wifi-off";
import { useIsOnline } from "../../hooks/network";
import Banner from "./Banner";

/** Shown only while offline. message says what the user can do. */
export default function OfflineNotice({ message }) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon={WifiOff} title="オフラインです" message={message} />;
}
