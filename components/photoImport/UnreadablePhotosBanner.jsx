import ImageOff from "lucide-react-native/icons/image-off";

import Banner from "../common/Banner";

export default function UnreadablePhotosBanner({ photoCount }) {
  if (photoCount === 0) return null;

  return <Banner icon={ImageOff} title={`${photoCount}枚の写真は読み込めませんでした`} />;
}
