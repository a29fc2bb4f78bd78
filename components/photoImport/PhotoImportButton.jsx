import Images from "lucide-react-native/icons/images";
import { openPhotoImport } from "../../utils/navigation";
import Button from "../common/Button";

export default function PhotoImportButton() {
  return (
    <Button label="写真からふりかえる" icon={Images} variant="tonal" onPress={openPhotoImport} />
  );
}
