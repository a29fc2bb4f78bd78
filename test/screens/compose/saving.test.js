import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import {
  changeOnAnotherPhone,
  getButton,
  listServerEntries,
  rejectWithFullDisk,
  typeText
} from "../../support/compose";
import { buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

async function openEditor(entry) {
  return renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });
}

describe("a new entry", () => {
  test("cannot be saved with only spaces", async () => {
    await renderRoute("/compose");

    await typeText("ひとこと", " 　\n");

    expect(getButton("保存")).toBeDisabled();
  });

  test("is saved offline and shown on Timeline", async () => {
    await renderRoute("/compose", { isConnected: false });

    await typeText("ひとこと", "雨の鎌倉");
    await pressControl("保存");

    expect(screen).toHavePathname("/");
    expect(screen.getByText("雨の鎌倉")).toBeOnTheScreen();
  });

  test("plays the success haptic when saved", async () => {
    const { services } = await renderRoute("/compose");
    await typeText("ひとこと", "雨の鎌倉");

    await pressControl("保存");

    expect(services.haptics.playSuccess).toHaveBeenCalled();
  });

  test("is saved once when Save is tapped twice", async () => {
    const { api } = await renderRoute("/compose");
    await typeText("ひとこと", "ランチ");

    fireEvent.press(getButton("保存"));
    await pressControl("保存");

    expect(listServerEntries(api)).toHaveLength(1);
  });

  test("keeps its text when the local write fails", async () => {
    const { services } = await renderRoute("/compose");
    await typeText("ひとこと", "雨の鎌倉");
    services.keyValueStore.setItem = rejectWithFullDisk;

    await pressControl("保存");

    expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("雨の鎌倉")).toBeOnTheScreen();
    expect(getButton("保存")).toBeEnabled();
  });
});

describe("the note", () => {
  const PREFIX = "あ".repeat(198);

  test("keeps unconverted kana past the limit, so that the IME can finish", async () => {
    await renderRoute("/compose");

    await typeText("ひとこと", `${PREFIX}とうきょう`);

    expect(screen.getByDisplayValue(`${PREFIX}とうきょう`)).not.toHaveProp("maxLength");
    expect(screen.getByText("ひとことは200文字までです")).toBeOnTheScreen();
  });

  test("announces its error", async () => {
    await renderRoute("/compose");

    await typeText("ひとこと", `${PREFIX}とうきょう`);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "ひとことは200文字までです"
    );
  });

  test.each(["東京", "𠮷🍣"])(
    "is saved unchanged at 200 characters ending in %s",
    async (suffix) => {
      const { api } = await renderRoute("/compose");

      await typeText("ひとこと", PREFIX + suffix);
      await pressControl("保存");

      expect(listServerEntries(api)).toMatchObject([{ note: PREFIX + suffix }]);
    }
  );

  test.each(["海\0", "海\ud83c"])("%j is refused with the reason", async (note) => {
    const { api } = await renderRoute("/compose");

    await typeText("ひとこと", note);
    await pressControl("保存");

    expect(screen.getAllByText("ひとことに、使えない文字がふくまれています")[0]).toBeOnTheScreen();
    expect(listServerEntries(api)).toEqual([]);
  });
});

describe("an edit", () => {
  test("keeps what another phone changed in other fields meanwhile", async () => {
    const entry = buildEntry({ note: "ランチ" });
    const app = await openEditor(entry);
    await typeText("ひとこと", "ランチは蕎麦");
    await changeOnAnotherPhone(app, { id: entry.id, placeName: "神田" });

    await pressControl("保存");

    expect(listServerEntries(app.api)).toMatchObject([{ note: "ランチは蕎麦", placeName: "神田" }]);
  });

  test("restores an entry that another phone deleted meanwhile", async () => {
    const entry = buildEntry({ note: "ランチ" });
    const app = await openEditor(entry);
    await typeText("ひとこと", "ランチは蕎麦");
    await changeOnAnotherPhone(app, {
      id: entry.id,
      note: "",
      deletedAt: entry.occurredAt,
      stamps: { ...entry.stamps, deletion: entry.stamps.note }
    });

    await pressControl("保存");

    expect(listServerEntries(app.api)).toMatchObject([{ note: "ランチは蕎麦", deletedAt: null }]);
  });

  test("returns to the filtered Timeline that it was opened from", async () => {
    await renderRoute("/?tag=海", { entries: [buildEntry({ tags: ["海"] })] });
    await pressControl(/海でかき氷/);
    await pressControl("編集");
    await typeText("ひとこと", "海でアイス");

    await pressControl("保存");

    expect(screen).toHavePathname("/");
    expect(screen).toHaveSearchParams({ tag: "海" });
  });

  test("sends nothing when no field changed", async () => {
    const { api } = await openEditor(buildEntry({ occurredAt: "2026-02-28T22:30:00.000Z" }));

    await pressControl("保存");

    expect(screen).toHavePathname("/");
    expect(api.listRequests("PUT /entries/{id}")).toEqual([]);
  });

  test("of an unknown entry explains that it is gone", async () => {
    await renderRoute("/compose?entryId=unknown");

    expect(screen.getByText("このひとこまは見つかりません")).toBeOnTheScreen();
  });
});

test.each([
  ["削除する", 1],
  ["キャンセル", 0]
])("answering the deletion dialog with %s sends %i deletions", async (answer, expectedCount) => {
  const { api } = await openEditor(buildEntry());

  await pressControl("このひとこまを削除");
  await pressControl(answer);

  expect(api.listRequests("DELETE /entries/{id}")).toHaveLength(expectedCount);
});
