import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Button from "../common/Button";

export default function PhotoImportButton() {
  return (
    <Button
      label="写真からふりかえる"
      icon={Images}
      variant="tonal"
      onPress={() => router.navigate("/photo-import")}
    />
  );
}
