import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useExportMutation } from "../../hooks/archives";
import BottomSheet from "../common/BottomSheet";
import ListRow from "../common/ListRow";
import ExportStatus from "./ExportStatus";

/** A list row that starts an export and shows it in a sheet. Only its button cancels a download. */
export default function ExportRow({ label = "データを書き出す" }) {
  const exportMutation = useExportMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startExport() {
    exportMutation.mutate();
    setIsSheetVisible(true);
  }

  function closeSheet() {
    setIsSheetVisible(false);
    exportMutation.discardExport();
  }

  return (
    <>
      <ListRow icon={Download} label={label} onPress={startExport} />
      <BottomSheet
        label="データの書き出し"
        isVisible={isSheetVisible}
        onClose={exportMutation.isPending ? undefined : closeSheet}
      >
        <ExportStatus exportMutation={exportMutation} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}
