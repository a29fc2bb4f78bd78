import Images from "lucide-react-native/icons/images";

import { MAX_IMPORT_PHOTO_COUNT } from "../../utils/photoImport";
import AppText from "../common/AppText";
import Button from "../common/Button";
import MessageScreen from "../common/MessageScreen";
import UnreadablePhotosBanner from "./UnreadablePhotosBanner";

export default function PhotoImportIntro({ header, isPicking, unreadableCount, onStart }) {
  return (
    <MessageScreen
      header={header}
      pose="waving"
      badgeIcon={Images}
      title={"撮りためた写真が、\n日記になります"}
      message={"撮った日ごとに、まとめます。\nひとことは、なくても大丈夫です。"}
    >
      <UnreadablePhotosBanner photoCount={unreadableCount} />
      <Button label="写真をえらぶ" icon={Images} isLoading={isPicking} onPress={onStart} />
      <AppText variant="caption" color="textSecondary" align="center">
        {`一度に${MAX_IMPORT_PHOTO_COUNT}枚までえらべます`}
      </AppText>
    </MessageScreen>
  );
}
