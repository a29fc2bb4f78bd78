import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import MessageText from "../../components/common/MessageText";
import { ThemeProvider } from "../../contexts/ThemeContext";

const PHRASES = ["すべての記録と写真を、", "ひとつのファイルに書き出します。"];

test.each([
  [1, "\n"],
  [2, ""]
])("at font scale %d, phrases are separated by %j", async (fontScale, expectedSeparator) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  render(<MessageText>{PHRASES.join("\n")}</MessageText>, { wrapper: ThemeProvider });

  expect(await screen.findByText(/すべての記録/)).toHaveProp(
    "children",
    PHRASES.join(expectedSeparator)
  );
});
