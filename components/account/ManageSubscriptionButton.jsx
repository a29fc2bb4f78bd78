import ExternalLink from "lucide-react-native/icons/external-link";
import { useLinks } from "../../hooks/links";
import Button from "../common/Button";

export default function ManageSubscriptionButton({ variant }) {
  const { openSubscriptionManagement } = useLinks();
  return (
    <Button
      variant={variant}
      size="small"
      icon={ExternalLink}
      label="サブスクリプションを管理"
      onPress={openSubscriptionManagement}
    />
  );
}
