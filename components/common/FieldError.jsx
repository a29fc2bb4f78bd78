import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useAnnouncement } from "../../hooks/announcement";
import IconLabel from "./IconLabel";

/** The error beside a field. Screen readers announce it. */
export default function FieldError({ message, ...labelProps }) {
  useAnnouncement(message);

  return (
    <IconLabel
      accessible
      role="alert"
      icon={CircleAlert}
      label={message}
      color="danger"
      {...labelProps}
    />
  );
}
