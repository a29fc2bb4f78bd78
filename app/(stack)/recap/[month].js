import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import Button from "../../../components/common/Button";
import Card from "../../../components/common/Card";
import LoadingScreen from "../../../components/common/LoadingScreen";
import MessageScreen from "../../../components/common/MessageScreen";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import StatRow from "../../../components/common/StatRow";
import NotFoundScreen from "../../../components/layout/NotFoundScreen";
import PhotoImportButton from "../../../components/photoImport/PhotoImportButton";
import FeaturedEntryCard from "../../../components/recap/FeaturedEntryCard";
import FrequentTagsCard from "../../../components/recap/FrequentTagsCard";
import RecapCover from "../../../components/recap/RecapCover";
import { useEntries } from "../../../hooks/entries";
import { isValidMonth } from "../../../utils/calendar";
import { formatJapaneseMonth, formatJapaneseYearMonth } from "../../../utils/dateFormat";
import { openFilteredTimeline } from "../../../utils/navigation";
import { buildRecap } from "../../../utils/recap";

export default function RecapScreen() {
  const { month } = useLocalSearchParams();
  const { entries, isLoading } = useEntries();
  const recap = useMemo(() => buildRecap(entries, month), [entries, month]);

  if (!isValidMonth(month)) return <NotFoundScreen />;

  const monthName = formatJapaneseMonth(month);
  const header = <ScreenHeader title={`${monthName}のふりかえり`} leading="close" />;

  if (isLoading) return <LoadingScreen header={header} />;
  if (recap.entryCount === 0) {
    return (
      <MessageScreen
        header={header}
        pose="searching"
        title={`${formatJapaneseYearMonth(month)}の\nひとこまはありません`}
        message={"そのころの写真から、\nあとでのこすこともできます。"}
      >
        <PhotoImportButton />
      </MessageScreen>
    );
  }

  const stats = [
    { label: "のこした日", value: recap.dayCount },
    { label: "ひとこま", value: recap.entryCount },
    { label: "写真", value: recap.photoCount }
  ];

  return (
    <Screen isScrollable hasGradient header={header}>
      <RecapCover month={month} coverEntries={recap.coverEntries} />
      <Card>
        <StatRow stats={stats} />
      </Card>
      {recap.frequentTags.length > 0 && <FrequentTagsCard frequentTags={recap.frequentTags} />}
      <FeaturedEntryCard entry={recap.featuredEntry} />
      <Button
        label={`${monthName}のひとこまをすべて見る`}
        variant="text"
        onPress={() => openFilteredTimeline({ month })}
      />
    </Screen>
  );
}
