import { useHasLargeText } from "../../hooks/layout";

/** Wraps nonessential content, such as a mascot or an icon, that is omitted when large text needs its space. */
export default function Decoration({ children }) {
  return useHasLargeText() ? null : children;
}
