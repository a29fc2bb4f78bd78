import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { View } from "react-native";
import { useToast } from "../../contexts/ToastContext";
import { useChangeEmailMutation, useRequestEmailCodeMutation } from "../../hooks/accountActions";
import { useIsOnline } from "../../hooks/network";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import TextField from "../common/TextField";
import { getEmailErrorMessage } from "./emailErrors";

export default function EmailCodeForm({ email, onEditEmail, onConfirmed }) {
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const changeMutation = useChangeEmailMutation();
  const resendMutation = useRequestEmailCodeMutation();
  const [code, setCode] = useState("");
  const canSubmit = isOnline && code.trim() !== "";

  function submitCode() {
    if (!canSubmit || changeMutation.isPending) return;
    changeMutation.mutate({ email, code }, { onSuccess: onConfirmed });
  }

  function changeCode(text) {
    if (changeMutation.isError) changeMutation.reset();
    setCode(text);
  }

  function resendCode() {
    resendMutation.mutate(email, {
      onSuccess: () => showToast("新しいコードを送りました", "success"),
      onError: (error) => showToast(getEmailErrorMessage(error), "error")
    });
  }

  return (
    <>
      <ListSection>
        <ListRow icon={Mail} label={email} description="コードを送りました。10分間有効です。" />
      </ListSection>
      <TextField
        label="6けたの確認コード"
        value={code}
        errorMessage={getEmailErrorMessage(changeMutation.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button
        label="このアドレスにする"
        disabled={!canSubmit}
        isLoading={changeMutation.isPending}
        onPress={submitCode}
      />
      <View>
        <Button
          variant="text"
          label="コードを送りなおす"
          disabled={!isOnline}
          isLoading={resendMutation.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label="アドレスを入力しなおす" onPress={onEditEmail} />
      </View>
    </>
  );
}
