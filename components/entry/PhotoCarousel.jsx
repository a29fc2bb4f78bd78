import { useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/theme";
import { useTheme, useThemedStyles } from "../../contexts/ThemeContext";
import Badge from "../common/Badge";
import PressableScale from "../common/PressableScale";
import EntryPhoto from "../photo/EntryPhoto";
import PhotoViewer from "../photo/PhotoViewer";

const PAGE_GAP = spacing.sm;

/** Square pages that extend over the screen margin. Pressing a page opens the viewer. */
export default function PhotoCarousel({ photoIds }) {
  const styles = useThemedStyles(createStyles);
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewer, setViewer] = useState({ isVisible: false, initialIndex: 0 });
  const pageSize = useWindowDimensions().width - 2 * sizes.screenMargin;
  const pageInterval = pageSize + PAGE_GAP;
  const hasSeveralPhotos = photoIds.length > 1;

  const scrollToPage = (index) =>
    scrollRef.current.scrollTo({ x: index * pageInterval, animated: !isMotionReduced });

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={hasSeveralPhotos}
        showsHorizontalScrollIndicator={false}
        pagingEnabled
        snapToInterval={pageInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        contentContainerStyle={styles.pages}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageInterval))
        }
      >
        {photoIds.map((photoId, index) => (
          <PressableScale
            key={photoId}
            accessibilityLabel={`${index + 1}枚目の写真を拡大する`}
            style={styles.page}
            onPress={() => setViewer({ isVisible: true, initialIndex: index })}
          >
            <EntryPhoto
              photoId={photoId}
              resolution="full"
              hasStatusText
              style={[styles.photo, { width: pageSize, height: pageSize }]}
            />
            {hasSeveralPhotos && (
              <Badge
                tone="photo"
                label={`${index + 1}/${photoIds.length}`}
                style={styles.pageNumber}
              />
            )}
          </PressableScale>
        ))}
      </ScrollView>
      {hasSeveralPhotos && (
        <View role="tablist" style={styles.thumbnails}>
          {photoIds.map((photoId, index) => (
            <PressableScale
              key={photoId}
              role="tab"
              accessibilityLabel={`${index + 1}枚目の写真`}
              aria-selected={index === pageIndex}
              style={[styles.thumbnailButton, index === pageIndex && styles.selected]}
              onPress={() => scrollToPage(index)}
            >
              <EntryPhoto photoId={photoId} style={styles.thumbnail} />
            </PressableScale>
          ))}
        </View>
      )}
      <PhotoViewer
        photoIds={photoIds}
        {...viewer}
        onClose={() => setViewer({ ...viewer, isVisible: false })}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    carousel: { marginHorizontal: -sizes.screenMargin },
    pages: { paddingRight: 2 * sizes.screenMargin - PAGE_GAP },
    // With its margins, each page starts at its snap offset and is one snap interval wide.
    page: { marginLeft: sizes.screenMargin, marginRight: PAGE_GAP - sizes.screenMargin },
    photo: { borderRadius: radii.large },
    pageNumber: { position: "absolute", top: spacing.md, right: spacing.md },
    thumbnails: {
      flexDirection: "row",
      justifyContent: "center",
      gap: spacing.xs,
      marginTop: spacing.sm,
      marginBottom: -spacing.xs
    },
    thumbnailButton: {
      padding: 2,
      borderWidth: 2,
      borderRadius: radii.medium,
      borderColor: "transparent"
    },
    selected: { borderColor: colors.primary },
    thumbnail: { width: 40, height: 40, borderRadius: radii.small }
  });
