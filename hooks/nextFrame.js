import { useEffect, useState } from "react";

/**
 * Follows value one frame late. Use it instead of useDeferredValue for a FlashList's data: the list
 * changes its layout while rendering, and throws after React abandons a deferred render.
 */
export function useNextFrameValue(value, initialValue = value) {
  const [laggingValue, setLaggingValue] = useState(initialValue);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setLaggingValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return laggingValue;
}
