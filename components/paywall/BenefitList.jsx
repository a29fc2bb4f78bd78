import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import FeatureRow from "../common/FeatureRow";

const SEARCH = {
  icon: Sparkles,
  title: "AI検索が、何回でも",
  detail: "1日5回の上限がなくなります"
};
const PHOTOS = { icon: Images, title: "写真を、何枚でも", detail: "100枚をこえて保存できます" };
const RETENTION = {
  icon: Heart,
  title: "やめても、思い出はそのまま",
  detail: "保存した写真は、解約後も見られます"
};

export default function BenefitList({ firstBenefit }) {
  const benefits =
    firstBenefit === "photos" ? [PHOTOS, SEARCH, RETENTION] : [SEARCH, PHOTOS, RETENTION];

  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <FeatureRow key={benefit.title} {...benefit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs
  }
});
