import { useRef } from "react";
import DeletionForm from "../../components/account/DeletionForm";
import DeletionWarning from "../../components/account/DeletionWarning";
import ExportRow from "../../components/archive/ExportRow";
import ListSection from "../../components/common/ListSection";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import { useKeyboardScroll } from "../../hooks/keyboard";

export default function DeleteAccountScreen() {
  const scrollRef = useRef(null);

  // The field and its button come last, so scrolling to the end keeps both above the keyboard.
  const handleScrollLayout = useKeyboardScroll(() => scrollRef.current.scrollToEnd());

  return (
    <Screen
      header={<ScreenHeader title="アカウントを削除" />}
      isScrollable
      scrollRef={scrollRef}
      onScrollLayout={handleScrollLayout}
    >
      <DeletionWarning />
      <ListSection>
        <ExportRow label="先にデータを書き出す" />
      </ListSection>
      <DeletionForm />
    </Screen>
  );
}
