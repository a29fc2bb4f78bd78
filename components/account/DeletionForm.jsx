import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { useDeleteAccountMutation } from "../../hooks/accountActions";
import { useIsOnline } from "../../hooks/network";
import Banner from "../common/Banner";
import Button from "../common/Button";
import OfflineNotice from "../common/OfflineNotice";
import TextField from "../common/TextField";

const CONFIRMATION_WORD = "削除";

export default function DeletionForm() {
  const isOnline = useIsOnline();
  const { mutate: deleteAccount, isError, isPending } = useDeleteAccountMutation();
  const [confirmation, setConfirmation] = useState("");

  return (
    <>
      <TextField
        label={`確認のため「${CONFIRMATION_WORD}」と入力してください`}
        value={confirmation}
        autoComplete="off"
        enterKeyHint="done"
        style={styles.field}
        onChangeText={setConfirmation}
      />
      <OfflineNotice message="つながると、削除できます。" />
      {isError && isOnline && (
        <Banner
          role="alert"
          tone="danger"
          title="アカウントを削除できませんでした"
          message="通信状況をたしかめて、もう一度お試しください。"
        />
      )}
      <Button
        variant="destructive"
        label="アカウントを完全に削除"
        disabled={!isOnline || confirmation.trim() !== CONFIRMATION_WORD}
        isLoading={isPending}
        onPress={() => deleteAccount()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.xs }
});
