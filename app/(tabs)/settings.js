import ReminderSection from "../../components/reminder/ReminderSection";
import AboutSection from "../../components/settings/AboutSection";
import AccountSection from "../../components/settings/AccountSection";
import AppVersion from "../../components/settings/AppVersion";
import DataSection from "../../components/settings/DataSection";
import PlanCard from "../../components/settings/PlanCard";
import SettingsLayout from "../../components/settings/SettingsLayout";
import { useAccountQuery } from "../../hooks/account";

export default function SettingsScreen() {
  const { data: account } = useAccountQuery();

  return (
    <SettingsLayout mascotPose={account?.plan === "pro" ? "celebrating" : "waving"}>
      <PlanCard />
      <ReminderSection />
      <DataSection />
      <AboutSection />
      <AccountSection />
      <AppVersion />
    </SettingsLayout>
  );
}
