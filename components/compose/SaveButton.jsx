import { useState } from "react";

import Button from "../common/Button";

/** onSave resolves whether it saved. After a save the button stays disabled while Compose closes. */
export default function SaveButton({ disabled, onSave }) {
  const [isSaving, setIsSaving] = useState(false);

  async function handlePress() {
    setIsSaving(true);
    if (!(await onSave())) setIsSaving(false);
  }

  return <Button label="保存" size="small" disabled={disabled || isSaving} onPress={handlePress} />;
}
