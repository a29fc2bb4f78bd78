import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import DeletionForm from "../../components/account/DeletionForm";
import DeletionWarning from "../../components/account/DeletionWarning";
import ExportRow from "../../components/archive/ExportRow";
import ListSection from "../../components/common/ListSection";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";

export default function DeleteAccountScreen() {
  const scrollRef = useRef(null);

  // The field and its button come last, so scrolling to the end keeps both above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollRef.current.scrollToEnd()
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen header={<ScreenHeader title="アカウントを削除" />} isScrollable scrollRef={scrollRef}>
      <DeletionWarning />
      <ListSection>
        <ExportRow label="先にデータを書き出す" />
      </ListSection>
      <DeletionForm />
    </Screen>
  );
}
