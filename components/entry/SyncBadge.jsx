import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Badge from "../common/Badge";

const BADGES = {
  local: { label: "同期待ち", icon: CloudUpload, tone: "warning" },
  uploading: { label: "同期中", icon: RefreshCw, tone: "neutral" },
  error: { label: "同期できませんでした", icon: CircleAlert, tone: "danger" }
};

export const getSyncLabel = (syncState) => BADGES[syncState]?.label;

/** Renders nothing for a synced entry. */
export default function SyncBadge({ syncState }) {
  return syncState in BADGES ? <Badge {...BADGES[syncState]} /> : null;
}
