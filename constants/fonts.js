import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { ZenMaruGothic_500Medium } from "@expo-google-fonts/zen-maru-gothic/500Medium";
import { ZenMaruGothic_700Bold } from "@expo-google-fonts/zen-maru-gothic/700Bold";
import { fontFamilies } from "./theme";

export const FONT_SOURCES = {
  [fontFamilies.medium]: ZenMaruGothic_500Medium,
  [fontFamilies.bold]: ZenMaruGothic_700Bold,
  [fontFamilies.numeral]: Caveat_700Bold
};
