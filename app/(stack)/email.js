import { useState } from "react";
import { StyleSheet } from "react-native";
import EmailAddressForm from "../../components/account/EmailAddressForm";
import EmailCodeForm from "../../components/account/EmailCodeForm";
import OfflineNotice from "../../components/common/OfflineNotice";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import { spacing } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useAccountQuery } from "../../hooks/account";
import { closeScreen } from "../../utils/navigation";

export default function EmailScreen() {
  const { showToast } = useToast();
  const currentEmail = useAccountQuery().data?.email;
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function finishChange() {
    const verb = currentEmail === null ? "追加" : "変更";
    showToast(`メールアドレスを${verb}しました`, "success");
    closeScreen();
  }

  return (
    <Screen
      header={<ScreenHeader title="メールアドレス" />}
      isScrollable
      contentStyle={styles.content}
    >
      <OfflineNotice message="つながると、つづけられます。" />
      {isCodeSent ? (
        <EmailCodeForm
          email={email}
          onEditEmail={() => setIsCodeSent(false)}
          onConfirmed={finishChange}
        />
      ) : (
        <EmailAddressForm
          currentEmail={currentEmail}
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={() => setIsCodeSent(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg }
});
