import Heart from "lucide-react-native/icons/heart";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useEntryActions } from "../../hooks/entries";
import { formatEntryLabel, formatEntryText, formatEntryTime } from "../../utils/entryFormat";
import { hasPhotos } from "../../utils/entryQueries";
import { openEntry } from "../../utils/navigation";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import IconLabel from "../common/IconLabel";
import PressableScale from "../common/PressableScale";
import EntryMetadata from "../entry/EntryMetadata";
import SyncBadge, { getSyncLabel } from "../entry/SyncBadge";
import TagList from "../entry/TagList";
import PhotoCollage from "./PhotoCollage";

/** The tags and the retry button sit outside the main button, so screen readers reach them. */
export default function EntryCard({ entry, activeTag, hasAnimatedTags, style, onSelectTag }) {
  const { note, tags, syncState } = entry;
  const hasFailed = syncState === "error";
  // The server starts tagging when it first stores an entry, which gives the entry a revision.
  const isTaggingExpected = entry.isTaggingPending || (!entry.revision && Boolean(note));
  const isAwaitingTags =
    isTaggingExpected && tags.length === 0 && syncState !== "local" && !hasFailed;
  const hasFooter = tags.length > 0 || isAwaitingTags || hasFailed;

  return (
    <Card role="article" style={[styles.card, style]}>
      <PressableScale
        accessibilityLabel={formatEntryLabel(entry, getSyncLabel(syncState))}
        onPress={() => openEntry(entry.id)}
      >
        {hasPhotos(entry) && <PhotoCollage photoIds={entry.photoIds} />}
        <View
          style={[
            styles.body,
            hasPhotos(entry) && styles.bodyBelowPhotos,
            hasFooter && styles.bodyAboveFooter
          ]}
        >
          <View style={styles.timeRow}>
            <EntryMetadata
              timeText={formatEntryTime(entry)}
              placeName={entry.placeName}
              style={styles.flexible}
            />
            {entry.isFavorite && <Icon icon={Heart} size={18} color="primary" isFilled />}
            <SyncBadge syncState={syncState} />
          </View>
          {Boolean(note) && (
            <AppText variant={hasPhotos(entry) ? "note" : "noteLarge"} numberOfLines={3}>
              {formatEntryText(entry)}
            </AppText>
          )}
        </View>
      </PressableScale>
      {hasFooter && (
        <View style={styles.footer}>
          {isAwaitingTags && (
            <IconLabel icon={Sparkles} iconColor="primary" label="タグを考えています…" />
          )}
          <TagList
            tags={tags}
            activeTag={activeTag}
            isAnimated={hasAnimatedTags}
            style={styles.flexible}
            onSelect={(tag) => onSelectTag(tag === activeTag ? undefined : tag)}
          />
          {hasFailed && <RetryButton entryId={entry.id} />}
        </View>
      )}
    </Card>
  );
}

function RetryButton({ entryId }) {
  const { retryEntrySync } = useEntryActions();
  const { showToast } = useToast();

  const retrySync = () =>
    retryEntrySync(entryId).catch(() => showToast("同期をはじめられませんでした", "error"));

  return (
    <PressableScale accessibilityLabel="もう一度同期する" style={styles.retry} onPress={retrySync}>
      <IconLabel icon={RotateCw} label="もう一度" variant="label" color="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: spacing.xs, padding: spacing.lg },
  bodyBelowPhotos: { paddingTop: spacing.md },
  bodyAboveFooter: { paddingBottom: 0 },
  timeRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 24 },
  flexible: { flex: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg
  },
  retry: { justifyContent: "center", minHeight: sizes.touchTarget }
});
