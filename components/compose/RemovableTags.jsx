import X from "lucide-react-native/icons/x";

import { formatTag } from "../../utils/entryFormat";
import Chip from "../common/Chip";

export default function RemovableTags({ tags, onChange }) {
  return tags.map((tag) => (
    <Chip
      key={tag}
      label={formatTag(tag)}
      accessibilityLabel={`タグ「${tag}」をはずす`}
      trailingIcon={X}
      size="large"
      onPress={() => onChange(tags.filter((other) => other !== tag))}
    />
  ));
}
