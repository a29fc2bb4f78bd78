import { fireEvent, screen } from "expo-router/testing-library";

import { buildPickedPhoto } from "../../fakes/photoPicker";
import {
  buildPickedPhotos,
  listServerEntries,
  pickPhotos,
  queryPhotoSlots,
  rejectWithFullDisk
} from "../../support/compose";
import {
  buildAccount,
  buildEntriesWithPhotos,
  buildEntry,
  buildPhoto
} from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

test("a library photo is saved from Timeline in three taps", async () => {
  const { api, services } = await renderRoute("/");

  await pressControl("ひとこまをのこす");
  await pickPhotos(services, buildPickedPhotos(1));
  await pressControl("保存");

  expect(listServerEntries(api)).toMatchObject([
    { uploadedPhotos: [{ width: 1200, height: 900 }] }
  ]);
});

test("the fifth of five selected photos is refused", async () => {
  const { services } = await renderRoute("/compose");

  await pickPhotos(services, buildPickedPhotos(5));

  expect(screen.getByText("写真は4枚までです")).toBeOnTheScreen();
  expect(queryPhotoSlots()).toHaveLength(4);
});

test("an accessibility action reorders the photos", async () => {
  const { api, services } = await renderRoute("/compose");
  await pickPhotos(services, [buildPickedPhoto({ width: 100 }), buildPickedPhoto({ width: 200 })]);

  fireEvent(queryPhotoSlots()[1], "accessibilityAction", {
    nativeEvent: { actionName: "moveEarlier" }
  });
  await pressControl("保存");

  const [{ photoIds, uploadedPhotos }] = listServerEntries(api);
  expect(uploadedPhotos.find(({ id }) => id === photoIds[0]).width).toBe(200);
});

test("removing a photo deletes its file", async () => {
  const { services } = await renderRoute("/compose");
  await pickPhotos(services, buildPickedPhotos(1), "撮る");

  await pressControl("この写真をはずす");

  expect(queryPhotoSlots()).toHaveLength(0);
  expect(services.photoFiles.files.size).toBe(0);
});

test.each([
  ["unreadable", /写真を読み込めませんでした/],
  ["tooLarge", /写真が大きすぎます/]
])("a photo that is %s is reported and the next one is added", async (invalidReason, message) => {
  const { services } = await renderRoute("/compose");

  await pickPhotos(services, [buildPickedPhoto({ invalidReason }), buildPickedPhoto()]);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryPhotoSlots()).toHaveLength(1);
});

test("a full disk is reported and adds no photo", async () => {
  const { services } = await renderRoute("/compose");
  services.photoFiles.writeFile = rejectWithFullDisk;

  await pickPhotos(services, buildPickedPhotos(1));

  expect(screen.getByText(/端末の空き容量/)).toBeOnTheScreen();
  expect(queryPhotoSlots()).toHaveLength(0);
});

test.each([
  ["library", "写真をえらぶ", "写真へのアクセスがオフです"],
  ["camera", "撮る", "カメラへのアクセスがオフです"]
])(
  "denied %s access is explained with a link to the settings",
  async (permission, button, title) => {
    const { services } = await renderRoute("/compose");
    services.photoPicker.deniedPermissions = [permission];

    await pressControl(button);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl("設定をひらく");

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  }
);

describe("the free photo limit", () => {
  test("admits one of two photos at 99", async () => {
    const { services } = await renderRoute("/compose", { entries: buildEntriesWithPhotos(99) });

    await pickPhotos(services, buildPickedPhotos(2));

    expect(screen.getByText(/2枚のうち1枚だけ追加しました/)).toBeOnTheScreen();
    expect(queryPhotoSlots()).toHaveLength(1);
  });

  test("counts photos that are not uploaded yet", async () => {
    const { services } = await renderRoute("/compose", {
      entries: buildEntriesWithPhotos(99),
      isConnected: false
    });
    await pickPhotos(services, buildPickedPhotos(1));
    await pressControl("保存");

    await pressControl("ひとこまをのこす");
    await pickPhotos(services, buildPickedPhotos(1));

    expect(screen.getByText(/写真を追加できませんでした/)).toBeOnTheScreen();
  });

  test("lets an edit replace a photo at 100", async () => {
    const entry = buildEntry({ photoIds: [buildPhoto().id] });
    const { services } = await renderRoute(`/compose?entryId=${entry.id}`, {
      entries: [entry, ...buildEntriesWithPhotos(99)]
    });

    await pressControl("この写真をはずす");
    await pickPhotos(services, buildPickedPhotos(1));

    expect(queryPhotoSlots()).toHaveLength(1);
  });

  test("counts the draft's photos on the paywall", async () => {
    const { services } = await renderRoute("/compose", { entries: buildEntriesWithPhotos(97) });
    await pickPhotos(services, buildPickedPhotos(4));

    await pressControl("ひとこま プラスを見る");

    expect(screen.getByRole("progressbar", { name: "写真" })).toHaveTextContent(/100\/100/);
    expect(screen.getByText("保存前の3枚をふくみます")).toBeOnTheScreen();
  });

  test("releases the refused photos after a purchase", async () => {
    const { api, services } = await renderRoute("/compose", {
      entries: buildEntriesWithPhotos(99)
    });
    api.setRoute("POST /billing/receipts", () =>
      Object.assign(
        api.account,
        buildAccount({ plan: "pro", proExpiresAt: "2099-01-01T00:00:00Z" })
      )
    );
    await pickPhotos(services, buildPickedPhotos(3));

    await pressControl("ひとこま プラスを見る");
    await advanceTime();
    await pressControl("プラスをはじめる");
    await pressControl("つづける");

    expect(queryPhotoSlots()).toHaveLength(3);
  });
});
