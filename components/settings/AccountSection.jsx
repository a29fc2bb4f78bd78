import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useAccountQuery } from "../../hooks/account";
import SignOutRow from "../account/SignOutRow";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

export default function AccountSection() {
  const { data: account } = useAccountQuery();

  return (
    <ListSection title="アカウント">
      <ListRow
        icon={Mail}
        label="メールアドレス"
        description={account && (account.email ?? "未登録")}
        onPress={() => router.navigate("/email")}
      />
      <SignOutRow />
      <ListRow
        icon={Trash2}
        label="アカウントを削除"
        isDestructive
        onPress={() => router.navigate("/delete-account")}
      />
    </ListSection>
  );
}
