import { ZenMaruGothic_500Medium } from "@expo-google-fonts/zen-maru-gothic/500Medium";
import { ZenMaruGothic_700Bold } from "@expo-google-fonts/zen-maru-gothic/700Bold";
import { fontFamilies } from "./theme";

export const FONT_SOURCES = {
  [fontFamilies.medium]: ZenMaruGothic_500Medium,
  [fontFamilies.bold]: ZenMaruGothic_700Bold,
  // Caveat Bold without its contextual alternates, which make 11 resemble 17 and which phones cannot
  // turn off. Made with `pyftsubset --unicodes=20-7E,2026 --layout-features=kern --name-IDs='*'`.
  [fontFamilies.numeral]: require("../assets/fonts/Caveat-Bold-Latin.ttf")
};
