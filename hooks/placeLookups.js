import { Mutex } from "async-mutex";
import { useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useEntryActions } from "./entries";

/**
 * Names the places of picked photos. Lookups run one at a time, because geocoders are rate limited
 * and Android reports a permission as denied while its prompt is open. They outlive the screen.
 */
export function usePlaceLookups() {
  const { geocoder, photoPicker } = useServices();
  const { fillMissingPlaceName } = useEntryActions();
  const [{ mutex, lookupsByKey }] = useState(() => ({
    mutex: new Mutex(),
    lookupsByKey: new Map()
  }));

  /** The place is optional, so any failure resolves null. */
  async function findPlaceName(pickedPhoto) {
    try {
      const coordinates = await photoPicker.findCoordinates(pickedPhoto);
      return coordinates && (await geocoder.findPlaceName(coordinates));
    } catch {
      return null;
    }
  }

  return {
    /** Resolves the name that an earlier photo with the same key has, else that of pickedPhoto. */
    startLookup(key, pickedPhoto) {
      const earlierLookup = lookupsByKey.get(key);
      const lookup = mutex.runExclusive(
        async () => (await earlierLookup) ?? findPlaceName(pickedPhoto)
      );
      lookupsByKey.set(key, lookup);
      return lookup;
    },

    /** Gives a saved entry the first name found for keys, unless the user's edits set the place. */
    async applyLookups({ entryId, edits }, keys) {
      if ("placeName" in edits) return;
      const placeNames = await Promise.all(keys.map((key) => lookupsByKey.get(key)));
      const placeName = placeNames.find(Boolean);
      if (!placeName) return;
      await fillMissingPlaceName(entryId, placeName).catch((error) =>
        console.warn(`The place of entryId=${entryId} was not saved: ${error.name}`)
      );
    },

    clearLookups: () => lookupsByKey.clear()
  };
}
