import Mail from "lucide-react-native/icons/mail";
import { useRequestEmailCodeMutation } from "../../hooks/accountActions";
import { useIsOnline } from "../../hooks/network";
import { foldText } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import TextField from "../common/TextField";
import { getEmailErrorMessage } from "./emailErrors";

export default function EmailAddressForm({ currentEmail, email, onChangeEmail, onCodeSent }) {
  const isOnline = useIsOnline();
  const { mutate, error, isPending, reset } = useRequestEmailCodeMutation();
  const normalizedEmail = foldText(email).trim();
  const isUnchanged = normalizedEmail === currentEmail;
  const canSubmit = isOnline && normalizedEmail !== "" && !isUnchanged;

  function requestCode() {
    if (canSubmit && !isPending) mutate(email, { onSuccess: onCodeSent });
  }

  function changeText(text) {
    reset();
    onChangeEmail(text);
  }

  return (
    <>
      {Boolean(currentEmail) && (
        <ListSection>
          <ListRow icon={Mail} label={currentEmail} description="いまのメールアドレス" />
        </ListSection>
      )}
      <AppText color="textSecondary">
        {"サインインに使うアドレスです。\n確認のため、6けたのコードを送ります。"}
      </AppText>
      <TextField
        label="新しいメールアドレス"
        value={email}
        errorMessage={isUnchanged ? "いまのアドレスと同じです。" : getEmailErrorMessage(error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onChangeText={changeText}
        onSubmitEditing={requestCode}
      />
      <Button
        label="コードを送る"
        disabled={!canSubmit}
        isLoading={isPending}
        onPress={requestCode}
      />
    </>
  );
}
