import CircleAlert from "lucide-react-native/icons/circle-alert";

import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { validateText } from "../../utils/entryRules";
import { FIELD_MESSAGES } from "../../utils/inputMessages";
import IconLabel from "../common/IconLabel";

export default function NoteError({ note }) {
  const errorCode = validateText(note.trim(), MAX_NOTE_LENGTH);
  if (!errorCode) return null;

  return (
    <IconLabel
      accessible
      role="alert"
      aria-live="polite"
      icon={CircleAlert}
      label={FIELD_MESSAGES.note[errorCode]}
      color="danger"
    />
  );
}
