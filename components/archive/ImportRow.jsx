import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { useImportMutation } from "../../hooks/archives";
import BottomSheet from "../common/BottomSheet";
import ListRow from "../common/ListRow";
import ImportStatus from "./ImportStatus";

/** A list row that opens the sheet for importing an exported archive. */
export default function ImportRow() {
  const importMutation = useImportMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    importMutation.cancelTransfer();
  }

  return (
    <>
      <ListRow icon={Upload} label="データを読み込む" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        label="データの読み込み"
        isVisible={isSheetVisible}
        onClose={importMutation.isPending ? undefined : closeSheet}
        onHidden={importMutation.reset}
      >
        <ImportStatus importMutation={importMutation} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}
