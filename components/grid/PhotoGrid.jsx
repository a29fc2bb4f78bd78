import { FlashList } from "@shopify/flash-list";
import Images from "lucide-react-native/icons/images";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useTimelineListRef, useTimelineParams } from "../../hooks/timeline";
import { buildGridItems } from "../../utils/photoGrid";
import Button from "../common/Button";
import PhotoImportButton from "../photoImport/PhotoImportButton";
import { COMPOSE_BUTTON_CLEARANCE } from "../timeline/ComposeButton";
import SyncRefreshControl from "../timeline/SyncRefreshControl";
import TimelineMessage from "../timeline/TimelineMessage";
import GridHeading from "./GridHeading";
import GridRow from "./GridRow";

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;
const renderItem = ({ item, index }) =>
  item.type === "heading" ? (
    <GridHeading month={item.month} isFirst={index === 0} />
  ) : (
    <GridRow row={item} />
  );

export default function PhotoGrid({ entries, header }) {
  const listRef = useTimelineListRef();
  const { isFiltered, selectMode } = useTimelineParams();
  const items = useMemo(() => buildGridItems(entries), [entries]);

  if (items.length === 0 && isFiltered) {
    return (
      <TimelineMessage
        pose="searching"
        badgeIcon={Images}
        title={"あてはまる写真は\nありません"}
        message={"写真のないひとこまは、\nリストで見られます。"}
      >
        <Button label="リストで見る" variant="tonal" onPress={() => selectMode("list")} />
      </TimelineMessage>
    );
  }
  if (items.length === 0) {
    return (
      <TimelineMessage
        pose="default"
        badgeIcon={Images}
        title="写真はまだありません"
        message={"写真をつけたひとこまが、\nここにならびます。"}
      >
        <PhotoImportButton />
      </TimelineMessage>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="photo-grid"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: COMPOSE_BUTTON_CLEARANCE
  }
});
