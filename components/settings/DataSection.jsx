import Images from "lucide-react-native/icons/images";
import { openPhotoImport } from "../../utils/navigation";
import ExportRow from "../archive/ExportRow";
import ImportRow from "../archive/ImportRow";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import AppLockRow from "../lock/AppLockRow";

export default function DataSection() {
  return (
    <ListSection title="プライバシーとデータ">
      <AppLockRow />
      <ListRow icon={Images} label="写真からふりかえる" onPress={openPhotoImport} />
      <ExportRow />
      <ImportRow />
    </ListSection>
  );
}
