import { Tabs } from "expo-router/js-tabs";
import BookHeart from "lucide-react-native/icons/book-heart";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import TabBar from "../../components/layout/TabBar";
import PhotoLimitOffer from "../../components/paywall/PhotoLimitOffer";
import ReminderObserver from "../../components/reminder/ReminderObserver";
import { durations } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useDraftRestoration } from "../../hooks/drafts";

export default function TabsLayout() {
  const { isMotionReduced } = useTheme();
  const duration = isMotionReduced ? durations.reducedMotion : durations.crossFade;
  useDraftRestoration();

  return (
    <>
      <Tabs
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        screenOptions={{
          headerShown: false,
          animation: "fade",
          transitionSpec: { animation: "timing", config: { duration } }
        }}
      >
        <Tabs.Screen name="index" options={{ title: "タイムライン", tabBarIcon: BookHeart }} />
        <Tabs.Screen name="search" options={{ title: "さがす", tabBarIcon: Search }} />
        <Tabs.Screen name="settings" options={{ title: "設定", tabBarIcon: Settings }} />
      </Tabs>
      <ReminderObserver />
      <PhotoLimitOffer />
    </>
  );
}
