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

  // Once the server has the whole file, cancelling no longer stops the import.
  const isCancellable = !importMutation.isPending || importMutation.percentage < 100;
  const onClose = isCancellable ? closeSheet : undefined;

  return (
    <>
      <ListRow icon={Upload} label="データを読み込む" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        label="データの読み込み"
        isVisible={isSheetVisible}
        onClose={onClose}
        onHidden={importMutation.reset}
      >
        <ImportStatus importMutation={importMutation} onClose={onClose} />
      </BottomSheet>
    </>
  );
}
