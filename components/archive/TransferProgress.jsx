import { useKeepAwake } from "expo-keep-awake";
import Meter from "../common/Meter";

/** A Meter that keeps the screen on, because a sleeping phone suspends the transfer. */
export default function TransferProgress({ label, percentage, valueText = `${percentage}%` }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Meter label={label} value={percentage} max={100} valueText={valueText} />;
}
