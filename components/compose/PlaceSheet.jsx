import ChevronRight from "lucide-react-native/icons/chevron-right";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import X from "lucide-react-native/icons/x";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_PLACE_NAME_LENGTH } from "../../constants/limits";
import { iconSizes, spacing } from "../../constants/theme";
import { useCurrentPlaceMutation } from "../../hooks/currentPlace";
import { useEntries } from "../../hooks/entries";
import { useLinks } from "../../hooks/links";
import { validateText } from "../../utils/entryRules";
import { FIELD_MESSAGES } from "../../utils/inputMessages";
import { listRecentPlaceNames } from "../../utils/placeName";
import Banner from "../common/Banner";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipGroup from "../common/ChipGroup";
import RoundButton from "../common/RoundButton";
import SectionHeading from "../common/SectionHeading";
import TextField from "../common/TextField";
import SheetHeader from "./SheetHeader";

function CurrentPlaceError({ error }) {
  const { openSystemSettings } = useLinks();

  return error.permission ? (
    <Banner
      icon={MapPinOff}
      title="位置情報へのアクセスがオフです"
      message="設定をひらいて、許可してください。"
      trailingIcon={ChevronRight}
      onPress={openSystemSettings}
    />
  ) : (
    <Banner
      icon={MapPinOff}
      title="現在地がわかりませんでした"
      message="場所の名前を入力してください。"
    />
  );
}

function RecentPlaces({ onSelect }) {
  const { entries } = useEntries();
  const placeNames = useMemo(() => listRecentPlaceNames(entries), [entries]);
  if (placeNames.length === 0) return null;

  return (
    <View style={styles.recentPlaces}>
      <SectionHeading>最近の場所</SectionHeading>
      <ChipGroup>
        {placeNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon={MapPin}
            variant="neutral"
            size="large"
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** onChange receives each keystroke, and null for an empty field. */
export default function PlaceSheet({ isVisible, placeName, onChange, onClose }) {
  const currentPlace = useCurrentPlaceMutation();
  const text = placeName ?? "";

  // Resetting drops a pending lookup, whose result would replace what the user chose since.
  function changePlace(name) {
    currentPlace.reset();
    onChange(name || null);
  }

  function selectPlace(name) {
    changePlace(name);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} label="場所" onClose={onClose}>
      <SheetHeader title="場所" onDone={onClose} />
      <TextField
        accessibilityLabel="場所の名前"
        placeholder="お店や地名を入力"
        value={text}
        errorMessage={FIELD_MESSAGES.placeName[validateText(text.trim(), MAX_PLACE_NAME_LENGTH)]}
        enterKeyHint="done"
        trailing={
          placeName && (
            <RoundButton
              icon={X}
              iconSize={iconSizes.row}
              label="場所を消す"
              variant="plain"
              onPress={() => changePlace(null)}
            />
          )
        }
        onChangeText={changePlace}
        onSubmitEditing={onClose}
      />
      <Button
        label="現在地"
        icon={LocateFixed}
        variant="tonal"
        size="small"
        isLoading={currentPlace.isPending}
        onPress={() => currentPlace.mutate(undefined, { onSuccess: selectPlace })}
      />
      {currentPlace.isError && <CurrentPlaceError error={currentPlace.error} />}
      <RecentPlaces onSelect={selectPlace} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  recentPlaces: { gap: spacing.xs, marginTop: spacing.xs }
});
