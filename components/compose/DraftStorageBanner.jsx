import CircleAlert from "lucide-react-native/icons/circle-alert";

import Banner from "../common/Banner";

export default function DraftStorageBanner() {
  return (
    <Banner
      icon={CircleAlert}
      title="書きかけの内容を保存できません"
      message="アプリを終了せずに、端末の空き容量をふやしてください。"
    />
  );
}
