import Pencil from "lucide-react-native/icons/pencil";

import Button from "../common/Button";
import Dialog from "../common/Dialog";

export default function DiscardDialog({
  isVisible,
  message = "えらんだ写真とひとことは、\n日記にのこりません。",
  onClose,
  onDiscard
}) {
  return (
    <Dialog
      isVisible={isVisible}
      pose="default"
      badgeIcon={Pencil}
      title="保存せずにとじますか？"
      message={message}
      onClose={onClose}
    >
      <Button label="編集をつづける" onPress={onClose} />
      <Button label="保存せずにとじる" variant="destructiveText" onPress={onDiscard} />
    </Dialog>
  );
}
