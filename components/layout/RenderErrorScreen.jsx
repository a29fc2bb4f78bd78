import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ThemeProvider } from "../../contexts/ThemeContext";
import Button from "../common/Button";
import MessageScreen from "../common/MessageScreen";

/** The router's error boundary. It replaces the root layout, so it provides its own theme. */
export default function RenderErrorScreen({ retry }) {
  return (
    <ThemeProvider>
      <MessageScreen
        pose="sleeping"
        badgeIcon={CircleAlert}
        title="画面をひらけませんでした"
        message={"保存したひとこまは無事です。\nもう一度お試しください。"}
      >
        <Button label="もう一度ひらく" icon={RotateCw} onPress={retry} />
      </MessageScreen>
    </ThemeProvider>
  );
}
