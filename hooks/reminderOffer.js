import { useEffect, useEffectEvent, useState } from "react";
import { usePreference } from "./preferences";
import { useReminder } from "./reminder";

/** Stores true in the preference `name` when shouldSet. value does not wait for the write. */
function useStoredFlag(name, shouldSet) {
  const { value: isStored, setValue, isLoading } = usePreference(name, false);
  const needsWrite = shouldSet && !isLoading && !isStored;

  const storeFlag = useEffectEvent(() =>
    setValue(true).catch((error) =>
      console.warn(`The preference with name=${name} was not saved: ${error.message}`)
    )
  );
  useEffect(() => {
    if (needsWrite) storeFlag();
  }, [needsWrite]);

  return { value: isStored || shouldSet, isLoading };
}

/** isOffered is true from a phone's first save until dismissOffer or until the reminder is enabled. */
export function useReminderOffer({ hasSavedEntry }) {
  const reminder = useReminder();
  const [isDismissed, setIsDismissed] = useState(false);
  const dueFlag = useStoredFlag("isReminderOfferDue", hasSavedEntry);
  const completedFlag = useStoredFlag("wasReminderOffered", isDismissed || reminder.isEnabled);
  const isLoading = reminder.isLoading || completedFlag.isLoading;

  return {
    isOffered: !isLoading && dueFlag.value && !completedFlag.value,
    dismissOffer: () => setIsDismissed(true)
  };
}
