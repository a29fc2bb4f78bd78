import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import Tag from "lucide-react-native/icons/tag";
import { StyleSheet, View } from "react-native";

import { MAX_TAGS_PER_ENTRY } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";
import IconLabel from "../common/IconLabel";
import ListRow from "../common/ListRow";
import RemovableTags from "./RemovableTags";

export default function TagRow({ tags, isNew, onAdd, onChange }) {
  const isEmpty = tags.length === 0;

  return (
    <View>
      <ListRow icon={Tag} label="タグ" value={`${tags.length}/${MAX_TAGS_PER_ENTRY}`} />
      <ChipGroup style={styles.chips}>
        <RemovableTags tags={tags} onChange={onChange} />
        {tags.length < MAX_TAGS_PER_ENTRY && (
          <Chip
            label={isEmpty ? "追加" : undefined}
            accessibilityLabel="タグを追加"
            icon={Plus}
            variant="dashed"
            size="large"
            onPress={onAdd}
          />
        )}
        {isEmpty && isNew && (
          <IconLabel icon={Sparkles} iconColor="primary" label="保存すると、AIが自動でつけます" />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.xs, paddingBottom: 10 }
});
