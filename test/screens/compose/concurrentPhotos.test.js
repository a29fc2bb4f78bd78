import { fireEvent } from "expo-router/testing-library";

import { changeOnAnotherPhone, listServerEntries, queryPhotoSlots } from "../../support/compose";
import { buildEntry, buildPhoto } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const [firstId, secondId, addedId] = Array.from({ length: 3 }, () => buildPhoto().id);

test.each([
  ["remove", { photoIds: [secondId, addedId], removedPhotoIds: [firstId] }],
  ["moveLater", { photoIds: [secondId, firstId, addedId], removedPhotoIds: [] }]
])(
  "an edit with actionName=%s keeps a photo that another phone added meanwhile",
  async (actionName, expectedFields) => {
    const entry = buildEntry({ photoIds: [firstId, secondId] });
    const app = await renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });
    fireEvent(queryPhotoSlots()[0], "accessibilityAction", { nativeEvent: { actionName } });
    await changeOnAnotherPhone(app, { id: entry.id, photoIds: [firstId, secondId, addedId] });

    await pressControl("保存");

    expect(listServerEntries(app.api)).toMatchObject([expectedFields]);
  }
);
