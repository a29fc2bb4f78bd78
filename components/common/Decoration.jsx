import { useHasLargeText } from "../../hooks/layout";

/** Wraps a mascot, an icon or other nonessential content, which large text omits. */
export default function Decoration({ children }) {
  return useHasLargeText() ? null : children;
}
