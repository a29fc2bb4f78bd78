import { router } from "expo-router";
import Button from "../common/Button";
import MessageScreen from "../common/MessageScreen";
import { useSession } from "../../contexts/SessionContext";

export default function NotFoundScreen() {
  const { status } = useSession();
  const homePath = status === "signedIn" ? "/" : "/sign-in";

  return (
    <MessageScreen
      pose="searching"
      title="ページが見つかりません"
      message={"リンクが古いか、\nまちがっているようです。"}
    >
      <Button label="はじめの画面にもどる" onPress={() => router.dismissTo(homePath)} />
    </MessageScreen>
  );
}
