import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { validateText } from "../../utils/entryRules";
import { FIELD_MESSAGES } from "../../utils/inputMessages";
import FieldError from "../common/FieldError";

export default function NoteError({ note }) {
  const errorCode = validateText(note.trim(), MAX_NOTE_LENGTH);
  if (!errorCode) return null;

  return <FieldError message={FIELD_MESSAGES.note[errorCode]} />;
}
