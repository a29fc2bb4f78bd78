import { router, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useReminder } from "../../hooks/reminder";

/** Keeps an active reminder scheduled and opens its route on a tap. Render it in a stack route. */
export default function ReminderObserver() {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const { isActive, time, renewSchedule } = useReminder();

  // A restored backup, a changed time zone or a newly granted permission needs a new schedule.
  const handleActivation = useEffectEvent(() =>
    renewSchedule().catch((error) =>
      console.warn(`The reminder with time=${time} was not scheduled: ${error.message}`)
    )
  );
  useEffect(() => {
    if (isActive) handleActivation();
  }, [isActive]);

  useEffect(
    () =>
      reminders.subscribeToTaps((route) => {
        const isOpen = navigation.getState().routes.some(({ name }) => name.endsWith(route));
        if (!isOpen) router.navigate(route);
      }),
    [navigation, reminders]
  );

  return null;
}
