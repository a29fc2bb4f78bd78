import ChevronRight from "lucide-react-native/icons/chevron-right";
import PenLine from "lucide-react-native/icons/pen-line";

import { openCompose } from "../../utils/navigation";
import Banner from "../common/Banner";

export default function EmptyDiaryBanner() {
  return (
    <Banner
      tone="tonal"
      icon={PenLine}
      title="ひとこまをのこしましょう"
      message="記録があると、質問できます。"
      trailingIcon={ChevronRight}
      onPress={() => openCompose()}
    />
  );
}
